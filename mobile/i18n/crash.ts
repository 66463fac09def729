import { defineMessages } from './messages';

export const crashMessages = defineMessages({
  en: {
    title: 'Something went wrong',
    message: 'Dinfa could not show this screen. What you saved is still there.',
  },
  th: {
    title: 'เกิดข้อผิดพลาด',
    message: 'ดินฟ้าแสดงหน้านี้ไม่ได้ ข้อมูลที่บันทึกไว้ยังอยู่ครบ',
  },
});
