import {
  calculateDistance,
  getItem,
  HOUR_MS,
  roundNumber,
  type Forecast,
  type ForecastHour,
  type LatLon,
} from '@dinfa/core';
import { CORRECTED_HOUR_COUNT, MAX_SILENCE_H } from '@dinfa/core/correction';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { isAtPosition } from './advance-correction';
import { CorrectionRepository, type OwnCorrection } from './correction.repository';

const MAX_STATION_DISTANCE_M = 5000;
/** After the 48 measured hours the last offset fades out, so that the curve has no step. */
const FADE_OUT_HOUR_COUNT = 6;

function correctHour(hour: ForecastHour, offsetsC: number[], lastHourAt: Date): ForecastHour {
  const leadH = Math.max(0, Math.round((Date.parse(hour.time) - lastHourAt.getTime()) / HOUR_MS));
  const weight = Math.min(1, 1 - (leadH - CORRECTED_HOUR_COUNT) / FADE_OUT_HOUR_COUNT);
  if (hour.tempC === null || weight <= 0) return hour;
  const offsetC = getItem(offsetsC, Math.min(leadH, CORRECTED_HOUR_COUNT));
  return { ...hour, tempC: roundNumber(hour.tempC + weight * offsetC, 1), isCorrected: true };
}

@Injectable()
export class CorrectionService {
  constructor(
    private readonly repository: CorrectionRepository,
    private readonly clock: Clock,
  ) {}

  /** Adds the offsets of the owner's nearest usable station, which keeps the plot's elevation. */
  async correctForecast(forecast: Forecast, ownerId: string, point: LatLon): Promise<Forecast> {
    const corrections = await this.repository.listOwnCorrections(ownerId);
    const [nearest] = corrections
      .filter((correction) => this.isUsable(correction, point))
      .sort((a, b) => calculateDistance(a, point) - calculateDistance(b, point));
    if (!nearest?.result) return forecast;

    const { offsetsC, blendedMaeC, correctedMaeC } = nearest.result;
    return {
      ...forecast,
      hours: forecast.hours.map((hour) => correctHour(hour, offsetsC, nearest.lastHourAt)),
      correction: {
        stationName: nearest.station.name,
        blendedMaeC: roundNumber(blendedMaeC, 2),
        correctedMaeC: roundNumber(correctedMaeC, 2),
      },
    };
  }

  private isUsable(correction: OwnCorrection, point: LatLon): boolean {
    const silenceMs = this.clock.getNow().getTime() - correction.lastHourAt.getTime();
    return (
      correction.result !== null &&
      silenceMs <= MAX_SILENCE_H * HOUR_MS &&
      isAtPosition(correction.station, correction) &&
      calculateDistance(correction, point) <= MAX_STATION_DISTANCE_M
    );
  }
}
