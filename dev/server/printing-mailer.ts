import type { Mailer } from '../../server/src/accounts/mailer';

export const printingMailer: Mailer = {
  sendMail: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`),
};
