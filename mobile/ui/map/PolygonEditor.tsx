import {
  getItem,
  MAX_POLYGON_POINT_COUNT,
  removeRepeatedPoints,
  type EdgeCrossing,
  type LatLon,
} from '@dinfa/core';
import { useMemo, useState, type ReactNode } from 'react';
import { mapMessages } from '../../i18n/map';
import { useMessages } from '../../i18n/messages';
import type { MapMarker } from '../../state/dependencies/map';
import type { VertexEditor } from '../../state/map/useVertexEditor';
import { useServices } from '../../state/ServicesProvider';
import { showToast } from '../feedback/toast';
import { useStableCallback } from '../useStableCallback';
import { MapEditorFrame } from './MapEditorFrame';
import {
  createCrossingShapes,
  createOutlineShapes,
  findAdjacentEdges,
  findHandleIndexes,
  getEdgeMidpoint,
  getVertexKind,
} from './vertexOverlays';

/** A vertex marker's id is its index. A midpoint marker's id is this prefix and its edge index. */
const MIDPOINT_ID_PREFIX = 'midpoint-';
const POSITION_ID = 'position';

interface Props {
  editor: VertexEditor;
  /** The crossings of `editor.points`. They are not recomputed during a drag. */
  crossings: readonly EdgeCrossing[];
  /** The phone's live position, shown while the user walks the boundary. */
  position?: LatLon | null;
  /** Replaces the standard editing hint. */
  hint?: string;
  /** The content of the result panel. */
  children: ReactNode;
}

/** A full-height map on which vertices are added, dragged, inserted and deleted. */
export function PolygonEditor({ editor, crossings, position, hint, children }: Props): ReactNode {
  const { MapView } = useServices();
  const messages = useMessages(mapMessages);
  const { points, previewPoints, selectedIndex } = editor;
  const [visibleRegion, setVisibleRegion] = useState(editor.focusRegion);

  const markers = useMemo((): MapMarker[] => {
    const vertices = findHandleIndexes(points, visibleRegion).map((index): MapMarker => ({
      ...getItem(points, index),
      id: String(index),
      kind: index === selectedIndex ? 'selectedVertex' : getVertexKind(getItem(points, index)),
      accessibilityLabel: messages.corner(index + 1),
      isDraggable: true,
    }));
    const midpoints = findAdjacentEdges(points.length, selectedIndex).map(
      (edgeIndex): MapMarker => ({
        ...getEdgeMidpoint(points, edgeIndex),
        id: MIDPOINT_ID_PREFIX + edgeIndex,
        kind: 'midpoint',
        accessibilityLabel: messages.insertCorner(edgeIndex + 1),
      }),
    );
    return [...midpoints, ...vertices];
  }, [points, selectedIndex, visibleRegion, messages]);

  const handleMapPress = (point: LatLon): void => {
    if (selectedIndex !== null) editor.selectVertex(null);
    else if (points.length >= MAX_POLYGON_POINT_COUNT) showToast(messages.tooManyPoints);
    else editor.setPoints([...points, point]);
  };
  const handleMarkerPress = useStableCallback((id: string) => {
    if (id.startsWith(MIDPOINT_ID_PREFIX)) {
      const edgeIndex = Number(id.slice(MIDPOINT_ID_PREFIX.length));
      editor.insertVertex(edgeIndex + 1, getEdgeMidpoint(points, edgeIndex));
    } else if (id !== POSITION_ID) {
      editor.selectVertex(Number(id) === selectedIndex ? null : Number(id));
    }
  });
  const handleDrag = useStableCallback((id: string, point: LatLon) =>
    editor.dragVertex(Number(id), point),
  );
  const handleDragEnd = useStableCallback((id: string, point: LatLon) =>
    editor.moveVertex(Number(id), point),
  );

  const addTypedPoints = (typedPoints: LatLon[]): string | undefined => {
    const allPoints = removeRepeatedPoints([...points, ...typedPoints]);
    if (allPoints.length > MAX_POLYGON_POINT_COUNT) return messages.tooManyPoints;
    editor.setPoints(allPoints);
    editor.focusOnPoints(allPoints);
    return undefined;
  };

  const positionMarkers: MapMarker[] = position
    ? [{ ...position, id: POSITION_ID, kind: 'position', accessibilityLabel: messages.position }]
    : [];
  const editingHint = markers.length === 0 ? messages.hints.zoomIn : messages.hints.editCorners;
  return (
    <MapEditorFrame
      editor={editor}
      hint={hint ?? (points.length < 3 ? messages.hints.addCorners : editingHint)}
      onLocated={(position) => editor.focusOnPoints([position])}
      onTypedPoints={addTypedPoints}
      panel={children}
    >
      <MapView
        baseLayer="hybrid"
        accessibilityLabel={messages.map}
        focusRegion={editor.focusRegion}
        markers={[...positionMarkers, ...markers]}
        shapes={[
          ...createOutlineShapes('outline', previewPoints),
          ...createCrossingShapes(previewPoints, crossings),
        ]}
        onPress={handleMapPress}
        onMarkerPress={handleMarkerPress}
        onMarkerDrag={handleDrag}
        onMarkerDragEnd={handleDragEnd}
        onRegionChange={setVisibleRegion}
      />
    </MapEditorFrame>
  );
}
