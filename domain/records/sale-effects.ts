import { sumValues } from '@/domain/money';
import type { Sale } from '@/domain/records/sale';
import { allocateToLines, computeLineGross } from '@/domain/sale-totals';
import type { LedgerEntry } from '@/domain/sync/balances';
import {
  sumQuantitiesByProduct,
  type DailyTotal,
  type Effects,
  type ProductTotal,
} from '@/domain/sync/effects';

function listCustomerEntries(sale: Sale): LedgerEntry[] {
  if (sale.customerId === null) return [];
  const entry = { subjectId: sale.customerId, at: sale.createdAt, counted: null };
  return [
    { ...entry, ledger: 'points', delta: sale.pointsEarned - sale.pointsRedeemed },
    { ...entry, ledger: 'spent', delta: sale.total },
  ];
}

function listDailyTotals(sale: Sale, productTotals: ProductTotal[]): DailyTotal[] {
  const { businessDay, createdBy } = sale;
  const lineAndCartDiscounts = sumValues(sale.lines.map(computeLineGross)) - sale.total;
  const exemptRevenue = sumValues(
    productTotals.map((total, index) => (sale.lines[index]?.vatExempt ? total.revenue : 0)),
  );
  return [
    { businessDay, metric: 'sale_count', dimension: createdBy, amount: 1 },
    { businessDay, metric: 'revenue', dimension: createdBy, amount: sale.total },
    { businessDay, metric: 'discount', dimension: createdBy, amount: lineAndCartDiscounts },
    { businessDay, metric: 'vat', dimension: String(sale.vatRatePct), amount: sale.vatTotal },
    {
      businessDay,
      metric: 'taxed_revenue',
      dimension: String(sale.vatRatePct),
      amount: sale.total - exemptRevenue,
    },
    { businessDay, metric: 'taxed_revenue', dimension: '0', amount: exemptRevenue },
    { businessDay, metric: 'payment', dimension: sale.paymentMethod, amount: sale.total },
  ];
}

function listProductTotals(sale: Sale): ProductTotal[] {
  const { lineTotals, lineVats } = allocateToLines(sale.lines, sale.discountTotal, sale.vatRatePct);
  return sale.lines.map((line, index) => ({
    businessDay: sale.businessDay,
    productId: line.productId,
    at: sale.createdAt,
    currency: sale.currency,
    lineCount: 1,
    qty: line.qty,
    revenue: lineTotals[index] ?? 0,
    vat: lineVats[index] ?? 0,
  }));
}

export function deriveSaleEffects(sale: Sale): Partial<Effects> {
  const productTotals = listProductTotals(sale);
  return {
    movements: sumQuantitiesByProduct(sale.lines).map(([productId, qty]) => ({
      productId,
      at: sale.createdAt,
      refId: sale.id,
      reason: 'sale',
      delta: -qty,
      counted: null,
    })),
    customerEntries: listCustomerEntries(sale),
    dailyTotals: listDailyTotals(sale, productTotals),
    productTotals,
  };
}
