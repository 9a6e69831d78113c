import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Queryable } from '@/server/database/connection';

/** Like `inArray`, but with one parameter however many `ids` there are. */
export function isAnyOf(column: Column, ids: string[]): SQL {
  return sql`${column} = ANY(${sql.param(ids)})`;
}

/**
 * Inserts `rows` with one statement and one JSON parameter.
 * With `conflictColumns`, a row replaces the existing row that has the same values in them.
 */
export async function writeRows(
  queryable: Queryable,
  table: PgTable,
  rows: object[],
  conflictColumns: PgColumn[] = [],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => `"${column.name}"`);
  const jsonFields = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  const conflictTarget = conflictColumns.map((column) => `"${column.name}"`).join(', ');
  const assignments = names.map((name) => `${name} = excluded.${name}`).join(', ');
  const conflictClause = conflictTarget ? `ON CONFLICT (${conflictTarget}) DO UPDATE SET ${assignments}` : '';

  await queryable.execute(sql`
    INSERT INTO ${table} (${sql.raw(names.join(', '))})
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS source(${sql.raw(jsonFields.join(', '))})
    ${sql.raw(conflictClause)}`);
}
