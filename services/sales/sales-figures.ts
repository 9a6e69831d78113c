import { between, sql } from 'drizzle-orm';

import { multiplyByRatio, sumValues, type Money } from '@/domain/money';
import type { DayRange } from '@/domain/periods';
import type { DailyMetric } from '@/domain/sync/effects';
import type { BusinessDay } from '@/domain/time';
import { dailyTotals } from '@/lib/database/schema/sales';
import type { StoreContext } from '@/services/context';
import { getWorkspace } from '@/services/store/workspace';

export type MetricSum = { metric: DailyMetric; dimension: string; amount: number };

export type SalesFigures = { revenue: Money; saleCount: number; averageBasket: Money };

export function listMetricSums(context: StoreContext, range: DayRange): Promise<MetricSum[]> {
  const { metric, dimension, amount, businessDay } = dailyTotals;
  return context.database.orm
    .select({ metric, dimension, amount: sql<number>`sum(${amount})` })
    .from(dailyTotals)
    .where(between(businessDay, range.firstDay, range.lastDay))
    .groupBy(metric, dimension);
}

export function sumMetric(sums: MetricSum[], metric: DailyMetric): number {
  return sumValues(sums.filter((sum) => sum.metric === metric).map((sum) => sum.amount));
}

export function computeSalesFigures(sums: MetricSum[]): SalesFigures {
  const revenue = sumMetric(sums, 'revenue');
  const saleCount = sumMetric(sums, 'sale_count');
  return { revenue, saleCount, averageBasket: saleCount > 0 ? multiplyByRatio(revenue, 1, saleCount) : 0 };
}

/** The store's figures with `view_reports`, otherwise the member's own. */
export async function getSalesFigures(context: StoreContext, range: DayRange): Promise<SalesFigures> {
  const { role } = await getWorkspace(context);
  const sums = await listMetricSums(context, range);
  const mayViewAll = role.permissions.includes('view_reports');
  return computeSalesFigures(mayViewAll ? sums : sums.filter((sum) => sum.dimension === context.userId));
}

export async function countSalesOnDay(context: StoreContext, day: BusinessDay): Promise<number> {
  return sumMetric(await listMetricSums(context, { firstDay: day, lastDay: day }), 'sale_count');
}
