import { measurementNameSchema, measurementToolSchema, type MeasurementInput } from '@dinfa/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { landMessages } from '../../../i18n/land';
import { useMessages } from '../../../i18n/messages';
import { plotMessages } from '../../../i18n/plots';
import { useUserId } from '../../../state/accounts/useSession';
import { useOpenSignIn } from '../../../state/accounts/useSignIn';
import { useSaveMeasurement } from '../../../state/land/useMeasurements';
import { useToolResult } from '../../../state/land/useToolResult';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { showToast } from '../../../ui/feedback/toast';
import { useAction } from '../../../ui/feedback/useAction';
import { TextField } from '../../../ui/forms/TextField';
import { MeasurementReport } from '../../../ui/land/measurements/MeasurementReport';
import { MissingMeasurementPage } from '../../../ui/land/measurements/MissingMeasurementPage';
import { Screen } from '../../../ui/screen/Screen';
import { ScreenHeader } from '../../../ui/screen/ScreenHeader';

const toolParameterSchema = measurementToolSchema.catch('survey');

export default function ToolResultScreen(): ReactNode {
  const tool = toolParameterSchema.parse(useLocalSearchParams().tool);
  const messages = useMessages(landMessages);
  const { signInToSave } = useMessages(plotMessages);
  const isSignedIn = useUserId() !== null;
  const openSignIn = useOpenSignIn();
  const saveMeasurement = useSaveMeasurement();
  const { measurement, draft } = useToolResult(tool);
  const name = measurementNameSchema.safeParse(draft.value.name);

  const save = useAction(async (input: MeasurementInput) => {
    await saveMeasurement(input);
    router.dismissTo('/land');
    draft.discardDraft();
    showToast(messages.savedToast);
  });

  if (!measurement) return <MissingMeasurementPage isLoading={save.isRunning} />;
  const namedMeasurement = { ...measurement, name: name.data };
  return (
    <Screen
      header={<ScreenHeader title={messages.tools[tool]} />}
      footer={
        <Button
          label={isSignedIn ? messages.saveMeasurement : signInToSave}
          isBusy={save.isRunning}
          isDisabled={!name.success}
          onPress={() => (isSignedIn ? save.startAction(namedMeasurement) : openSignIn())}
        />
      }
    >
      <Card>
        <TextField
          label={messages.name}
          value={draft.value.name}
          error={name.success ? undefined : messages.nameError}
          onChangeText={(text) => draft.updateDraft({ name: text })}
        />
      </Card>
      <MeasurementReport measurement={namedMeasurement} />
    </Screen>
  );
}
