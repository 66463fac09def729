import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Text } from '../Text';

/** A short message that floats at the top of a map. */
export function MapHint({ message }: { message: string }): ReactNode {
  return (
    <View style={useStyles().hint}>
      <Text variant="smallLabel" color="heading" isCentered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    alignSelf: 'center',
    margin: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.cell,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
