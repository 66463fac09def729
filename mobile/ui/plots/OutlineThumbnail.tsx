import { projectPoints, type LatLon } from '@dinfa/core';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { createThemedStyles, mapColors, radii, useColors } from '../../theme';
import { Icon } from '../Icon';

const SIZE = 56;
const DRAWING_SIZE = 38;

/** Scales `points` to the thumbnail, north up. */
function createPolygonPoints(points: readonly LatLon[]): string {
  const ring = projectPoints(points);
  const xs = ring.map(({ x }) => x);
  const ys = ring.map(({ y }) => y);
  const [left, right, bottom, top] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const scale = DRAWING_SIZE / (Math.max(right - left, top - bottom) || 1);
  const toPixels = (offsetM: number): string => (SIZE / 2 + offsetM * scale).toFixed(1);
  return ring
    .map(({ x, y }) => `${toPixels(x - (left + right) / 2)},${toPixels((top + bottom) / 2 - y)}`)
    .join(' ');
}

export function OutlineThumbnail({ points }: { points: readonly LatLon[] }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={useStyles().thumbnail}>
      {points.length < 2 ? (
        <Icon glyph={MapPinIcon} size={28} color="link" weight="duotone" />
      ) : (
        <Svg width={SIZE} height={SIZE}>
          <Polygon
            points={createPolygonPoints(points)}
            fill={mapColors.fill}
            stroke={colors.link}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
    backgroundColor: colors.selected,
  },
}));
