import type { ExternalDevice } from '@dinfa/core';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { deviceMessages } from '../../../i18n/devices';
import { useMessages } from '../../../i18n/messages';
import { Card } from '../../Card';
import { Icon } from '../../Icon';
import { Column, Row } from '../../Layout';
import { StatusPill } from '../../StatusPill';
import { Text } from '../../Text';
import { useDeviceTypeStyle } from './deviceTypes';
import { DeviceValue } from './DeviceValue';
import { useSwitchStatus } from './useSwitchStatus';

interface Props {
  device: ExternalDevice;
  /** Adds a caret and the switch status. The device's own screen has that status at its controls. */
  isListItem?: boolean;
}

export function DeviceCard({ device, isListItem }: Props): ReactNode {
  const messages = useMessages(deviceMessages);
  const type = useDeviceTypeStyle(device.type);
  const status = useSwitchStatus(device);
  const details = [messages.slot(device.slot), type.label, messages.directions[device.direction]];
  return (
    <Card>
      <Row gap="md">
        <Icon glyph={type.icon} size={30} color="good" weight="duotone" />
        <Column isFlexible>
          <Text variant="bodyStrong" color="heading">
            {device.name}
          </Text>
          <Text variant="caption" color="secondary">
            {details.join(' · ')}
          </Text>
        </Column>
        {isListItem && <Icon glyph={CaretRightIcon} size={16} weight="bold" />}
      </Row>
      {device.direction !== 'receive' && <DeviceValue device={device} />}
      {isListItem && device.direction !== 'send' && (
        <Row>
          <StatusPill label={status.label} color={status.color} />
        </Row>
      )}
    </Card>
  );
}
