export type Mail = { to: string; subject: string; text: string };

export type MailSender = { sendMail: (mail: Mail) => Promise<void> };
