import { memo, type ReactNode } from 'react';
import { Polygon, Polyline } from 'react-native-maps';
import type { MapShape } from '../../state/dependencies/map';
import { mapColors, mapStrokeWidths } from '../../theme';
import { toLatLng } from './conversions';

/** Draws a coloured stroke over a wider white one, which keeps it visible on any imagery. */
export const GoogleShape = memo(function GoogleShape({ kind, points }: MapShape): ReactNode {
  const coordinates = points.map(toLatLng);
  const zIndex = kind === 'invalidEdge' ? 4 : 2;
  const casing = {
    coordinates,
    zIndex,
    strokeColor: mapColors.casing,
    strokeWidth: mapStrokeWidths.casing,
  };
  const stroke = {
    coordinates,
    zIndex: zIndex + 1,
    strokeColor: mapColors[kind],
    strokeWidth: mapStrokeWidths.shape,
  };

  return kind === 'polygon' ? (
    <>
      <Polygon {...casing} fillColor={mapColors.fill} />
      <Polygon {...stroke} fillColor="transparent" />
    </>
  ) : (
    <>
      <Polyline {...casing} />
      <Polyline {...stroke} />
    </>
  );
});
