import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';

import { createNodeCapabilities } from '@/dev/node/capabilities';
import { openActiveStore, signIn, type Person } from '@/dev/node/sign-in';
import { createSeededRandom } from '@/dev/seeded-random';
import { OWNER, type Phone, type World } from '@/dev/simulation/world';
import type { HttpRequest, HttpResponse, HttpTransport, ServiceCapabilities } from '@/lib/capabilities';
import { closeDevice, openDevice } from '@/services/device';
import { findActiveAccount, getDeviceSettings } from '@/services/device-settings';
import { startSyncLoop, type SyncProblem } from '@/services/sync/sync-loop';

const NETWORK_FAULTS = [
  'request dropped',
  'reply lost',
  'request duplicated',
  'request delayed',
  'gateway error',
] as const;
const NETWORK_FAULT_PROBABILITY = 0.15;
const SMALL_PAGE_PROBABILITY = 0.3;

function createFaultyTransport(
  world: World,
  transport: HttpTransport,
  getIsOnline: () => boolean,
): HttpTransport {
  const { random, server } = world;

  function deliverRequest(request: HttpRequest): Promise<HttpResponse> {
    const url = new URL(request.url, server.getUrl());
    if (
      world.hasNetworkFaults &&
      url.searchParams.has('limit') &&
      random.drawBoolean(SMALL_PAGE_PROBABILITY)
    ) {
      url.searchParams.set('limit', String(random.drawInteger(1, 8)));
    }
    server.timeMs += random.drawInteger(20, 400);
    return transport.sendRequest({ ...request, url: url.href, signal: new AbortController().signal });
  }

  return {
    async sendRequest(request) {
      if (!getIsOnline()) throw new TypeError('The phone is offline');
      if (!world.hasNetworkFaults || !random.drawBoolean(NETWORK_FAULT_PROBABILITY))
        return deliverRequest(request);
      const fault = random.drawItem(NETWORK_FAULTS);
      world.countEvent(`fault ${fault}`);
      if (fault === 'gateway error') return { status: 502, body: 'Bad Gateway' };
      if (fault === 'request delayed') world.delayedRequests.push(() => deliverRequest(request));
      if (fault === 'reply lost' || fault === 'request duplicated') await deliverRequest(request);
      if (fault === 'request duplicated') return deliverRequest(request);
      throw new TypeError(fault);
    },
  };
}

export async function addPhone(world: World, person: Person): Promise<Phone> {
  const nodeCapabilities = createNodeCapabilities(await mkdtemp(join(world.directory, 'phone-')), '');
  const idRandom = createSeededRandom(world.random.drawInteger(0, 2 ** 31 - 1));
  const state = { isOnline: true, clockSkewMs: 0 };
  const capabilities: ServiceCapabilities = {
    ...nodeCapabilities,
    clock: { getTimeMs: () => world.server.timeMs + state.clockSkewMs },
    timers: { startTimer: () => () => {} },
    getRandomBytes: (length) => Uint8Array.from({ length }, () => idRandom.drawInteger(0, 255)),
    http: createFaultyTransport(world, nodeCapabilities.http, () => state.isOnline),
    // In the background the loop holds no pull open, which would make the order of events depend on timing.
    lifecycle: {
      addListener(listener) {
        listener('background');
        return () => {};
      },
    },
  };
  const phone = Object.assign(state, { person, capabilities, device: await openDevice(capabilities) });
  world.phones.push(phone);
  return phone;
}

export async function restartPhone(phone: Phone): Promise<void> {
  await closeDevice(phone.device);
  phone.device = await openDevice(phone.capabilities);
}

async function isInStore({ device }: Phone): Promise<boolean> {
  return Boolean(findActiveAccount(await getDeviceSettings(device))?.activeStoreId);
}

/** The owner signs in on the phone of a member who is deactivated. */
async function signInAgain(world: World, phone: Phone): Promise<void> {
  const { hasNetworkFaults, server } = world;
  world.hasNetworkFaults = false;
  server.timeMs += 10 * 60_000;
  await signIn(phone.device, phone.person, server.inbox.getLatestCode);
  if (!(await isInStore(phone))) await signIn(phone.device, OWNER, server.inbox.getLatestCode);
  world.hasNetworkFaults = hasNetworkFaults;
}

/** Runs the real sync loop until it has caught up or failed. */
export async function syncPhone(world: World, phone: Phone): Promise<SyncProblem | null> {
  if (!phone.isOnline) return 'offline';
  if (!(await isInStore(phone))) await signInAgain(world, phone);
  const loop = startSyncLoop(await openActiveStore(phone.device));
  const problem = await new Promise<SyncProblem | null>((resolve, reject) => {
    const removeListener = loop.addStatusListener(() => {
      const status = loop.getStatus();
      if (status.isSyncing) return;
      removeListener();
      loop.stop().then(() => resolve(status.problem), reject);
    });
  });
  if (problem === 'storage_failed') throw new Error('The sync loop failed with an error of its own');
  return problem;
}
