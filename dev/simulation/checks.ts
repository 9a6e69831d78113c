import { isDeepStrictEqual } from 'node:util';

import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import { openActiveStore } from '@/dev/node/sign-in';
import { recountTotals, type StoreRecords, type Totals } from '@/dev/simulation/recount';
import { listLocalRecords, type World } from '@/dev/simulation/world';
import { groupItems, indexById } from '@/domain/collections';
import { RECORD_DEFINITIONS, RECORD_TYPES } from '@/domain/records/record-types';
import { isSale } from '@/domain/records/set-aside';
import { LEDGERS } from '@/domain/sync/balances';
import { getChangeDefinition } from '@/domain/sync/change';
import { pickChangedFields } from '@/domain/sync/field-merge';
import type { BaseRecord } from '@/domain/sync/record';
import { canReadGroup } from '@/domain/sync/record-groups';
import { outbox } from '@/lib/database/schema/sync';
import { ALL_ROWS } from '@/lib/database/search';
import { selectRecords } from '@/server/sync/record-tables';
import type { StoreContext } from '@/services/context';
import { getWorkspace, mayReadGroup } from '@/services/store/workspace';
import { discardChange, isUnsynced } from '@/services/sync/outbox';
import { listUnsyncedChanges } from '@/services/sync/unsynced-changes';

export type Failure = { kind: 'lost' | 'doubled' | 'diverged'; message: string };

const RECOUNTED_METRICS = ['sale_count', 'revenue', 'vat', 'money'];

function isSameJson(left: unknown, right: unknown): boolean {
  return isDeepStrictEqual(
    JSON.parse(JSON.stringify(left ?? null)),
    JSON.parse(JSON.stringify(right ?? null)),
  );
}

function describeDifference(record: object = {}, other: object = {}): string {
  return JSON.stringify(pickChangedFields(other, record));
}

async function listServerRecords({ server, storeId }: World): Promise<StoreRecords> {
  const entries = await Promise.all(
    RECORD_TYPES.map(async (type) => [
      type,
      await selectRecords(drizzle(server.pool), storeId, type, undefined),
    ]),
  );
  return Object.fromEntries(entries) as StoreRecords;
}

/** Every confirmed sale and repayment exists once with its amounts, booked or set aside. */
function* checkPayments(world: World, records: StoreRecords): Generator<Failure> {
  const paidRecords = [
    ...records.sale,
    ...records.accountEntry,
    ...records.setAside.flatMap(({ record, decision }) => (decision === 'accepted' ? [] : record)),
  ];
  for (const { id, kind, data } of world.confirmedChanges.values()) {
    if (!getChangeDefinition(kind).isPayment) continue;
    const [record, duplicate] = paidRecords.filter((candidate) => candidate.id === id);
    if (duplicate) yield { kind: 'doubled', message: `${kind} ${id} is both booked and set aside` };
    if (!record) yield { kind: 'lost', message: `${kind} ${id} is not on the server` };
    else if (!isSameJson(record, { ...record, ...(data as object), businessDay: record.businessDay }))
      yield { kind: 'diverged', message: `${kind} ${id} changed its amounts` };
  }
  for (const [number, namesakes] of groupItems(paidRecords.filter(isSale), (sale) => sale.number)) {
    if (namesakes.length > 1)
      yield { kind: 'doubled', message: `${namesakes.length} sales have the number ${number}` };
  }
}

/** Every other change was applied, or is still in an outbox with a reason. */
async function* checkOutboxes(world: World, contexts: StoreContext[]): AsyncGenerator<Failure> {
  const accountedIds = new Set(
    (await world.server.pool.query<{ id: string }>('SELECT id FROM applied_changes')).rows.map(
      ({ id }) => id,
    ),
  );
  for (const context of contexts) {
    for (const change of await context.database.orm.select().from(outbox).where(isUnsynced))
      accountedIds.add(change.id);
  }
  for (const { id, kind } of world.confirmedChanges.values()) {
    if (!accountedIds.has(id) && !getChangeDefinition(kind).isPayment)
      yield { kind: 'lost', message: `${kind} ${id} is neither applied nor in an outbox` };
  }
}

