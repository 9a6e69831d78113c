import type { Database } from '@/lib/database/database';

/** The statements of one schema version. A released migration is never edited. */
export type Migration = string[];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} is newer than the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

export function migrateDatabase(database: Database, migrations: Migration[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [row] = await transaction.executeStatement('PRAGMA user_version', []);
    const storedVersion = Number(row?.[0]);
    if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);
    if (storedVersion === migrations.length) return;

    for (const statement of migrations.slice(storedVersion).flat())
      await transaction.executeStatement(statement, []);
    await transaction.executeStatement(`PRAGMA user_version = ${migrations.length}`, []);
  });
}
