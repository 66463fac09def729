import { DAY_MS, getItem, HOUR_MS, latLonSchema } from '@dinfa/core';
import { createCorrectionModel } from '@dinfa/core/correction';
import { CorrectionRepository } from '../../../server/src/correction/correction.repository';
import { LearningService } from '../../../server/src/correction/learning.service';
import { StationsService } from '../../../server/src/stations/stations.service';
import { createDemoHour } from '../demo-weather-source';
import type { SeedContext } from '.';

const HISTORY_DAY_COUNT = 14;

/** Stores the demo weather of the past days as a forecast, so the station has something to correct. */
export async function seedCorrection({ app, userIds }: SeedContext): Promise<void> {
  const ownerId = getItem(userIds, 0);
  const station = getItem(
    (await app.get(StationsService).listStations(ownerId, undefined)).items,
    0,
  );
  const stationId = station.id;
  const point = latLonSchema.parse(station);
  const startTime = new Date(
    Math.floor(Date.now() / HOUR_MS) * HOUR_MS - HISTORY_DAY_COUNT * DAY_MS,
  );
  const modelTemperatures = Array.from({ length: (HISTORY_DAY_COUNT + 3) * 24 }, (_, index) => {
    const { tempC } = createDemoHour(point, startTime.getTime() + index * HOUR_MS);
    return [tempC, null, null, null];
  });

  const repository = app.get(CorrectionRepository);
  await repository.replaceCorrection({
    ...point,
    stationId,
    ownerId,
    model: createCorrectionModel(),
    lastHourAt: startTime,
    result: null,
  });
  await repository.insertForecast({ stationId, startTime, modelTemperatures });
  await app.get(LearningService).updateCorrection(stationId);
}
