import { and, between, desc, eq, gt, sql, type SQL } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import type { DayRange } from '@/domain/periods';
import type { AccountEntry } from '@/domain/records/account-entry';
import type { RecordMap } from '@/domain/records/record-types';
import type { DebtEntry } from '@/domain/sync/effects';
import { createRecordCache } from '@/domain/sync/record-cache';
import type { Timestamp } from '@/domain/time';
import { selectRecords } from '@/lib/database/record-tables';
import { accountEntries, accountReversals, debtEntries } from '@/lib/database/schema/credit';
import type { Page } from '@/lib/database/search';
import type { StatementLine } from '@/lib/documents/account-documents';
import type { StoreContext } from '@/services/context';
import { selectMemberName } from '@/services/store/members';

export type StatementEntry = DebtEntry & StatementLine & { id: string };

export type AccountEntryDetail = AccountEntry & { authorName: string; reversalReason: string | null };

/** Goes back from the current balance, so it is right before all history has been pulled. */
async function getDebtAfter(context: StoreContext, customerId: string, at: Timestamp): Promise<Money> {
  const debt = sql`coalesce((SELECT amount FROM balances WHERE subjectId = ${customerId} AND ledger = 'debt'), 0)`;
  const [row] = await context.database.orm
    .select({ amount: sql<number>`${debt} - coalesce(sum(${debtEntries.delta}), 0)` })
    .from(debtEntries)
    .where(and(eq(debtEntries.customerId, customerId), gt(debtEntries.at, at)));
  return row?.amount ?? 0;
}

function describeEntry(
  { recordType, delta }: DebtEntry,
  record: RecordMap[DebtEntry['recordType']] | null,
): Pick<StatementLine, 'kind' | 'label'> {
  if (record && 'payment' in record)
    return { kind: record.payment ? 'repayment' : 'carriedOver', label: record.note };
  if (record && 'entry' in record) return { kind: 'accountReversal', label: record.reason };
  const label = record && ('sale' in record ? record.sale : record).number;
  if (recordType === 'saleVoid' || recordType === 'saleReturn') return { kind: recordType, label };
  return { kind: delta > 0 ? 'sale' : 'changeKept', label };
}

/** Newest first. */
export async function listStatement(
  context: StoreContext,
  customerId: string,
  page: Page,
): Promise<StatementEntry[]> {
  const entries = await context.database.orm
    .select()
    .from(debtEntries)
    .where(eq(debtEntries.customerId, customerId))
    .orderBy(desc(debtEntries.at))
    .limit(page.limit)
    .offset(page.offset);
  if (!entries[0]) return [];
  const cache = createRecordCache((type, ids) => selectRecords(context.database, type, ids));
  await cache.preloadRecords(entries.map((entry) => ({ type: entry.recordType, id: entry.refId })));

  let debt = await getDebtAfter(context, customerId, entries[0].at);
  return entries.map((entry) => {
    const debtAfter = debt;
    debt -= entry.delta;
    const record = cache.findRecord({ type: entry.recordType, id: entry.refId });
    return { ...entry, ...describeEntry(entry, record), id: `${entry.recordType} ${entry.refId}`, debtAfter };
  });
}

async function selectEntries(context: StoreContext, condition: SQL): Promise<AccountEntryDetail[]> {
  const rows = await context.database.orm
    .select({
      entry: accountEntries,
      authorName: selectMemberName(accountEntries.createdBy),
      reversalReason: accountReversals.reason,
    })
    .from(accountEntries)
    .leftJoin(accountReversals, eq(accountReversals.id, accountEntries.id))
    .where(condition)
    .orderBy(accountEntries.createdAt);
  return rows.map(({ entry, ...details }) => ({ ...entry, ...details }));
}

export function listAccountEntries(
  context: StoreContext,
  { firstDay, lastDay }: DayRange,
): Promise<AccountEntryDetail[]> {
  return selectEntries(context, between(accountEntries.businessDay, firstDay, lastDay));
}

export async function findAccountEntry(
  context: StoreContext,
  entryId: string,
): Promise<(AccountEntryDetail & { debtAfter: Money }) | null> {
  const [entry] = await selectEntries(context, eq(accountEntries.id, entryId));
  return entry
    ? { ...entry, debtAfter: await getDebtAfter(context, entry.customerId, entry.createdAt) }
    : null;
}
