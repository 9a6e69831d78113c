import { randomUUID } from 'node:crypto';

import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { memoize } from '@/domain/collections';
import type { Queryable } from '@/server/database/connection';

type PlaceholderValues = Record<string, unknown>;

type QueryBuilder<Result> = {
  prepare: (name: string) => { execute: (values: PlaceholderValues) => Promise<Result> };
};

export type PreparedQuery<Result> = (queryable: Queryable, values: PlaceholderValues) => Promise<Result>;

/** For the queries of every sync request, which take longer to build and plan than to run. */
export function definePreparedQuery<Result>(
  buildQuery: (queryable: Queryable) => QueryBuilder<Result>,
): PreparedQuery<Result> {
  const name = randomUUID();
  const prepareQuery = memoize((queryable: Queryable) => buildQuery(queryable).prepare(name));
  return (queryable, values) => prepareQuery(queryable).execute(values);
}

/**
 * The rows of the placeholder `storeId` whose `idColumn`, the second column of the primary key, is in the placeholder `ids`.
 *
 * With `= ANY(ids)`, PostgreSQL scans the whole store whenever its statistics make the store look small, as they
 * do after a restore. Asking for the next rows in key order leaves it only the primary key to use.
 */
export function matchStoreRows(table: PgTable, idColumn: PgColumn, maxRowsPerId = 1): SQL {
  const key = sql`store_id, ${sql.identifier(idColumn.name)}`;
  const wantedKey = sql`(${sql.placeholder('storeId')}, wanted_id)`;
  return sql`ctid = ANY(ARRAY(
    SELECT ctid FROM unnest(${sql.placeholder('ids')}::${sql.raw(idColumn.getSQLType())}[]) wanted_id, LATERAL (
      SELECT ctid, ${key} FROM ${table} WHERE (${key}) >= ${wantedKey} ORDER BY ${key} LIMIT ${sql.raw(String(maxRowsPerId))}
    ) next_rows WHERE (${key}) = ${wantedKey}))`;
}
