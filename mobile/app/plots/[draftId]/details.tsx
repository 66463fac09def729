import {
  calculatePlotArea,
  getPlotOutline,
  plotDetailsSchema,
  validatePolygon,
  type PlotShape,
} from '@dinfa/core';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useMessages } from '../../../i18n/messages';
import { formatCoordinates } from '../../../i18n/numbers';
import { plotMessages } from '../../../i18n/plots';
import { useUserId } from '../../../state/accounts/useSession';
import { useOpenSignIn } from '../../../state/accounts/useSignIn';
import { usePlotDraft } from '../../../state/plots/usePlotDraft';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useAction } from '../../../ui/feedback/useAction';
import { FormField } from '../../../ui/forms/FormField';
import { Column, Row } from '../../../ui/Layout';
import { AreaSummary } from '../../../ui/plots/AreaSummary';
import { OutlineThumbnail } from '../../../ui/plots/OutlineThumbnail';
import { DismissTo } from '../../../ui/screen/DismissTo';
import { Screen } from '../../../ui/screen/Screen';
import { ScreenHeader } from '../../../ui/screen/ScreenHeader';
import { Text } from '../../../ui/Text';

function isShapeComplete({ kind, points }: PlotShape): boolean {
  return kind === 'polygon' ? validatePolygon(points).error === null : points.length === 1;
}

export default function PlotDetailsScreen(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const messages = useMessages(plotMessages);
  const isSignedIn = useUserId() !== null;
  const openSignIn = useOpenSignIn();
  const { value: plot, isPlotMissing, updateDraft, savePlot } = usePlotDraft(draftId);
  const [firstPoint] = plot.points;
  // Checked only on opening, because saving empties the draft while the screen closes.
  const [hasShape] = useState(() => isShapeComplete(plot));
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(plotDetailsSchema),
    defaultValues: { name: plot.name, cropNote: plot.cropNote },
  });

  const save = useAction(async () => {
    await savePlot();
    router.dismissAll();
    router.push('/plots');
  });
  const submitForm = handleSubmit(() => (isSignedIn ? save.startAction() : openSignIn()));

  if (isPlotMissing) return <DismissTo path="/plots" />;
  if (!hasShape) return <DismissTo path={`/plots/${draftId}`} />;

  return (
    <Screen
      header={<ScreenHeader title={messages.details} />}
      footer={
        <Button
          label={isSignedIn ? messages.savePlot : messages.signInToSave}
          isBusy={save.isRunning}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <FormField
          control={control}
          name="name"
          label={messages.name}
          invalidMessage={messages.nameError}
          onChangeText={(name) => updateDraft({ name })}
        />
        <FormField
          control={control}
          name="cropNote"
          label={messages.cropNote}
          invalidMessage={messages.cropNoteError}
          onChangeText={(cropNote) => updateDraft({ cropNote })}
          multiline
        />
      </Card>
      <Card>
        <Row gap="md">
          <OutlineThumbnail points={getPlotOutline(plot)} />
          <Column isFlexible>
            {plot.kind === 'point' && firstPoint ? (
              <Text color="heading">{formatCoordinates(firstPoint)}</Text>
            ) : (
              <AreaSummary areaM2={calculatePlotArea(plot)} />
            )}
          </Column>
        </Row>
      </Card>
    </Screen>
  );
}
