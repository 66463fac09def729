import { forecastSchema, snapToGrid, type Forecast, type LatLon } from '@dinfa/core';
import type { HttpClient } from './httpClient';

export interface ForecastApi {
  getForecast: (point: LatLon) => Promise<Forecast>;
  getPlotForecast: (plotId: string) => Promise<Forecast>;
}

export function createForecastApi(http: HttpClient): ForecastApi {
  return {
    getForecast: (point) =>
      http.fetchJson(forecastSchema, { path: '/forecast', query: snapToGrid(point) }),
    getPlotForecast: (plotId) =>
      http.fetchJson(forecastSchema, { path: `/plots/${plotId}/forecast` }),
  };
}
