import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the form's schema rejects the value. */
  invalidMessage: string;
}

/** A `TextField` that react-hook-form controls. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  onChangeText,
  ...props
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      error={fieldState.invalid ? invalidMessage : undefined}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
