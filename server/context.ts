import type { Database } from '@/server/database/connection';
import type { MailSender } from '@/server/mail/mail-sender';
import type { StoreEvents } from '@/server/sync/store-events';

/** What an entry point hands to the server. */
export type ServerDependencies = {
  clock: { getTimeMs: () => number };
  mailSender: MailSender;
};

export type ServerContext = ServerDependencies & { database: Database; storeEvents: StoreEvents };
