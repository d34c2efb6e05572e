import type { Language } from '../core/enums.js';
import { LIMITS } from '../core/limits.js';
import type { MailMessage } from '../core/mailer.js';
import type { CodePurpose } from '../models/users.js';

const TRANSLATIONS = {
  en: {
    verify: {
      subject: 'Verify your email for Sayso',
      instruction: 'Enter this code in Sayso to verify your email.',
      footer: "If you didn't create a Sayso account, you can ignore this email.",
    },
    reset: {
      subject: 'Reset your Sayso password',
      instruction: 'Enter this code in Sayso to choose a new password.',
      footer: "If you didn't ask for this, you can ignore this email. Your password is unchanged.",
    },
    formatValidity: (minutes: number): string =>
      `It works once and expires in ${minutes} minutes. Don't share it with anyone.`,
  },
  zh: {
    verify: {
      subject: '验证你的 Sayso 邮箱',
      instruction: '请在 Sayso 中输入以下验证码，完成邮箱验证。',
      footer: '如果你没有注册 Sayso 账号，请忽略这封邮件。',
    },
    reset: {
      subject: '重置你的 Sayso 密码',
      instruction: '请在 Sayso 中输入以下验证码，设置新密码。',
      footer: '如果这不是你本人的操作，请忽略这封邮件，你的密码不会改变。',
    },
    formatValidity: (minutes: number): string =>
      `验证码 ${minutes} 分钟内有效，只能使用一次。请勿告诉他人。`,
  },
};

interface CodeMailOptions {
  to: string;
  language: Language;
  purpose: CodePurpose;
  code: string;
}

/** The body holds no user-supplied text: anyone can sign up with another person's address. */
export function renderCodeMail({ to, language, purpose, code }: CodeMailOptions): MailMessage {
  const { subject, instruction, footer } = TRANSLATIONS[language][purpose];
  const validity = TRANSLATIONS[language].formatValidity(LIMITS.codeLifetimeMinutes);

  const text = [instruction, code, validity, footer].join('\n\n');
  const html = `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${subject}</title>
</head>
<body style="margin:0;padding:24px;background:#FFF7FB;color:#2A1220;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:420px;margin:0 auto;padding:32px;background:#FFFFFF;border:1px solid #F3D9E7;border-radius:24px">
<p style="margin:0;color:#BE185D;font-size:24px;font-weight:800">Sayso</p>
<p>${instruction}</p>
<p style="padding:16px;background:#FFF0F7;border-radius:16px;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
<p>${validity}</p>
<p style="margin:0;color:#6B4A5C;font-size:14px">${footer}</p>
</div>
</body>
</html>`;

  return { to, subject, text, html };
}
