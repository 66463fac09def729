import { ADVICE_THRESHOLDS, type AdviceLevel, type DryingDay } from '@dinfa/core';
import { defineMessages } from './messages';

const { fertilising, drying } = ADVICE_THRESHOLDS;

interface Reading {
  value: number;
  limit: number;
}

export const adviceMessages = defineMessages({
  en: {
    title: 'Field work',
    details: 'By the hour',
    levels: { good: 'Good', caution: 'Caution', stop: 'Stop', unknown: 'Unknown' } satisfies Record<
      AdviceLevel,
      string
    >,
    missingData: 'The forecast lacks values that this needs.',
    today: 'today',
    tomorrow: 'tomorrow',

    spraying: 'Spraying',
    sprayWindow: (day: string, times: string): string => `Spray ${day} ${times}`,
    noSprayWindow: 'No time to spray in the next 2 days',
    afterWindow: (reason: string): string => `After that: ${reason}`,
    goodHour: 'Light wind and no rain soon',
    sprayReasons: {
      storm: 'Thunderstorm',
      dark: 'Dark',
      missingData: 'Forecast values are missing',
    },
    rainFrom: (time: string): string => `Rain likely from ${time}`,
    sprayReadings: {
      strongWind: ({ value, limit }: Reading): string => `Wind ${value} km/h, over ${limit}`,
      stillAir: ({ value, limit }: Reading): string => `Still air, ${value} km/h, under ${limit}`,
      heat: ({ value, limit }: Reading): string => `Hot, ${value} °C, over ${limit}`,
      dryAir: ({ value, limit }: Reading): string => `Dry air, Delta T ${value} °C, over ${limit}`,
      humidAir: ({ value, limit }: Reading): string =>
        `Damp air, Delta T ${value} °C, under ${limit}`,
    },
    sprayNote:
      'Wind is estimated at sprayer height, 2 m. Delta T shows how fast droplets evaporate. The product label always comes first.',

    fertilising: 'Fertilising',
    fertiliseConclusions: {
      good: 'You can fertilise',
      caution: 'Fertiliser may wash away',
      stop: 'Wait before fertilising',
    },
    fertiliseRain: (rainMm: string): string =>
      `${rainMm} mm of rain in ${fertilising.horizonH} h; caution from ${fertilising.cautionRainMm}`,
    heavyRain: (day: string, rainMm: string): string =>
      `Heavy rain ${day}: ${rainMm} mm, over ${fertilising.heavyDayRainMm}`,

    drying: 'Drying the harvest',
    dryingDays: (dayCount: number, day: string): string =>
      dayCount === 1 ? `One drying day: ${day}` : `${dayCount} drying days from ${day}`,
    noDryingDays: 'No drying day this week',
    dryingNeed: `Paddy needs at least ${drying.minDayCount} dry days in a row`,
    dryingOutlooks: {
      drying: `Dry from ${drying.startHour}:00 to ${drying.endHour}:00`,
      rain: 'Rain is possible in the daytime',
      humid: 'The air stays too damp',
      unknown: 'Forecast values are missing',
    } satisfies Record<DryingDay['outlook'], string>,

    watering: 'Planting and watering',
    rainSuffices: 'Enough rain for planting',
    waterShortage: (volumeM3: string): string => `Water is short by about ${volumeM3} m³ per rai`,
    waterBalance: (dayCount: number, rainMm: string, evaporationMm: string): string =>
      `${dayCount}-day rain ${rainMm} mm, evaporation ${evaporationMm} mm`,
  },
  th: {
    title: 'งานในแปลง',
    details: 'ดูรายชั่วโมง',
    levels: { good: 'ทำได้', caution: 'ระวัง', stop: 'งดก่อน', unknown: 'ไม่ทราบ' },
    missingData: 'ข้อมูลพยากรณ์ไม่พอสำหรับเรื่องนี้',
    today: 'วันนี้',
    tomorrow: 'พรุ่งนี้',

    spraying: 'ฉีดยา',
    sprayWindow: (day, times) => `ฉีดยา ${day} ${times}`,
    noSprayWindow: '2 วันนี้ไม่มีช่วงที่เหมาะฉีดยา',
    afterWindow: (reason) => `หลังจากนั้น ${reason}`,
    goodHour: 'ลมอ่อน และยังไม่มีฝน',
    sprayReasons: { storm: 'ฝนฟ้าคะนอง', dark: 'ฟ้ามืด', missingData: 'ข้อมูลพยากรณ์ไม่ครบ' },
    rainFrom: (time) => `ฝนน่าจะตกตั้งแต่ ${time}`,
    sprayReadings: {
      strongWind: ({ value, limit }) => `ลมแรง ${value} กม./ชม. เกิน ${limit}`,
      stillAir: ({ value, limit }) => `ลมนิ่ง ${value} กม./ชม. ต่ำกว่า ${limit}`,
      heat: ({ value, limit }) => `ร้อน ${value} °C เกิน ${limit}`,
      dryAir: ({ value, limit }) => `อากาศแห้ง เดลตาที ${value} °C เกิน ${limit}`,
      humidAir: ({ value, limit }) => `อากาศชื้น เดลตาที ${value} °C ต่ำกว่า ${limit}`,
    },
    sprayNote: 'ลมเป็นค่าประมาณที่ความสูง 2 ม. เดลตาทีบอกว่าละอองยาระเหยเร็วแค่ไหน ให้ทำตามฉลากยาก่อนเสมอ',

    fertilising: 'ใส่ปุ๋ย',
    fertiliseConclusions: { good: 'ใส่ปุ๋ยได้', caution: 'ปุ๋ยอาจถูกฝนชะ', stop: 'รอก่อนค่อยใส่ปุ๋ย' },
    fertiliseRain: (rainMm) =>
      `ฝน ${rainMm} มม. ใน ${fertilising.horizonH} ชม. ควรระวังเมื่อถึง ${fertilising.cautionRainMm}`,
    heavyRain: (day, rainMm) => `ฝนหนัก ${day} ${rainMm} มม. เกิน ${fertilising.heavyDayRainMm}`,

    drying: 'ตากข้าว',
    dryingDays: (dayCount, day) =>
      dayCount === 1 ? `ตากข้าวได้วันเดียว ${day}` : `ตากข้าวได้ ${dayCount} วัน เริ่ม ${day}`,
    noDryingDays: 'สัปดาห์นี้ไม่มีวันที่เหมาะตากข้าว',
    dryingNeed: `ข้าวเปลือกต้องตากติดกันอย่างน้อย ${drying.minDayCount} วัน`,
    dryingOutlooks: {
      drying: `แห้งตั้งแต่ ${drying.startHour}:00 ถึง ${drying.endHour}:00`,
      rain: 'กลางวันอาจมีฝน',
      humid: 'อากาศชื้นเกินไป',
      unknown: 'ข้อมูลพยากรณ์ไม่ครบ',
    },

    watering: 'ปลูกและให้น้ำ',
    rainSuffices: 'ฝนพอสำหรับเพาะปลูก',
    waterShortage: (volumeM3) => `น้ำขาดประมาณ ${volumeM3} คิวต่อไร่`,
    waterBalance: (dayCount, rainMm, evaporationMm) =>
      `${dayCount} วัน ฝน ${rainMm} มม. น้ำระเหย ${evaporationMm} มม.`,
  },
});
