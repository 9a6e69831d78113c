import { getDefaultLoyaltyRules } from '@/domain/loyalty';
import type { RecordType } from '@/domain/records/record-types';
import { createCurrencyLockedError, CURRENCY_FIXING_TYPES, type StoreFields } from '@/domain/records/store';
import { RECORD_TABLES } from '@/lib/database/record-tables';
import type { StoreContext } from '@/services/context';
import { commitChanges } from '@/services/records/commit-changes';

export async function hasAnyRecord(context: StoreContext, type: RecordType): Promise<boolean> {
  const { table } = RECORD_TABLES[type];
  const rows = await context.database.orm.select({ id: table.id }).from(table).limit(1);
  return rows.length > 0;
}

export async function isCurrencyLocked(context: StoreContext): Promise<boolean> {
  const results = await Promise.all(CURRENCY_FIXING_TYPES.map((type) => hasAnyRecord(context, type)));
  return results.includes(true);
}

/** A new currency also resets the loyalty rules, which are amounts in the old one. */
export async function updateStore(
  context: StoreContext,
  id: string,
  changes: Partial<StoreFields>,
): Promise<void> {
  if (changes.currency && (await isCurrencyLocked(context)))
    throw createCurrencyLockedError(changes.currency);
  const fields = changes.currency ? { ...getDefaultLoyaltyRules(changes.currency), ...changes } : changes;
  await commitChanges(context, [{ kind: 'update_store', data: { id, fields } }]);
}

export function dismissRestoreNotice(context: StoreContext): Promise<void> {
  return commitChanges(context, [
    { kind: 'dismiss_restore_notice', data: { id: context.storeId, fields: { wasRestored: false } } },
  ]);
}
