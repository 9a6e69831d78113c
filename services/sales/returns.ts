import { between, eq, sql, type SQL } from 'drizzle-orm';

import type { PaymentMeans } from '@/domain/payments';
import type { DayRange } from '@/domain/periods';
import type { RefundExcess } from '@/domain/records/refund-excess';
import type { SaleReturn } from '@/domain/records/sale-return';
import { computeRefunds, computeReturn, sumReturns, type RequestedLine } from '@/domain/returns';
import { refundExcesses, saleReturns } from '@/lib/database/schema/sales';
import { FieldError } from '@/lib/field-error';
import { generateId } from '@/lib/random';
import { runInTransaction, type StoreContext } from '@/services/context';
import { commitChanges } from '@/services/records/commit-changes';
import { findSale, type SaleDetail } from '@/services/sales/sale-queries';
import { selectMemberName } from '@/services/store/members';

export type ReturnDetail = SaleReturn & { authorName: string };

export type SaleWithReturns = SaleDetail & { returns: ReturnDetail[] };

/** A null `means` refunds in the way that the sale was paid. */
export type ReturnRequest = {
  saleId: string;
  lines: RequestedLine[];
  means: PaymentMeans | null;
  note: string | null;
};

async function selectReturns(context: StoreContext, condition: SQL): Promise<ReturnDetail[]> {
  const rows = await context.database.orm
    .select({ saleReturn: saleReturns, authorName: selectMemberName(saleReturns.createdBy) })
    .from(saleReturns)
    .where(condition)
    .orderBy(saleReturns.createdAt);
  return rows.map(({ saleReturn, authorName }) => ({ ...saleReturn, authorName }));
}

export function listReturns(context: StoreContext, saleId: string): Promise<ReturnDetail[]> {
  return selectReturns(context, eq(saleReturns.saleId, saleId));
}

/** The returns that count in the figures: those of a voided sale do not. */
export function listReturnsInRange(
  context: StoreContext,
  { firstDay, lastDay }: DayRange,
): Promise<ReturnDetail[]> {
  return selectReturns(
    context,
    sql`${between(saleReturns.businessDay, firstDay, lastDay)} AND lines != '[]' AND saleId NOT IN (SELECT id FROM sale_voids)`,
  );
}

export async function findReturn(context: StoreContext, returnId: string): Promise<ReturnDetail | null> {
  return (await selectReturns(context, eq(saleReturns.id, returnId)))[0] ?? null;
}

export async function findSaleWithReturns(
  context: StoreContext,
  saleId: string,
): Promise<SaleWithReturns | null> {
  const sale = await findSale(context, saleId);
  return sale && { ...sale, returns: await listReturns(context, saleId) };
}

/** Returns the id of the return. Throws `FieldError` unless every requested quantity is still there to return. */
export function returnGoods(
  outerContext: StoreContext,
  { saleId, lines, means, note }: ReturnRequest,
): Promise<string> {
  return runInTransaction(outerContext, async (context) => {
    const sale = await findSaleWithReturns(context, saleId);
    if (sale?.status !== 'completed') throw new FieldError('lines', 'already_returned');
    const amounts = computeReturn(sale, sale.returns, lines);
    if (lines.some((line, index) => line.qty !== amounts.lines[index]?.qty))
      throw new FieldError('lines', 'already_returned');

    const amount = sumReturns([amounts]);
    const refunds = means ? [{ ...means, amount }] : computeRefunds(sale, sale.returns, amount);
    const id = generateId(context);
    await commitChanges(context, [{ kind: 'return_goods', id, data: { ...amounts, saleId, refunds, note } }]);
    return id;
  });
}

export function listUnreviewedExcesses(context: StoreContext): Promise<RefundExcess[]> {
  return context.database.orm
    .select()
    .from(refundExcesses)
    .where(eq(refundExcesses.isReviewed, false))
    .orderBy(refundExcesses.createdAt);
}

export function markExcessReviewed(context: StoreContext, id: string): Promise<void> {
  return commitChanges(context, [
    { kind: 'review_refund_excess', data: { id, fields: { isReviewed: true } } },
  ]);
}
