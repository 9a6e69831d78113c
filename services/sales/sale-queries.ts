import { and, between, desc, eq, like, sql, type SQL } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import type { DayRange } from '@/domain/periods';
import { parseReceiptNumber } from '@/domain/receipt-number';
import type { Sale } from '@/domain/records/sale';
import type { Timestamp } from '@/domain/time';
import { sales, saleVoids } from '@/lib/database/schema/sales';
import { outbox } from '@/lib/database/schema/sync';
import { FIRST_ROW, type Page } from '@/lib/database/search';
import type { StoreContext } from '@/services/context';
import { selectMemberName } from '@/services/store/members';
import type { SyncState } from '@/services/sync/outbox';

export type SaleDetail = Sale & {
  cashierName: string;
  status: 'completed' | 'voided';
  voidReason: string | null;
  voidedAt: Timestamp | null;
  voidedByName: string;
  returnedTotal: Money | null;
  syncState: SyncState;
};

export type SaleFilter = {
  search?: string;
  range?: DayRange | null;
  cashierId?: string | null;
  customerId?: string;
  isSyncedOnly?: boolean;
};

const syncState = sql<SyncState>`coalesce(nullif(${outbox.state}, 'acknowledged'), 'synced')`;

function matchNumber(search: string): SQL | undefined {
  if (search.trim() === '') return undefined;
  const { prefix, counter } = parseReceiptNumber(search);
  if (prefix === '' && counter === null) return sql`false`;
  return and(
    counter === null ? undefined : eq(sales.receiptCounter, counter),
    like(sales.number, `${prefix}%`),
  );
}

async function selectSales(
  context: StoreContext,
  condition: SQL | undefined,
  page: Page,
): Promise<SaleDetail[]> {
  const rows = await context.database.orm
    .select({
      sale: sales,
      cashierName: selectMemberName(sales.createdBy),
      voidReason: saleVoids.reason,
      voidedAt: saleVoids.createdAt,
      voidedByName: selectMemberName(saleVoids.createdBy),
      returnedTotal: sql<number | null>`(SELECT sum(total) FROM sale_returns WHERE saleId = sales.id)`,
      syncState,
    })
    .from(sales)
    .leftJoin(saleVoids, eq(saleVoids.id, sales.id))
    .leftJoin(outbox, eq(outbox.id, sales.id))
    .where(condition)
    .orderBy(desc(sales.businessDay), desc(sales.createdAt))
    .limit(page.limit)
    .offset(page.offset);
  return rows.map(({ sale, ...details }) => ({
    ...sale,
    ...details,
    status: details.voidedAt === null ? 'completed' : 'voided',
  }));
}

/** Newest first. */
export function listSales(context: StoreContext, filter: SaleFilter, page: Page): Promise<SaleDetail[]> {
  const { search = '', range, cashierId, customerId, isSyncedOnly } = filter;
  const condition = and(
    matchNumber(search),
    range ? between(sales.businessDay, range.firstDay, range.lastDay) : undefined,
    cashierId ? eq(sales.createdBy, cashierId) : undefined,
    customerId ? eq(sales.customerId, customerId) : undefined,
    isSyncedOnly ? sql`${syncState} = 'synced'` : undefined,
  );
  return selectSales(context, condition, page);
}

export async function findSale(context: StoreContext, saleId: string): Promise<SaleDetail | null> {
  const [sale] = await selectSales(context, eq(sales.id, saleId), FIRST_ROW);
  return sale ?? null;
}
