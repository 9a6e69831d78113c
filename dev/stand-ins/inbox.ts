import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type InboxMessage = {
  to: string;
  subject: string;
  text: string;
  code: string | null;
  receivedAt: string;
};

export type Inbox = {
  smtpUrl: string;
  /** Newest first. */
  listMessages: (to?: string) => InboxMessage[];
  getLatestCode: (to: string) => string;
  close: () => Promise<void>;
};

const MAX_MESSAGE_COUNT = 1000;

/** An SMTP server on loopback that keeps what it receives. */
export async function startInbox(onMessage: (message: InboxMessage) => void = () => {}): Promise<Inbox> {
  let messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = session.envelope.rcptTo[0]?.address ?? '';
        const code = /\b\d{6}\b/.exec(text)?.[0] ?? null;
        const message = { to, subject, text, code, receivedAt: new Date().toISOString() };
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        onMessage(message);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const listMessages = (to?: string): InboxMessage[] =>
    messages.filter((message) => !to || message.to === to);
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMessages,
    getLatestCode(to) {
      const code = listMessages(to)[0]?.code;
      if (!code) throw new Error(`The latest message to ${to} holds no code`);
      return code;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
