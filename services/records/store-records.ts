import {
  deriveEffects,
  RECORD_DEFINITIONS,
  type RecordMap,
  type RecordType,
} from '@/domain/records/record-types';
import { negateEffects } from '@/domain/sync/effects';
import { deleteRows, isAnyOf, upsertRows } from '@/lib/database/bulk-write';
import type { Database } from '@/lib/database/database';
import { deleteMovements, upsertMovements } from '@/lib/database/movement-rows';
import { RECORD_TABLES, selectRecords, upsertRecords } from '@/lib/database/record-tables';
import { debtEntries } from '@/lib/database/schema/credit';
import { costEntries } from '@/lib/database/schema/stock';
import { revalueSales } from '@/services/records/cost-revaluation';
import { addTotals } from '@/services/records/totals';

async function removeStoredEffects(database: Database, type: RecordType, ids: string[]): Promise<void> {
  if (ids.length === 0 || !RECORD_DEFINITIONS[type].deriveEffects) return;
  const storedRecords = await selectRecords(database, type, ids);
  if (storedRecords.length === 0) return;
  const effects = deriveEffects(type, storedRecords);
  await addTotals(database, negateEffects(effects));
  await deleteMovements(database, effects.movements);
  await deleteRows(database, debtEntries, effects.debtEntries, [
    debtEntries.customerId,
    debtEntries.at,
    debtEntries.refId,
    debtEntries.recordType,
  ]);
  const costKey = [costEntries.productId, costEntries.at, costEntries.refId, costEntries.isReversal];
  await revalueSales(database, effects.costs, () =>
    deleteRows(database, costEntries, effects.costs, costKey),
  );
}

/**
 * Stores records, made here or pulled: takes back the stored versions' effects and adds the new ones'.
 * Only the records in `replacedIds` may have a stored version.
 */
export async function storeRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  records: RecordMap[Type][],
  replacedIds = records.map((record) => record.id),
): Promise<void> {
  await removeStoredEffects(database, type, replacedIds);
  await upsertRecords(database, type, records);
  const effects = deriveEffects(type, records);
  await upsertMovements(database, effects.movements);
  await upsertRows(database, debtEntries, effects.debtEntries);
  await revalueSales(database, effects.costs, () => upsertRows(database, costEntries, effects.costs));
  await addTotals(database, effects);
}

export async function removeRecords(database: Database, type: RecordType, ids: string[]): Promise<void> {
  const { table } = RECORD_TABLES[type];
  await removeStoredEffects(database, type, ids);
  await database.orm.delete(table).where(isAnyOf(table.id, ids));
}
