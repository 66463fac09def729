import { createCircleBoundary, type LatLon } from '@dinfa/core';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { mapMessages } from '../../i18n/map';
import { useMessages } from '../../i18n/messages';
import type { VertexEditor } from '../../state/map/useVertexEditor';
import { useServices } from '../../state/ServicesProvider';
import { MapEditorFrame } from './MapEditorFrame';
import { createOutlineShapes } from './vertexOverlays';

interface Props {
  editor: VertexEditor;
  /** Draws a circle around the pin and keeps it in view. */
  radiusM?: number | null;
  /** The content of the result panel. */
  children: ReactNode;
}

/** A full-height map on which one pin is placed by tap, drag, GPS or typed coordinates. */
export function PinEditor({ editor, radiusM, children }: Props): ReactNode {
  const { MapView } = useServices();
  const messages = useMessages(mapMessages);
  const [pin] = editor.points;
  const [previewPin] = editor.previewPoints;

  const getOutline = (center: LatLon): LatLon[] =>
    radiusM ? createCircleBoundary(center, radiusM) : [center];

  const fitCircle = useEffectEvent(() => {
    if (pin && radiusM) editor.focusOnPoints(getOutline(pin));
  });
  useEffect(() => fitCircle(), [radiusM, pin?.lat, pin?.lon]);

  const movePinIntoView = ({ lat, lon }: LatLon): void => {
    editor.setPoints([{ lat, lon }]);
    editor.focusOnPoints(getOutline({ lat, lon }));
  };
  const applyTypedPoints = ([point, ...otherPoints]: LatLon[]): string | undefined => {
    if (!point || otherPoints.length > 0) return messages.onePointOnly;
    movePinIntoView(point);
    return undefined;
  };

  return (
    <MapEditorFrame
      editor={editor}
      hint={messages.hints.pin}
      onLocated={movePinIntoView}
      onTypedPoints={applyTypedPoints}
      panel={children}
    >
      <MapView
        baseLayer="hybrid"
        accessibilityLabel={messages.map}
        focusRegion={editor.focusRegion}
        markers={
          pin && [
            { ...pin, id: 'pin', kind: 'pin', accessibilityLabel: messages.pin, isDraggable: true },
          ]
        }
        shapes={previewPin && createOutlineShapes('circle', getOutline(previewPin))}
        onPress={(point) => editor.setPoints([point])}
        onMarkerDrag={(_, point) => editor.dragVertex(0, point)}
        onMarkerDragEnd={(_, point) => editor.moveVertex(0, point)}
      />
    </MapEditorFrame>
  );
}
