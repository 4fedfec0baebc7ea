import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpEmailSender } from './emailSender.js';

const email = { to: 'sam@dishbell.test', subject: 'Your code', text: '123456' };

async function createSenderWithServer(serverOptions) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    ...serverOptions,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  return createSmtpEmailSender({
    smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    emailFrom: 'hello@dishbell.test',
  });
}

it('delivers an email over SMTP', async () => {
  const messages = [];
  const sender = await createSenderWithServer({
    async onData(stream, { envelope }, callback) {
      messages.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, source: await text(stream) });
      callback();
    },
  });

  await sender.send(email);

  expect(messages).toEqual([
    { from: 'hello@dishbell.test', to: 'sam@dishbell.test', source: expect.stringContaining('123456') },
  ]);
});

it('rejects when the SMTP server refuses the recipient', async () => {
  const sender = await createSenderWithServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('mailbox unavailable')),
  });

  await expect(sender.send(email)).rejects.toThrow('mailbox unavailable');
});
