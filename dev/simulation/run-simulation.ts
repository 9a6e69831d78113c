import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inspect } from 'node:util';

import { joinStore, openActiveStore, signIn, signUpWithStore } from '@/dev/node/sign-in';
import { SAMPLE_STORE } from '@/dev/sample-shop/seed';
import { createSeededRandom } from '@/dev/seeded-random';
import { checkWorld, type Failure } from '@/dev/simulation/checks';
import { FAULTS } from '@/dev/simulation/faults';
import { addPhone, syncPhone } from '@/dev/simulation/phones';
import { createRandomProduct, drawWeighted, performShopAction } from '@/dev/simulation/shop-actions';
import type { SimulatedServer } from '@/dev/simulation/simulated-server';
import { findUsableContext, OWNER, recordConfirmedChanges, type World } from '@/dev/simulation/world';
import { outbox } from '@/lib/database/schema/sync';
import { hasSession } from '@/services/account/session';
import { countUnsyncedOnDevice } from '@/services/account/sign-out';
import { createCustomer } from '@/services/customers/customer-commands';
import { closeDevice, getStoreDatabase } from '@/services/device';
import { getDeviceSettings } from '@/services/device-settings';
import { createSupplier } from '@/services/purchasing/suppliers';
import { listMembers } from '@/services/store/members';
import { isUnsynced } from '@/services/sync/outbox';
import { syncOnce } from '@/services/sync/sync-once';
import { setMemberActive } from '@/services/team/team';

const START_TIME_MS = Date.parse('2026-03-02T08:00:00Z');
const STEP_COUNT = 150;
const MAX_SETTLING_ROUND_COUNT = 20;

export type RunResult = { saleCount: number; events: string[]; failures: Failure[] };

async function openShop(world: World): Promise<void> {
  const { random, server } = world;
  const owner = await signUpWithStore(
    (await addPhone(world, OWNER)).device,
    OWNER,
    SAMPLE_STORE,
    server.inbox.getLatestCode,
  );
  world.storeId = owner.storeId;
  await createRandomProduct({ context: owner, random });
  await createCustomer(owner, { name: 'Fatou', phone: null, note: null });
  await createSupplier(owner, { name: 'Grossiste', contact: null, note: null });
  await syncOnce(owner);
  for (let index = random.drawInteger(1, 3); index > 0; index -= 1) {
    const person = {
      ...OWNER,
      displayName: `Staff ${index}`,
      contact: `staff-${index}@example.test`,
      preset: random.drawItem(['manager', 'cashier'] as const),
    };
    await joinStore((await addPhone(world, person)).device, person, owner, server.inbox.getLatestCode);
  }
  world.restoreBackup = await server.takeBackup();
}

async function takeStep(world: World): Promise<void> {
  const { random } = world;
  const phone = random.drawItem(world.phones);
  world.server.timeMs += random.drawInteger(1, 300) * 1000;
  const stepKind = drawWeighted(random, [
    [13, 'action'],
    [4, 'sync'],
    [3, 'fault'],
  ]);
  if (stepKind === 'sync') {
    await syncPhone(world, phone);
  } else if (stepKind === 'fault') {
    const [name, { inject }] = drawWeighted(
      random,
      Object.entries(FAULTS).map((entry) => [entry[1].weight, entry]),
    );
    world.countEvent(`fault ${name}`);
    await inject(world, phone);
  } else {
    const context = await findUsableContext(phone);
    if (!context) return;
    await performShopAction(context, random);
    await recordConfirmedChanges(world, context);
  }
}

/** Describes the server's counter and every outbox, so that two equal results mean that nothing is left to happen. */
async function syncAllPhones(world: World): Promise<string> {
  const states: unknown[] = [];
  for (const phone of world.phones) {
    const problem = await syncPhone(world, phone);
    const { orm } = await getStoreDatabase(phone.device, world.storeId);
    states.push(
      problem && `${problem} at ${world.server.timeMs}`,
      await orm.select({ id: outbox.id, refusalCount: outbox.refusalCount }).from(outbox).where(isUnsynced),
    );
  }
  return JSON.stringify([states, (await world.server.pool.query('SELECT version FROM store_counters')).rows]);
}

async function settle(world: World): Promise<void> {
  world.hasNetworkFaults = false;
  for (const phone of world.phones) phone.isOnline = true;
  for (const deliverRequest of world.delayedRequests) await deliverRequest();
  let previousState = '';
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round += 1) {
    const state = await syncAllPhones(world);
    if (state === previousState) return;
    previousState = state;
  }
  throw new Error(`Sync did not settle within ${MAX_SETTLING_ROUND_COUNT} rounds: ${previousState}`);
}

/** A member's changes other than sales wait on their phone until that member signs in again. */
async function bringStaffBack({ phones, server }: World): Promise<void> {
  const [owner] = await Promise.all(phones.map(({ device }) => openActiveStore(device)));
  if (!owner) return;
  for (const { id } of (await listMembers(owner)).filter(({ active }) => !active))
    await setMemberActive(owner, id, true);
  await syncOnce(owner);
  for (const { device, person } of phones) {
    for (const author of [OWNER, person]) {
      const { accounts } = await getDeviceSettings(device);
      const account = accounts.find(({ user }) => user.contact === author.contact);
      if (account && (await hasSession(device, account.user.id))) continue;
      if ((await countUnsyncedOnDevice(device)) > 0) await signIn(device, author, server.inbox.getLatestCode);
    }
  }
}

/** Leaves the server's database as it found it. */
export async function runSimulation(server: SimulatedServer, seed: number): Promise<RunResult> {
  const resetDatabase = await server.takeBackup();
  const events: string[] = [];
  const failures: Failure[] = [];
  const world: World = {
    server,
    random: createSeededRandom(seed),
    directory: await mkdtemp(join(tmpdir(), 'bitiki-simulation-')),
    storeId: '',
    phones: [],
    hasNetworkFaults: false,
    delayedRequests: [],
    restoreBackup: null,
    confirmedChanges: new Map(),
    countEvent: (name) => events.push(name),
  };
  server.timeMs = START_TIME_MS;
  try {
    await openShop(world);
    world.hasNetworkFaults = true;
    for (let step = 0; step < STEP_COUNT; step += 1) await takeStep(world);
    await settle(world);
    await bringStaffBack(world);
    await settle(world);
    for await (const failure of checkWorld(world)) failures.push(failure);
  } catch (error) {
    failures.push({ kind: 'diverged', message: inspect(error) });
  } finally {
    for (const { device } of world.phones) await closeDevice(device);
    await rm(world.directory, { recursive: true });
    await resetDatabase();
  }
  return { saleCount: events.filter((name) => name === 'change create_sale').length, events, failures };
}
