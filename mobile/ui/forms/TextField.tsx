import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  ColorSchemeContext,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
  useColors,
} from '../../theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { FieldError } from './FieldError';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  unit?: string;
  hint?: string;
  error?: string;
  /** A control beside the input. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  unit,
  hint,
  error,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <Text variant="label" color="heading" aria-hidden>
        {label}
      </Text>
      <Row gap="sm">
        <Row
          gap="xs"
          isFlexible
          style={[
            styles.frame,
            isFocused && styles.focusedFrame,
            error !== undefined && styles.invalidFrame,
          ]}
        >
          <TextInput
            aria-label={unit ? `${label} (${unit})` : label}
            accessibilityHint={error ?? hint}
            placeholderTextColor={colors.secondary}
            keyboardAppearance={use(ColorSchemeContext)}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              inputProps.onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              inputProps.onBlur?.(event);
            }}
            style={[styles.input, inputProps.multiline && styles.multilineInput]}
          />
          {unit !== undefined && (
            <Text variant="caption" color="secondary" aria-hidden>
              {unit}
            </Text>
          )}
        </Row>
        {accessory}
      </Row>
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  // An outline thickens the border without moving the text.
  focusedFrame: {
    borderColor: colors.link,
    outlineColor: colors.link,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
  },
  invalidFrame: { borderColor: colors.error, outlineColor: colors.error },
  // A line height shifts the text of a single-line input on iOS, so only the font is taken.
  input: {
    flex: 1,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    color: colors.heading,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multilineInput: {
    minHeight: 96,
    maxHeight: 168,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
