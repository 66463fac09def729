import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';
import type { TileLayer } from '../../state/dependencies/map';
import { TILE_LAYER_OPACITY } from '../../theme';

/** Below the shapes. */
const Z_INDEX = 1;

/**
 * On Android, preloaded templates stay mounted at opacity 0, so a switch needs no download. On iOS,
 * `UrlTile` ignores `opacity` and a changed URL, so only the visible one is mounted, under a new key.
 */
export function GoogleTileLayer({
  urlTemplate,
  preloadedUrlTemplates = [],
  maxZoom,
}: TileLayer): ReactNode {
  const hiddenTemplates = Platform.OS === 'android' ? preloadedUrlTemplates : [];
  return Array.from(new Set([...hiddenTemplates, urlTemplate]), (template) => (
    <UrlTile
      key={template}
      urlTemplate={template}
      opacity={template === urlTemplate ? TILE_LAYER_OPACITY : 0}
      maximumZ={maxZoom}
      zIndex={Z_INDEX}
    />
  ));
}
