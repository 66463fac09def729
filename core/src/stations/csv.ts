import Papa from 'papaparse';
import { formatClockTime, getLocalTime } from '../common';
import type { ReadingBucket } from './readings';
import { isAveragedVariable, STATION_VARIABLES } from './variables';

const AVERAGED_VARIABLES = STATION_VARIABLES.filter(isAveragedVariable);

/** Writes one row per bucket. A missing value is an empty cell. `localTime` is in `timeZone`. */
export function formatReadingsCsv(buckets: readonly ReadingBucket[], timeZone: string): string {
  return Papa.unparse({
    fields: [
      'time',
      'localTime',
      ...STATION_VARIABLES,
      ...AVERAGED_VARIABLES.flatMap((variable) => [`${variable}Min`, `${variable}Max`]),
    ],
    data: buckets.map((bucket) => [
      bucket.time,
      `${getLocalTime(bucket.time, timeZone).date} ${formatClockTime(bucket.time, timeZone)}`,
      ...STATION_VARIABLES.map((variable) => bucket[variable]),
      ...AVERAGED_VARIABLES.flatMap((variable) => [bucket.min[variable], bucket.max[variable]]),
    ]),
  });
}
