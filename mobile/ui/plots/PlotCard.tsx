import { getPlotCenter, getPlotOutline } from '@dinfa/core';
import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { memo, type ReactNode } from 'react';
import { useMessages } from '../../i18n/messages';
import { formatCoordinates } from '../../i18n/numbers';
import { plotMessages } from '../../i18n/plots';
import type { ListedPlot } from '../../state/plots/plotWrites';
import { Card, CardSection, Divider } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { PendingPill } from '../StatusPill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AreaSummary } from './AreaSummary';
import { OutlineThumbnail } from './OutlineThumbnail';
import { PlotWeatherRow } from './PlotWeatherRow';

export const PlotCard = memo(function PlotCard({ plot }: { plot: ListedPlot }): ReactNode {
  const messages = useMessages(plotMessages);
  return (
    <Card isUnpadded>
      <Touchable
        accessibilityHint={messages.editPlot}
        onPress={() => router.push(`/plots/${plot.id}`)}
      >
        <CardSection>
          <Row gap="md">
            <OutlineThumbnail points={getPlotOutline(plot)} />
            <Column align="flex-start" isFlexible>
              <Text variant="subtitle" color="heading" numberOfLines={2}>
                {plot.name}
              </Text>
              {plot.cropNote !== null && (
                <Text variant="caption" numberOfLines={2}>
                  {plot.cropNote}
                </Text>
              )}
              <Text variant="caption" color="secondary">
                {formatCoordinates(getPlotCenter(plot))}
              </Text>
              {plot.isPending && <PendingPill />}
            </Column>
            <Icon glyph={PencilSimpleIcon} size={20} />
          </Row>
          {plot.kind !== 'point' && <AreaSummary areaM2={plot.areaM2} />}
        </CardSection>
      </Touchable>
      <Divider />
      <PlotWeatherRow plot={plot} />
    </Card>
  );
});
