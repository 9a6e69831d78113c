import type { ServiceCapabilities } from '@/lib/capabilities';
import type { Database } from '@/lib/database/database';
import type { Emitter } from '@/lib/emitter';

export type DeviceContext = ServiceCapabilities & {
  serverUrl: string;
  settingsDatabase: Database;
  /** By store id. Each file has one connection, which its members share. */
  storeDatabases: Map<string, Database>;
};

export type UserContext = DeviceContext & { userId: string };

/** One member working in one store. */
export type StoreContext = UserContext & {
  storeId: string;
  database: Database;
  /** Emits when the outbox has something new to send. */
  outboxEvents: Emitter<void>;
  /** When the member last edited a cart or another draft. */
  tillActivity: { lastEditMs: number };
};

/** Every service that `task` calls with the context that it receives joins one transaction. */
export function runInTransaction<Result>(
  context: StoreContext,
  task: (context: StoreContext) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction((database) => task({ ...context, database }));
}
