import { sumValues, type Money } from '@/domain/money';
import { getBaseQuantity } from '@/domain/packs';
import { getChannel, listSalePayments } from '@/domain/payments';
import { derivePaymentEffects } from '@/domain/records/payment-effects';
import type { Sale, SaleLine } from '@/domain/records/sale';
import { allocateToLines, computeListValue } from '@/domain/sale-totals';
import type { LedgerEntry } from '@/domain/sync/balances';
import {
  combineEffects,
  NO_PRODUCT_ID,
  type DailyTotal,
  type Effects,
  type ProductTotal,
  type StockMovement,
} from '@/domain/sync/effects';
import type { BusinessDay, Timestamp } from '@/domain/time';

type LineFigures = Pick<ProductTotal, 'lineCount' | 'qty' | 'revenue' | 'vat'> & { line: SaleLine };

/** One movement a product, of `sign` × the lines' quantity. */
export function listLineMovements(
  lines: SaleLine[],
  sign: 1 | -1,
  { at, refId, reason }: Pick<StockMovement, 'at' | 'refId' | 'reason'>,
): StockMovement[] {
  const quantities = new Map<string, number>();
  for (const line of lines) {
    if (line.productId !== null && line.qty > 0)
      quantities.set(line.productId, (quantities.get(line.productId) ?? 0) + getBaseQuantity(line));
  }
  return [...quantities].map(([productId, qty]) => ({
    productId,
    at,
    refId,
    reason,
    delta: sign * qty,
    counted: null,
  }));
}

export function listLoyaltyEntries(
  customerId: string | null,
  at: Timestamp,
  deltas: { points: number; spent: Money },
): LedgerEntry[] {
  if (customerId === null) return [];
  return (['points', 'spent'] as const).map((ledger) => ({
    ledger,
    subjectId: customerId,
    at,
    delta: deltas[ledger],
    counted: null,
  }));
}

/** Revenue and VAT of lines of `sale` on `businessDay`. They are negative for a return. */
export function deriveRevenueEffects(
  sale: Sale,
  businessDay: BusinessDay,
  figures: LineFigures[],
): Partial<Effects> {
  const revenue = sumValues(figures.map((figure) => figure.revenue));
  const exemptRevenue = sumValues(figures.map((figure) => (figure.line.vatExempt ? figure.revenue : 0)));
  const rate = String(sale.vatRatePct);
  return {
    dailyTotals: [
      { businessDay, metric: 'revenue', dimension: sale.createdBy, amount: revenue },
      { businessDay, metric: 'vat', dimension: rate, amount: sumValues(figures.map((figure) => figure.vat)) },
      { businessDay, metric: 'taxed_revenue', dimension: rate, amount: revenue - exemptRevenue },
      { businessDay, metric: 'taxed_revenue', dimension: '0', amount: exemptRevenue },
    ],
    productTotals: figures.map(({ line, lineCount, qty, revenue: lineRevenue, vat }) => ({
      businessDay,
      productId: line.productId ?? NO_PRODUCT_ID,
      at: sale.createdAt,
      currency: sale.currency,
      lineCount,
      qty,
      revenue: lineRevenue,
      vat,
    })),
  };
}

/** The totals that a void takes back. */
export function deriveSaleFigures(sale: Sale): Effects {
  const { businessDay, createdBy } = sale;
  const { lineTotals, lineVats } = allocateToLines(sale.lines, sale.discountTotal, sale.vatRatePct);
  const figures = sale.lines.map((line, index) => ({
    line,
    lineCount: 1,
    qty: getBaseQuantity(line),
    revenue: lineTotals[index] ?? 0,
    vat: lineVats[index] ?? 0,
  }));
  const dailyTotals: DailyTotal[] = [
    { businessDay, metric: 'sale_count', dimension: createdBy, amount: 1 },
    {
      businessDay,
      metric: 'discount',
      dimension: createdBy,
      amount: sumValues(sale.lines.map(computeListValue)) - sale.total,
    },
    ...listSalePayments(sale).map((payment): DailyTotal => ({
      businessDay,
      metric: 'payment',
      dimension: getChannel(payment),
      amount: payment.amount,
    })),
  ];
  return combineEffects([deriveRevenueEffects(sale, businessDay, figures), { dailyTotals }]);
}

export function deriveSaleEffects(sale: Sale): Effects {
  const { id: refId, createdAt: at, changeKept } = sale;
  return combineEffects([
    deriveSaleFigures(sale),
    derivePaymentEffects('sale', sale, [
      ...listSalePayments(sale),
      { method: 'cash', amount: changeKept },
      { method: 'account', amount: -changeKept },
    ]),
    {
      movements: listLineMovements(sale.lines, -1, { at, refId, reason: 'sale' }),
      customerEntries: listLoyaltyEntries(sale.customerId, at, {
        points: sale.pointsEarned - sale.pointsRedeemed,
        spent: sale.total,
      }),
    },
  ]);
}
