import { getTableColumns, getTableName, sql, type Column, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/lib/database/database';

/** Like `inArray`, but with one parameter however many `values` there are. */
export function isAnyOf(column: Column, values: (string | number)[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Inserts `rows` with one statement, because each statement costs a call into native code or a worker. */
async function insertRows(
  database: Database,
  table: SQLiteTable,
  rows: object[],
  conflictAction: string,
): Promise<void> {
  if (rows.length === 0) return;
  const names = Object.keys(getTableColumns(table));
  await database.executeStatement(
    `INSERT INTO ${getTableName(table)} (${names.map((name) => `"${name}"`).join(', ')})
     SELECT ${names.map((name) => `value ->> '${name}'`).join(', ')} FROM json_each(?)
     WHERE true ON CONFLICT ${conflictAction}`,
    [JSON.stringify(rows)],
  );
}

export function upsertRows(database: Database, table: SQLiteTable, rows: object[]): Promise<void> {
  const assignments = Object.keys(getTableColumns(table)).map((name) => `"${name}" = excluded."${name}"`);
  return insertRows(database, table, rows, `DO UPDATE SET ${assignments.join(', ')}`);
}

export function insertMissingRows(database: Database, table: SQLiteTable, rows: object[]): Promise<void> {
  return insertRows(database, table, rows, 'DO NOTHING');
}

/** Adds each row's other columns to the stored row that has the same `keyNames`. */
export function accumulateRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferSelect'][],
  keyNames: (keyof Table['$inferSelect'] & string)[],
): Promise<void> {
  const summedNames = Object.keys(getTableColumns(table)).filter((name) => !keyNames.includes(name));
  // Summing here first spares SQLite one update for each line of a pulled page.
  const sums = new Map<string, Record<string, unknown>>();
  for (const row of rows as Record<string, unknown>[]) {
    const key = keyNames.map((name) => row[name]).join('\n');
    const sum = sums.get(key) ?? Object.fromEntries(keyNames.map((name) => [name, row[name]]));
    for (const name of summedNames) sum[name] = Number(sum[name] ?? 0) + Number(row[name]);
    sums.set(key, sum);
  }
  const assignments = summedNames.map((name) => `"${name}" = "${name}" + excluded."${name}"`);
  return insertRows(database, table, [...sums.values()], `DO UPDATE SET ${assignments.join(', ')}`);
}

/** Deletes the stored rows that equal one of `rows` in every one of `keyColumns`. */
export async function deleteRows(
  database: Database,
  table: SQLiteTable,
  rows: object[],
  keyColumns: Column[],
): Promise<void> {
  if (rows.length === 0) return;
  await database.executeStatement(
    `DELETE FROM ${getTableName(table)} WHERE (${keyColumns.map(({ name }) => `"${name}"`).join(', ')}) IN (
       SELECT ${keyColumns.map(({ name }) => `value ->> '${name}'`).join(', ')} FROM json_each(?))`,
    [JSON.stringify(rows)],
  );
}
