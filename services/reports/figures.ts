import { and, between, eq, sql } from 'drizzle-orm';

import { computeFigures, sumMetric, type Figures, type MetricSum } from '@/domain/figures';
import type { Money } from '@/domain/money';
import { listChartBuckets, type DayRange } from '@/domain/periods';
import { dailyTotals } from '@/lib/database/schema/sales';
import type { StoreContext } from '@/services/context';
import { assertPermission, getWorkspace } from '@/services/store/workspace';

export type RevenuePoint = { range: DayRange; revenue: Money };

const { businessDay, metric, dimension } = dailyTotals;
const amountSum = sql<number>`sum(${dailyTotals.amount})`;

export function listMetricSums(context: StoreContext, range: DayRange): Promise<MetricSum[]> {
  return context.database.orm
    .select({ metric, dimension, amount: amountSum })
    .from(dailyTotals)
    .where(between(businessDay, range.firstDay, range.lastDay))
    .groupBy(metric, dimension);
}

/** The store's figures with `view_reports`, otherwise the member's own sales. */
export async function getFigures(context: StoreContext, range: DayRange): Promise<Figures> {
  const { role } = await getWorkspace(context);
  const sums = await listMetricSums(context, range);
  const mayViewAll = role.permissions.includes('view_reports');
  return computeFigures(mayViewAll ? sums : sums.filter((sum) => sum.dimension === context.userId));
}

export async function compareFigures(
  context: StoreContext,
  range: DayRange,
  previousRange: DayRange,
): Promise<{ current: Figures; previous: Figures }> {
  return { current: await getFigures(context, range), previous: await getFigures(context, previousRange) };
}

export async function countSalesOnDay(context: StoreContext, day: string): Promise<number> {
  return sumMetric(await listMetricSums(context, { firstDay: day, lastDay: day }), 'sale_count');
}

export async function listRevenuePoints(context: StoreContext, range: DayRange): Promise<RevenuePoint[]> {
  await assertPermission(context, 'view_reports');
  const buckets = listChartBuckets(range);
  const days = await context.database.orm
    .select({ businessDay, metric, dimension, amount: amountSum })
    .from(dailyTotals)
    .where(
      and(between(businessDay, buckets[0]?.firstDay ?? range.firstDay, range.lastDay), eq(metric, 'revenue')),
    )
    .groupBy(businessDay);
  return buckets.map((bucket) => {
    const bucketDays = days.filter(
      (day) => day.businessDay >= bucket.firstDay && day.businessDay <= bucket.lastDay,
    );
    return { range: bucket, revenue: sumMetric(bucketDays, 'revenue') };
  });
}
