import { calculateMeasurement } from '@dinfa/core';
import type { ReactNode } from 'react';
import { landMessages } from '../../i18n/land';
import { useMessages } from '../../i18n/messages';
import { unitMessages } from '../../i18n/units';
import type { Draft } from '../../state/drafts/useDraft';
import type { RadiusDraft } from '../../state/land/toolDrafts';
import { readRadiusForm } from '../../state/land/toolForms';
import { useSelectedLocation } from '../../state/location/useSelectedLocation';
import { useVertexEditor } from '../../state/map/useVertexEditor';
import { NumberField } from '../forms/NumberField';
import { Column } from '../Layout';
import { PinEditor } from '../map/PinEditor';
import { AreaSummary } from '../plots/AreaSummary';
import { DetailRow } from './DetailRow';
import { ResultButton } from './ResultButton';
import { useLandFormatter } from './useLandFormatter';

export function RadiusEditor({ draft }: { draft: Draft<RadiusDraft> }): ReactNode {
  const messages = useMessages(landMessages);
  const units = useMessages(unitMessages);
  const { formatLength } = useLandFormatter();
  const { location } = useSelectedLocation();
  // The pin starts at the forecast's location, and is stored with the first change.
  const points = !draft.isStored && location ? [location.point] : draft.value.points;
  const editor = useVertexEditor(points, (newPoints) => draft.updateDraft({ points: newPoints }));
  const { fields, measurement } = readRadiusForm(draft.value);
  const { areaM2, lengthM } = measurement ? calculateMeasurement(measurement) : {};

  return (
    <PinEditor editor={editor} radiusM={fields.radiusM.value}>
      <NumberField
        label={messages.radius}
        unit={units.m}
        hint={points.length === 0 ? messages.centerMissing : undefined}
        placeholder={messages.radiusRange}
        input={fields.radiusM}
        onChangeText={(radiusM) => draft.updateDraft({ radiusM, points })}
      />
      {areaM2 && lengthM ? (
        <Column>
          <AreaSummary areaM2={areaM2} />
          <DetailRow label={messages.perimeter} value={formatLength(lengthM)} />
        </Column>
      ) : null}
      <ResultButton tool="radius" isDisabled={!measurement} />
    </PinEditor>
  );
}
