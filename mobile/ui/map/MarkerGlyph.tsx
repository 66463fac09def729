import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MarkerKind } from '../../state/dependencies/map';
import { mapColors } from '../../theme';

/** Larger than the drawing, because the whole square is the touch target. */
export const MARKER_SIZE = 40;

const CENTER = { cx: 20, cy: 20 };
const OUTLINE = { stroke: mapColors.casing, strokeWidth: 2.5 };

const DRAWINGS: Record<MarkerKind, ReactNode> = {
  pin: (
    <>
      <Path
        d="M20 38C12 28 8 22 8 14a12 12 0 0 1 24 0c0 8-4 14-12 24z"
        fill={mapColors.marker}
        {...OUTLINE}
      />
      <Circle cx={20} cy={14} r={4.5} fill={mapColors.casing} />
    </>
  ),
  vertex: <Circle {...CENTER} r={8} fill={mapColors.marker} {...OUTLINE} />,
  selectedVertex: <Circle {...CENTER} r={11} fill={mapColors.selectedMarker} {...OUTLINE} />,
  flaggedVertex: <Path d="M20 8l11 19H9z" fill={mapColors.invalidEdge} {...OUTLINE} />,
  position: (
    <>
      <Circle {...CENTER} r={16} fill={mapColors.fill} {...OUTLINE} />
      <Path d="M20 4v9M20 27v9M4 20h9M27 20h9" {...OUTLINE} />
    </>
  ),
  midpoint: (
    <>
      <Circle {...CENTER} r={10} fill={mapColors.casing} />
      <Path d="M15 20h10M20 15v10" stroke={mapColors.marker} strokeWidth={2.5} />
    </>
  ),
};

/** Returns the point of the glyph, in fractions of its size, that lies on the coordinate. */
export function getMarkerAnchor(kind: MarkerKind): { x: number; y: number } {
  return { x: 0.5, y: kind === 'pin' ? 1 : 0.5 };
}

export function MarkerGlyph({ kind }: { kind: MarkerKind }): ReactNode {
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
      {DRAWINGS[kind]}
    </Svg>
  );
}
