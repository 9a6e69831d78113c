import { and, eq, sql, type SQL } from 'drizzle-orm';

import { splitIntoChunks } from '@/domain/collections';
import { CHANGE_DEFINITIONS } from '@/domain/records/change-kinds';
import { RECORD_DEFINITIONS, RECORD_TYPES, type RecordType } from '@/domain/records/record-types';
import { isAnyOf } from '@/lib/database/bulk-write';
import type { Database } from '@/lib/database/database';
import { RECORD_TABLES, selectRecords } from '@/lib/database/record-tables';
import { baseRecords } from '@/lib/database/schema/sync';
import { removeRecords, storeRecords } from '@/services/records/store-records';

const CHUNK_SIZE = 200;
const CREATE_KINDS = Object.entries(CHANGE_DEFINITIONS).flatMap(([kind, { operation }]) =>
  operation === 'create' ? kind : [],
);

/** The ids, in chunks, of the records that no unsynced change creates. */
async function listSyncedIdChunks(
  database: Database,
  type: RecordType,
  condition = sql`true`,
): Promise<string[][]> {
  const rows = await database.orm.values<[string]>(sql`
    SELECT id FROM ${RECORD_TABLES[type].table}
    WHERE ${condition}
      AND id NOT IN (SELECT recordId FROM outbox WHERE state IN ('pending', 'error') 
        AND recordType = ${type} AND kind IN ${CREATE_KINDS})`);
  return splitIntoChunks(
    rows.map(([id]) => id),
    CHUNK_SIZE,
  );
}

export async function removeSyncedRecords(
  database: Database,
  types: RecordType[],
  condition?: SQL,
): Promise<void> {
  for (const type of types) {
    for (const ids of await listSyncedIdChunks(database, type, condition)) {
      await removeRecords(database, type, ids);
      await database.orm
        .delete(baseRecords)
        .where(and(eq(baseRecords.type, type), isAnyOf(baseRecords.id, ids)));
    }
  }
  // Removing a delivery also removed the effects that it shares with its mirrors.
  for (const type of RECORD_TYPES.filter((candidate) => RECORD_DEFINITIONS[candidate].isMirror)) {
    for (const ids of await listSyncedIdChunks(database, type))
      await storeRecords(database, type, await selectRecords(database, type, ids));
  }
}
