import type { Mail, Mailer } from '../../src/accounts/mailer';

export class FakeMailer implements Mailer {
  readonly mails: Mail[] = [];
  isFailing = false;

  async sendMail(mail: Mail) {
    if (this.isFailing) throw new Error('FakeMailer.isFailing is true');
    this.mails.push(mail);
  }

  getLatestLink(email: string) {
    const mail = this.mails.findLast(({ to }) => to === email.trim().toLowerCase());
    return /http\S+/.exec(mail.text)[0];
  }
}
