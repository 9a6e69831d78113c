import { desc, isNotNull } from 'drizzle-orm';

import { indexById } from '@/domain/collections';
import type { Quantity } from '@/domain/quantity';
import { getRecordLabel } from '@/domain/records/record-label';
import type { RecordType } from '@/domain/records/record-types';
import type { AdjustmentCause } from '@/domain/records/stock-adjustment';
import type { RecordKey } from '@/domain/sync/change-definition';
import type { StockMovement } from '@/domain/sync/effects';
import { createRecordCache } from '@/domain/sync/record-cache';
import { matchMovements } from '@/lib/database/movement-rows';
import { selectRecords } from '@/lib/database/record-tables';
import { stockMovements } from '@/lib/database/schema/stock';
import type { Page } from '@/lib/database/search';
import type { StoreContext } from '@/services/context';
import { listStockBefore } from '@/services/stock/stock-history';
import { listMembers } from '@/services/store/members';
import { mayReadGroup } from '@/services/store/workspace';

export type MovementSource = Extract<
  RecordType,
  'sale' | 'saleVoid' | 'saleReturn' | 'delivery' | 'deliveryCancellation' | 'stockCount' | 'stockAdjustment'
>;

type BalancedMovement = StockMovement & { id: string; balanceAfter: Quantity };

/** A count's `delta` is derived here. */
export type MovementDetail = BalancedMovement & {
  source: RecordKey<MovementSource>;
  authorName: string | null;
  cause: AdjustmentCause | null;
  /** The receipt number, supplier, reason or note of the source. */
  sourceLabel: string | null;
};

const { period, at, counted, refId, reason } = stockMovements;
const CHRONOLOGICAL_ORDER = [period, at, isNotNull(counted), refId, reason];

function getMovementId(movement: StockMovement): string {
  return `${movement.refId} ${movement.reason} ${movement.at}`;
}

function getSourceKey(movement: StockMovement): RecordKey<MovementSource> {
  const types = {
    sale: 'sale',
    void: movement.delta > 0 ? 'saleVoid' : 'deliveryCancellation',
    return: 'saleReturn',
    delivery: 'delivery',
    count: 'stockCount',
    manual: 'stockAdjustment',
  } as const;
  return { type: types[movement.reason], id: movement.refId };
}

async function selectBalancedPage(
  context: StoreContext,
  productId: string,
  page: Page,
): Promise<BalancedMovement[]> {
  const { orm } = context.database;
  const pageRows = await orm
    .select()
    .from(stockMovements)
    .where(matchMovements(productId))
    .orderBy(...CHRONOLOGICAL_ORDER.map(desc))
    .limit(page.limit)
    .offset(page.offset);
  const [newest, oldest] = [pageRows[0], pageRows.at(-1)];
  if (!newest || !oldest) return [];

  // The span can hold more than the page, if movements on other pages share the time of its ends.
  const spanRows = await orm
    .select()
    .from(stockMovements)
    .where(matchMovements(productId, oldest.at, newest.at))
    .orderBy(...CHRONOLOGICAL_ORDER);
  let [balance = 0] = await listStockBefore(context, [productId], oldest.at);
  const balanced = indexById(
    spanRows.map((movement) => {
      const delta = movement.counted === null ? movement.delta : movement.counted - balance;
      balance += delta;
      return { ...movement, id: getMovementId(movement), delta, balanceAfter: balance };
    }),
  );
  return pageRows.flatMap((movement) => balanced.get(getMovementId(movement)) ?? []);
}

/** Newest first. */
export async function listMovements(
  context: StoreContext,
  productId: string,
  page: Page,
): Promise<MovementDetail[]> {
  const movements = await selectBalancedPage(context, productId, page);
  const membersById = indexById(await listMembers(context));
  const mayReadDeliveries = await mayReadGroup(context, 'purchasing');

  function getReadableKey(movement: StockMovement): RecordKey {
    const key = getSourceKey(movement);
    return key.type.startsWith('delivery') && !mayReadDeliveries
      ? { type: 'movementMirror', id: key.id }
      : key;
  }

  const cache = createRecordCache((type, ids) => selectRecords(context.database, type, ids));
  await cache.preloadRecords(movements.map(getReadableKey));
  return movements.map((movement) => {
    const record = cache.findRecord(getReadableKey(movement));
    return {
      ...movement,
      source: getSourceKey(movement),
      authorName: membersById.get(record?.createdBy ?? '')?.displayName ?? null,
      cause: record && 'cause' in record ? record.cause : null,
      sourceLabel: getRecordLabel(record),
    };
  });
}
