import { and, between, desc, eq, type SQL } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import type { DayRange } from '@/domain/periods';
import type { CashEntry, CashUp, OpenShift } from '@/domain/records/cash-up';
import { cashEntries, cashUps } from '@/lib/database/schema/cash';
import { FIRST_ROW, type Page } from '@/lib/database/search';
import { generateId } from '@/lib/random';
import { runInTransaction, type StoreContext } from '@/services/context';
import { createExpense } from '@/services/expenses/expenses';
import { commitChanges } from '@/services/records/commit-changes';
import { listMembers, selectMemberName } from '@/services/store/members';
import { getCurrentTime, getToday } from '@/services/store/store-time';
import { getStore, mayReadGroup } from '@/services/store/workspace';
import { getDeviceState, updateDeviceState } from '@/services/sync/device-state';

/** It leaves out the shift's totals, so that the cashier counts without knowing the expected sum. */
export type ShiftSummary = Pick<OpenShift, 'openedAt'> & { openedByName: string; entries: CashEntry[] };

export type NamedCashUp = CashUp & { authorName: string };

export type CashUpDetail = NamedCashUp & { entries: CashEntry[] };

export type CashMovement = { amount: Money; note: string | null } & (
  { kind: 'cash_in' | 'cash_out' } | { kind: 'expense'; category: string }
);

async function getOpenShift(context: StoreContext): Promise<OpenShift> {
  const { shift } = await getDeviceState(context.database);
  if (!shift) throw new Error('No shift is open on this device');
  return shift;
}

function listEntries(context: StoreContext, shiftId: string): Promise<CashEntry[]> {
  return context.database.orm
    .select()
    .from(cashEntries)
    .where(eq(cashEntries.shiftId, shiftId))
    .orderBy(cashEntries.createdAt);
}

export async function findOpenShift(context: StoreContext): Promise<ShiftSummary | null> {
  const { shift } = await getDeviceState(context.database);
  if (!shift) return null;
  const mayReadAll = shift.openedBy === context.userId || (await mayReadGroup(context, 'cash'));
  return {
    openedAt: shift.openedAt,
    openedByName: (await listMembers(context)).find(({ id }) => id === shift.openedBy)?.displayName ?? '',
    entries: (await listEntries(context, shift.id)).filter(
      (entry) => mayReadAll || entry.createdBy === context.userId,
    ),
  };
}

/** Does nothing if a shift is already open. */
export function openShift(outerContext: StoreContext, float: Money): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    if ((await getDeviceState(context.database)).shift) return;
    const id = generateId(context);
    const { currency } = await getStore(context);
    await updateDeviceState(context.database, {
      shift: { id, openedAt: await getCurrentTime(context), openedBy: context.userId, flows: [] },
    });
    await commitChanges(context, [
      { kind: 'put_cash_in', id, data: { shiftId: id, kind: 'float', amount: float, currency, note: null } },
    ]);
  });
}

/** Cash that is spent also becomes an expense. */
export function recordCashMovement(outerContext: StoreContext, movement: CashMovement): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    const { kind, amount, note } = movement;
    const data = {
      shiftId: (await getOpenShift(context)).id,
      kind,
      amount,
      note,
      currency: (await getStore(context)).currency,
    };
    await commitChanges(context, [{ kind: kind === 'cash_in' ? 'put_cash_in' : 'take_cash_out', data }]);
    if (kind === 'expense')
      await createExpense(context, {
        category: movement.category,
        amount,
        note,
        date: await getToday(context),
      });
  });
}

/** Returns the id of the cash-up. */
export function closeShift(
  outerContext: StoreContext,
  count: { counted: Money; note: string | null },
): Promise<string> {
  return runInTransaction(outerContext, async (context) => {
    const { id: shiftId, openedAt, flows } = await getOpenShift(context);
    const { currency } = await getStore(context);
    const receiptPrefix = (await getDeviceState(context.database)).receiptPrefix ?? '';
    const id = generateId(context);
    await updateDeviceState(context.database, { shift: null });
    await commitChanges(context, [
      { kind: 'close_cash_up', id, data: { ...count, shiftId, openedAt, flows, currency, receiptPrefix } },
    ]);
    return id;
  });
}

async function selectCashUps(
  context: StoreContext,
  condition: SQL | undefined,
  page: Page,
): Promise<NamedCashUp[]> {
  const isReadable = (await mayReadGroup(context, 'cash'))
    ? undefined
    : eq(cashUps.createdBy, context.userId);
  const rows = await context.database.orm
    .select({ cashUp: cashUps, authorName: selectMemberName(cashUps.createdBy) })
    .from(cashUps)
    .where(and(condition, isReadable))
    .orderBy(desc(cashUps.businessDay), desc(cashUps.createdAt))
    .limit(page.limit)
    .offset(page.offset);
  return rows.map(({ cashUp, authorName }) => ({ ...cashUp, authorName }));
}

/** Newest first. Without `view_reports`, only the member's own. */
export function listCashUps(
  context: StoreContext,
  range: DayRange | null,
  page: Page,
): Promise<NamedCashUp[]> {
  return selectCashUps(
    context,
    range ? between(cashUps.businessDay, range.firstDay, range.lastDay) : undefined,
    page,
  );
}

export async function findCashUp(context: StoreContext, cashUpId: string): Promise<CashUpDetail | null> {
  const [cashUp] = await selectCashUps(context, eq(cashUps.id, cashUpId), FIRST_ROW);
  return cashUp ? { ...cashUp, entries: await listEntries(context, cashUp.shiftId) } : null;
}
