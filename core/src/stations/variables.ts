export const STATION_VARIABLE_GROUPS = [
  {
    name: 'weather',
    variables: ['rainMm', 'tempC', 'rhPct', 'windMs', 'windDirDeg', 'pressureHpa'],
  },
  { name: 'light', variables: ['redLux', 'greenLux', 'blueLux', 'nirWm2', 'totalLux', 'uvIndex'] },
  { name: 'air', variables: ['pm1', 'pm2_5', 'pm4', 'pm10', 'co2Ppm'] },
] as const;

export type StationVariableGroup = (typeof STATION_VARIABLE_GROUPS)[number];
export type StationVariable = StationVariableGroup['variables'][number];

export const STATION_VARIABLES = STATION_VARIABLE_GROUPS.flatMap((group) => group.variables);

/** Builds an object with one entry for each of the 17 variables. */
export function mapStationVariables<Value>(
  getValue: (variable: StationVariable) => Value,
): Record<StationVariable, Value> {
  const entries = STATION_VARIABLES.map((variable) => [variable, getValue(variable)]);
  return Object.fromEntries(entries) as Record<StationVariable, Value>;
}

/** False for rain, which is summed, and for wind direction, which is circular. */
export function isAveragedVariable(
  variable: StationVariable,
): variable is Exclude<StationVariable, 'rainMm' | 'windDirDeg'> {
  return variable !== 'rainMm' && variable !== 'windDirDeg';
}
