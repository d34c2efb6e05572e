import { createTransport } from 'nodemailer';

import type { Mailer } from '../core/mailer.js';

// Sign-up waits for the mail server, so a stalled one must fail before the app's request does.
const DEFAULT_TIMEOUT_MS = 5_000;

interface SmtpMailerOptions {
  /** An `smtp://` or `smtps://` URL, with credentials if the server needs them. */
  url: string;
  from: string;
  timeoutMs?: number;
}

export function createSmtpMailer({
  url,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpMailerOptions): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendMail({ to, ...content }) {
      // Nodemailer parses a string recipient as an address list; an object is one address.
      await transport.sendMail({ ...content, from, to: { name: '', address: to } });
    },
  };
}
