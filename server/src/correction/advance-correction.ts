import {
  calculateDistance,
  groupItems,
  HOUR_MS,
  MINUTE_MS,
  removeNulls,
  type LatLon,
} from '@dinfa/core';
import {
  addHour,
  createHourForecasts,
  getMeanErrors,
  predictOffsets,
  type UpcomingForecasts,
} from '@dinfa/core/correction';
import type { StationRow } from '../stations/stations.tables';
import type { TemperatureReading } from './correction.repository';
import type { CorrectionRow, StationForecastRow } from './correction.tables';

/** Forecast temperatures are instantaneous, so an hour's observation is the mean near its start. */
const MAX_READING_OFFSET_MS = 15 * MINUTE_MS;
/** Well above GPS noise. */
const MAX_STATION_MOVE_M = 500;

export function isAtPosition(
  { lat, lon }: Pick<StationRow, 'lat' | 'lon'>,
  position: LatLon,
): boolean {
  return (
    lat !== null && lon !== null && calculateDistance({ lat, lon }, position) <= MAX_STATION_MOVE_M
  );
}

function calculateObservationC(readings: TemperatureReading[], hourMs: number): number | null {
  const nearReadings = readings.filter(
    ({ time }) => Math.abs(time.getTime() - hourMs) <= MAX_READING_OFFSET_MS,
  );
  const temperatures = removeNulls(nearReadings.map((reading) => reading.tempC));
  return temperatures.length > 0
    ? temperatures.reduce((sum, tempC) => sum + tempC) / temperatures.length
    : null;
}

/** Uses the newest forecast that was fetched before `hourMs`, so that no error is flattered. */
function selectForecasts(forecasts: StationForecastRow[], hourMs: number): UpcomingForecasts {
  const forecast = forecasts.findLast(({ startTime }) => startTime.getTime() < hourMs);
  if (!forecast) return [];
  return createHourForecasts(forecast.modelTemperatures).slice(
    (hourMs - forecast.startTime.getTime()) / HOUR_MS,
  );
}

interface NewData {
  forecasts: StationForecastRow[];
  readings: TemperatureReading[];
  endTime: Date;
}

/** Gives the model every hour after `row.lastHourAt` up to `endTime`, and predicts from there. */
export function advanceCorrection(
  row: CorrectionRow,
  { forecasts, readings, endTime }: NewData,
): CorrectionRow {
  const model = structuredClone(row.model);
  const startMs = row.lastHourAt.getTime();
  const readingsByHour = groupItems(
    readings,
    ({ time }) => startMs + Math.round((time.getTime() - startMs) / HOUR_MS) * HOUR_MS,
  );

  let hourMs = startMs;
  while (hourMs + HOUR_MS <= endTime.getTime()) {
    hourMs += HOUR_MS;
    addHour(
      model,
      selectForecasts(forecasts, hourMs),
      calculateObservationC(readingsByHour.get(hourMs) ?? [], hourMs),
    );
  }

  const offsetsC = predictOffsets(model, selectForecasts(forecasts, hourMs));
  return {
    ...row,
    model,
    lastHourAt: new Date(hourMs),
    result: offsetsC && { offsetsC, ...getMeanErrors(model) },
  };
}
