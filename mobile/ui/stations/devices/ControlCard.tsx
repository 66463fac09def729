import { MAX_COMMAND_DURATION_MINUTES, parseTypedNumber, type ExternalDevice } from '@dinfa/core';
import { PowerIcon } from 'phosphor-react-native/src/icons/Power';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { commonMessages } from '../../../i18n/common';
import { deviceMessages } from '../../../i18n/devices';
import { useMessages } from '../../../i18n/messages';
import { useStationWrites } from '../../../state/stations/useStationWrites';
import { Button } from '../../Button';
import { Card, CardHeader } from '../../Card';
import { useAction } from '../../feedback/useAction';
import { NumberField } from '../../forms/NumberField';
import { Column, Row } from '../../Layout';
import { SegmentedControl } from '../../SegmentedControl';
import { Text } from '../../Text';
import { useSwitchStatus } from './useSwitchStatus';

const COMMON_MINUTES = ['15', '30', '60'] as const;

export function ControlCard({ device }: { device: ExternalDevice }): ReactNode {
  const common = useMessages(commonMessages);
  const messages = useMessages(deviceMessages);
  const { sendCommand } = useStationWrites();
  const status = useSwitchStatus(device);
  const [minutesText, setMinutesText] = useState<string>(COMMON_MINUTES[0]);
  const [durationError, setDurationError] = useState<string>();

  const turnOn = useAction((durationS: number) => sendCommand(device, { action: 'on', durationS }));
  const turnOff = useAction(() => sendCommand(device, { action: 'off' }));

  const changeMinutes = (text: string): void => {
    setMinutesText(text);
    setDurationError(undefined);
  };
  const submitDuration = (): void => {
    const minutes = parseTypedNumber(minutesText);
    if ('error' in minutes) {
      setDurationError(common.numberErrors[minutes.error]);
    } else if (minutes.value < 1 || minutes.value > MAX_COMMAND_DURATION_MINUTES) {
      setDurationError(messages.durationError);
    } else {
      Keyboard.dismiss();
      turnOn.startAction(Math.round(minutes.value * 60));
    }
  };

  return (
    <Card>
      <CardHeader icon={PowerIcon} title={messages.control} />
      <Text variant="title" color={status.color} aria-live="polite">
        {status.label}
      </Text>
      <NumberField
        label={messages.duration}
        unit={messages.minutes}
        value={minutesText}
        error={durationError}
        onChangeText={changeMinutes}
      />
      <SegmentedControl
        label={messages.commonDurations}
        options={COMMON_MINUTES.map((value) => ({ value, label: `${value} ${messages.minutes}` }))}
        value={minutesText}
        onChange={changeMinutes}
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
