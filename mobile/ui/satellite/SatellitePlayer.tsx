import { getItem, type LatLon, type SatelliteFrame } from '@dinfa/core';
import type { ReactNode } from 'react';
import { usePlots } from '../../state/plots/usePlots';
import { useFramePlayback } from '../../state/satellite/useFramePlayback';
import { MapArea } from '../map/MapArea';
import { MapPanel } from '../map/MapPanel';
import { CloudLegend } from './CloudLegend';
import { CloudMap } from './CloudMap';
import { Timeline } from './Timeline';

interface Props {
  /** Not empty. */
  frames: readonly SatelliteFrame[];
  center: LatLon | undefined;
  timeZone: string | undefined;
}

export function SatellitePlayer({ frames, center, timeZone }: Props): ReactNode {
  const { plots } = usePlots();
  const playback = useFramePlayback(frames);
  return (
    <>
      <MapArea>
        <CloudMap
          center={center}
          plots={plots}
          frame={getItem(frames, playback.frameIndex)}
          preloadedFrames={playback.requestedFrames}
          onRegionChange={playback.releaseFrames}
        />
      </MapArea>
      <MapPanel>
        <Timeline frames={frames} playback={playback} timeZone={timeZone} />
        <CloudLegend />
      </MapPanel>
    </>
  );
}
