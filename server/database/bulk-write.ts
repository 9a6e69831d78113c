import { getTableColumns, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Queryable } from '@/server/database/connection';
import { definePreparedQuery } from '@/server/database/prepared-query';

type RowWriter = (queryable: Queryable, rows: object[]) => Promise<void>;

/**
 * Returns a function that inserts rows with one statement and one JSON parameter.
 * With `conflictColumns`, a row replaces the existing row that has the same values in them.
 */
export function defineRowWriter(table: PgTable, conflictColumns: PgColumn[] = []): RowWriter {
  const columns = Object.entries(getTableColumns(table));
  const jsonFields = sql.raw(columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join());
  const source = sql`SELECT * FROM json_to_recordset(${sql.placeholder('rows')}) AS source(${jsonFields})`;
  const set = Object.fromEntries(
    columns.map(([field, column]) => [field, sql.raw(`excluded."${column.name}"`)]),
  );
  const insertRows = definePreparedQuery((queryable) => {
    const insert = queryable.insert(table).select(source);
    return conflictColumns.length > 0 ? insert.onConflictDoUpdate({ target: conflictColumns, set }) : insert;
  });
  return async (queryable, rows) => {
    if (rows.length > 0) await insertRows(queryable, { rows: JSON.stringify(rows) });
  };
}
