import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { memoize } from '@/domain/collections';
import type { Database } from '@/lib/database/database';
import type { SqlValue } from '@/lib/database/driver';

type ColumnEntry = [name: string, column: SQLiteColumn];

export const listColumns = memoize((table: SQLiteTable): ColumnEntry[] =>
  Object.entries(getTableColumns(table)),
);

const joinColumnNames = memoize((columns: ColumnEntry[]) =>
  columns.map(([name, column]) => `${getTableName(column.table)}."${name}"`).join(),
);

export function encodeValue(column: SQLiteColumn, value: unknown): SqlValue {
  return value === null || value === undefined ? null : (column.mapToDriverValue(value) as SqlValue);
}

/**
 * Selects whole rows with plain SQL. The write path uses this, because Drizzle takes several times longer to
 * build a query than SQLite takes to run it.
 */
export async function selectRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  clause = '',
  parameters: SqlValue[] = [],
  columns = listColumns(table),
): Promise<Table['$inferSelect'][]> {
  const rows = await database.executeStatement(
    `SELECT ${joinColumnNames(columns)} FROM ${getTableName(table)} ${clause}`,
    parameters,
  );
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    for (const [index, [name, column]] of columns.entries())
      row[name] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    return row;
  });
}

/** Updates a table that has one row. */
export async function updateOnlyRow<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  changes: Partial<Table['$inferSelect']>,
): Promise<void> {
  const columns = listColumns(table).filter(([name]) => name in changes);
  await database.executeStatement(
    `UPDATE ${getTableName(table)} SET ${columns.map(([name]) => `"${name}" = ?`).join()}`,
    columns.map(([name, column]) => encodeValue(column, changes[name])),
  );
}
