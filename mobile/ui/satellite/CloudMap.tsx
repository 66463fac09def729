import {
  fitRegion,
  getPlotCenter,
  getPlotOutline,
  MAX_SATELLITE_TILE_ZOOM,
  THAILAND_REGION,
  type LatLon,
  type SatelliteFrame,
} from '@dinfa/core';
import { useMemo, type ReactNode } from 'react';
import { mapMessages } from '../../i18n/map';
import { useMessages } from '../../i18n/messages';
import { formatCoordinates } from '../../i18n/numbers';
import { satelliteMessages } from '../../i18n/satellite';
import type { MapMarker, MapProps } from '../../state/dependencies/map';
import type { ListedPlot } from '../../state/plots/plotWrites';
import { useServices } from '../../state/ServicesProvider';
import { createOutlineShapes } from '../map/vertexOverlays';
import { FrameStatusHint } from './FrameStatusHint';

/** About 440 km, which holds the clouds that can arrive within a few hours. */
const VIEW_SPAN_DEG = 4;
/** Each pin is a native view, so plots in one cell of about 1 km share one. */
const PIN_CELL_DECIMAL_COUNT = 2;
const NO_PLOTS: ListedPlot[] = [];

interface Props extends Pick<MapProps, 'isStatic' | 'onRegionChange'> {
  center: LatLon | undefined;
  frame: SatelliteFrame;
  preloadedFrames?: readonly SatelliteFrame[];
  plots?: readonly ListedPlot[];
}

function createPin(point: LatLon, accessibilityLabel: string): MapMarker {
  return {
    ...point,
    id: formatCoordinates(point, PIN_CELL_DECIMAL_COUNT),
    kind: 'pin',
    accessibilityLabel,
  };
}

export function CloudMap({
  center,
  frame,
  preloadedFrames,
  plots = NO_PLOTS,
  ...mapProps
}: Props): ReactNode {
  const { MapView } = useServices();
  const messages = useMessages(satelliteMessages);
  const pinLabel = useMessages(mapMessages).pin;
  // A new region object moves the camera, so it depends on the values and not on `center`.
  const { lat, lon } = center ?? {};
  const region = useMemo(
    () =>
      lat === undefined || lon === undefined
        ? THAILAND_REGION
        : fitRegion([{ lat, lon }], VIEW_SPAN_DEG),
    [lat, lon],
  );
  const shapes = useMemo(
    () => plots.flatMap((plot) => createOutlineShapes(plot.id, getPlotOutline(plot))),
    [plots],
  );
  const markers = useMemo(() => {
    const plotPins = plots.map((plot) => createPin(getPlotCenter(plot), plot.name));
    const pins = center ? [createPin(center, pinLabel), ...plotPins] : plotPins;
    return Array.from(new Map(pins.map((pin) => [pin.id, pin])).values());
  }, [center, plots, pinLabel]);

  return (
    <>
      <MapView
        {...mapProps}
        baseLayer="standard"
        accessibilityLabel={messages.map}
        focusRegion={region}
        shapes={shapes}
        markers={markers}
        tileLayer={{
          urlTemplate: frame.tileUrlTemplate,
          preloadedUrlTemplates: preloadedFrames?.map(({ tileUrlTemplate }) => tileUrlTemplate),
          maxZoom: MAX_SATELLITE_TILE_ZOOM,
        }}
      />
      <FrameStatusHint frame={frame} point={region} />
    </>
  );
}
