import {
  stationLinkSchema,
  stationPairingSchema,
  type StationLink,
  type StationPairing,
} from '@dinfa/core';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useMessages } from '../../i18n/messages';
import { stationMessages } from '../../i18n/stations';
import { useUserId } from '../../state/accounts/useSession';
import { useOpenSignIn } from '../../state/accounts/useSignIn';
import { useDraft } from '../../state/drafts/useDraft';
import { useStationWrites } from '../../state/stations/useStationWrites';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useAction } from '../../ui/feedback/useAction';
import { FormField } from '../../ui/forms/FormField';
import { Screen } from '../../ui/screen/Screen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { ScanCard } from '../../ui/stations/ScanCard';

const draftSchema = z.object({ serial: z.string(), pairingCode: z.string(), name: z.string() });
const EMPTY_DRAFT = { serial: '', pairingCode: '', name: '' };

export default function LinkStationScreen(): ReactNode {
  const messages = useMessages(stationMessages);
  const isSignedIn = useUserId() !== null;
  const openSignIn = useOpenSignIn();
  const { linkStation } = useStationWrites();
  const {
    value: draft,
    updateDraft,
    discardDraft,
  } = useDraft('station-link', draftSchema, EMPTY_DRAFT);
  const { control, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(stationLinkSchema),
    defaultValues: { ...draft, name: draft.name || messages.defaultName },
  });

  const fillPairing = useCallback(
    (pairing: StationPairing) => {
      setValue('serial', pairing.serial, { shouldValidate: true });
      setValue('pairingCode', pairing.pairingCode, { shouldValidate: true });
      updateDraft(pairing);
    },
    [setValue, updateDraft],
  );

  // The route has these parameters when the phone's camera app opens a label's link.
  const { serial, pairingCode } = useLocalSearchParams();
  useEffect(() => {
    const pairing = stationPairingSchema.safeParse({ serial, pairingCode }).data;
    if (pairing) fillPairing(pairing);
  }, [serial, pairingCode, fillPairing]);

  const link = useAction(async (input: StationLink) => {
    const station = await linkStation(input);
    discardDraft();
    router.replace(`/stations/${station.id}`);
  });
  const submitForm = handleSubmit((input) => (isSignedIn ? link.startAction(input) : openSignIn()));

  return (
    <Screen
      header={<ScreenHeader title={messages.linkTitle} />}
      footer={
        <Button
          label={isSignedIn ? messages.link : messages.signInToLink}
          isBusy={link.isRunning}
          onPress={submitForm}
        />
      }
    >
      <ScanCard onScan={fillPairing} />
      <Card>
        <FormField
          control={control}
          name="serial"
          label={messages.serial}
          invalidMessage={messages.serialError}
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="ascii-capable"
          onChangeText={(text) => updateDraft({ serial: text })}
        />
        <FormField
          control={control}
          name="pairingCode"
          label={messages.pairingCode}
          invalidMessage={messages.pairingCodeError}
          keyboardType="number-pad"
          onChangeText={(text) => updateDraft({ pairingCode: text })}
        />
        <FormField
          control={control}
          name="name"
          label={messages.name}
          invalidMessage={messages.nameError}
          selectTextOnFocus
          onChangeText={(text) => updateDraft({ name: text })}
        />
      </Card>
    </Screen>
  );
}
