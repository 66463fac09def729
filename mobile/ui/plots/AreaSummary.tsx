import { M2_PER_HECTARE, M2_PER_RAI, toThaiArea } from '@dinfa/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/messages';
import { formatNumber } from '../../i18n/numbers';
import { unitMessages } from '../../i18n/units';
import { spacing } from '../../theme';
import { Column, Row } from '../Layout';
import { Quantity } from '../Quantity';
import { Text } from '../Text';

/** An area in rai, m² and hectares, and in rai-ngan-square wa as on a Thai title deed. */
export function AreaSummary({ areaM2 }: { areaM2: number }): ReactNode {
  const units = useMessages(unitMessages);
  return (
    <Column>
      <Row isWrapping style={styles.quantities}>
        <Quantity value={formatNumber(areaM2 / M2_PER_RAI, 2)} unit={units.rai} />
        <Quantity value={formatNumber(areaM2)} unit={units.m2} />
        <Quantity value={formatNumber(areaM2 / M2_PER_HECTARE, 2)} unit={units.hectare} />
      </Row>
      <Text variant="caption" color="secondary">
        {units.thaiArea(toThaiArea(areaM2))}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ quantities: { columnGap: spacing.lg } });
