import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** For rows, lists and maps that reach the card's edges. */
  isUnpadded?: boolean;
}

export function Card({ isUnpadded, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, isUnpadded ? styles.unpadded : styles.padded, style]} />
  );
}

/** Restores the padding for one part of an unpadded card. */
export function CardSection({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().padded, style]} />;
}

interface CardHeaderProps {
  icon: Glyph;
  title: string;
  link?: { label: string; onPress: () => void };
}

export function CardHeader({ icon, title, link }: CardHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm">
      <Row gap="sm" isFlexible>
        <Icon glyph={icon} size={16} />
        <Text variant="label" color="secondary" role="heading">
          {title}
        </Text>
      </Row>
      {link && (
        <Touchable
          aria-label={`${title}: ${link.label}`}
          onPress={link.onPress}
          style={styles.link}
        >
          <Text variant="label" color="link">
            {link.label}
          </Text>
          <Icon glyph={CaretRightIcon} size={14} color="link" weight="bold" />
        </Touchable>
      )}
    </Row>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.card, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  unpadded: { overflow: 'hidden' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.md,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
