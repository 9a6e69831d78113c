import { randomBytes } from 'node:crypto';

import { beforeAll, describe, expect, test } from 'vitest';

import { PUBLIC_ROUTES, SESSION_ROUTES } from '@/domain/account/protocol';
import { CHANGE_DEFINITIONS } from '@/domain/records/change-kinds';

import {
  addMemberClient,
  createOwnerClient,
  createSyncClient,
  findRoleId,
  postJson,
  pullRecords,
  pushChange,
  sendInvitation,
  sendRequest,
} from '../support/http-client';
import { STORE_SETUP } from '../support/records';
import { createSample, SAMPLE_CHANGES } from '../support/sample-changes';
import { generateContact, PASSWORD, server } from '../support/test-server';

const ROLES_BY_RANK = ['cashier', 'manager', 'owner'];

async function createTeam() {
  const owner = await createOwnerClient();
  return {
    owner,
    manager: await addMemberClient(owner, await findRoleId(owner, 'manager')),
    cashier: await addMemberClient(owner, await findRoleId(owner, 'cashier')),
    otherOwner: await createSyncClient((await createOwnerClient()).session, owner.storeId),
    anonymous: await createSyncClient({ user: owner.session.user }, owner.storeId),
  };
}

async function fillStore(owner) {
  for (const kind of Object.keys(CHANGE_DEFINITIONS)) await createSample(owner, kind);
}

function isAtLeast(role, leastRole) {
  return ROLES_BY_RANK.indexOf(role) >= ROLES_BY_RANK.indexOf(leastRole);
}

let team;

beforeAll(async () => {
  team = await createTeam();
});

describe.each(Object.keys(CHANGE_DEFINITIONS))('%s', (kind) => {
  async function pushAs(actor) {
    return (
      await pushChange(team[actor], kind, await SAMPLE_CHANGES[kind].buildData(team.owner, team[actor]))
    ).status;
  }

  test('is refused without a session', async () => {
    expect(await pushAs('anonymous')).toBe(401);
  });

  test("is refused for another store's owner", async () => {
    expect(await pushAs('otherOwner')).toBe(403);
  });

  test.each(ROLES_BY_RANK)('follows the permissions of a %s', async (role) => {
    const refusedStatus = CHANGE_DEFINITIONS[kind].isPayment ? 202 : 403;

    expect(await pushAs(role)).toBe(isAtLeast(role, SAMPLE_CHANGES[kind].role) ? 200 : refusedStatus);
  });
});

/** For each route that names a store: the least preset role that may call it, and the rest of its body. */
const STORE_ROUTE_SAMPLES = {
  '/devices': {
    role: 'cashier',
    buildBody: () => ({ installationKey: randomBytes(32).toString('hex'), name: 'Test' }),
  },
  '/invitations': {
    role: 'owner',
    buildBody: async ({ owner }) => ({
      displayName: 'Binta',
      contact: generateContact(),
      roleId: await findRoleId(owner, 'cashier'),
    }),
  },
  '/invitations/withdraw': {
    role: 'owner',
    async buildBody({ owner }) {
      await sendInvitation(owner, await findRoleId(owner, 'cashier'));
      return { invitationId: (await pullRecords(owner)).invitation.find(({ deleted }) => !deleted).id };
    },
  },
  '/members/recovery-code': {
    role: 'owner',
    buildBody: ({ cashier }) => ({ userId: cashier.session.user.id, password: PASSWORD }),
  },
  '/stores/delete': { role: 'owner', buildBody: () => ({ password: PASSWORD, storeName: STORE_SETUP.name }) },
};

const storePaths = Object.keys(SESSION_ROUTES).filter((path) => 'storeId' in SESSION_ROUTES[path].body.shape);

test.each(storePaths)("%s refuses another store's owner and the roles below its own", async (path) => {
  const team = await createTeam();
  const { role, buildBody } = STORE_ROUTE_SAMPLES[path];
  const body = { storeId: team.owner.storeId, ...(await buildBody(team)) };

  for (const actor of ['otherOwner', ...ROLES_BY_RANK]) {
    const { status } = await postJson(path, body, team[actor].session.sessionToken);
    expect([actor, status]).toEqual([actor, isAtLeast(actor, role) ? 200 : 403]);
  }
});

test('every route that is not listed as public answers 401 without a session', async () => {
  const { paths } = (await sendRequest('GET', '/openapi.json')).body;
  const protectedPaths = Object.keys(paths).filter((path) => !(path in PUBLIC_ROUTES) && path !== '/health');
  expect(protectedPaths).toEqual(
    expect.arrayContaining([...Object.keys(SESSION_ROUTES), '/sync/push', '/sync/pull']),
  );

  for (const path of protectedPaths) {
    const { status } = paths[path].post ? await postJson(path, {}) : await sendRequest('GET', path);
    expect([path, status]).toEqual([path, 401]);
  }
});

describe('in a store with every kind of record', () => {
  const SHARED_TYPES = [
    'accountEntry',
    'accountReversal',
    'refundExcess',
    'saleReturn',
    'customer',
    'member',
    'movementMirror',
    'product',
    'role',
    'sale',
    'saleVoid',
    'setAside',
    'stockAdjustment',
    'stockAlert',
    'stockCount',
    'store',
    'till',
  ];
  const MANAGER_TYPES = [
    'costMirror',
    'delivery',
    'deliveryCancellation',
    'expense',
    'productCost',
    'supplier',
  ];
  let team;

  beforeAll(async () => {
    team = await createTeam();
    await fillStore(team.owner);
  });

  test("a cashier's pull holds no cost, expense, cash-up, contact or activity entry", async () => {
    const records = await pullRecords(team.cashier);

    expect(Object.keys(records).sort()).toEqual(SHARED_TYPES.sort());
    expect(JSON.stringify(records)).not.toMatch(/cost|@example/i);
  });

  test("a manager's pull adds costs, purchasing and expenses", async () => {
    expect(Object.keys(await pullRecords(team.manager)).sort()).toEqual(
      [...SHARED_TYPES, ...MANAGER_TYPES].sort(),
    );
  });

  test("another store's owner cannot pull", async () => {
    expect((await team.otherOwner.pull()).status).toBe(403);
  });
});

test('after a store is deleted, only its id is left in any table', async () => {
  const owner = await createOwnerClient();
  await fillStore(owner);

  await postJson(
    '/stores/delete',
    { storeId: owner.storeId, password: PASSWORD, storeName: 'boutique awa' },
    owner.session.sessionToken,
  );

  const { rows: tables } = await server.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const remainingRows = [];
  for (const { tablename } of tables) {
    const { rows } = await server.pool.query(`SELECT * FROM ${tablename} row WHERE row::text LIKE $1`, [
      `%${owner.storeId}%`,
    ]);
    remainingRows.push(...rows.map((row) => [tablename, row]));
  }
  expect(remainingRows).toEqual([['deleted_stores', { store_id: owner.storeId }]]);
});
