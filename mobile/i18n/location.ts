import { defineMessages } from './messages';

export const locationMessages = defineMessages({
  en: {
    current: 'Current location',
    point: 'Point on the map',
    chooseLocation: 'Choose a place',
    changeLocation: (name: string): string => `${name}. Change place`,
    noLocation: 'Where is your field?',
    noLocationHint: 'Dinfa does not know where you are. Pick a point to see its forecast.',
    pickOnMap: 'Pick a point on the map',
    useMyLocation: 'Use my location',
    showForecastHere: 'Show the forecast here',
    failures: {
      denied: 'Dinfa needs your permission to use your location.',
      unavailable: 'No position yet. Turn location on and move under open sky.',
    },
  },
  th: {
    current: 'ตำแหน่งปัจจุบัน',
    point: 'จุดบนแผนที่',
    chooseLocation: 'เลือกสถานที่',
    changeLocation: (name) => `${name} เปลี่ยนสถานที่`,
    noLocation: 'แปลงของคุณอยู่ที่ไหน',
    noLocationHint: 'ดินฟ้ายังไม่รู้ตำแหน่งของคุณ เลือกจุดเพื่อดูพยากรณ์อากาศ',
    pickOnMap: 'เลือกจุดบนแผนที่',
    useMyLocation: 'ใช้ตำแหน่งของฉัน',
    showForecastHere: 'ดูพยากรณ์ตรงนี้',
    failures: {
      denied: 'ดินฟ้าต้องได้รับอนุญาตก่อนจึงใช้ตำแหน่งของคุณได้',
      unavailable: 'ยังหาตำแหน่งไม่ได้ เปิด GPS แล้วออกไปที่โล่ง',
    },
  },
});
