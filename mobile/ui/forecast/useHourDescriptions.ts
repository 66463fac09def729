import { getCompassIndex, getItem, getWeatherCondition, type ForecastHour } from '@dinfa/core';
import { forecastMessages } from '../../i18n/forecast';
import { useMessages } from '../../i18n/messages';
import {
  formatNumber,
  formatPercent,
  formatRain,
  formatTemperature,
  MISSING_VALUE,
} from '../../i18n/numbers';
import { unitMessages } from '../../i18n/units';

interface HourDescriptions {
  condition: string;
  wind: string;
  /** Every value of the hour, for a screen reader. */
  summary: string;
}

export function useHourDescriptions(hour: ForecastHour): HourDescriptions {
  const messages = useMessages(forecastMessages);
  const units = useMessages(unitMessages);

  const conditionName = getWeatherCondition(hour.weatherCode);
  const condition = conditionName ? messages.conditions[conditionName] : MISSING_VALUE;
  const direction =
    hour.windDirDeg === null
      ? ''
      : messages.windFrom(getItem(units.compassPoints, getCompassIndex(hour.windDirDeg)));
  const wind = `${messages.wind} ${formatNumber(hour.windKmh)} ${units.kmh} ${direction}`.trim();
  const summary = [
    condition,
    formatTemperature(hour.tempC),
    `${messages.rain} ${formatRain(hour.rainMm)} ${units.mm}`,
    `${messages.rainChance} ${formatPercent(hour.rainProb)}`,
    wind,
    `${messages.humidity} ${formatPercent(hour.humidity)}`,
  ].join(', ');
  return { condition, wind, summary };
}
