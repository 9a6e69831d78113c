import { z } from 'zod';

import { createMeansValues, createWalletShape } from '@/components/payments/means-fields';
import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { sumPayments, type Payment, type SettlementMethod } from '@/domain/payments';
import { moneySchema } from '@/domain/schemas';
import type { Tender } from '@/domain/tender';
import type { InputCodec } from '@/lib/form-schemas';
import type { Localizer } from '@/lib/format';

export type TenderValues = {
  method: SettlementMethod;
  wallet: string;
  reference: string;
  parts: Payment[];
  tendered: string;
  changeKept: string;
  paidNow: string;
};

export const INITIAL_TENDER_VALUES: TenderValues = {
  ...createMeansValues('cash'),
  parts: [],
  tendered: '',
  changeKept: '',
  paidNow: '',
};

type TenderSetting = { total: Money; hasCustomer: boolean; money: InputCodec<number>; localizer: Localizer };

/** A field that the chosen method hides is ignored. */
export function createTenderSchema(
  values: TenderValues,
  { total, hasCustomer, money, localizer }: TenderSetting,
): z.ZodType<Tender> {
  const { t, formatMoney } = localizer;
  const { method, parts } = values;
  const due = total - sumPayments(parts);
  const isCovered = parts.length > 0 && due <= 0;
  const parseIf = (isShown: boolean, schema: z.ZodType<Money>): z.ZodType<Money | null> =>
    isShown && !isCovered ? money.parseWith(schema.nullable()) : z.string().transform(() => null);

  const tenderedSchema = parseIf(
    method === 'cash',
    moneySchema
      .min(due, t('till.tooLittleCash', { total: formatMoney(due) }))
      .max(LIMITS.amount - sumPayments(parts)),
  );
  const change = (tenderedSchema.safeParse(values.tendered).data ?? due) - due;
  return z
    .object({
      parts: z.unknown().refine(() => due >= 0, t('payments.partsTooLarge')),
      ...createWalletShape(method),
      tendered: tenderedSchema,
      changeKept: parseIf(
        hasCustomer && change > 0,
        moneySchema.max(change, t('payments.atMost', { amount: formatMoney(change) })),
      ),
      paidNow: parseIf(
        method === 'account',
        moneySchema.max(due, t('payments.atMost', { amount: formatMoney(due) })),
      ),
    })
    .transform(({ wallet, reference, tendered, changeKept, paidNow }) => ({
      method,
      wallet,
      reference,
      tendered,
      changeKept: changeKept ?? 0,
      parts: paidNow ? [...parts, { method: 'cash', amount: paidNow }] : parts,
    }));
}

/** What was put on one customer's account must not pass to the next customer chosen. */
export function omitAccountValues(values: TenderValues): TenderValues {
  return {
    ...values,
    method: values.method === 'account' ? 'cash' : values.method,
    parts: values.parts.filter((part) => part.method !== 'account'),
    changeKept: '',
  };
}
