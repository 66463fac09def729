import { defineMessages } from './messages';

export const onboardingMessages = defineMessages({
  en: {
    stepLabel: (step: number, stepCount: number): string => `Step ${step} of ${stepCount}`,
    tagline: 'Hour-by-hour weather for your own fields, with or without signal.',
    locationTitle: 'Weather where you stand',
    locationReason:
      'Dinfa uses your location for the forecast and for measuring land, and only while the app is open.',
    allowLocation: 'Use my location',
    skipLocation: 'Not now',
    accountTitle: 'Keep your plots safe',
    accountReason:
      'Sign in with your e-mail address to save plots and get alerts. The forecast and land tools work without an account.',
    continueAsGuest: 'Continue without an account',
  },
  th: {
    stepLabel: (step, stepCount) => `ขั้นที่ ${step} จาก ${stepCount}`,
    tagline: 'พยากรณ์อากาศรายชั่วโมงของแปลงคุณ ดูได้แม้ไม่มีสัญญาณ',
    locationTitle: 'อากาศตรงที่คุณอยู่',
    locationReason: 'ดินฟ้าใช้ตำแหน่งของคุณเพื่อพยากรณ์อากาศและวัดที่ เฉพาะตอนเปิดแอปเท่านั้น',
    allowLocation: 'ใช้ตำแหน่งของฉัน',
    skipLocation: 'ไว้ทีหลัง',
    accountTitle: 'เก็บแปลงของคุณไว้',
    accountReason:
      'เข้าสู่ระบบด้วยอีเมลเพื่อบันทึกแปลงและรับแจ้งเตือน ส่วนพยากรณ์อากาศและเครื่องมือวัดที่ใช้ได้เลยโดยไม่ต้องมีบัญชี',
    continueAsGuest: 'ใช้ต่อโดยไม่มีบัญชี',
  },
});
