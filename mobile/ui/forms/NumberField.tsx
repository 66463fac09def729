import { PlusMinusIcon } from 'phosphor-react-native/src/icons/PlusMinus';
import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Adds a sign control, because the decimal keypad has no minus key. */
  isSigned?: boolean;
}

function toggleSign(text: string): string {
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}

/** Holds a number as typed. Read it with `parseTypedNumber`. */
export function NumberField({ isSigned, ...props }: Props): ReactNode {
  const messages = useMessages(commonMessages);
  const signButton = isSigned && (
    <IconButton
      icon={PlusMinusIcon}
      label={`${props.label}: ${messages.toggleSign}`}
      onPress={() => props.onChangeText(toggleSign(props.value.trim()))}
    />
  );
  return <TextField keyboardType="decimal-pad" accessory={signButton} {...props} />;
}
