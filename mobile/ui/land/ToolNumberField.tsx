import type { ComponentProps, ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { landMessages } from '../../i18n/land';
import { useMessages } from '../../i18n/messages';
import type { NumberInput } from '../../state/land/numberInput';
import { NumberField } from '../forms/NumberField';
import { formatDecimal } from './useLandFormatter';

interface Props extends Omit<ComponentProps<typeof NumberField>, 'value' | 'error'> {
  input: NumberInput;
}

/** A `NumberField` that shows the error of `input` in words. */
export function ToolNumberField({ input: { text, error }, ...props }: Props): ReactNode {
  const { numberErrors } = useMessages(commonMessages);
  const messages = useMessages(landMessages);

  const describeError = (): string | undefined => {
    if (error === undefined) return undefined;
    if (typeof error === 'string') return numberErrors[error];
    const describeRange = error.isMinAllowed ? messages.rangeError : messages.aboveError;
    return describeRange(formatDecimal(error.min), formatDecimal(error.max));
  };

  return <NumberField {...props} value={text} error={describeError()} />;
}
