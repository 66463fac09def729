import { getCompassIndex, getItem } from '@dinfa/core';
import { forecastMessages } from '../../i18n/forecast';
import { useMessages } from '../../i18n/messages';
import { unitMessages } from '../../i18n/units';

/** Returns a function that names where wind comes from, such as "from SW". */
export function useDescribeDirection(): (directionDeg: number) => string {
  const { windFrom } = useMessages(forecastMessages);
  const { compassPoints } = useMessages(unitMessages);
  return (directionDeg) => windFrom(getItem(compassPoints, getCompassIndex(directionDeg)));
}
