import type AsyncLock from 'async-lock';

import type { PushSender } from '@/server/alerts/push-sender';
import type { ServerConfig } from '@/server/config';
import type { Database } from '@/server/database/connection';
import type { MailSender } from '@/server/messaging/mail-sender';
import type { SmsSender } from '@/server/messaging/sms-sender';
import type { StoreEvents } from '@/server/sync/store-events';

/** What an entry point hands to the server. */
export type ServerDependencies = {
  clock: { getTimeMs: () => number };
  config: ServerConfig;
  mailSender: MailSender;
  /** Without one, only e-mail contacts work. */
  smsSender?: SmsSender;
  /** Without one, devices learn of alerts by pulling. */
  pushSender?: PushSender;
};

export type ServerContext = ServerDependencies & {
  database: Database;
  storeEvents: StoreEvents;
  /** Runs the tasks that share a key one at a time, within this process. */
  queues: AsyncLock;
  logError: (error: unknown) => void;
};
