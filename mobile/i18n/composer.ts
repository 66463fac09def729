import { MAX_LOCATION_LABEL_LENGTH, MAX_POST_PHOTO_COUNT, MAX_POST_TEXT_LENGTH } from '@dinfa/core';
import { defineMessages } from './messages';
import { formatNumber } from './numbers';

const MAX_TEXT_LENGTH = formatNumber(MAX_POST_TEXT_LENGTH);

export const composerMessages = defineMessages({
  en: {
    signInTitle: 'Sign in to post',
    signInMessage: 'Share photos and news from your field with growers near you.',
    text: 'What is happening in your field?',
    textLength: (length: number): string =>
      `${formatNumber(length)} of ${MAX_TEXT_LENGTH} characters`,
    textError: (length: number): string =>
      `Use at most ${MAX_TEXT_LENGTH} characters. You have ${formatNumber(length)}.`,
    emptyPostError: 'Write something or add a photo.',
    photos: (count: number): string => `Photos (${count} of ${MAX_POST_PHOTO_COUNT})`,
    camera: 'Camera',
    gallery: 'Gallery',
    removePhoto: (position: number): string => `Remove photo ${position}`,
    cameraDenied: 'Dinfa needs your permission to use the camera.',
    activity: 'Activity',
    location: 'Location',
    shareLocation: 'Show my area',
    hideLocation: 'No location',
    sharedLocationHint: 'Rounded to about 1 km. Nobody sees your exact position or your plot name.',
    noLocationHint: 'Without a location, others find this post only under "All".',
    locationLabel: 'Place name (optional)',
    locationLabelExample: 'Village or district',
    locationLabelError: `Use at most ${MAX_LOCATION_LABEL_LENGTH} characters.`,
    publish: 'Post',
    discardDraft: 'Discard draft',
    discardTitle: 'Discard this draft?',
    discardMessage: 'Its text and photos are removed from Dinfa.',
  },
  th: {
    signInTitle: 'เข้าสู่ระบบเพื่อโพสต์',
    signInMessage: 'แบ่งปันรูปและเรื่องราวจากแปลงของคุณกับเพื่อนเกษตรกรใกล้ ๆ',
    text: 'วันนี้ที่แปลงเป็นอย่างไรบ้าง',
    textLength: (length) => `${formatNumber(length)} จาก ${MAX_TEXT_LENGTH} ตัวอักษร`,
    textError: (length) => `เขียนได้ไม่เกิน ${MAX_TEXT_LENGTH} ตัวอักษร ตอนนี้มี ${formatNumber(length)}`,
    emptyPostError: 'กรุณาเขียนข้อความหรือเพิ่มรูป',
    photos: (count) => `รูป (${count} จาก ${MAX_POST_PHOTO_COUNT})`,
    camera: 'ถ่ายรูป',
    gallery: 'เลือกรูป',
    removePhoto: (position) => `ลบรูปที่ ${position}`,
    cameraDenied: 'ดินฟ้าต้องได้รับอนุญาตก่อนจึงใช้กล้องได้',
    activity: 'กิจกรรม',
    location: 'ตำแหน่ง',
    shareLocation: 'บอกพื้นที่',
    hideLocation: 'ไม่บอก',
    sharedLocationHint: 'บอกคร่าว ๆ ราว 1 กม. ไม่มีใครเห็นตำแหน่งจริงหรือชื่อแปลงของคุณ',
    noLocationHint: 'ถ้าไม่มีตำแหน่ง คนอื่นจะเห็นโพสต์นี้เฉพาะใน "ทั้งหมด"',
    locationLabel: 'ชื่อสถานที่ (ไม่ใส่ก็ได้)',
    locationLabelExample: 'หมู่บ้านหรืออำเภอ',
    locationLabelError: `ใส่ได้ไม่เกิน ${MAX_LOCATION_LABEL_LENGTH} ตัวอักษร`,
    publish: 'โพสต์',
    discardDraft: 'ทิ้งฉบับร่าง',
    discardTitle: 'ทิ้งฉบับร่างนี้ไหม',
    discardMessage: 'ข้อความและรูปในฉบับร่างจะถูกลบออกจากดินฟ้า',
  },
});
