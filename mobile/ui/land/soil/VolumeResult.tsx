import { calculateHaulage, type HaulageInputs } from '@dinfa/core';
import type { ReactNode } from 'react';
import { useMessages } from '../../../i18n/messages';
import { formatDecimal, formatNumber } from '../../../i18n/numbers';
import { soilMessages } from '../../../i18n/soil';
import { unitMessages } from '../../../i18n/units';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { useAnnouncement } from '../../feedback/useAnnouncement';
import { Column, Row } from '../../Layout';
import { Quantity } from '../../Quantity';
import { Text } from '../../Text';
import { DetailRow } from '../DetailRow';
import { formatPrice, useLandFormatter } from '../useLandFormatter';

interface Props {
  title: string;
  volumeM3: number;
  inputs: HaulageInputs;
}

export function VolumeResult({ title, volumeM3, inputs }: Props): ReactNode {
  const messages = useMessages(soilMessages);
  const units = useMessages(unitMessages);
  const { formatVolume } = useLandFormatter();
  const { hauledVolumeM3, loadCount, totalPrice } = calculateHaulage(volumeM3, inputs);
  useAnnouncement(`${title} ${formatVolume(volumeM3)}`);
  return (
    <Column gap="xs" style={useStyles().result}>
      <Text variant="label" color="secondary" role="heading">
        {title}
      </Text>
      <Row justify="space-between" gap="sm" isWrapping>
        <Quantity variant="tileValue" value={formatNumber(volumeM3, 1)} unit={units.m3} />
        <Quantity
          variant="tileValue"
          color="link"
          value={formatNumber(loadCount)}
          unit={messages.loadUnit(loadCount)}
        />
      </Row>
      {inputs.allowancePct > 0 && (
        <DetailRow
          label={messages.withAllowance(`${formatDecimal(inputs.allowancePct)}%`)}
          value={formatVolume(hauledVolumeM3)}
        />
      )}
      {totalPrice !== null && (
        <DetailRow label={messages.totalPrice} value={formatPrice(totalPrice)} />
      )}
    </Column>
  );
}

/** Takes the position of the result until every input is valid. */
export function IncompleteHint(): ReactNode {
  return (
    <Column style={useStyles().result}>
      <Text variant="label" color="secondary" isCentered>
        {useMessages(soilMessages).incomplete}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  result: { padding: spacing.md, borderRadius: radii.cell, backgroundColor: colors.selected },
}));
