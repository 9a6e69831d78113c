import { roundCost } from '@/domain/cost-of-goods';
import { multiplyByRatio, sumValues, type Money } from '@/domain/money';
import type { DailyMetric, DailyTotal } from '@/domain/sync/effects';

export type MetricSum = Omit<DailyTotal, 'businessDay'>;

export type Figures = {
  revenue: Money;
  saleCount: number;
  averageBasket: Money;
  vat: Money;
  cost: Money;
  margin: Money;
  expenses: Money;
};

export function sumMetric(sums: MetricSum[], metric: DailyMetric): number {
  return sumValues(sums.filter((sum) => sum.metric === metric).map((sum) => sum.amount));
}

export function computeMargin({ revenue, vat, cost }: Pick<Figures, 'revenue' | 'vat' | 'cost'>): Money {
  return revenue - vat - cost;
}

export function computeFigures(sums: MetricSum[]): Figures {
  const revenue = sumMetric(sums, 'revenue');
  const saleCount = sumMetric(sums, 'sale_count');
  const vat = sumMetric(sums, 'vat');
  const cost = roundCost({ cost: sumMetric(sums, 'cost'), costFraction: sumMetric(sums, 'cost_fraction') });
  return {
    revenue,
    saleCount,
    averageBasket: saleCount > 0 ? multiplyByRatio(Math.max(0, revenue), 1, saleCount) : 0,
    vat,
    cost,
    margin: computeMargin({ revenue, vat, cost }),
    expenses: sumMetric(sums, 'expense'),
  };
}

/** In whole percent. Null if there is nothing to compare with. */
export function computeChangePct(current: number, previous: number): number | null {
  return previous > 0 ? Math.round((100 * (current - previous)) / previous) : null;
}
