import { sumValues } from '@/domain/money';
import type { PackUnit } from '@/domain/packs';
import { ONE_UNIT, type Quantity } from '@/domain/quantity';
import type { DeliveryLine } from '@/domain/records/delivery';
import type { RecordMap, RecordType } from '@/domain/records/record-types';
import type { SaleLine } from '@/domain/records/sale';
import { listReturnedLines, type SaleReturn } from '@/domain/records/sale-return';
import type { SaleVoid } from '@/domain/records/sale-void';
import type { Timestamp } from '@/domain/time';

export type StoreRecords = { [Type in RecordType]: RecordMap[Type][] };

/** By `<ledger> <subject id>` for a balance and `<metric> <day>` for a daily total. */
export type Totals = Map<string, number>;

type StockEvent = { productId: string | null; at: Timestamp; delta?: Quantity; counted?: Quantity };

function convertToUnits(line: { pack?: PackUnit }, qty: Quantity): Quantity {
  return line.pack ? (qty * line.pack.size) / ONE_UNIT : qty;
}

function listStockEvents(records: StoreRecords): StockEvent[] {
  const listLineEvents = (lines: (SaleLine | DeliveryLine)[], at: Timestamp, sign: number): StockEvent[] =>
    lines.map((line) => ({ productId: line.productId, at, delta: sign * convertToUnits(line, line.qty) }));
  const sumReturned = (saleId: string, index: number): Quantity =>
    sumValues(
      records.saleReturn.flatMap((record) =>
        record.lines.map((line) => (record.saleId === saleId && line.lineIndex === index ? line.qty : 0)),
      ),
    );
  return [
    ...records.sale.flatMap((sale) => listLineEvents(sale.lines, sale.createdAt, -1)),
    ...records.saleReturn.flatMap(({ sale, lines, createdAt }) =>
      listLineEvents(
        listReturnedLines(sale, lines).flatMap((line) => (line.isRestocked ? line.line : [])),
        createdAt,
        1,
      ),
    ),
    ...records.saleVoid.flatMap(({ sale, createdAt }) =>
      listLineEvents(
        sale.lines.map((line, index) => ({ ...line, qty: line.qty - sumReturned(sale.id, index) })),
        createdAt,
        1,
      ),
    ),
    ...records.delivery.flatMap((delivery) => listLineEvents(delivery.lines, delivery.receivedAt, 1)),
    ...records.deliveryCancellation.flatMap(({ delivery, createdAt }) =>
      listLineEvents(delivery.lines, createdAt, -1),
    ),
    ...records.stockAdjustment.map(({ productId, createdAt, delta }) => ({
      productId,
      at: createdAt,
      delta,
    })),
    ...records.stockCount.flatMap(({ lines }) =>
      lines.map(({ productId, countedAt, counted }) => ({ productId, at: countedAt, counted })),
    ),
  ];
}

/** Recounts from the records with plain arithmetic. It uses none of the app's effects, balances or totals. */
export function recountTotals(records: StoreRecords): Totals {
  const totals: Totals = new Map();
  function add(name: string, subject: string | null, amount: number): void {
    if (subject !== null) totals.set(`${name} ${subject}`, (totals.get(`${name} ${subject}`) ?? 0) + amount);
  }
  function addRefunds({ sale, refunds, businessDay }: SaleReturn | SaleVoid): void {
    for (const { method, amount } of refunds) {
      if (method === 'account') add('debt', sale.customerId, -amount);
      else add('money', businessDay, -amount);
    }
  }

  for (const { productId, delta = 0, counted } of listStockEvents(records).sort(
    (left, right) => Date.parse(left.at) - Date.parse(right.at),
  )) {
    if (counted === undefined) add('stock', productId, delta);
    else totals.set(`stock ${productId}`, counted);
  }

  const voidedIds = new Set(records.saleVoid.map(({ id }) => id));
  for (const sale of records.sale) {
    const received = sale.tendered - sale.change + sale.changeKept;
    add('money', sale.businessDay, received);
    add('debt', sale.customerId, sale.total - received);
    if (voidedIds.has(sale.id)) continue;
    add('sale_count', sale.businessDay, 1);
    add('revenue', sale.businessDay, sale.total);
    add('vat', sale.businessDay, sale.vatTotal);
    add('spent', sale.customerId, sale.total);
    add('points', sale.customerId, sale.pointsEarned - sale.pointsRedeemed);
  }
  for (const { sale, businessDay, total, lines, pointsDelta } of records.saleReturn.filter(
    ({ saleId }) => !voidedIds.has(saleId),
  )) {
    add('revenue', businessDay, -total);
    add('vat', businessDay, -sumValues(lines.map(({ vat }) => vat)));
    add('spent', sale.customerId, -total);
    add('points', sale.customerId, pointsDelta);
  }
  [...records.saleReturn, ...records.saleVoid].forEach(addRefunds);
  for (const { businessDay, total } of records.refundExcess) add('money', businessDay, -total);
  for (const { businessDay, customerId, debtDelta, payment } of records.accountEntry) {
    add('debt', customerId, debtDelta);
    add('money', businessDay, payment?.amount ?? 0);
  }
  for (const { businessDay, entry } of records.accountReversal) {
    add('debt', entry.customerId, -entry.debtDelta);
    add('money', businessDay, -(entry.payment?.amount ?? 0));
  }
  return totals;
}
