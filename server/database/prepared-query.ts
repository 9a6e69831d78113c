import { randomUUID } from 'node:crypto';

import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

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

/** The rows of the placeholder `storeId` whose `idColumn` is in the placeholder `ids`. */
export function matchStoreRows(table: { storeId: PgColumn }, idColumn: PgColumn): SQL | undefined {
  return and(
    eq(table.storeId, sql.placeholder('storeId')),
    sql`${idColumn} = ANY(${sql.placeholder('ids')})`,
  );
}
