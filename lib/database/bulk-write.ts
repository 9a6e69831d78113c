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

/** Adds the `summedColumns` of each row to the stored row that has the same key. */
export function accumulateRows(
  database: Database,
  table: SQLiteTable,
  rows: object[],
  summedColumns: Column[],
): Promise<void> {
  const assignments = summedColumns.map(({ name }) => `"${name}" = "${name}" + excluded."${name}"`);
  return insertRows(database, table, rows, `DO UPDATE SET ${assignments.join(', ')}`);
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
