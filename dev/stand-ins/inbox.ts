import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import Fastify from 'fastify';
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
  /** A value for `SMS_URL`. */
  smsUrl: string;
  /** Newest first. */
  listMessages: (to?: string) => InboxMessage[];
  getLatestCode: (to: string) => string;
  close: () => Promise<void>;
};

const MAX_MESSAGE_COUNT = 1000;

/** An SMTP server and an SMS gateway on loopback that keep what they receive. */
export async function startInbox(onMessage: (message: InboxMessage) => void = () => {}): Promise<Inbox> {
  let messages: InboxMessage[] = [];

  function receiveMessage(to: string, subject: string, text: string): void {
    const code = /\b(\d{6}|\w{4}-\w{4}-\w{4})\b/.exec(text)?.[0] ?? null;
    const message = { to, subject, text, code, receivedAt: new Date().toISOString() };
    messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
    onMessage(message);
  }

  const smsGateway = Fastify({ forceCloseConnections: true });
  smsGateway.get<{ Querystring: { to: string; text: string } }>('/', async ({ query }) =>
    receiveMessage(query.to, 'SMS', query.text),
  );
  const smsGatewayUrl = await smsGateway.listen({ host: '127.0.0.1', port: 0 });

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        receiveMessage(session.envelope.rcptTo[0]?.address ?? '', subject, text);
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
    smsUrl: `${smsGatewayUrl}/?to={to}&text={text}`,
    listMessages,
    getLatestCode(to) {
      const code = listMessages(to)[0]?.code;
      if (!code) throw new Error(`The latest message to ${to} holds no code`);
      return code;
    },
    async close() {
      await smsGateway.close();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
