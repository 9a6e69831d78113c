import { hasConsistentTotals, type SaleFields } from '@/domain/records/sale';
import { prepareAcceptedRecord, summarizePaidRecord } from '@/domain/records/set-aside';
import { assertStoreCurrency } from '@/domain/records/store';
import { RefusalError } from '@/domain/sync/refusal';
import type { DeviceAccess } from '@/server/stores/memberships';
import type { RecordRules } from '@/server/sync/record-rules';
import { loadRecord, type StoreWriter } from '@/server/sync/store-writer';

export function createSaleRules(sender: DeviceAccess): RecordRules<'sale'> {
  return {
    resolveRecord({ change, record: sale, store }) {
      assertStoreCurrency(sale.currency, store);
      if (!hasConsistentTotals(sale)) {
        throw new RefusalError('totals_mismatch', `The totals of sale ${sale.id} do not match its lines`);
      }
      const sentFields = change.data as SaleFields;
      const isUnaltered = sale.createdAt === change.at && sale.businessDay === sentFields.businessDay;
      return Object.assign(sale, { originDeviceId: isUnaltered ? sender.deviceId : null });
    },
  };
}

export const ACCOUNT_ENTRY_RULES: RecordRules<'accountEntry'> = {
  resolveRecord({ record, store }) {
    assertStoreCurrency(record.currency, store);
    return record;
  },
};

export function createSetAsideRules(writer: StoreWriter): RecordRules<'setAside'> {
  return {
    async resolveRecord({ record: setAside, previous, store }) {
      // The first decision is final, because an accepted record is booked and can then only be reversed.
      if (previous?.decision) return previous;
      const { type } = summarizePaidRecord(setAside.record);
      if (setAside.decision !== 'accepted' || (await loadRecord(writer, { type, id: setAside.id })))
        return setAside;
      const record = prepareAcceptedRecord(setAside.record, store);
      if (!record)
        throw new RefusalError('totals_mismatch', `The lines of sale ${setAside.id} are out of range`);
      writer.saveRecord(type, record);
      return setAside;
    },
  };
}
