import type { Mailer, MailMessage } from '../../src/core/mailer.js';

export interface RecordingMailer extends Mailer {
  messages: MailMessage[];
  /** Set to false to simulate an SMTP outage. */
  isAvailable: boolean;
  getLatestCode(email: string): string | undefined;
}

function extractCode(message: MailMessage | undefined): string | undefined {
  return message?.text.match(/\b\d{6}\b/)?.[0];
}

export function createRecordingMailer(
  onCode?: (email: string, code: string) => void,
): RecordingMailer {
  const mailer: RecordingMailer = {
    messages: [],
    isAvailable: true,

    sendMail(message) {
      if (!mailer.isAvailable) return Promise.reject(new Error('mailer.isAvailable is false'));
      mailer.messages.push(message);
      const code = extractCode(message);
      if (code) onCode?.(message.to, code);
      return Promise.resolve();
    },

    getLatestCode(email) {
      const recipient = email.trim().toLowerCase();
      return extractCode(mailer.messages.filter(({ to }) => to === recipient).at(-1));
    },
  };
  return mailer;
}
