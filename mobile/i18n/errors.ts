import { MAX_PLOT_COUNT, type ErrorCode } from '@dinfa/core';
import { defineMessages } from './messages';

export const errorMessages = defineMessages<Record<ErrorCode | 'network' | 'unknown', string>>({
  en: {
    network: 'Cannot reach Dinfa. Check your signal and try again.',
    unknown: 'Something went wrong. Please try again.',
    invalid_input: 'Some of the details were not accepted. Check them and try again.',
    unauthorized: 'You have been signed out. Please sign in again.',
    invalid_sign_in_code:
      'This link has expired, was already used, or was requested on another phone. Ask for a new one.',
    not_found: 'This item no longer exists.',
    payload_too_large: 'This is too large to send.',
    invalid_polygon: 'The boundary needs at least 3 corners and edges that do not cross.',
    plot_limit_reached: `You can keep up to ${MAX_PLOT_COUNT} plots. Delete one to add another.`,
    rate_limited: 'Too many attempts. Wait a while and try again.',
    internal_error: 'Dinfa has a problem. Please try again later.',
    service_unavailable: 'The service is unavailable right now. Please try again later.',
  },
  th: {
    network: 'เชื่อมต่อดินฟ้าไม่ได้ ตรวจสัญญาณแล้วลองอีกครั้ง',
    unknown: 'เกิดข้อผิดพลาด กรุณาลองอีกครั้ง',
    invalid_input: 'ข้อมูลบางอย่างไม่ถูกต้อง ตรวจแล้วลองอีกครั้ง',
    unauthorized: 'คุณออกจากระบบแล้ว กรุณาเข้าสู่ระบบอีกครั้ง',
    invalid_sign_in_code: 'ลิงก์นี้หมดอายุ ถูกใช้ไปแล้ว หรือขอจากมือถือเครื่องอื่น กรุณาขอลิงก์ใหม่',
    not_found: 'ไม่มีรายการนี้แล้ว',
    payload_too_large: 'ข้อมูลใหญ่เกินกว่าจะส่งได้',
    invalid_polygon: 'ขอบเขตต้องมีอย่างน้อย 3 มุม และเส้นต้องไม่ตัดกัน',
    plot_limit_reached: `เก็บได้สูงสุด ${MAX_PLOT_COUNT} แปลง ลบแปลงเก่าก่อนเพิ่มแปลงใหม่`,
    rate_limited: 'ทำรายการบ่อยเกินไป รอสักพักแล้วลองอีกครั้ง',
    internal_error: 'ระบบดินฟ้าขัดข้อง กรุณาลองใหม่ภายหลัง',
    service_unavailable: 'ตอนนี้ระบบไม่พร้อมใช้งาน กรุณาลองใหม่ภายหลัง',
  },
});
