import { SECOND_MS } from '@dinfa/core';
import { createTransport, type Transporter } from 'nodemailer';
import type { Mail, Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;
const EMAIL_ADDRESS = /\S+@\S+/g;

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor(
    smtpUrl: string,
    private readonly fromAddress: string,
  ) {
    this.transporter = createTransport({
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async sendMail(mail: Mail): Promise<void> {
    await this.transporter.sendMail({ ...mail, from: this.fromAddress }).catch((error: Error) => {
      // The error is logged, and an SMTP rejection usually repeats the recipient's address.
      throw new Error(`SMTP delivery failed: ${error.message.replace(EMAIL_ADDRESS, '[address]')}`);
    });
  }
}
