import { calculateMaxPondDepth, calculatePond } from '@dinfa/core';
import type { ReactNode } from 'react';
import { useMessages } from '../../../i18n/messages';
import { soilMessages } from '../../../i18n/soil';
import { unitMessages } from '../../../i18n/units';
import { usePondDraft } from '../../../state/land/toolDrafts';
import { readPondForm } from '../../../state/land/toolForms';
import { FieldError } from '../../forms/FieldError';
import { NumberField } from '../../forms/NumberField';
import { Text } from '../../Text';
import { ControlPair } from '../ControlPair';
import { useLandFormatter } from '../useLandFormatter';
import { PondCrossSection } from './PondCrossSection';
import { SoilPage } from './SoilPage';
import { IncompleteHint, VolumeResult } from './VolumeResult';

export function PondPage(): ReactNode {
  const messages = useMessages(soilMessages);
  const units = useMessages(unitMessages);
  const { formatDimensions } = useLandFormatter();
  const draft = usePondDraft();
  const { fields, measurement } = readPondForm(draft.value);
  const inputs = measurement?.tool === 'pond' ? measurement.inputs : null;
  const pond = inputs && calculatePond(inputs);
  const typedDimensions = {
    lengthM: fields.lengthM.value,
    widthM: fields.widthM.value,
    depthM: fields.depthM.value,
    slopeRatio: fields.slopeRatio.value,
  };

  return (
    <SoilPage draft={draft} fields={fields} hasResult={pond !== null}>
      <PondCrossSection dimensions={typedDimensions} pond={pond} />
      <ControlPair>
        <NumberField
          label={messages.topLength}
          unit={units.m}
          input={fields.lengthM}
          onChangeText={(lengthM) => draft.updateDraft({ lengthM })}
        />
        <NumberField
          label={messages.topWidth}
          unit={units.m}
          input={fields.widthM}
          onChangeText={(widthM) => draft.updateDraft({ widthM })}
        />
      </ControlPair>
      <ControlPair>
        <NumberField
          label={messages.depth}
          unit={units.m}
          input={fields.depthM}
          onChangeText={(depthM) => draft.updateDraft({ depthM })}
        />
        <NumberField
          label={messages.slope}
          input={fields.slopeRatio}
          onChangeText={(slopeRatio) => draft.updateDraft({ slopeRatio })}
        />
      </ControlPair>
      <Text variant="caption" color="secondary">
        {messages.slopeHint}
      </Text>
      {!inputs && <IncompleteHint />}
      {inputs && !pond && (
        <FieldError message={messages.noBottom(formatDimensions(calculateMaxPondDepth(inputs)))} />
      )}
      {pond && <VolumeResult title={messages.volume} volumeM3={pond.volumeM3} inputs={inputs} />}
      {pond && pond.prismoidalVolumeM3 !== null && (
        <>
          <VolumeResult
            title={messages.prismoidalVolume}
            volumeM3={pond.prismoidalVolumeM3}
            inputs={inputs}
          />
          <Text variant="caption" color="secondary">
            {messages.prismoidalHint}
          </Text>
        </>
      )}
    </SoilPage>
  );
}
