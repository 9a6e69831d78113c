import { eq } from 'drizzle-orm';

import { sumPayments, type Payment } from '@/domain/payments';
import { pickReturnFigures, type SaleReturn } from '@/domain/records/sale-return';
import { computeVoidRefunds, type SaleVoid } from '@/domain/records/sale-void';
import { computeReturn, separateExcess, sumReturns } from '@/domain/returns';
import { createBaseRecord } from '@/domain/sync/record';
import { saleReturns } from '@/server/database/schema/sales';
import type { RecordRules } from '@/server/sync/record-rules';
import { selectRecords } from '@/server/sync/record-tables';
import { loadRecord, type StoreWriter } from '@/server/sync/store-writer';

async function listReturns(writer: StoreWriter, saleId: string): Promise<SaleReturn[]> {
  if (!writer.hasAnyRecord('saleReturn')) return [];
  await writer.flushRecords();
  return selectRecords(writer.transaction, writer.storeId, 'saleReturn', eq(saleReturns.saleId, saleId));
}

/** Returns the part of the record's refunds that was due, and flags the money paid out beyond it. */
function limitRefunds(
  writer: StoreWriter,
  changeId: string,
  record: SaleReturn | SaleVoid,
  due: number,
): Payment[] {
  const { refunds, excess } = separateExcess(record.refunds, due);
  if (excess.length > 0) {
    writer.saveRecord('refundExcess', {
      ...createBaseRecord(changeId, record.storeId, record.createdBy, record.createdAt),
      saleId: record.sale.id,
      number: record.sale.number,
      businessDay: record.businessDay,
      payments: excess,
      total: sumPayments(excess),
      isReviewed: false,
      fieldStamps: {},
    });
  }
  return refunds;
}

/** A return takes back only what the returns and the void that arrived before it have left. */
export function createReturnRules(writer: StoreWriter): RecordRules<'saleReturn'> {
  return {
    async resolveRecord({ change, record }) {
      const isVoided = (await loadRecord(writer, { type: 'saleVoid', id: record.saleId })) !== null;
      const amounts = isVoided
        ? { lines: [], pointsDelta: 0 }
        : computeReturn(record.sale, await listReturns(writer, record.saleId), record.lines);
      const total = sumReturns([amounts]);
      return { ...record, ...amounts, total, refunds: limitRefunds(writer, change.id, record, total) };
    },
  };
}

export function createVoidRules(writer: StoreWriter): RecordRules<'saleVoid'> {
  return {
    async resolveRecord({ change, record }) {
      const returns = (await listReturns(writer, record.id)).map(pickReturnFigures);
      const due = record.sale.total - sumReturns(returns);
      // The device refunded less if it knew of a return that the server has not accepted.
      const refunds =
        sumPayments(record.refunds) < due
          ? computeVoidRefunds(record.sale, returns)
          : limitRefunds(writer, change.id, record, due);
      return { ...record, returns, refunds };
    },
    handleDuplicate({ change, record }) {
      limitRefunds(writer, change.id, record, 0);
    },
  };
}
