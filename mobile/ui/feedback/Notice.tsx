import type { ReactNode } from 'react';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, type Glyph } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

interface Props {
  icon: Glyph;
  message: string;
}

/** A banner that qualifies the content below it. */
export function Notice({ icon, message }: Props): ReactNode {
  return (
    <Row accessible role="alert" gap="sm" style={useStyles().notice}>
      <Icon glyph={icon} size={20} color="caution" weight="bold" />
      <Text variant="label" color="heading">
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    padding: spacing.md,
    borderRadius: radii.cell,
    borderWidth: 1.5,
    borderColor: colors.caution,
    backgroundColor: colors.card,
  },
}));
