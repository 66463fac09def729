import { fitRegion, THAILAND_REGION, type LatLon, type Region } from '@dinfa/core';
import { useMemo, useState } from 'react';
import { useSelectedLocation } from '../location/useSelectedLocation';

const MAX_UNDO_STEP_COUNT = 100;

/** `accuracyM` is present on a point from GPS, until the point is moved. */
export interface Vertex extends LatLon {
  accuracyM?: number | null;
}

export interface VertexEditor {
  points: Vertex[];
  /** `points` with the vertex that is being dragged at the finger's position. */
  previewPoints: Vertex[];
  selectedIndex: number | null;
  focusRegion: Region;
  canUndo: boolean;
  /** Replaces the points as one undo step. */
  setPoints: (points: Vertex[]) => void;
  selectVertex: (index: number | null) => void;
  dragVertex: (index: number, point: LatLon) => void;
  moveVertex: (index: number, point: LatLon) => void;
  insertVertex: (index: number, point: LatLon) => void;
  removeVertex: (index: number) => void;
  undoChange: () => void;
  focusOnPoints: (points: readonly LatLon[]) => void;
}

function replacePoint(points: Vertex[], index: number, point: Vertex): Vertex[] {
  return points.map((oldPoint, oldIndex) => (oldIndex === index ? point : oldPoint));
}

/** Adds selection, dragging, undo and the camera position to `points`, which the caller owns. */
export function useVertexEditor(
  points: Vertex[],
  onChange: (points: Vertex[]) => void,
): VertexEditor {
  const { location } = useSelectedLocation();
  const [history, setHistory] = useState<Vertex[][]>([]);
  const [selectedIndex, selectVertex] = useState<number | null>(null);
  const [drag, setDrag] = useState<{ index: number; point: LatLon } | null>(null);
  const [focusRegion, setFocusRegion] = useState(() => {
    if (points.length > 0) return fitRegion(points);
    return location ? fitRegion([location.point]) : THAILAND_REGION;
  });
  const previewPoints = useMemo(
    () => (drag ? replacePoint(points, drag.index, drag.point) : points),
    [points, drag],
  );

  const setPoints = (newPoints: Vertex[]): void => {
    setHistory([...history, points].slice(-MAX_UNDO_STEP_COUNT));
    selectVertex(null);
    onChange(newPoints);
  };

  return {
    points,
    previewPoints,
    selectedIndex: selectedIndex !== null && selectedIndex < points.length ? selectedIndex : null,
    focusRegion,
    canUndo: history.length > 0,
    setPoints,
    selectVertex,
    dragVertex: (index, point) => setDrag({ index, point }),
    moveVertex: (index, point): void => {
      setDrag(null);
      setPoints(replacePoint(points, index, point));
    },
    insertVertex: (index, point): void => {
      setPoints([...points.slice(0, index), point, ...points.slice(index)]);
      selectVertex(index);
    },
    removeVertex: (index) => setPoints(points.filter((_, oldIndex) => oldIndex !== index)),
    undoChange: (): void => {
      onChange(history.at(-1) ?? points);
      setHistory(history.slice(0, -1));
      selectVertex(null);
    },
    focusOnPoints: (focusedPoints) => setFocusRegion(fitRegion(focusedPoints)),
  };
}
