import type { Inbox } from '@/dev/stand-ins/inbox';
import type { Clock } from '@/lib/capabilities';
import { systemClock } from '@/platform/system-time';
import type { PushSender } from '@/server/alerts/push-sender';
import { readServerConfig } from '@/server/config';
import { createHttpSmsSender } from '@/server/messaging/sms-sender';
import { createSmtpSender } from '@/server/messaging/smtp-sender';
import { startServer, type RunningServer } from '@/server/start-server';

export type LocalServerOptions = {
  databaseUrl: string;
  inbox: Inbox;
  clock?: Clock;
  pushSender?: PushSender;
  webDirectory?: string;
  environment?: Record<string, string>;
};

/** The real server on a free loopback port, sending its mail to `inbox`. */
export function startLocalServer(options: LocalServerOptions): Promise<RunningServer> {
  const { databaseUrl, inbox, clock = systemClock, environment, ...serverOptions } = options;
  const config = readServerConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    SMS_URL: inbox.smsUrl,
    PORT: '0',
    LOG_LEVEL: 'error',
    AUTH_REQUESTS_PER_MINUTE: '100000',
    ...environment,
  });
  return startServer({
    ...serverOptions,
    config,
    clock,
    smsSender: createHttpSmsSender(config),
    mailSender: createSmtpSender(config),
  });
}
