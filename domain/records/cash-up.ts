import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { sumValues, type Money } from '@/domain/money';
import type { Permission } from '@/domain/permissions';
import { createActivity } from '@/domain/records/activity';
import { assertStoreCurrency } from '@/domain/records/store';
import {
  codeSchema,
  currencySchema,
  idSchema,
  moneySchema,
  nameSchema,
  noteSchema,
  timestampSchema,
} from '@/domain/schemas';
import { defineCreate, type ChangeDefinition } from '@/domain/sync/change-definition';
import { MONEY_SOURCES, type MoneyFlow } from '@/domain/sync/effects';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';
import { getBusinessDay, type BusinessDay, type Timestamp } from '@/domain/time';

const MAX_FLOW_COUNT = 500;

const CASH_ENTRY_KINDS = {
  float: { sign: 1, action: 'cash_up_opened' },
  cash_in: { sign: 1, action: 'cash_put_in' },
  cash_out: { sign: -1, action: 'cash_taken_out' },
  expense: { sign: -1, action: 'cash_taken_out' },
} as const;

export type CashEntryKind = keyof typeof CASH_ENTRY_KINDS;

const cashEntrySchema = z.strictObject({
  shiftId: idSchema,
  amount: moneySchema,
  currency: currencySchema,
  note: noteSchema.nullable(),
});

type CashEntryData = z.infer<typeof cashEntrySchema> & { kind: CashEntryKind };

/** Cash that entered or left a till outside any sale. The id of a shift is the id of its float. */
export type CashEntry = BaseRecord & CashEntryData;

const cashUpSchema = z.strictObject({
  shiftId: idSchema,
  openedAt: timestampSchema,
  receiptPrefix: codeSchema,
  currency: currencySchema,
  flows: z
    .array(
      z.strictObject({
        source: z.enum(MONEY_SOURCES),
        channel: nameSchema,
        amount: z.int().min(-LIMITS.sum).max(LIMITS.sum),
      }),
    )
    .max(MAX_FLOW_COUNT),
  counted: moneySchema,
  note: noteSchema.nullable(),
});

/** A closed shift. */
export type CashUp = BaseRecord & z.infer<typeof cashUpSchema> & { businessDay: BusinessDay };

/** Kept on the till alone. `flows` sums all money that this device has received and paid out since it opened. */
export type OpenShift = { id: string; openedAt: Timestamp; openedBy: string; flows: MoneyFlow[] };

export function getSignedAmount({ kind, amount }: CashEntry): Money {
  return CASH_ENTRY_KINDS[kind].sign * amount;
}

/** One flow for each source and channel. */
export function sumFlows(flows: MoneyFlow[]): MoneyFlow[] {
  const sums = new Map<string, MoneyFlow>();
  for (const flow of flows) {
    const key = `${flow.source} ${flow.channel}`;
    sums.set(key, { ...flow, amount: (sums.get(key)?.amount ?? 0) + flow.amount });
  }
  return [...sums.values()];
}

export function computeExpectedCash({ flows }: Pick<CashUp, 'flows'>): Money {
  return sumValues(flows.map((flow) => (flow.channel === 'cash' ? flow.amount : 0)));
}

/** Negative if cash is missing. */
export function computeCashDifference(cashUp: CashUp): Money {
  return cashUp.counted - computeExpectedCash(cashUp);
}

export const cashEntryRecord: RecordDefinition<CashEntry> = {
  group: 'cash',
  deriveEffects: (entry) => ({
    moneyFlows: [{ source: entry.kind, channel: 'cash', amount: getSignedAmount(entry) }],
  }),
};

export const cashUpRecord: RecordDefinition<CashUp> = { group: 'cash' };

/** The activity entry holds no amount, because not every reader of the log may read a cash-up. */
function defineCashEntryChange(
  kinds: CashEntryKind[],
  permission: Permission,
): ChangeDefinition<'cashEntry', CashEntryData> {
  return defineCreate({
    recordType: 'cashEntry',
    schema: cashEntrySchema.extend({ kind: z.enum(kinds) }),
    permissions: [permission],
    buildFields({ change, store }) {
      assertStoreCurrency(change.data.currency, store);
      return change.data;
    },
    describeActivity: ({ id, kind }) =>
      createActivity(CASH_ENTRY_KINDS[kind].action, { type: 'cashEntry', id, summary: '' }),
  });
}

export const putCashInChange = defineCashEntryChange(['float', 'cash_in'], 'sell');

export const takeCashOutChange = defineCashEntryChange(['cash_out', 'expense'], 'manage_expenses');

export const closeCashUpChange = defineCreate({
  recordType: 'cashUp',
  schema: cashUpSchema,
  permissions: ['sell'],
  mapTimestamps: (data, mapTimestamp) => ({ ...data, openedAt: mapTimestamp(data.openedAt) }),
  buildFields: ({ change, store }) => ({
    ...change.data,
    businessDay: getBusinessDay(change.at, store.timeZone),
  }),
  describeActivity: ({ id, receiptPrefix }) =>
    createActivity('cash_up_closed', { type: 'cashUp', id, summary: receiptPrefix }),
});
