import { hasPoorAccuracy, isSamePoint, MAX_POLYGON_POINT_COUNT } from '@dinfa/core';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { mapMessages } from '../../../i18n/map';
import { useMessages } from '../../../i18n/messages';
import { surveyMessages } from '../../../i18n/survey';
import type { Position } from '../../../state/dependencies/geolocation';
import type { VertexEditor } from '../../../state/map/useVertexEditor';
import { useServices } from '../../../state/ServicesProvider';
import { Button } from '../../Button';
import { showToast } from '../../feedback/toast';
import { Column, Row } from '../../Layout';
import { StatusPill, type StatusColor } from '../../StatusPill';
import { usePointDescriptions } from './usePointDescriptions';

interface Props {
  editor: VertexEditor;
  /** Null while GPS has no recent fix. */
  position: Position | null;
  onStop: () => void;
}

function getAccuracyColor(position: Position | null): StatusColor {
  if (!position?.accuracyM) return 'caution';
  return hasPoorAccuracy(position) ? 'error' : 'good';
}

export function WalkControls({ editor, position, onStop }: Props): ReactNode {
  const { playHapticTap, crashReporter } = useServices();
  const messages = useMessages(surveyMessages);
  const { tooManyPoints } = useMessages(mapMessages);
  const { describeAccuracy } = usePointDescriptions();

  const addPoint = (point: Position): void => {
    const lastPoint = editor.points.at(-1);
    if (lastPoint && isSamePoint(lastPoint, point)) return showToast(messages.samePosition);
    if (editor.points.length >= MAX_POLYGON_POINT_COUNT) return showToast(tooManyPoints);
    const points = [...editor.points, point];
    editor.setPoints(points);
    editor.focusOnPoints(points);
    playHapticTap().catch(crashReporter.recordError);
  };

  return (
    <Column gap="sm">
      <Row justify="center">
        <StatusPill
          label={position ? describeAccuracy(position) : messages.searching}
          color={getAccuracyColor(position)}
        />
      </Row>
      <Row gap="sm">
        <Button variant="secondary" label={messages.stopWalk} onPress={onStop} />
        <Column isFlexible>
          <Button
            icon={PlusIcon}
            label={messages.addPosition}
            isDisabled={!position}
            onPress={() => position && addPoint(position)}
          />
        </Column>
      </Row>
    </Column>
  );
}
