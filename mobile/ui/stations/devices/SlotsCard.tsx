import { DEVICE_SLOTS, type ExternalDevice } from '@dinfa/core';
import { PlugsIcon } from 'phosphor-react-native/src/icons/Plugs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { deviceMessages } from '../../../i18n/devices';
import { useMessages } from '../../../i18n/messages';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { Card, CardHeader } from '../../Card';
import { Row } from '../../Layout';
import { Text } from '../../Text';

export function SlotsCard({ devices }: { devices: readonly ExternalDevice[] }): ReactNode {
  const styles = useStyles();
  const messages = useMessages(deviceMessages);
  return (
    <Card>
      <CardHeader icon={PlugsIcon} title={messages.slotsUsed(devices.length)} />
      <Row gap="xs" aria-hidden>
        {DEVICE_SLOTS.map((slot) => {
          const isUsed = devices.some((device) => device.slot === slot);
          return (
            <View key={slot} style={[styles.slot, isUsed && styles.usedSlot]}>
              <Text variant="smallValue" color={isUsed ? 'card' : 'secondary'} isCentered isCompact>
                {slot}
              </Text>
            </View>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: {
    flex: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  usedSlot: { borderColor: colors.good, backgroundColor: colors.good },
}));
