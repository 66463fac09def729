import { clampNumber } from '@dinfa/core';
import type { TileLayer } from '@dinfa/mobile/state/dependencies/map';
import { TILE_LAYER_OPACITY } from '@dinfa/mobile/theme';
import type { ReactNode } from 'react';
import { toMercatorY, type Camera, type Size } from './mapCamera';

const TILE_SIZE = 256;

interface Props extends TileLayer {
  camera: Camera;
  size: Size;
}

/** Returns the tile indexes on one axis. `center` and `span` are in tiles. */
function listIndexes(center: number, span: number, tileCount: number): number[] {
  const first = Math.max(Math.floor(center - span / 2), 0);
  const last = Math.min(Math.floor(center + span / 2), tileCount - 1);
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

export function PreviewTileLayer(props: Props): ReactNode {
  const { urlTemplate, preloadedUrlTemplates = [], maxZoom, camera, size } = props;
  const worldSize = 360 * camera.pixelsPerDegree;
  const zoom = clampNumber(Math.round(Math.log2(worldSize / TILE_SIZE)), 0, maxZoom);
  const tileCount = 2 ** zoom;
  const tileSize = worldSize / tileCount;
  const centerX = (0.5 + camera.center.lon / 360) * tileCount;
  const centerY = (0.5 - toMercatorY(camera.center.lat) / 360) * tileCount;
  const tiles = listIndexes(centerX, size.width / tileSize, tileCount).flatMap((x) =>
    listIndexes(centerY, size.height / tileSize, tileCount).map((y) => ({ x, y })),
  );

  return Array.from(new Set([...preloadedUrlTemplates, urlTemplate]), (template) => (
    <g key={template} opacity={template === urlTemplate ? TILE_LAYER_OPACITY : 0}>
      {tiles.map(({ x, y }) => (
        <image
          key={`${zoom}/${x}/${y}`}
          crossOrigin="anonymous"
          href={template.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`)}
          x={(x - centerX) * tileSize}
          y={(y - centerY) * tileSize}
          width={tileSize}
          height={tileSize}
        />
      ))}
    </g>
  ));
}
