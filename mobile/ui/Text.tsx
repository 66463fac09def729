import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typography, useColors, type ColorName, type TextVariant } from '../theme';

/** The limit of the system text scale in grids and charts, whose cells cannot grow. */
const COMPACT_MAX_FONT_SCALE = 1.15;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Keeps the text on one line and limits its scale. */
  isCompact?: boolean;
}

export function Text({
  variant = 'body',
  color = 'body',
  isCentered,
  isCompact,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : undefined}
      numberOfLines={isCompact ? 1 : undefined}
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
