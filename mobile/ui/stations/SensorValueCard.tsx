import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n/messages';
import { formatNumber } from '../../i18n/numbers';
import { readingMessages } from '../../i18n/readings';
import { createThemedStyles, radii, spacing, type ColorName } from '../../theme';
import { Quantity } from '../Quantity';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { QuantityStyle } from './quantityStyles';

/** A longer value does not fit beside its unit at full size on a 360 dp phone. */
const MAX_FULL_SIZE_LENGTH = 6;

interface Props {
  quantity: QuantityStyle;
  value: number | null;
  note?: string;
  noteColor?: ColorName;
  /** Makes the card an option that selects the chart. */
  selection?: { isSelected: boolean; onSelect: () => void };
}

/** A card in a wrapping row of two columns. */
export function SensorValueCard({
  quantity,
  value,
  note,
  noteColor = 'secondary',
  selection,
}: Props): ReactNode {
  const styles = useStyles();
  const messages = useMessages(readingMessages);
  const valueText = formatNumber(value, quantity.decimalCount);
  const label = [`${quantity.name}: ${valueText} ${quantity.unit}`, note]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      <Text variant="label" color="secondary">
        {quantity.name}
      </Text>
      <Quantity
        value={valueText}
        unit={quantity.unit}
        variant={valueText.length > MAX_FULL_SIZE_LENGTH ? 'largeValue' : 'tileValue'}
        color={value === null ? 'secondary' : quantity.color}
      />
      {note !== undefined && (
        <Text variant="label" color={noteColor}>
          {note}
        </Text>
      )}
    </>
  );

  if (!selection) {
    return (
      <View accessible aria-label={label} style={styles.card}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      aria-selected={selection.isSelected}
      accessibilityHint={messages.showChart}
      onPress={selection.onSelect}
      style={[styles.card, selection.isSelected && styles.selectedCard]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 96,
    justifyContent: 'flex-start',
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.link },
}));
