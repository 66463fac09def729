import {
  deviceDirectionSchema,
  deviceInputSchema,
  findFreeSlot,
  type DeviceInput,
} from '@dinfa/core';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { deviceMessages } from '../../../../i18n/devices';
import { useMessages } from '../../../../i18n/messages';
import { useDraft } from '../../../../state/drafts/useDraft';
import { useStation } from '../../../../state/stations/stationQueries';
import { useStationWrites } from '../../../../state/stations/useStationWrites';
import { Button } from '../../../../ui/Button';
import { Card } from '../../../../ui/Card';
import { useAction } from '../../../../ui/feedback/useAction';
import { FormField } from '../../../../ui/forms/FormField';
import { DismissTo } from '../../../../ui/screen/DismissTo';
import { Screen } from '../../../../ui/screen/Screen';
import { navigateBack, ScreenHeader } from '../../../../ui/screen/ScreenHeader';
import { SegmentedControl } from '../../../../ui/SegmentedControl';
import { SettingsRow } from '../../../../ui/SettingsRow';
import { DEVICE_TYPES } from '../../../../ui/stations/devices/deviceTypes';
import { Text } from '../../../../ui/Text';

const nameFormSchema = deviceInputSchema.pick({ name: true });
const draftSchema = deviceInputSchema.extend({ name: z.string() });
const EMPTY_DRAFT: DeviceInput = { name: '', type: 'soilSensor', direction: 'send' };

export default function NewDeviceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const messages = useMessages(deviceMessages);
  const { station, query } = useStation(id);
  const { addDevice } = useStationWrites();
  const {
    value: draft,
    updateDraft,
    discardDraft,
  } = useDraft(`device-${id}`, draftSchema, EMPTY_DRAFT);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(nameFormSchema),
    defaultValues: { name: draft.name },
  });
  const freeSlot = station && findFreeSlot(station.devices);

  const save = useAction(async () => {
    await addDevice(id, draft);
    discardDraft();
    navigateBack();
  });

  // The list of devices has the states for a guest and for a station that is gone.
  if (!station && query.isError) return <DismissTo path={`/stations/${id}/devices`} />;

  return (
    <Screen
      header={<ScreenHeader title={messages.addDevice} />}
      footer={
        <Button
          label={messages.saveDevice}
          isBusy={save.isRunning}
          onPress={handleSubmit(() => save.startAction())}
        />
      }
    >
      <Card>
        <FormField
          control={control}
          name="name"
          label={messages.name}
          hint={freeSlot === undefined ? undefined : messages.connectHint(freeSlot)}
          invalidMessage={messages.nameError}
          onChangeText={(name) => updateDraft({ name })}
        />
      </Card>
      <Text variant="label" color="heading" role="heading">
        {messages.type}
      </Text>
      <Card isUnpadded role="radiogroup" aria-label={messages.type}>
        {DEVICE_TYPES.map(({ type, icon, defaultDirection }) => (
          <SettingsRow
            key={type}
            icon={icon}
            label={messages.types[type]}
            isSelected={type === draft.type}
            onPress={() => updateDraft({ type, direction: defaultDirection })}
          />
        ))}
      </Card>
      <Text variant="label" color="heading" role="heading">
        {messages.direction}
      </Text>
      <Card>
        <SegmentedControl
          label={messages.direction}
          options={deviceDirectionSchema.options.map((value) => ({
            value,
            label: messages.directions[value],
          }))}
          value={draft.direction}
          onChange={(direction) => updateDraft({ direction })}
        />
        <Text color="secondary">{messages.directionHints[draft.direction]}</Text>
      </Card>
    </Screen>
  );
}
