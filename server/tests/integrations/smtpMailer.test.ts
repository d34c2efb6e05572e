import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createSmtpMailer } from '../../src/integrations/smtpMailer.js';

const MESSAGE = { to: 'ann@example.com', subject: 'Code', text: 'Plain', html: '<p>Rich</p>' };

async function startSmtpServer(options = {}) {
  const deliveries = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope, user }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      deliveries.push({ recipients, user, source: await text(stream) });
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return { host: `127.0.0.1:${listener.address().port}`, deliveries };
}

function createMailer(host, options = {}) {
  return createSmtpMailer({ url: `smtp://${host}`, from: 'Sayso <hi@example.com>', ...options });
}

test('delivers a message as plain text and HTML', async () => {
  const { host, deliveries } = await startSmtpServer();

  await createMailer(host).sendMail(MESSAGE);

  expect(deliveries[0].recipients).toEqual(['ann@example.com']);
  expect(deliveries[0].source).toMatch(/text\/plain[^]*Plain[^]*text\/html[^]*<p>Rich<\/p>/);
});

test('encodes a Chinese subject as UTF-8', async () => {
  const { host, deliveries } = await startSmtpServer();

  await createMailer(host).sendMail({ ...MESSAGE, subject: '验证码' });

  expect(deliveries[0].source).toContain('Subject: =?UTF-8?B?6aqM6K+B56CB?=');
});

test('authenticates with the credentials in the URL', async () => {
  const { host, deliveries } = await startSmtpServer({
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: `${username} ${password}` }),
  });

  await createMailer(`sayso:p%40ss@${host}`).sendMail(MESSAGE);

  expect(deliveries[0].user).toBe('sayso p@ss');
});

test('rejects when the server refuses the recipient', async () => {
  const { host } = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('Mailbox unavailable')),
  });

  const delivery = createMailer(host).sendMail(MESSAGE);

  await expect(delivery).rejects.toMatchObject({ code: 'EENVELOPE' });
});

test.each(['onConnect', 'onMailFrom'])('times out when the server stalls in %s', async (hook) => {
  const { host } = await startSmtpServer({ [hook]: () => {} });

  const delivery = createMailer(host, { timeoutMs: 300 }).sendMail(MESSAGE);

  await expect(delivery).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
