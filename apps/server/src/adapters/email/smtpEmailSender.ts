import { createTransport } from 'nodemailer';
import type { EmailSender } from './emailSender.ts';

const TIMEOUT_MS = 10_000;

export function createSmtpEmailSender({ smtpUrl, from }: { smtpUrl: string; from: string }): EmailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ from, ...email });
    },
  };
}
