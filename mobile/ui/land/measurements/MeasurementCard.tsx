import { getItem } from '@dinfa/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useDateFormatter } from '../../../i18n/dates';
import { landMessages } from '../../../i18n/land';
import { useMessages } from '../../../i18n/messages';
import { formatCoordinates } from '../../../i18n/numbers';
import type { ListedMeasurement } from '../../../state/land/measurementWrites';
import { Icon } from '../../Icon';
import { PendingPill } from '../../StatusPill';
import { Text } from '../../Text';
import { ItemCard } from '../ItemCard';
import { TOOL_ICONS } from '../ToolsCard';
import { useLandFormatter } from '../useLandFormatter';

interface Props {
  measurement: ListedMeasurement;
}

export const MeasurementCard = memo(function MeasurementCard({ measurement }: Props): ReactNode {
  const { id, name, tool, points, lengthM, areaM2, volumeM3, createdAt } = measurement;
  const toolName = useMessages(landMessages).tools[tool];
  const { formatDate } = useDateFormatter();
  const { formatArea, formatLength, formatVolume } = useLandFormatter();

  const formatMainResult = (): string => {
    if (volumeM3 !== null) return formatVolume(volumeM3);
    if (areaM2 !== null) return formatArea(areaM2);
    return lengthM === null ? formatCoordinates(getItem(points, 0)) : formatLength(lengthM);
  };

  return (
    <ItemCard
      picture={<Icon glyph={TOOL_ICONS[tool]} size={28} color="link" weight="duotone" />}
      title={name || toolName}
      onPress={() => router.push(`/land/measurements/${id}`)}
    >
      <Text variant="label">{formatMainResult()}</Text>
      <Text variant="caption" color="secondary">
        {name ? `${toolName} · ${formatDate(createdAt)}` : formatDate(createdAt)}
      </Text>
      {measurement.isPending && <PendingPill />}
    </ItemCard>
  );
});
