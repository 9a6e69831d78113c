import { z } from 'zod';

import type { Money } from '@/domain/money';
import { getChannel, type Payment } from '@/domain/payments';
import { defineUpdate } from '@/domain/sync/change-definition';
import type { DailyTotal } from '@/domain/sync/effects';
import type { EditableRecord, RecordDefinition } from '@/domain/sync/record';
import type { BusinessDay } from '@/domain/time';

/** Money paid out beyond what a sale took in, by devices that did not know of each other. Only the server creates one. */
export type RefundExcess = EditableRecord & {
  saleId: string;
  /** The sale's receipt number. */
  number: string;
  businessDay: BusinessDay;
  payments: Payment[];
  total: Money;
  isReviewed: boolean;
};

export const refundExcessRecord: RecordDefinition<RefundExcess> = {
  group: 'history',
  deriveEffects: ({ businessDay, payments, total }) => ({
    dailyTotals: [
      { businessDay, metric: 'refund_excess', dimension: '', amount: total },
      ...payments.map((payment): DailyTotal => ({
        businessDay,
        metric: 'money',
        dimension: getChannel(payment),
        amount: -payment.amount,
      })),
    ],
  }),
};

export const reviewRefundExcessChange = defineUpdate({
  recordType: 'refundExcess',
  fieldsSchema: z.strictObject({ isReviewed: z.literal(true) }),
  permissions: 'owner',
});
