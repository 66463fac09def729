import type { PushSender } from '../../src/alerts/push/push-sender';

export class FakePushSender implements PushSender {
  readonly pushes: { userId: string; title: string; body: string }[] = [];
  isFailing = false;

  async send(userId: string, title: string, body: string) {
    if (this.isFailing) throw new Error('FakePushSender.isFailing is true');
    this.pushes.push({ userId, title, body });
  }
}
