import { archiveIfReferenced, restoreReferencedRecords } from '@/server/sync/archiving';
import type { RecordRules } from '@/server/sync/record-rules';
import type { StoreWriter } from '@/server/sync/store-writer';

export function createCustomerRules(writer: StoreWriter): RecordRules<'customer'> {
  return {
    resolveRecord: ({ record }) => archiveIfReferenced(writer, record),
    async finishPush() {
      for (const ledger of ['points', 'debt'] as const) {
        for (const customer of await restoreReferencedRecords(writer, 'customer', ledger)) {
          writer.saveRecord('customer', customer);
        }
      }
    },
  };
}
