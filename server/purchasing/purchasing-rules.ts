import { and, eq } from 'drizzle-orm';

import { deriveEffects } from '@/domain/records/record-types';
import { createBaseRecord } from '@/domain/sync/record';
import { deliveries } from '@/server/database/schema/purchasing';
import { convertToArchived } from '@/server/sync/archiving';
import type { RecordRules, RuleInput } from '@/server/sync/record-rules';
import type { StoreWriter } from '@/server/sync/store-writer';

function saveMirrors<Type extends 'delivery' | 'deliveryCancellation'>(
  writer: StoreWriter,
  type: Type,
  { change, record }: RuleInput<Type>,
): void {
  const { movements, costs } = deriveEffects(type, [record]);
  const base = createBaseRecord(change.id, record.storeId, record.createdBy, record.createdAt);
  writer.saveRecord('movementMirror', { ...base, movements });
  writer.saveRecord('costMirror', { ...base, costs });
}

export function createSupplierRules(writer: StoreWriter): RecordRules<'supplier'> {
  return {
    async resolveRecord({ record: supplier }) {
      if (!supplier.deleted) return supplier;
      await writer.flushRecords();
      const isFromSupplier = and(
        eq(deliveries.storeId, writer.storeId),
        eq(deliveries.supplierId, supplier.id),
      );
      const deliveryCount = await writer.transaction.$count(deliveries, isFromSupplier);
      return deliveryCount > 0 ? convertToArchived(supplier) : supplier;
    },
  };
}

export function createDeliveryRules(writer: StoreWriter): RecordRules<'delivery'> {
  return {
    resolveRecord(input) {
      const supplier = writer.findRecord({ type: 'supplier', id: input.record.supplierId });
      if (supplier?.deleted) writer.saveRecord('supplier', convertToArchived(supplier));
      saveMirrors(writer, 'delivery', input);
      return input.record;
    },
  };
}

export function createCancellationRules(writer: StoreWriter): RecordRules<'deliveryCancellation'> {
  return {
    resolveRecord(input) {
      saveMirrors(writer, 'deliveryCancellation', input);
      return input.record;
    },
  };
}
