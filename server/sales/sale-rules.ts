import { hasConsistentTotals, type SaleFields } from '@/domain/records/sale';
import { prepareAcceptedSale } from '@/domain/records/set-aside-sale';
import { assertStoreCurrency } from '@/domain/records/store';
import { createBaseRecord } from '@/domain/sync/record';
import { RefusalError } from '@/domain/sync/refusal';
import type { DeviceAccess } from '@/server/stores/memberships';
import type { RecordRules } from '@/server/sync/record-rules';
import { loadRecord, type StoreWriter } from '@/server/sync/store-writer';

export function createSaleRules(writer: StoreWriter, sender: DeviceAccess): RecordRules<'sale'> {
  return {
    resolveRecord({ change, record: sale, store }) {
      assertStoreCurrency(sale.currency, store);
      if (!hasConsistentTotals(sale)) {
        throw new RefusalError('totals_mismatch', `The totals of sale ${sale.id} do not match its lines`);
      }
      const sentFields = change.data as SaleFields;
      const isUnaltered = sale.createdAt === change.at && sale.businessDay === sentFields.businessDay;
      return { ...sale, originDeviceId: isUnaltered ? sender.deviceId : null };
    },
    setAsideRecord(sale, reason) {
      const base = createBaseRecord(sale.id, sale.storeId, sender.userId, writer.issueTimestamp());
      return writer.saveRecord('setAsideSale', { ...base, sale, reason, decision: null, fieldStamps: {} });
    },
  };
}

export function createSetAsideRules(writer: StoreWriter): RecordRules<'setAsideSale'> {
  return {
    async resolveRecord({ record, previous, store }) {
      // The first decision is final, because an accepted sale is booked and can then only be voided.
      if (previous?.decision) return previous;
      if (record.decision !== 'accepted' || (await loadRecord(writer, { type: 'sale', id: record.id })))
        return record;
      const sale = prepareAcceptedSale(record.sale, store);
      if (!sale) throw new RefusalError('totals_mismatch', `The lines of sale ${record.id} are out of range`);
      writer.saveRecord('sale', sale);
      return record;
    },
  };
}
