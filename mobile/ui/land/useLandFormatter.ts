import { M2_PER_RAI } from '@dinfa/core';
import { useMessages } from '../../i18n/messages';
import { formatDecimal, formatNumber } from '../../i18n/numbers';
import { unitMessages } from '../../i18n/units';

const M_PER_KM = 1000;
const MIN_KM_LENGTH_M = 10_000;

export interface LandFormatter {
  /** A measured length: "40.2 m" or "12.35 km". */
  formatLength: (lengthM: number) => string;
  /** Typed dimensions without padding zeros: "20 × 10.5 m". */
  formatDimensions: (...lengthsM: (number | undefined)[]) => string;
  /** "1,598 m²" */
  formatSquareMetres: (areaM2: number) => string;
  /** "1.00 rai · 1,598 m²" */
  formatArea: (areaM2: number) => string;
  /** "289.7 m³" */
  formatVolume: (volumeM3: number) => string;
}

/** Prices have no currency symbol, because the user types them in any currency. */
export function formatPrice(price: number): string {
  return formatNumber(price, 2).replace(/\.00$/, '');
}

export function useLandFormatter(): LandFormatter {
  const units = useMessages(unitMessages);
  const formatSquareMetres = (areaM2: number): string => `${formatNumber(areaM2)} ${units.m2}`;
  return {
    formatLength: (lengthM) =>
      lengthM < MIN_KM_LENGTH_M
        ? `${formatNumber(lengthM, 1)} ${units.m}`
        : `${formatNumber(lengthM / M_PER_KM, 2)} ${units.km}`,
    formatDimensions: (...lengthsM) => `${lengthsM.map(formatDecimal).join(' × ')} ${units.m}`,
    formatSquareMetres,
    formatArea: (areaM2) =>
      `${formatNumber(areaM2 / M2_PER_RAI, 2)} ${units.rai} · ${formatSquareMetres(areaM2)}`,
    formatVolume: (volumeM3) => `${formatNumber(volumeM3, 1)} ${units.m3}`,
  };
}
