import type { Forecast, LatLon } from '@dinfa/core';
import { buildForecast, type HourOverrides } from '../../../../core/test/builders';
import type { ForecastApi } from '../../../api/forecast';

export class FakeForecast {
  hourOverrides: HourOverrides = {};
  overrides: Partial<Forecast> = {};
  readonly requestedPoints: LatLon[] = [];

  createApi(): ForecastApi {
    const createForecast = async () => ({
      ...buildForecast(new Date(), this.hourOverrides),
      ...this.overrides,
    });
    return {
      getForecast: (point) => {
        this.requestedPoints.push(point);
        return createForecast();
      },
      getPlotForecast: createForecast,
    };
  }
}
