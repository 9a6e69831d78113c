import { z } from 'zod';

import { COUNTRY_CODES } from '@/domain/countries';
import type { CurrencyCode } from '@/domain/currencies';
import { LIMITS } from '@/domain/limits';
import { loyaltyRulesSchema } from '@/domain/loyalty';
import { createActivity } from '@/domain/records/activity';
import type { RecordType } from '@/domain/records/record-types';
import {
  codeSchema,
  currencySchema,
  nameSchema,
  noteSchema,
  vatRateSchema,
  wholeUnitCountSchema,
} from '@/domain/schemas';
import { defineUpdate } from '@/domain/sync/change-definition';
import type { EditableRecord, RecordDefinition } from '@/domain/sync/record';
import { RefusalError } from '@/domain/sync/refusal';
import { isTimeZone } from '@/domain/time';

/** The fields of the Create store form. */
export const storeSetupSchema = z.strictObject({
  name: nameSchema,
  country: z.enum(COUNTRY_CODES),
  currency: currencySchema,
  vatRatePct: vatRateSchema,
  timeZone: codeSchema.refine(isTimeZone, 'Expected an IANA time zone'),
  phonePrefix: z.string().regex(/^\+[1-9]\d{0,2}$/),
  defaultLowStock: wholeUnitCountSchema,
});

export const storeFieldsSchema = storeSetupSchema.extend({
  ...loyaltyRulesSchema.shape,
  phone: codeSchema.nullable(),
  address: noteSchema.nullable(),
  taxNumber: codeSchema.nullable(),
  receiptFooter: noteSchema.nullable(),
  wallets: z.array(codeSchema).max(LIMITS.walletCount),
});

export type StoreSetup = z.infer<typeof storeSetupSchema>;
export type StoreFields = z.infer<typeof storeFieldsSchema>;
/** `wasRestored` asks the owner to check the team, whose latest changes a restored backup may lack. */
export type Store = EditableRecord & StoreFields & { wasRestored: boolean };

export const DEFAULT_LOW_STOCK = 5;

/** The store's currency is fixed once it has a record of one of these types. */
export const CURRENCY_FIXING_TYPES: RecordType[] = [
  'sale',
  'delivery',
  'expense',
  'accountEntry',
  'cashEntry',
];

export function assertStoreCurrency(currency: CurrencyCode, store: Store): void {
  if (currency !== store.currency) {
    throw new RefusalError('currency_mismatch', `currency ${currency} is not the store's ${store.currency}`);
  }
}

export function createCurrencyLockedError(currency: CurrencyCode): RefusalError {
  return new RefusalError(
    'currency_locked',
    `currency cannot become ${currency} once the store has recorded amounts`,
  );
}

export const storeRecord: RecordDefinition<Store> = { group: 'catalogue' };

export const updateStoreChange = defineUpdate({
  recordType: 'store',
  fieldsSchema: storeFieldsSchema.partial(),
  permissions: ['settings'],
  describeActivity(store, previous) {
    if (store.vatRatePct === previous.vatRatePct) return null;
    return createActivity(
      'vat_rate_changed',
      { type: 'store', id: store.id, summary: store.name },
      { oldValue: previous.vatRatePct, newValue: store.vatRatePct },
    );
  },
});

export const reportRestoreChange = defineUpdate({
  recordType: 'store',
  fieldsSchema: z.strictObject({ wasRestored: z.literal(true) }),
  permissions: 'every_member',
});

export const dismissRestoreNoticeChange = defineUpdate({
  recordType: 'store',
  fieldsSchema: z.strictObject({ wasRestored: z.literal(false) }),
  permissions: 'owner',
});
