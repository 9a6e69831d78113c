import { sql } from 'drizzle-orm';

import { sumValues, type Money } from '@/domain/money';
import { shiftDay, type DayRange } from '@/domain/periods';
import type { Quantity } from '@/domain/quantity';
import { computeCostValue } from '@/domain/records/product-cost';
import { convertLocalDateTime } from '@/domain/time';
import { matchMovements } from '@/lib/database/movement-rows';
import { ALL_ROWS } from '@/lib/database/search';
import { buildTable, type ColumnSource, type ReportContent } from '@/lib/reports/report';
import type { StoreContext } from '@/services/context';
import { getLatestCosts } from '@/services/products/costs';
import { listDeliveries } from '@/services/purchasing/deliveries';
import type { ReportRequest } from '@/services/reports/reports';
import { listStockBefore } from '@/services/stock/stock-history';
import { getStore } from '@/services/store/workspace';

const FLOW_NAMES = ['opening', 'received', 'sold', 'adjusted', 'closing'] as const;

type StockFlow = Record<(typeof FLOW_NAMES)[number], Quantity> & { name: string; value: Money | null };

async function listStockFlows(context: StoreContext, range: DayRange): Promise<StockFlow[]> {
  const { timeZone, currency } = await getStore(context);
  const start = convertLocalDateTime(`${range.firstDay}T00:00`, timeZone);
  const end = convertLocalDateTime(`${shiftDay(range.lastDay, 1)}T00:00`, timeZone);
  const rows = await context.database.orm.values<[string, string, Quantity, Quantity]>(sql`
    SELECT products.id, name,
      coalesce(sum(delta) FILTER (WHERE reason = 'delivery' OR (reason = 'void' AND delta < 0)), 0),
      coalesce(sum(-delta) FILTER (WHERE reason IN ('sale', 'return') OR (reason = 'void' AND delta > 0)), 0)
    FROM products LEFT JOIN stock_movements ON ${matchMovements(sql`products.id`, start, end)} AND at != ${end}
    WHERE NOT deleted AND tracksStock GROUP BY products.id ORDER BY foldedName`);
  const productIds = rows.map(([id]) => id);
  const openings = await listStockBefore(context, productIds, start);
  const closings = await listStockBefore(context, productIds, end);
  const costs = await getLatestCosts(context, productIds);

  const flows = rows.map(([id, name, received, sold], index) => {
    const [opening = 0, closing = 0] = [openings[index], closings[index]];
    const cost = costs.get(id);
    const value = cost ? computeCostValue(cost, Math.max(0, closing), currency) : null;
    return { name, opening, received, sold, adjusted: closing - opening - received + sold, closing, value };
  });
  return flows.filter((flow) => FLOW_NAMES.some((name) => flow[name] !== 0));
}

export async function buildStockReport(
  context: StoreContext,
  { range, localizer: { t } }: ReportRequest,
): Promise<ReportContent> {
  const flows = await listStockFlows(context, range);
  const deliveries = (await listDeliveries(context, { range }, ALL_ROWS))
    .filter((delivery) => !delivery.cancelledAt)
    .reverse();
  const flowColumns = FLOW_NAMES.map((name): ColumnSource<StockFlow> => ({
    label: t(`reports.flows.${name}`),
    type: 'quantity',
    getCell: (flow) => flow[name],
  }));
  return {
    highlights: [
      {
        label: t('reports.stockValue'),
        type: 'money',
        hue: 'green',
        value: sumValues(flows.map((flow) => flow.value ?? 0)),
      },
      {
        label: t('deliveries.title'),
        type: 'money',
        hue: 'orange',
        value: sumValues(deliveries.map((delivery) => delivery.total)),
      },
    ],
    notes: [t('reports.valuationNote')],
    tables: [
      buildTable(t('tabs.stock'), flows, [
        { label: t('products.product'), type: 'text', getCell: (flow) => flow.name },
        ...flowColumns,
        { label: t('figures.value'), type: 'money', getCell: (flow) => flow.value },
      ]),
      buildTable(t('deliveries.title'), deliveries, [
        { label: t('suppliers.supplier'), type: 'text', getCell: (delivery) => delivery.supplierName },
        { label: t('common.date'), type: 'dateTime', getCell: (delivery) => delivery.receivedAt },
        {
          label: t('products.title'),
          type: 'integer',
          getCell: (delivery) => delivery.lineCount,
          isSummed: false,
        },
        { label: t('common.amount'), type: 'money', getCell: (delivery) => delivery.total },
      ]),
    ],
  };
}
