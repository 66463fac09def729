import { SECOND_MS, type ForecastHour } from '@dinfa/core';
import type { ModelTemperatures } from '@dinfa/core/correction';
import { z } from 'zod';

const MODEL_IDS = ['ecmwf_aifs025_single', 'icon_global', 'gfs_global'];

/** The query parameters that select the temperature of the models beside the default one. */
export const MODELS_QUERY = { hourly: 'temperature_2m', models: MODEL_IDS.join(',') };

export const modelsResponseSchema = z.object({
  hourly: z.record(z.string(), z.array(z.number().nullable())),
});
export type ModelsResponse = z.infer<typeof modelsResponseSchema>;

/** Returns each hour's default temperature and those of the other models, which may be absent. */
export function alignModelTemperatures(
  hours: ForecastHour[],
  response: ModelsResponse | null,
): ModelTemperatures[] {
  const columns = response?.hourly ?? {};
  return hours.map(({ time, tempC }) => {
    const index = columns.time?.indexOf(Date.parse(time) / SECOND_MS) ?? -1;
    return [tempC, ...MODEL_IDS.map((id) => columns[`temperature_2m_${id}`]?.[index] ?? null)];
  });
}
