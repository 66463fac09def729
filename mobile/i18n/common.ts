import type { Language, TypedNumberError } from '@dinfa/core';
import { defineMessages } from './messages';

/** Each language is named in itself, so that anyone can find their own. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'th', label: 'ไทย' },
  { value: 'en', label: 'English' },
];

export const commonMessages = defineMessages({
  en: {
    appName: 'Dinfa',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    discard: 'Discard',
    next: 'Next',
    save: 'Save',
    retry: 'Try again',
    loading: 'Loading',
    loadFailed: 'Could not load',
    notSaved: (reason: string): string => `Not saved. ${reason}`,
    pending: 'Pending',
    openSettings: 'Open settings',
    offlineNotice: (age: string): string => `Offline. Updated ${age}.`,
    refreshFailedNotice: (age: string): string => `Could not refresh. Updated ${age}.`,
    pageNotFound: 'This page does not exist',
    goHome: 'Go to the forecast',
    toggleSign: 'Switch between plus and minus',
    numberErrors: {
      empty: 'Enter a number.',
      ambiguousComma: 'Use a point for decimals, such as 1.5.',
      notNumeric: 'Use digits only, such as 12 or 1.5.',
    } satisfies Record<TypedNumberError, string>,
    rangeErrors: {
      inclusive: (min: string, max: string): string => `Enter a number from ${min} to ${max}.`,
      aboveMin: (min: string, max: string): string =>
        `Enter a number above ${min} and up to ${max}.`,
      integer: (min: string, max: string): string => `Enter a whole number from ${min} to ${max}.`,
    },
    tabs: {
      index: 'Forecast',
      land: 'Land',
      community: 'Community',
      stations: 'Stations',
      profile: 'Profile',
    },
  },
  th: {
    appName: 'ดินฟ้า',
    back: 'ย้อนกลับ',
    cancel: 'ยกเลิก',
    close: 'ปิด',
    delete: 'ลบ',
    discard: 'ทิ้ง',
    next: 'ถัดไป',
    save: 'บันทึก',
    retry: 'ลองอีกครั้ง',
    loading: 'กำลังโหลด',
    loadFailed: 'โหลดข้อมูลไม่ได้',
    notSaved: (reason) => `บันทึกไม่สำเร็จ ${reason}`,
    pending: 'รอส่ง',
    openSettings: 'เปิดการตั้งค่า',
    offlineNotice: (age) => `ไม่มีเน็ต อัปเดตล่าสุด ${age}`,
    refreshFailedNotice: (age) => `โหลดข้อมูลใหม่ไม่ได้ อัปเดตล่าสุด ${age}`,
    pageNotFound: 'ไม่พบหน้านี้',
    goHome: 'ไปหน้าพยากรณ์อากาศ',
    toggleSign: 'สลับค่าบวกและลบ',
    numberErrors: {
      empty: 'กรุณาใส่ตัวเลข',
      ambiguousComma: 'ใช้จุดสำหรับทศนิยม เช่น 1.5',
      notNumeric: 'ใส่เฉพาะตัวเลข เช่น 12 หรือ 1.5',
    },
    rangeErrors: {
      inclusive: (min, max) => `ใส่ตัวเลขตั้งแต่ ${min} ถึง ${max}`,
      aboveMin: (min, max) => `ใส่ตัวเลขที่มากกว่า ${min} และไม่เกิน ${max}`,
      integer: (min, max) => `ใส่จำนวนเต็มตั้งแต่ ${min} ถึง ${max}`,
    },
    tabs: { index: 'อากาศ', land: 'ที่ดิน', community: 'ชุมชน', stations: 'สถานี', profile: 'โปรไฟล์' },
  },
});
