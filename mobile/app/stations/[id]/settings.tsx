import { stationUpdateSchema, type Station, type StationUpdate } from '@dinfa/core';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router, useLocalSearchParams } from 'expo-router';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { commonMessages } from '../../../i18n/common';
import { useMessages } from '../../../i18n/messages';
import { stationMessages } from '../../../i18n/stations';
import { useStation } from '../../../state/stations/stationQueries';
import { useStationWrites } from '../../../state/stations/useStationWrites';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { QueryFallback } from '../../../ui/feedback/QueryStates';
import { useAction } from '../../../ui/feedback/useAction';
import { FormField } from '../../../ui/forms/FormField';
import { Screen } from '../../../ui/screen/Screen';
import { navigateBack, ScreenHeader } from '../../../ui/screen/ScreenHeader';
import { SettingsRow } from '../../../ui/SettingsRow';

function SettingsForm({ station }: { station: Station }): ReactNode {
  const common = useMessages(commonMessages);
  const messages = useMessages(stationMessages);
  const { updateStation, unlinkStation } = useStationWrites();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(stationUpdateSchema),
    defaultValues: { name: station.name },
  });

  const save = useAction(async (update: StationUpdate) => {
    await updateStation(station.id, update);
    navigateBack();
  });
  const unlink = useAction(
    async () => {
      await unlinkStation(station.id);
      router.dismissTo('/stations');
    },
    { title: messages.unlinkTitle, message: messages.unlinkMessage, confirmLabel: messages.unlink },
  );

  return (
    <Screen
      header={<ScreenHeader title={messages.settings} />}
      footer={
        <Button
          label={common.save}
          isBusy={save.isRunning}
          onPress={handleSubmit(save.startAction)}
        />
      }
    >
      <Card>
        <FormField
          control={control}
          name="name"
          label={messages.name}
          hint={`${messages.serial} ${station.serial}`}
          invalidMessage={messages.nameError}
        />
      </Card>
      <Card isUnpadded>
        <SettingsRow
          icon={LinkBreakIcon}
          label={messages.unlink}
          isDestructive
          isDisabled={unlink.isRunning}
          onPress={unlink.startAction}
        />
      </Card>
    </Screen>
  );
}

export default function StationSettingsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const messages = useMessages(stationMessages);
  const { station, query } = useStation(id);
  if (station) return <SettingsForm station={station} />;
  return (
    <Screen header={<ScreenHeader title={messages.settings} />}>
      <QueryFallback query={query} skeletonHeights={[190]} />
    </Screen>
  );
}
