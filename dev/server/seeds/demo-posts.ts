import type { PostActivity } from '@dinfa/core';
import type { DemoScene } from './demo-photos';

/** Users are indexes into `DEMO_USERS`. */
export interface DemoPost {
  authorIndex: number;
  ageH: number;
  text: string;
  activity: PostActivity;
  location?: { lat: number; lon: number; locationLabel?: string };
  scenes?: DemoScene[];
  likerIndexes?: number[];
  comments?: [authorIndex: number, text: string][];
  isHidden?: boolean;
}

export const DEMO_POSTS: DemoPost[] = [
  {
    authorIndex: 1,
    ageH: 1,
    text: 'ดำนาปรังเสร็จแล้ว 6 ไร่ ปีนี้ลองพันธุ์ กข85 น้ำในคลองยังพอใช้ถึงเดือนมีนา',
    activity: 'planting',
    location: { lat: 16.55, lon: 102.73, locationLabel: 'สาวะถี' },
    scenes: ['seedlings', 'sunrise', 'seedlings'],
    likerIndexes: [0, 2],
    comments: [
      [2, 'กล้าสวยมากครับ ใช้เมล็ดพันธุ์ไร่ละกี่กิโล'],
      [1, 'ไร่ละ 7 กิโลค่ะ ตกกล้า 25 วันแล้วค่อยถอนมาดำ'],
      [0, 'ช่วงนี้ระวังหอยเชอรี่ด้วยนะ นาผมเริ่มเจอแล้ว'],
    ],
  },
  {
    authorIndex: 2,
    ageH: 3,
    text: 'ฟ้ามืดมาทางภูเวียง ลมเริ่มแรงแล้ว ใครตากข้าวไว้รีบเก็บเลยครับ',
    activity: 'weather',
    location: { lat: 16.49, lon: 102.43, locationLabel: 'หนองเรือ' },
    scenes: ['storm'],
    likerIndexes: [1],
    comments: [[0, 'ขอบคุณที่เตือนครับ เก็บทันพอดี']],
  },
  {
    authorIndex: 0,
    ageH: 20,
    text: 'เกี่ยวหอมมะลิแปลงสุดท้ายแล้ว ได้ไร่ละ 420 กิโล ดีกว่าปีที่แล้วนิดหน่อย',
    activity: 'harvest',
    location: { lat: 16.52, lon: 102.7 },
    scenes: ['ripeRice', 'ripeRice'],
    likerIndexes: [1, 2],
  },
  {
    authorIndex: 1,
    ageH: 52,
    text: 'น้ำท่วมที่นาริมห้วยมาสามวันแล้ว เพิ่งลดเมื่อเช้านี้ ต้นข้าวล้มไปประมาณสองงาน แต่รากยังขาวดีอยู่ เกษตรอำเภอแนะนำให้ระบายน้ำออกให้เร็วที่สุด รอให้แตกใบใหม่ก่อนแล้วค่อยใส่ปุ๋ย อย่าเพิ่งรีบหว่านยูเรีย เพราะต้นยังอ่อนแอและเป็นโรคง่าย ใครมีเครื่องสูบน้ำว่างให้ยืมสักสองวันบ้างคะ ออกค่าน้ำมันให้ และถ้าใครเคยเจอแบบนี้ช่วยเล่าให้ฟังหน่อยว่าข้าวฟื้นภายในกี่วัน',
    activity: 'other',
    location: { lat: 16.45, lon: 102.64, locationLabel: 'บ้านฝาง' },
    comments: [[2, 'ผมมีเครื่องว่างอยู่ พรุ่งนี้เช้าเอาไปให้ได้ครับ']],
  },
  {
    authorIndex: 0,
    ageH: 70,
    text: 'ปุ๋ยสูตรพิเศษ ผลผลิตเพิ่มสามเท่า สนใจโอนมัดจำได้เลย',
    activity: 'other',
    isHidden: true,
  },
  {
    authorIndex: 2,
    ageH: 100,
    text: 'อ้อยข้ามแล้งงอกสม่ำเสมอดี ถ่ายไว้ตั้งแต่เช้าจนเย็น',
    activity: 'planting',
    location: { lat: 17.11, lon: 103.02, locationLabel: 'กุมภวาปี' },
    scenes: ['sunrise', 'seedlings', 'storm', 'sunrise'],
    likerIndexes: [0],
  },
  {
    authorIndex: 1,
    ageH: 240,
    text: 'มาเยี่ยมญาติทางเหนือ เช้านี้หมอกลงจัด วัดได้ 12 องศา',
    activity: 'weather',
    location: { lat: 18.91, lon: 98.94, locationLabel: 'แม่ริม' },
    scenes: ['sunrise'],
  },
];
