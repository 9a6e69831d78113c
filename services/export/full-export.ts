import { sql } from 'drizzle-orm';

import { groupItems } from '@/domain/collections';
import { sumValues } from '@/domain/money';
import { countDays, shiftDay, splitByMonth, type DayRange } from '@/domain/periods';
import type { Store } from '@/domain/records/store';
import { RefusalError } from '@/domain/sync/refusal';
import { isOwner } from '@/domain/team-rules';
import type { BusinessDay } from '@/domain/time';
import { describeRoleChange, formatActivityValue } from '@/lib/activity-text';
import { saleVoids } from '@/lib/database/schema/sales';
import { joinDetails, type Localizer } from '@/lib/format';
import type { Report, ReportTable } from '@/lib/reports/report';
import { runInTransaction, type StoreContext } from '@/services/context';
import { listCatalogueTables } from '@/services/export/catalogue-tables';
import { listMoneyTables } from '@/services/export/money-tables';
import { buildRecordTable, createHistorySource, type HistorySource } from '@/services/export/record-table';
import { listSalesTables } from '@/services/export/sales-tables';
import { listStockTables } from '@/services/export/stock-tables';
import { listCompletenessNotes, MAX_EXPORTED_SALE_COUNT } from '@/services/reports/reports';
import { getToday } from '@/services/store/store-time';
import { getStore, getWorkspace } from '@/services/store/workspace';
import { listRoles } from '@/services/team/team';

/** One workbook. `range` labels it; `period` is open at the ends of the history, so that no record falls outside. */
export type ExportPart = {
  hasCatalogue: boolean;
  history: { range: DayRange; period: { firstDay: BusinessDay | null; lastDay: BusinessDay | null } } | null;
};

function splitByYear({ firstDay, lastDay }: DayRange): DayRange[] {
  const months = splitByMonth({ firstDay, lastDay });
  return [...groupItems(months, (month) => month.firstDay.slice(0, 4)).values()].map((yearMonths) => ({
    firstDay: yearMonths[0]?.firstDay ?? firstDay,
    lastDay: yearMonths.at(-1)?.lastDay ?? lastDay,
  }));
}

function splitInHalf(range: DayRange): DayRange[] {
  const middleDay = shiftDay(range.firstDay, Math.floor(countDays(range) / 2));
  return [
    { ...range, lastDay: shiftDay(middleDay, -1) },
    { ...range, firstDay: middleDay },
  ];
}

/** One workbook if a phone can build it. Otherwise the catalogue, and the history by year, or by month where needed. */
export async function listExportParts(
  context: StoreContext,
  maxSaleCount = MAX_EXPORTED_SALE_COUNT,
): Promise<ExportPart[]> {
  const dailyCounts = await context.database.orm.values<[BusinessDay, number]>(sql`
    SELECT businessDay, sum(amount) FROM daily_totals WHERE metric IN ('sale_count', 'void_count') GROUP BY 1 ORDER BY 1`);

  function splitRange(range: DayRange): DayRange[] {
    const saleCount = sumValues(
      dailyCounts.map(([day, dayCount]) => (day >= range.firstDay && day <= range.lastDay ? dayCount : 0)),
    );
    if (saleCount <= maxSaleCount || range.firstDay >= range.lastDay) return [range];
    return (
      [splitByYear(range), splitByMonth(range)].find((parts) => parts.length > 1) ?? splitInHalf(range)
    ).flatMap(splitRange);
  }

  const today = await getToday(context);
  const ranges = splitRange({ firstDay: dailyCounts[0]?.[0] ?? today, lastDay: today });
  const parts = ranges.map((range, index) => ({
    hasCatalogue: ranges.length === 1,
    history: {
      range,
      period: {
        firstDay: index === 0 ? null : range.firstDay,
        lastDay: index === ranges.length - 1 ? null : range.lastDay,
      },
    },
  }));
  return ranges.length === 1 ? parts : [{ hasCatalogue: true, history: null }, ...parts];
}

async function listHistoryTables(context: StoreContext, source: HistorySource): Promise<ReportTable[]> {
  const { localizer, timeColumn, authorColumn } = source;
  const { t } = localizer;
  const voids = await context.database.orm.select({ id: saleVoids.id }).from(saleVoids);
  const storeRoles = await listRoles(context);
  return [
    ...(await listSalesTables(source, new Set(voids.map(({ id }) => id)))),
    ...(await listMoneyTables(source)),
    ...(await listStockTables(source, (await getStore(context)).currency)),
    buildRecordTable(t, 'activity.title', await source.listRecords('activity'), [
      timeColumn,
      authorColumn,
      ['activity.action', 'text', (entry) => t(`activity.actions.${entry.action}`)],
      [
        'products.details',
        'text',
        (entry) =>
          joinDetails([
            entry.summary,
            entry.details && describeRoleChange(entry.details, storeRoles, t),
            entry.note,
          ]),
      ],
      [
        'fullExport.oldValue',
        'text',
        (entry) => formatActivityValue(entry.action, entry.oldValue, localizer),
      ],
      ['figures.value', 'text', (entry) => formatActivityValue(entry.action, entry.newValue, localizer)],
    ]),
  ];
}

export function buildWorkbookReport(
  store: Store,
  title: string,
  period: string,
  tables: ReportTable[],
): Report {
  const { name: storeName, currency, timeZone } = store;
  return {
    title,
    storeName,
    period,
    fileTitle: `${title} ${storeName}`,
    currency,
    timeZone,
    totalLabel: '',
    highlights: [],
    notes: [],
    tables,
  };
}

export function buildFullExport(
  outerContext: StoreContext,
  { hasCatalogue, history }: ExportPart,
  localizer: Localizer,
): Promise<Report> {
  return runInTransaction(outerContext, async (context) => {
    const { store, role } = await getWorkspace(context);
    if (!isOwner(role))
      throw new RefusalError('permission_denied', `Member ${context.userId} is not an owner`);
    const today = await getToday(context);
    const range = history?.range ?? { firstDay: today, lastDay: today };
    const tables = [
      ...(hasCatalogue ? await listCatalogueTables(context, localizer) : []),
      ...(history
        ? await listHistoryTables(context, await createHistorySource(context, history.period, localizer))
        : []),
    ];
    const report = buildWorkbookReport(
      store,
      localizer.t(history ? 'fullExport.fileTitle' : 'fullExport.catalogue'),
      localizer.formatRange(range),
      tables,
    );
    return {
      ...report,
      fileTitle: `${report.title} ${range.firstDay} ${range.lastDay} ${store.name}`,
      notes: await listCompletenessNotes(context, { range, localizer }),
    };
  });
}
