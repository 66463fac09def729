import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { SmtpMailer } from '../../src/accounts/smtp-mailer';

const MAIL = { to: 'grower@example.com', subject: 'Sign in', text: 'Open the link' };

async function createMailer(handlers) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    disableReverseLookup: true,
    ...handlers,
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  onTestFinished(() => smtpServer.close());
  return new SmtpMailer(`smtp://127.0.0.1:${socketServer.address().port}`, 'mail@dinfa.example');
}

it('delivers a mail over SMTP', async () => {
  let message = '';
  const mailer = await createMailer({
    onData: async (stream, _session, callback) => {
      message = await text(stream);
      callback();
    },
  });

  await mailer.sendMail(MAIL);

  expect(message).toMatch(/From: mail@dinfa.example.*To: grower@example.com.*Open the link/s);
});

it("reports a rejection without the recipient's address", async () => {
  const mailer = await createMailer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`<${address}> is unknown`)),
  });

  await expect(mailer.sendMail(MAIL)).rejects.toThrow(/^[^@]*\[address\] is unknown$/);
});
