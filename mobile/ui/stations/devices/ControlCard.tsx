import { MAX_COMMAND_DURATION_MINUTES, type ExternalDevice } from '@dinfa/core';
import { PowerIcon } from 'phosphor-react-native/src/icons/Power';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { deviceMessages } from '../../../i18n/devices';
import { useMessages } from '../../../i18n/messages';
import { readRequiredNumberInput } from '../../../state/numberInput';
import { useStationWrites } from '../../../state/stations/useStationWrites';
import { Button } from '../../Button';
import { Card, CardHeader } from '../../Card';
import { useAction } from '../../feedback/useAction';
import { useAnnouncement } from '../../feedback/useAnnouncement';
import { NumberField } from '../../forms/NumberField';
import { Column, Row } from '../../Layout';
import { SegmentedControl } from '../../SegmentedControl';
import { Text } from '../../Text';
import { useSwitchStatus } from './useSwitchStatus';

const COMMON_MINUTES = ['15', '30', '60'] as const;
const minutesSchema = z.number().min(1).max(MAX_COMMAND_DURATION_MINUTES);

export function ControlCard({ device }: { device: ExternalDevice }): ReactNode {
  const messages = useMessages(deviceMessages);
  const { sendCommand } = useStationWrites();
  const status = useSwitchStatus(device);
  const [minutesText, setMinutesText] = useState<string>(COMMON_MINUTES[0]);
  const minutes = readRequiredNumberInput(minutesText, minutesSchema);
  useAnnouncement(status.label);

  const turnOn = useAction((durationS: number) => sendCommand(device, { action: 'on', durationS }));
  const turnOff = useAction(() => sendCommand(device, { action: 'off' }));

  const submitDuration = (): void => {
    if (minutes.value === undefined) return;
    Keyboard.dismiss();
    turnOn.startAction(Math.round(minutes.value * 60));
  };

  return (
    <Card>
      <CardHeader icon={PowerIcon} title={messages.control} />
      <Text variant="title" color={status.color}>
        {status.label}
      </Text>
      <NumberField
        label={messages.duration}
        unit={messages.minutes}
        input={minutes}
        onChangeText={setMinutesText}
      />
      <SegmentedControl
        label={messages.commonDurations}
        options={COMMON_MINUTES.map((value) => ({ value, label: `${value} ${messages.minutes}` }))}
        value={minutesText}
        onChange={setMinutesText}
      />
      <Row gap="sm">
        <Column isFlexible>
          <Button
            label={messages.turnOn}
            isBusy={turnOn.isRunning}
            isDisabled={turnOff.isRunning}
            onPress={submitDuration}
          />
        </Column>
        <Column isFlexible>
          {/* Disabled during the other request, or "on" could reach the server after "off". */}
          <Button
            variant="secondary"
            label={messages.turnOff}
            isBusy={turnOff.isRunning}
            isDisabled={turnOn.isRunning}
            onPress={turnOff.startAction}
          />
        </Column>
      </Row>
      {status.hint !== undefined && <Text color="secondary">{status.hint}</Text>}
    </Card>
  );
}
