import { createCurrencyLockedError, CURRENCY_FIXING_TYPES } from '@/domain/records/store';
import type { RecordRules } from '@/server/sync/record-rules';
import type { StoreWriter } from '@/server/sync/store-writer';

export function createStoreRules(writer: StoreWriter): RecordRules<'store'> {
  return {
    resolveRecord({ record, previous }) {
      if (record.currency !== previous?.currency && CURRENCY_FIXING_TYPES.some(writer.hasAnyRecord)) {
        throw createCurrencyLockedError(record.currency);
      }
      return record;
    },
  };
}
