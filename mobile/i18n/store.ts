import type { ProductId, PurchaseState } from '@dinfa/core';
import { defineMessages } from './messages';

export const storeMessages = defineMessages({
  en: {
    store: 'Store',
    storeHint: 'Optional extras that support Dinfa',
    introduction:
      'Dinfa is free. These extras help keep it running. You pay once, with no monthly fee.',
    products: {
      supporter_badge: {
        name: 'Supporter badge',
        description: 'A badge beside your name on your profile, posts and comments.',
      },
      station_year_history: {
        name: 'One-year station history',
        description:
          'Chart and export a whole year from each of your stations, to compare seasons. Needs a linked station.',
      },
    } satisfies Record<ProductId, { name: string; description: string }>,
    states: {
      pending: 'Pending',
      active: 'Active',
      failed: 'Failed',
      refunded: 'Refunded',
    } satisfies Record<PurchaseState, string>,
    outcomes: {
      pending: 'Waiting for payment or approval. It turns on by itself after that.',
      active: 'This is yours. Thank you for supporting Dinfa.',
      failed: 'The payment did not go through. Check your payment method and try again.',
      refunded: 'This purchase was refunded, so it is turned off.',
      cancelled: 'Purchase cancelled. You were not charged.',
      unconfirmed:
        'The store has your order. It turns on as soon as Dinfa can be reached. You do not need to pay again.',
    },
    buy: (price: string): string => `Buy for ${price}`,
    restore: 'Restore purchases',
    restoreHint: 'Paid, but it is not shown here? Restoring is free.',
    restored: 'Your purchases are restored.',
    nothingToRestore: 'No purchases to restore were found.',
    offline: 'You are offline. Connect to buy or restore.',
    unavailable:
      'Purchases are unavailable right now. Check your signal and that this phone is signed in to its app store.',
    supporter: 'Supporter',
    yearRangeOffer: 'The one-year view is an optional extra. You pay once for all your stations.',
    openStore: 'See it in the Store',
  },
  th: {
    store: 'ร้านค้า',
    storeHint: 'ส่วนเสริมที่ช่วยสนับสนุนดินฟ้า',
    introduction: 'ดินฟ้าใช้ได้ฟรี ส่วนเสริมเหล่านี้ช่วยให้เราดูแลแอปต่อไปได้ จ่ายครั้งเดียว ไม่มีรายเดือน',
    products: {
      supporter_badge: {
        name: 'ป้ายผู้สนับสนุน',
        description: 'แสดงป้ายข้างชื่อของคุณในโปรไฟล์ โพสต์ และความคิดเห็น',
      },
      station_year_history: {
        name: 'ข้อมูลสถานีย้อนหลัง 1 ปี',
        description: 'ดูกราฟและส่งออกข้อมูลทั้งปีของทุกสถานี เพื่อเทียบแต่ละฤดู ต้องมีสถานีที่เชื่อมไว้',
      },
    },
    states: { pending: 'รอชำระเงิน', active: 'ใช้งานอยู่', failed: 'ไม่สำเร็จ', refunded: 'คืนเงินแล้ว' },
    outcomes: {
      pending: 'กำลังรอการชำระเงินหรือการอนุมัติ เสร็จแล้วจะเปิดใช้ให้เอง',
      active: 'เป็นของคุณแล้ว ขอบคุณที่สนับสนุนดินฟ้า',
      failed: 'ชำระเงินไม่สำเร็จ ตรวจวิธีชำระเงินแล้วลองอีกครั้ง',
      refunded: 'รายการนี้ได้รับเงินคืนแล้ว จึงปิดการใช้งาน',
      cancelled: 'ยกเลิกการซื้อแล้ว ไม่มีการเรียกเก็บเงิน',
      unconfirmed: 'สโตร์รับคำสั่งซื้อแล้ว จะเปิดใช้ให้ทันทีที่เชื่อมต่อดินฟ้าได้ ไม่ต้องจ่ายซ้ำ',
    },
    buy: (price) => `ซื้อ ${price}`,
    restore: 'กู้คืนรายการที่ซื้อ',
    restoreHint: 'จ่ายแล้วแต่ไม่เห็นรายการ? กู้คืนได้ฟรี',
    restored: 'กู้คืนรายการที่ซื้อแล้ว',
    nothingToRestore: 'ไม่พบรายการที่กู้คืนได้',
    offline: 'ไม่มีเน็ต เชื่อมต่อก่อนซื้อหรือกู้คืน',
    unavailable: 'ตอนนี้ยังซื้อไม่ได้ ตรวจสัญญาณ และดูว่ามือถือเข้าสู่ระบบแอปสโตร์แล้ว',
    supporter: 'ผู้สนับสนุน',
    yearRangeOffer: 'ข้อมูลย้อนหลัง 1 ปีเป็นส่วนเสริม จ่ายครั้งเดียว ใช้ได้ทุกสถานีของคุณ',
    openStore: 'ดูในร้านค้า',
  },
});
