import { plotPageSchema, plotSchema, type NewPlot, type Plot, type PlotInput } from '@dinfa/core';
import type { HttpClient } from './httpClient';

export interface PlotsApi {
  listPlots: () => Promise<Plot[]>;
  createPlot: (plot: NewPlot) => Promise<Plot>;
  updatePlot: (id: string, input: PlotInput) => Promise<Plot>;
  deletePlot: (id: string) => Promise<void>;
}

export function createPlotsApi(http: HttpClient): PlotsApi {
  return {
    listPlots: () => http.fetchAllPages(plotPageSchema, '/plots'),
    createPlot: (body) => http.fetchJson(plotSchema, { method: 'POST', path: '/plots', body }),
    updatePlot: (id, body) =>
      http.fetchJson(plotSchema, { method: 'PUT', path: `/plots/${id}`, body }),
    deletePlot: (id) => http.sendRequest({ method: 'DELETE', path: `/plots/${id}` }),
  };
}
