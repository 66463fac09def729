import type { ThaiArea } from '@dinfa/core';
import { defineMessages } from './messages';
import { formatNumber } from './numbers';

export const unitMessages = defineMessages({
  en: {
    mm: 'mm',
    m: 'm',
    km: 'km',
    kmh: 'km/h',
    m2: 'm²',
    m3: 'm³',
    hectare: 'ha',
    rai: 'rai',
    thaiArea: ({ rai, ngan, squareWa }: ThaiArea): string =>
      `${formatNumber(rai)}-${ngan}-${formatNumber(squareWa, 1)} rai-ngan-sq wa`,
    compassPoints: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'],
  },
  th: {
    mm: 'มม.',
    m: 'ม.',
    km: 'กม.',
    kmh: 'กม./ชม.',
    m2: 'ตร.ม.',
    m3: 'คิว',
    hectare: 'เฮกตาร์',
    rai: 'ไร่',
    thaiArea: ({ rai, ngan, squareWa }) =>
      `${formatNumber(rai)} ไร่ ${ngan} งาน ${formatNumber(squareWa, 1)} ตร.ว.`,
    compassPoints: [
      'เหนือ',
      'ตะวันออกเฉียงเหนือ',
      'ตะวันออก',
      'ตะวันออกเฉียงใต้',
      'ใต้',
      'ตะวันตกเฉียงใต้',
      'ตะวันตก',
      'ตะวันตกเฉียงเหนือ',
    ],
  },
});
