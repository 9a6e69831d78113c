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

type InsertStatements = { insertOne: string; insertMany: string };

/** `buildAssignments` says what a conflict changes in the stored row. */
function defineInsert(
  buildAssignments: (table: SQLiteTable) => string[],
): (table: SQLiteTable) => InsertStatements {
  return memoize((table) => {
    const names = listColumns(table).map(([name]) => `"${name}"`);
    const target = `INSERT INTO ${getTableName(table)} (${names.join()})`;
    const assignments = buildAssignments(table).join();
    const conflictClause = `ON CONFLICT DO ${assignments ? `UPDATE SET ${assignments}` : 'NOTHING'}`;
    return {
      insertOne: `${target} VALUES (${names.map(() => '?').join()}) ${conflictClause}`,
      // OFFSET keeps the subquery from being flattened, which would parse each row again for every column.
      insertMany: `${target} SELECT ${names.map((_name, index) => `cells ->> '$[${index}]'`).join()}
        FROM (SELECT jsonb(value) AS cells FROM json_each(?) LIMIT -1 OFFSET 0) WHERE true ${conflictClause}`,
    };
  });
}

const getKeepingInsert = defineInsert(() => []);
const getReplacingInsert = defineInsert((table) =>
  listColumns(table).map(([name]) => `"${name}" = excluded."${name}"`),
);
const getAddingInsert = defineInsert((table) =>
  listColumns(table).flatMap(([name, { dataType }]) =>
    dataType === 'number' ? `"${name}" = "${name}" + excluded."${name}"` : [],
  ),
);

/** Inserts `rows` with one statement, because each statement costs a call into native code or a worker. */
async function insertRows(
  database: Database,
  table: SQLiteTable,
  rows: object[],
  { insertOne, insertMany }: InsertStatements,
): Promise<void> {
  const [firstRow] = rows as Record<string, unknown>[];
  if (!firstRow) return;
  const columns = listColumns(table);
  if (rows.length === 1) {
    await database.executeStatement(
      insertOne,
      columns.map(([name, column]) => encodeValue(column, firstRow[name])),
    );
    return;
  }
  const names = columns.map(([name]) => name);
  const cells = (rows as Record<string, unknown>[]).map((row) => names.map((name) => row[name]));
  await database.executeStatement(insertMany, [JSON.stringify(cells)]);
}

export function upsertRows(database: Database, table: SQLiteTable, rows: object[]): Promise<void> {
  return insertRows(database, table, rows, getReplacingInsert(table));
}

export function insertMissingRows(database: Database, table: SQLiteTable, rows: object[]): Promise<void> {
  return insertRows(database, table, rows, getKeepingInsert(table));
}

/** Adds each row's numbers to the stored row that has the same key, which must be made of texts. */
export function accumulateRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  return insertRows(database, table, rows, getAddingInsert(table));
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
