import { defineMessages } from './messages';

export const satelliteMessages = defineMessages({
  en: {
    satellite: 'Satellite',
    frameCaption: (time: string, age: string): string => `${time} · ${age} · NASA GIBS`,
    cardHint: 'Cloud movement over three hours',
    map: 'Map of clouds',
    play: 'Play',
    pause: 'Pause',
    frameTime: 'Image time',
    unavailable: 'Imagery unavailable',
    frameStatuses: {
      pending: 'Loading clouds',
      error: 'Clouds did not load. The sky may not be clear.',
    },
    notCovered: 'No satellite covers this location',
    notCoveredHint: 'Images cover East and Southeast Asia, Oceania and the Americas.',
    legend: { low: 'Low cloud', high: 'High cloud', thick: 'Thick cloud', storm: 'Storm cloud' },
    legendHint: 'Colours show cloud height, not measured rain.',
    attribution: 'Imagery: NASA GIBS, JMA Himawari, NOAA GOES',
  },
  th: {
    satellite: 'ภาพดาวเทียม',
    frameCaption: (time, age) => `${time} น. · ${age} · NASA GIBS`,
    cardHint: 'การเคลื่อนตัวของเมฆในช่วง 3 ชั่วโมง',
    map: 'แผนที่เมฆ',
    play: 'เล่น',
    pause: 'หยุดชั่วคราว',
    frameTime: 'เวลาของภาพ',
    unavailable: 'ภาพดาวเทียมไม่พร้อมใช้งาน',
    frameStatuses: { pending: 'กำลังโหลดภาพเมฆ', error: 'โหลดภาพเมฆไม่ได้ ฟ้าจริงอาจไม่โปร่ง' },
    notCovered: 'ไม่มีดาวเทียมครอบคลุมตำแหน่งนี้',
    notCoveredHint: 'มีภาพสำหรับเอเชียตะวันออก เอเชียตะวันออกเฉียงใต้ โอเชียเนีย และทวีปอเมริกา',
    legend: { low: 'เมฆต่ำ', high: 'เมฆสูง', thick: 'เมฆหนา', storm: 'เมฆพายุ' },
    legendHint: 'สีบอกความสูงของยอดเมฆ ไม่ใช่ปริมาณฝนที่วัดได้',
    attribution: 'ภาพ: NASA GIBS, JMA Himawari, NOAA GOES',
  },
});
