import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { RECORD_DEFINITIONS, RECORD_TYPES, type RecordType } from '@/domain/records/record-types';
import type { PullQuery, PullResponse } from '@/domain/sync/protocol';
import type { RecordGroup } from '@/domain/sync/record-groups';
import type { Transaction } from '@/server/database/connection';
import { appliedChanges, balances } from '@/server/database/schema/sync';
import { balanceFields } from '@/server/sync/balances';
import { acknowledgementFields } from '@/server/sync/push';
import { RECORD_TABLES, selectRecords } from '@/server/sync/record-tables';

const SMALL_ROW_BYTE_COUNT = sql`100`;

export type PageContent = Pick<PullResponse, 'records' | 'balances' | 'acknowledgements'>;

/** The rows of one table that a device has not pulled yet. */
export type PullSource = {
  /** Selects `version` and `byte_count` of the first `limit` rows. */
  buildSizeQuery: (limit: number) => SQL;
  addRows: (transaction: Transaction, lastVersion: number, content: PageContent) => Promise<void>;
};

type VersionedTable = PgTable & Record<'storeId' | 'version', PgColumn>;

export function listPullSources(
  { storeId, deviceId, echo }: PullQuery,
  group: RecordGroup,
  afterVersion: number,
  typeVersions: Partial<Record<RecordType, number>>,
): PullSource[] {
  function createSource(
    table: VersionedTable,
    byteCount: PgColumn | SQL,
    filter: SQL | undefined,
    addRows: (transaction: Transaction, condition: SQL | undefined, content: PageContent) => Promise<void>,
  ): PullSource {
    const isUnpulled = and(eq(table.storeId, storeId), gt(table.version, afterVersion), filter);
    return {
      buildSizeQuery: (limit) => sql`(
        SELECT ${table.version} AS version, ${byteCount} AS byte_count FROM ${table}
        WHERE ${isUnpulled} ORDER BY ${table.version} LIMIT ${limit})`,
      addRows: (transaction, lastVersion, content) =>
        addRows(transaction, and(isUnpulled, lte(table.version, lastVersion)), content),
    };
  }

  const sources = RECORD_TYPES.filter(
    (type) => RECORD_DEFINITIONS[type].group === group && (typeVersions[type] ?? 0) > afterVersion,
  ).map((type) => {
    const { table } = RECORD_TABLES[type];
    const isFromElsewhere =
      table.originDeviceId && !echo ? sql`${table.originDeviceId} IS DISTINCT FROM ${deviceId}` : undefined;
    return createSource(table, table.byteCount, isFromElsewhere, async (transaction, condition, content) => {
      const records = await selectRecords(transaction, storeId, type, condition);
      if (records.length > 0) content.records[type] = records;
    });
  });
  if (group !== 'catalogue') return sources;

  // Acknowledgements share the catalogue's order, so each arrives no later than the balances that include it.
  const isOwnChange = eq(appliedChanges.deviceId, deviceId);
  return [
    ...sources,
    createSource(balances, SMALL_ROW_BYTE_COUNT, undefined, async (transaction, condition, content) => {
      content.balances = await transaction
        .select({ ...balanceFields, version: balances.version })
        .from(balances)
        .where(condition);
    }),
    createSource(
      appliedChanges,
      SMALL_ROW_BYTE_COUNT,
      isOwnChange,
      async (transaction, condition, content) => {
        content.acknowledgements = await transaction
          .select(acknowledgementFields)
          .from(appliedChanges)
          .where(condition);
      },
    ),
  ];
}
