import { mapStationVariables, type StationVariable } from '@dinfa/core';
import { useMemo } from 'react';
import { useMessages } from '../../i18n/messages';
import { readingMessages } from '../../i18n/readings';
import type { ColorName } from '../../theme';

/** How a station variable or a device's value is shown. */
export interface QuantityStyle {
  name: string;
  unit: string;
  decimalCount: number;
  color: ColorName;
  chartKind: 'line' | 'bars' | 'directions';
}

interface VariableFormat extends Pick<QuantityStyle, 'decimalCount' | 'color'> {
  unitName: keyof typeof readingMessages.en.units;
  chartKind?: QuantityStyle['chartKind'];
}

const LUX_FORMAT: VariableFormat = { unitName: 'lux', decimalCount: 0, color: 'temperature' };
const PM_FORMAT: VariableFormat = { unitName: 'ugM3', decimalCount: 1, color: 'particulates' };

const VARIABLE_FORMATS: Record<StationVariable, VariableFormat> = {
  rainMm: { unitName: 'mm', decimalCount: 1, color: 'rain', chartKind: 'bars' },
  tempC: { unitName: 'celsius', decimalCount: 1, color: 'temperature' },
  rhPct: { unitName: 'percent', decimalCount: 0, color: 'humidity' },
  windMs: { unitName: 'metresPerSecond', decimalCount: 1, color: 'heading' },
  windDirDeg: { unitName: 'degrees', decimalCount: 0, color: 'heading', chartKind: 'directions' },
  pressureHpa: { unitName: 'hpa', decimalCount: 1, color: 'heading' },
  redLux: LUX_FORMAT,
  greenLux: LUX_FORMAT,
  blueLux: LUX_FORMAT,
  nirWm2: { unitName: 'wm2', decimalCount: 0, color: 'temperature' },
  totalLux: LUX_FORMAT,
  uvIndex: { unitName: 'uvi', decimalCount: 1, color: 'temperature' },
  pm1: PM_FORMAT,
  pm2_5: PM_FORMAT,
  pm4: PM_FORMAT,
  pm10: PM_FORMAT,
  co2Ppm: { unitName: 'ppm', decimalCount: 0, color: 'heading' },
};

export function useVariableStyles(): Record<StationVariable, QuantityStyle> {
  const { variables, units } = useMessages(readingMessages);
  return useMemo(
    () =>
      mapStationVariables((variable) => {
        const { unitName, chartKind = 'line', ...format } = VARIABLE_FORMATS[variable];
        return { ...format, chartKind, name: variables[variable], unit: units[unitName] };
      }),
    [variables, units],
  );
}
