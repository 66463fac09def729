import {
  exportGeometry,
  GEOMETRY_FORMATS,
  getMeasurementOutline,
  removeNulls,
  type GeometryFormat,
  type MeasurementInput,
} from '@dinfa/core';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { landMessages } from '../../../i18n/land';
import { useMessages } from '../../../i18n/messages';
import { surveyMessages } from '../../../i18n/survey';
import { useServices } from '../../../state/ServicesProvider';
import { Button } from '../../Button';
import { Card, CardHeader } from '../../Card';
import { useAction } from '../../feedback/useAction';
import { Row } from '../../Layout';
import { Text } from '../../Text';
import type { Detail } from '../DetailRow';
import { usePointDescriptions } from '../survey/usePointDescriptions';
import { MAX_LISTED_POINT_COUNT } from './PointsCard';

const FORMAT_LABELS: Record<GeometryFormat, string> = {
  kml: 'KML',
  geojson: 'GeoJSON',
  gpx: 'GPX',
  csv: 'CSV',
};

interface Props {
  measurement: MeasurementInput;
  sections: Detail[][];
}

export function ShareCard({ measurement, sections }: Props): ReactNode {
  const { sharing } = useServices();
  const messages = useMessages(landMessages);
  const { morePoints } = useMessages(surveyMessages);
  const { describePoint } = usePointDescriptions();
  const { tool, name, points } = measurement;
  const toolName = messages.tools[tool];

  const listPoints = (): string[] => {
    const lines = points.slice(0, MAX_LISTED_POINT_COUNT).map((_, index) => {
      const { title, segment, accuracy } = describePoint(points, index);
      return removeNulls([title, segment, accuracy]).join(' · ');
    });
    return points.length > lines.length
      ? [...lines, morePoints(points.length - lines.length)]
      : lines;
  };
  const shareText = useAction(() => {
    const paragraphs = [
      [name ? `${toolName}: ${name}` : toolName],
      ...sections.map((section) => section.map(({ label, value }) => `${label}: ${value}`)),
      ...(tool === 'survey' ? [listPoints()] : []),
      [messages.sharedFooter],
    ];
    return sharing.shareText(paragraphs.map((lines) => lines.join('\n')).join('\n\n'));
  });
  const shareFile = useAction((format: GeometryFormat) => {
    const geometry = { name: name || toolName, points: getMeasurementOutline(measurement) };
    return sharing.shareFile(exportGeometry(geometry, format));
  });

  return (
    <Card>
      <CardHeader icon={ShareNetworkIcon} title={messages.share} />
      <Button variant="secondary" label={messages.shareText} onPress={shareText.startAction} />
      {points.length > 0 && (
        <>
          <Text variant="caption" color="secondary">
            {messages.shareFileHint}
          </Text>
          <Row gap="sm" isWrapping>
            {GEOMETRY_FORMATS.map((format) => (
              <View key={format} style={styles.format}>
                <Button
                  variant="secondary"
                  label={FORMAT_LABELS[format]}
                  onPress={() => shareFile.startAction(format)}
                />
              </View>
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ format: { flexGrow: 1, flexBasis: '40%' } });
