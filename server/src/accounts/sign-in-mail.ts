import { SIGN_IN_CODE_LIFETIME_MINUTES, type Language, type SignInRequest } from '@dinfa/core';
import type { Mail } from './mailer';

const MAIL_TEXTS: Record<Language, { subject: string; instruction: string; footer: string }> = {
  th: {
    subject: 'ลิงก์เข้าสู่ระบบดินฟ้า',
    instruction: 'เปิดลิงก์นี้บนมือถือเครื่องที่กดขอ เพื่อเข้าสู่ระบบดินฟ้า',
    footer: `ลิงก์ใช้ได้ครั้งเดียวภายใน ${SIGN_IN_CODE_LIFETIME_MINUTES} นาที ห้ามส่งต่อให้คนอื่น ถ้าคุณไม่ได้ขอ ไม่ต้องทำอะไร`,
  },
  en: {
    subject: 'Your Dinfa sign-in link',
    instruction: 'To sign in to Dinfa, open this link on the phone that asked for it.',
    footer: `The link works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not pass it on. If you did not ask for it, ignore this mail.`,
  },
};

export function createSignInMail({ email, language }: SignInRequest, link: string): Mail {
  const { subject, instruction, footer } = MAIL_TEXTS[language];
  return { to: email, subject, text: `${instruction}\n\n${link}\n\n${footer}\n` };
}
