import { validateSurvey } from '@dinfa/core';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mapMessages } from '../../../i18n/map';
import { useMessages } from '../../../i18n/messages';
import { surveyMessages } from '../../../i18n/survey';
import type { Draft } from '../../../state/drafts/useDraft';
import type { SurveyDraft } from '../../../state/land/toolDrafts';
import { useLivePosition } from '../../../state/land/useLivePosition';
import { useVertexEditor } from '../../../state/map/useVertexEditor';
import { Button } from '../../Button';
import { Notice } from '../../feedback/Notice';
import { FieldError } from '../../forms/FieldError';
import { Column } from '../../Layout';
import { useLocateAction } from '../../location/useLocateAction';
import { PolygonEditor } from '../../map/PolygonEditor';
import { ControlPair } from '../ControlPair';
import { ResultButton } from '../ResultButton';
import { LoopRemovalOffer } from './LoopRemovalOffer';
import { PointStrip } from './PointStrip';
import { SurveySummary } from './SurveySummary';
import { WalkControls } from './WalkControls';

export function SurveyEditor({ draft }: { draft: Draft<SurveyDraft> }): ReactNode {
  const messages = useMessages(surveyMessages);
  const { polygonErrors } = useMessages(mapMessages);
  const { points, holeCount } = draft.value;
  const editor = useVertexEditor(points, (newPoints) => draft.updateDraft({ points: newPoints }));
  const { error, crossings } = useMemo(() => validateSurvey(points), [points]);
  const [isWalking, setIsWalking] = useState(false);
  const position = useLivePosition(isWalking);
  const startWalk = useLocateAction((firstPosition) => {
    editor.focusOnPoints([firstPosition]);
    setIsWalking(true);
  });

  return (
    <PolygonEditor
      editor={editor}
      crossings={crossings}
      position={position}
      hint={isWalking ? messages.walkHint : undefined}
    >
      {holeCount > 0 && <Notice icon={InfoIcon} message={messages.holesLeftOut(holeCount)} />}
      <Column gap="sm" justify="center" style={styles.readings}>
        {error ? (
          <FieldError message={polygonErrors[error]} />
        ) : (
          <SurveySummary points={editor.previewPoints} />
        )}
        {error === 'crossingEdges' && <LoopRemovalOffer editor={editor} />}
        {points.length > 0 && (
          <Column>
            <PointStrip
              points={points}
              selectedIndex={editor.selectedIndex}
              onSelect={editor.selectVertex}
            />
          </Column>
        )}
      </Column>
      {isWalking ? (
        <WalkControls editor={editor} position={position} onStop={() => setIsWalking(false)} />
      ) : (
        <ControlPair>
          <Button
            variant="secondary"
            label={messages.startWalk}
            isBusy={startWalk.isRunning}
            onPress={startWalk.startAction}
          />
          <ResultButton tool="survey" isDisabled={points.length === 0 || error !== null} />
        </ControlPair>
      )}
    </PolygonEditor>
  );
}

// The height of an area with its point strip, so that the map does not move between taps.
const styles = StyleSheet.create({ readings: { minHeight: 124 } });
