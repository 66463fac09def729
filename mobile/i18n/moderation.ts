import { HIDING_REPORTER_COUNT, MAX_REPORT_REASON_LENGTH } from '@dinfa/core';
import { defineMessages } from './messages';

export const moderationMessages = defineMessages({
  en: {
    report: { post: 'Report post', comment: 'Report comment' },
    reasons: {
      spam: 'Spam or a scam',
      abuse: 'Insults or harassment',
      inappropriate: 'Sexual or violent content',
      misleading: 'False or dangerous advice',
      other: 'Something else',
    },
    customReason: 'What is wrong?',
    customReasonError: `Write 1 to ${MAX_REPORT_REASON_LENGTH} characters.`,
    sendReport: 'Send report',
    reportSaved: 'Thank you for reporting. The author is not told who you are.',
    done: 'Done',
    rulesTitle: 'Community rules',
    rules: [
      'Be respectful. No insults, threats or hate.',
      'No sexual, violent or illegal content.',
      'No spam, scams or advice that you know to be false.',
      "Post only your own photos, and nobody's private details.",
    ],
    rulesConsequence: `A post or comment that ${HIDING_REPORTER_COUNT} members report is hidden until it is reviewed. Content that breaks the rules is removed.`,
    acceptRules: 'Accept and post',
  },
  th: {
    report: { post: 'รายงานโพสต์', comment: 'รายงานความคิดเห็น' },
    reasons: {
      spam: 'สแปมหรือหลอกลวง',
      abuse: 'ด่าทอหรือคุกคาม',
      inappropriate: 'ลามกหรือรุนแรง',
      misleading: 'ข้อมูลเท็จหรืออันตราย',
      other: 'เหตุผลอื่น',
    },
    customReason: 'มีปัญหาอะไร',
    customReasonError: `กรุณาเขียน 1 ถึง ${MAX_REPORT_REASON_LENGTH} ตัวอักษร`,
    sendReport: 'ส่งรายงาน',
    reportSaved: 'ขอบคุณที่รายงาน ผู้เขียนจะไม่รู้ว่าใครเป็นคนรายงาน',
    done: 'เสร็จแล้ว',
    rulesTitle: 'กติกาชุมชน',
    rules: [
      'ให้เกียรติกัน ไม่ด่าทอ ข่มขู่ หรือสร้างความเกลียดชัง',
      'ไม่โพสต์เนื้อหาลามก รุนแรง หรือผิดกฎหมาย',
      'ไม่สแปม ไม่หลอกลวง และไม่แนะนำสิ่งที่รู้ว่าไม่จริง',
      'ใช้รูปของตัวเอง และไม่เปิดเผยข้อมูลส่วนตัวของผู้อื่น',
    ],
    rulesConsequence: `โพสต์หรือความคิดเห็นที่มีสมาชิกรายงาน ${HIDING_REPORTER_COUNT} คนจะถูกซ่อนจนกว่าจะตรวจสอบ เนื้อหาที่ผิดกติกาจะถูกลบ`,
    acceptRules: 'ยอมรับและโพสต์',
  },
});
