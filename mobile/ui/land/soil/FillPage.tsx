import { calculateFillVolume } from '@dinfa/core';
import { router } from 'expo-router';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { landMessages } from '../../../i18n/land';
import { useMessages } from '../../../i18n/messages';
import { soilMessages } from '../../../i18n/soil';
import { unitMessages } from '../../../i18n/units';
import { useFillDraft } from '../../../state/land/toolDrafts';
import { readFillForm } from '../../../state/land/toolForms';
import { Button } from '../../Button';
import { Notice } from '../../feedback/Notice';
import { NumberField } from '../../forms/NumberField';
import { Column } from '../../Layout';
import { SegmentedControl } from '../../SegmentedControl';
import { Text } from '../../Text';
import { TOOL_ICONS } from '../ToolsCard';
import { useLandFormatter } from '../useLandFormatter';
import { SoilPage } from './SoilPage';
import { IncompleteHint, VolumeResult } from './VolumeResult';

const AREA_UNITS = ['m2', 'rai'] as const;

export function FillPage(): ReactNode {
  const land = useMessages(landMessages);
  const messages = useMessages(soilMessages);
  const units = useMessages(unitMessages);
  const { formatArea } = useLandFormatter();
  const draft = useFillDraft();
  const { fields, measurement } = readFillForm(draft.value);
  const inputs = measurement?.tool === 'fill' ? measurement.inputs : null;
  const volumeM3 = inputs && calculateFillVolume(inputs);

  const unitControl = (
    <Column isFlexible>
      <SegmentedControl
        label={messages.areaUnit}
        options={AREA_UNITS.map((value) => ({ value, label: units[value] }))}
        value={draft.value.areaUnit}
        onChange={(areaUnit) => draft.updateDraft({ areaUnit })}
      />
    </Column>
  );

  return (
    <SoilPage draft={draft} fields={fields} hasResult={volumeM3 !== null}>
      <NumberField
        label={land.area}
        hint={fields.areaM2.value === undefined ? undefined : formatArea(fields.areaM2.value)}
        accessory={unitControl}
        input={fields.areaM2}
        onChangeText={(area) => draft.updateDraft({ area })}
      />
      <Button
        variant="secondary"
        icon={TOOL_ICONS.survey}
        label={messages.chooseArea}
        onPress={() => router.push('/sheets/fill-area')}
      />
      <NumberField
        label={messages.currentHeight}
        unit={units.m}
        isSigned
        input={fields.currentHeightM}
        onChangeText={(currentHeightM) => draft.updateDraft({ currentHeightM })}
      />
      <NumberField
        label={messages.targetHeight}
        unit={units.m}
        isSigned
        input={fields.targetHeightM}
        onChangeText={(targetHeightM) => draft.updateDraft({ targetHeightM })}
      />
      <Text variant="caption" color="secondary">
        {messages.heightHint}
      </Text>
      {!inputs && <IncompleteHint />}
      {inputs && volumeM3 === null && <Notice icon={InfoIcon} message={messages.nothingToFill} />}
      {inputs && volumeM3 !== null && (
        <VolumeResult title={messages.volume} volumeM3={volumeM3} inputs={inputs} />
      )}
    </SoilPage>
  );
}
