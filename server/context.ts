import type { PushSender } from '@/server/alerts/push-sender';
import type { Database } from '@/server/database/connection';
import type { MailSender } from '@/server/mail/mail-sender';
import type { StoreEvents } from '@/server/sync/store-events';

/** What an entry point hands to the server. */
export type ServerDependencies = {
  clock: { getTimeMs: () => number };
  mailSender: MailSender;
  /** Without one, devices learn of alerts by pulling. */
  pushSender?: PushSender;
};

export type ServerContext = ServerDependencies & {
  database: Database;
  storeEvents: StoreEvents;
  logError: (error: unknown) => void;
};
