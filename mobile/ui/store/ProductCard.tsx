import type { ProductId, Purchase, PurchaseState } from '@dinfa/core';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { MedalIcon } from 'phosphor-react-native/src/icons/Medal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../i18n/dates';
import { useMessages } from '../../i18n/messages';
import { storeMessages } from '../../i18n/store';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Card, Divider } from '../Card';
import { Icon, type Glyph } from '../Icon';
import { Column, Row } from '../Layout';
import { StatusPill, type StatusColor } from '../StatusPill';
import { Text } from '../Text';

const PRODUCT_ICONS: Record<ProductId, Glyph> = {
  supporter_badge: MedalIcon,
  station_year_history: ChartLineIcon,
};

const STATE_COLORS: Record<PurchaseState, StatusColor> = {
  pending: 'caution',
  active: 'good',
  failed: 'error',
  refunded: 'link',
};

function PurchaseStatus({ purchase: { state, updatedAt } }: { purchase: Purchase }): ReactNode {
  const messages = useMessages(storeMessages);
  const { formatDate } = useDateFormatter();
  return (
    <>
      <Divider />
      <Column accessible aria-live="polite" gap="xs">
        <Row gap="sm" isWrapping>
          <StatusPill label={messages.states[state]} color={STATE_COLORS[state]} />
          <Text variant="caption" color="secondary">
            {formatDate(updatedAt)}
          </Text>
        </Row>
        <Text>{messages.outcomes[state]}</Text>
      </Column>
    </>
  );
}

interface Props {
  productId: ProductId;
  purchase: Purchase | undefined;
  /** The buy button. */
  children: ReactNode;
}

export function ProductCard({ productId, purchase, children }: Props): ReactNode {
  const styles = useStyles();
  const { name, description } = useMessages(storeMessages).products[productId];
  return (
    <Card>
      <Row gap="md">
        <View style={styles.iconTile}>
          <Icon glyph={PRODUCT_ICONS[productId]} size={28} color="link" weight="duotone" />
        </View>
        <Text variant="subtitle" color="heading" role="heading">
          {name}
        </Text>
      </Row>
      <Text color="secondary">{description}</Text>
      {purchase && <PurchaseStatus purchase={purchase} />}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  iconTile: { padding: spacing.md, borderRadius: radii.cell, backgroundColor: colors.selected },
}));
