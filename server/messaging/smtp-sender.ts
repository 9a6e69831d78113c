import { createTransport } from 'nodemailer';

import type { ServerConfig } from '@/server/config';
import type { MailSender } from '@/server/messaging/mail-sender';

export function createSmtpSender(config: Pick<ServerConfig, 'SMTP_URL' | 'MAIL_FROM'>): MailSender {
  const transport = createTransport(config.SMTP_URL, { from: config.MAIL_FROM });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
