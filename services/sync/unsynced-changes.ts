import { desc } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import { getRecordLabel } from '@/domain/records/record-label';
import type { RecordMap, RecordType } from '@/domain/records/record-types';
import { getChangeDefinition } from '@/domain/sync/change';
import type { RecordKey } from '@/domain/sync/change-definition';
import { createRecordCache } from '@/domain/sync/record-cache';
import { selectRecords } from '@/lib/database/record-tables';
import { outbox } from '@/lib/database/schema/sync';
import type { Page } from '@/lib/database/search';
import { hasSession } from '@/services/account/session';
import type { StoreContext } from '@/services/context';
import { listMembers } from '@/services/store/members';
import { canDiscardChange, isUnsynced, type OutboxRow } from '@/services/sync/outbox';

export type UnsyncedChange = Pick<OutboxRow, 'id' | 'kind' | 'at' | 'state' | 'refusalReason'> & {
  /** The record that the user knows the change by. */
  subject: RecordKey;
  subjectName: string | null;
  amount: Money | null;
  canDiscard: boolean;
  /** The change's author, if it cannot be sent until they sign in on this device again. */
  awaitedName: string | null;
};

function getSubjectKey(change: OutboxRow, record: RecordMap[RecordType] | null): RecordKey {
  if (record && 'productId' in record) return { type: 'product', id: record.productId };
  if (record && 'sale' in record) return { type: 'sale', id: record.sale.id };
  if (record && 'entry' in record) return { type: 'accountEntry', id: record.id };
  return { type: change.recordType, id: change.recordId };
}

function getAmount(record: RecordMap[RecordType] | null): Money | null {
  if (record && 'debtDelta' in record) return Math.abs(record.debtDelta);
  return record && 'total' in record ? record.total : null;
}

/** Errors first, then newest first. */
export async function listUnsyncedChanges(
  context: StoreContext,
  _filter: null,
  page: Page,
): Promise<UnsyncedChange[]> {
  const { database } = context;
  const changes = await database.orm
    .select()
    .from(outbox)
    .where(isUnsynced)
    .orderBy(outbox.state, desc(outbox.sequence))
    .limit(page.limit)
    .offset(page.offset);

  const cache = createRecordCache((type, ids) => selectRecords(database, type, ids));
  const getOwnKey = (change: OutboxRow): RecordKey => ({ type: change.recordType, id: change.recordId });
  await cache.preloadRecords(changes.map(getOwnKey));
  const entries = changes.map((change) => ({
    change,
    subject: getSubjectKey(change, cache.findRecord(getOwnKey(change))),
  }));
  await cache.preloadRecords(entries.map((entry) => entry.subject));

  const absentNames = new Map<string, string>();
  for (const { id, active, displayName } of await listMembers(context)) {
    if (!active || !(await hasSession(context, id))) absentNames.set(id, displayName);
  }

  return entries.map(({ change, subject }) => {
    const { id, kind, at, state, refusalReason } = change;
    const record = cache.findRecord(subject);
    return {
      id,
      kind,
      at,
      state,
      refusalReason,
      subject,
      subjectName: getRecordLabel(record),
      amount: getAmount(cache.findRecord(getOwnKey(change))) ?? getAmount(record),
      canDiscard: canDiscardChange(change),
      awaitedName: getChangeDefinition(kind).isPayment ? null : (absentNames.get(change.authorId) ?? null),
    };
  });
}
