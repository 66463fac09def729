import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Card } from '../Card';
import { Icon, type Glyph } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';

interface Props {
  icon: Glyph;
  title: string;
  message?: string;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
}

/** The card for an empty or failed state. */
export function StateMessage({ icon, title, message, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <Column align="center" gap="sm" style={styles.content}>
        <View style={styles.iconCircle}>
          <Icon glyph={icon} size={40} color="link" weight="duotone" />
        </View>
        <Text variant="subtitle" color="heading" role="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondary" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  iconCircle: {
    padding: spacing.lg,
    borderRadius: radii.capsule,
    backgroundColor: colors.selected,
  },
}));