function* compareTotals(place: string, expected: Totals, rows: [string, number][]): Generator<Failure> {
  const actual = new Map(rows);
  for (const key of new Set([...expected.keys(), ...actual.keys()])) {
    if ((actual.get(key) ?? 0) !== (expected.get(key) ?? 0))
      yield {
        kind: 'diverged',
        message: `${place}: ${key} is ${actual.get(key)}, but recounts to ${expected.get(key)}`,
      };
  }
}

async function* checkPhone(
  place: string,
  context: StoreContext,
  records: StoreRecords,
  totals: Totals,
): AsyncGenerator<Failure> {
  const { orm } = context.database;
  for (const { id, kind } of await orm.select().from(outbox).where(isUnsynced))
    yield { kind: 'diverged', message: `${place}: ${kind} ${id} stays unsynced without a reason` };

  const { role } = await getWorkspace(context);
  for (const type of RECORD_TYPES.filter((candidate) =>
    canReadGroup(role.permissions, RECORD_DEFINITIONS[candidate].group),
  )) {
    const [local, remote] = [
      indexById(await listLocalRecords(context, type)),
      indexById<BaseRecord>(records[type]),
    ];
    for (const id of new Set([...local.keys(), ...remote.keys()])) {
      if (!isSameJson(local.get(id), remote.get(id)))
        yield {
          kind: 'diverged',
          message: `${place}: ${type} ${id} has ${describeDifference(local.get(id), remote.get(id))}, but on the server ${describeDifference(remote.get(id), local.get(id))}`,
        };
    }
  }
  const rows = await orm.values<[string, number]>(sql`
    SELECT ledger || ' ' || subjectId, amount FROM balances UNION ALL
    SELECT metric || ' ' || businessDay, sum(amount) FROM daily_totals WHERE metric IN ${RECOUNTED_METRICS} GROUP BY 1`);
  yield* compareTotals(place, totals, rows);
}

/** Costs are revalued in whatever order records arrive, so every phone that may read them must end alike. */
async function* compareCosts(contexts: StoreContext[]): AsyncGenerator<Failure> {
  let expected: Totals | undefined;
  for (const [index, context] of contexts.entries()) {
    if (!(await mayReadGroup(context, 'costs'))) continue;
    const rows = await context.database.orm.values<[string, number]>(
      sql`SELECT 'cost ' || period || ' ' || productId, cost * 1000000 + costFraction FROM product_totals`,
    );
    yield* compareTotals(`phone ${index}`, (expected ??= new Map(rows)), rows);
  }
}

async function discardRefusedChanges(context: StoreContext): Promise<void> {
  for (;;) {
    const change = (await listUnsyncedChanges(context, null, ALL_ROWS)).find(
      ({ canDiscard, refusalReason }) => canDiscard && refusalReason,
    );
    if (!change) return;
    await discardChange(context, change.id);
  }
}

export async function* checkWorld(world: World): AsyncGenerator<Failure> {
  const contexts = await Promise.all(world.phones.map(({ device }) => openActiveStore(device)));
  const records = await listServerRecords(world);
  const totals = recountTotals(records);
  yield* checkPayments(world, records);
  yield* checkOutboxes(world, contexts);

  const { rows } = await world.server.pool.query<[string, number]>({
    text: "SELECT ledger || ' ' || subject_id, amount::float FROM balances",
    rowMode: 'array',
  });
  yield* compareTotals(
    'server',
    new Map([...totals].filter(([key]) => LEDGERS.some((ledger) => key.startsWith(ledger)))),
    rows,
  );
  for (const [index, context] of contexts.entries()) {
    await discardRefusedChanges(context);
    yield* checkPhone(`phone ${index}`, context, records, totals);
  }
  yield* compareCosts(contexts);
}
