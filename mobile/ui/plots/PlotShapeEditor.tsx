import {
  calculatePlotArea,
  fitRegion,
  validatePolygon,
  type LatLon,
  type PlotKind,
} from '@dinfa/core';
import { useMemo, useState, type ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { mapMessages } from '../../i18n/map';
import { useMessages } from '../../i18n/messages';
import { formatCoordinates } from '../../i18n/numbers';
import { plotMessages } from '../../i18n/plots';
import { useVertexEditor } from '../../state/map/useVertexEditor';
import type { PlotDraft } from '../../state/plots/usePlotDraft';
import { Button } from '../Button';
import { FieldError } from '../forms/FieldError';
import { PinEditor } from '../map/PinEditor';
import { PolygonEditor } from '../map/PolygonEditor';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { AreaSummary } from './AreaSummary';

interface Props {
  draft: PlotDraft;
  onContinue: () => void;
}

interface StepProps extends Props {
  kindControl: ReactNode;
}

function PolygonStep({ draft, kindControl, onContinue }: StepProps): ReactNode {
  const common = useMessages(commonMessages);
  const { polygonErrors } = useMessages(mapMessages);
  const { points } = draft.value;
  const editor = useVertexEditor(points, (newPoints) => draft.updateDraft({ points: newPoints }));
  const { error, crossings } = useMemo(() => validatePolygon(points), [points]);
  return (
    <PolygonEditor editor={editor} crossings={crossings}>
      {kindControl}
      {error && points.length >= 3 ? (
        <FieldError message={polygonErrors[error]} />
      ) : (
        <AreaSummary
          areaM2={calculatePlotArea({ kind: 'polygon', points: editor.previewPoints })}
        />
      )}
      <Button label={common.next} isDisabled={error !== null} onPress={onContinue} />
    </PolygonEditor>
  );
}

function PinStep({ draft, kindControl, onContinue }: StepProps): ReactNode {
  const common = useMessages(commonMessages);
  const messages = useMessages(plotMessages);
  const { kind, points, radiusM } = draft.value;
  const editor = useVertexEditor(points, (newPoints) => draft.updateDraft({ points: newPoints }));
  const [pin] = editor.previewPoints;
  return (
    <PinEditor editor={editor} radiusM={radiusM}>
      {kind === 'circle' ? <AreaSummary areaM2={calculatePlotArea(draft.value)} /> : kindControl}
      <Text color="heading" isCentered>
        {pin ? formatCoordinates(pin) : messages.pinMissing}
      </Text>
      <Button label={common.next} isDisabled={!pin} onPress={onContinue} />
    </PinEditor>
  );
}

function createCenterPin(polygon: LatLon[]): LatLon[] {
  return polygon.length > 0 ? [fitRegion(polygon)] : [];
}

/** The first step of the plot editor: the boundary, the pin or the centre of a circle. */
export function PlotShapeEditor({ draft, onContinue }: Props): ReactNode {
  const messages = useMessages(plotMessages);
  const { kind, points } = draft.value;
  // Keeps the drawn boundary while "Pin" is selected, so that a stray tap loses nothing.
  const [hiddenPolygon, setHiddenPolygon] = useState<LatLon[]>([]);

  const changeKind = (newKind: PlotKind): void => {
    if (newKind === 'polygon') {
      draft.updateDraft({
        kind: newKind,
        points: hiddenPolygon.length > 0 ? hiddenPolygon : points,
      });
    } else {
      setHiddenPolygon(points);
      draft.updateDraft({ kind: newKind, points: createCenterPin(points) });
    }
  };

  const kindControl = (
    <SegmentedControl
      label={messages.shape}
      options={[
        { value: 'polygon', label: messages.kinds.polygon },
        { value: 'point', label: messages.kinds.point },
      ]}
      value={kind}
      onChange={changeKind}
    />
  );
  const Step = kind === 'polygon' ? PolygonStep : PinStep;
  return <Step draft={draft} kindControl={kindControl} onContinue={onContinue} />;
}
