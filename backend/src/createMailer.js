import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom }) {
  return createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: { name: 'Thyme Left', address: mailFrom } },
  );
}
