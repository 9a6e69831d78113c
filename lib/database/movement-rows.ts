import { sql, type SQL } from 'drizzle-orm';

import type { StockMovement } from '@/domain/sync/effects';
import { END_OF_TIME, type Timestamp } from '@/domain/time';
import { deleteRows, insertMissingRows, upsertRows } from '@/lib/database/bulk-write';
import type { Database } from '@/lib/database/database';
import { movementPeriods, stockMovements } from '@/lib/database/schema/stock';

/**
 * Movements are stored by period and then by product, so that a batch of sales rewrites a few pages of the file
 * rather than one for each line. A period is this much of a timestamp: `2027-01-1` is 10 to 19 January.
 */
const PERIOD_LENGTH = 9;

export function buildMovementRow(movement: StockMovement): typeof stockMovements.$inferInsert {
  return Object.assign({ period: movement.at.slice(0, PERIOD_LENGTH) }, movement);
}

/** Matches a product's movements from `firstAt` to `lastAt`. Without it, a query would scan the whole table. */
export function matchMovements(
  productId: string | SQL,
  firstAt: Timestamp | SQL = '',
  lastAt: Timestamp | SQL = END_OF_TIME,
): SQL {
  return sql`stock_movements.period IN (
      SELECT period FROM movement_periods WHERE period BETWEEN substr(${firstAt}, 1, ${PERIOD_LENGTH}) AND ${lastAt})
    AND stock_movements.productId = ${productId} AND stock_movements.at BETWEEN ${firstAt} AND ${lastAt}`;
}

export async function upsertMovements(database: Database, movements: StockMovement[]): Promise<void> {
  const rows = movements.map(buildMovementRow);
  const periods = [...new Set(rows.map((row) => row.period))];
  await insertMissingRows(
    database,
    movementPeriods,
    periods.map((period) => ({ period })),
  );
  await upsertRows(database, stockMovements, rows);
}

export function deleteMovements(database: Database, movements: StockMovement[]): Promise<void> {
  const { period, productId, at, refId, reason } = stockMovements;
  return deleteRows(database, stockMovements, movements.map(buildMovementRow), [
    period,
    productId,
    at,
    refId,
    reason,
  ]);
}
