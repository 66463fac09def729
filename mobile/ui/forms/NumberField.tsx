import { PlusMinusIcon } from 'phosphor-react-native/src/icons/PlusMinus';
import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { formatDecimal } from '../../i18n/numbers';
import type { NumberInput } from '../../state/numberInput';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'value' | 'error'> {
  input: NumberInput;
  onChangeText: (text: string) => void;
  /** Adds a sign control, because the decimal keypad has no minus key. */
  isSigned?: boolean;
}

function toggleSign(text: string): string {
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}

/** Shows a number as typed, and the error that `readNumberInput` found in it. */
export function NumberField({ input: { text, error }, isSigned, ...props }: Props): ReactNode {
  const messages = useMessages(commonMessages);
  const signButton = isSigned && (
    <IconButton
      icon={PlusMinusIcon}
      label={`${props.label}: ${messages.toggleSign}`}
      onPress={() => props.onChangeText(toggleSign(text.trim()))}
    />
  );

  const describeError = (): string | undefined => {
    if (error === undefined) return undefined;
    if (typeof error === 'string') return messages.numberErrors[error];
    const boundKind = error.isMinAllowed ? 'inclusive' : 'aboveMin';
    const describeRange = messages.rangeErrors[error.isInteger ? 'integer' : boundKind];
    return describeRange(formatDecimal(error.min), formatDecimal(error.max));
  };

  return (
    <TextField
      keyboardType="decimal-pad"
      // The iOS keypad has no key that closes it, unless one is requested.
      enterKeyHint="done"
      accessory={signButton}
      value={text}
      error={describeError()}
      {...props}
    />
  );
}
