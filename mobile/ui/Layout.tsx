import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '../theme';

interface Props extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  isWrapping,
  style,
  ...props
}: Props): ReactNode {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      {...props}
      style={[layout, isFlexible && styles.flexible, isWrapping && styles.wrapping, style]}
    />
  );
}

export function Row({ align = 'center', style, ...props }: Props): ReactNode {
  return <Column {...props} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
