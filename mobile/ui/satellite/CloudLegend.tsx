import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/messages';
import { satelliteMessages } from '../../i18n/satellite';
import { cloudColors } from '../../theme/cloudColors';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const CLOUD_KINDS = ['low', 'high', 'thick', 'storm'] as const;
const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

export const CloudLegend = memo(function CloudLegend(): ReactNode {
  const messages = useMessages(satelliteMessages);
  return (
    <Column>
      <Row align="flex-start">
        {CLOUD_KINDS.map((kind) => (
          <Column key={kind} gap="xs" isFlexible>
            <LinearGradient
              colors={cloudColors[kind]}
              start={LEFT}
              end={RIGHT}
              style={styles.swatch}
            />
            <Text variant="smallLabel" color="heading" isCentered>
              {messages.legend[kind]}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="secondary" isCentered>
        {messages.legendHint}
      </Text>
      <Text variant="caption" color="secondary" isCentered>
        {messages.attribution}
      </Text>
    </Column>
  );
});

const styles = StyleSheet.create({ swatch: { height: 10 } });
