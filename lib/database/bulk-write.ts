import { getTableName, sql, type Column, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { memoize } from '@/domain/collections';
import type { Database } from '@/lib/database/database';
import { encodeValue, listColumns } from '@/lib/database/table-access';

/** Its parameter is a JSON array. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** Like `inArray`, but with one parameter however many `values` there are. */
export function isAnyOf(column: Column, values: (string | number)[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Each statement ends where the action of its `ON CONFLICT` clause begins. */
const getInsertStatements = memoize((table: SQLiteTable) => {
  const names = listColumns(table).map(([name]) => `"${name}"`);
  const target = `INSERT INTO ${getTableName(table)} (${names.join()})`;
  return {
    insertOne: `${target} VALUES (${names.map(() => '?').join()}) ON CONFLICT `,
    // Without the materialized JSONB, SQLite would write out and parse each row again for every column.
    insertMany: `${target} WITH source AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
      SELECT ${names.map((_name, index) => `cells ->> '$[${index}]'`).join()} FROM source WHERE true ON CONFLICT `,
    replaceAction: `DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join()}`,
  };
});

/** Inserts `rows` with one statement, because each statement costs a call into native code or a worker. */
async function insertRows(
  database: Database,
  table: SQLiteTable,
  rows: object[],
  conflictAction: string,
): Promise<void> {
  const [firstRow] = rows as Record<string, unknown>[];
  if (!firstRow) return;
  const columns = listColumns(table);
  const { insertOne, insertMany } = getInsertStatements(table);
  if (rows.length === 1) {
    const values = columns.map(([name, column]) => encodeValue(column, firstRow[name]));
    await database.executeStatement(insertOne + conflictAction, values);
    return;
  }
  const names = columns.map(([name]) => name);
  const cells = (rows as Record<string, unknown>[]).map((row) => names.map((name) => row[name]));
  await database.executeStatement(insertMany + conflictAction, [JSON.stringify(cells)]);
}

export function upsertRows(database: Database, table: SQLiteTable, rows: object[]): Promise<void> {
  return insertRows(database, table, rows, getInsertStatements(table).replaceAction);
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
  const summedNames = listColumns(table).flatMap(([name]) => (keyNames.includes(name) ? [] : name));
  const assignments = summedNames.map((name) => `"${name}" = "${name}" + excluded."${name}"`);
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
