import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { createNodeCapabilities } from '@/dev/node/capabilities';
import { joinStore, openActiveStore, signIn, signUpWithStore } from '@/dev/node/sign-in';
import { startFaultProxy } from '@/dev/stand-ins/fault-proxy';
import { createEmitter } from '@/lib/emitter';
import { closeDevice, openDevice } from '@/services/device';
import { findActiveAccount, getDeviceSettings } from '@/services/device-settings';
import { createPushLimit, pushOutbox } from '@/services/sync/push';
import { startSyncLoop } from '@/services/sync/sync-loop';
import { pullAllPages } from '@/services/sync/sync-once';
import { listRoles, setMemberActive } from '@/services/team/team';

import { STORE_SETUP } from './records';
import { generateContact, PASSWORD, server } from './test-server';

/** A phone under Node, with its own encrypted files, clock, network switch and fault proxy. */
export async function createDevice() {
  const directory = await mkdtemp(join(tmpdir(), 'bitiki-'));
  const proxy = await startFaultProxy(server.url);
  const nodeCapabilities = createNodeCapabilities(directory, proxy.url);
  const connectivityEvents = createEmitter();
  const pushLimit = createPushLimit();
  let isOnline = true;
  let syncLoop;

  const capabilities = {
    ...nodeCapabilities,
    clock: { getTimeMs: () => server.getTimeMs() + device.clockSkewMs },
    connectivity: { getIsOnline: async () => isOnline, addListener: connectivityEvents.addListener },
    http: {
      async sendRequest(request) {
        if (!isOnline) throw new TypeError('Network request failed');
        return device.interceptRequest(request, nodeCapabilities.http.sendRequest);
      },
    },
    databaseFiles: {
      ...nodeCapabilities.databaseFiles,
      async openFile(name, keyHex) {
        const driver = await nodeCapabilities.databaseFiles.openFile(name, keyHex);
        return {
          ...driver,
          async executeStatement(sql, parameters) {
            device.interceptStatement(sql, parameters);
            return driver.executeStatement(sql, parameters);
          },
        };
      },
    },
  };

  const device = {
    directory,
    capabilities,
    clockSkewMs: 0,
    deviceContext: null,
    context: null,
    interceptRequest: (request, sendRequest) => sendRequest(request),
    interceptStatement: () => {},
    setFault: proxy.setFault,
    setOnline(value) {
      isOnline = value;
      connectivityEvents.emit(value);
    },
    push: () => pushOutbox(device.context, pushLimit),
    pull: () => pullAllPages(device.context),
    async sync() {
      await device.push();
      await device.pull();
    },
    startLoop() {
      syncLoop = startSyncLoop(device.context);
      return syncLoop;
    },
    getSettings: () => getDeviceSettings(device.deviceContext),
    async openActiveStore() {
      const isInStore = findActiveAccount(await device.getSettings())?.activeStoreId;
      device.context = isInStore ? await openActiveStore(device.deviceContext) : null;
    },
    async restart() {
      await syncLoop?.stop();
      await closeDevice(device.deviceContext);
      device.deviceContext = await openDevice(capabilities);
      await device.openActiveStore();
    },
    async signIn(contact, password = PASSWORD) {
      await signIn(device.deviceContext, { contact, password }, server.inbox.getLatestCode);
      await device.openActiveStore();
    },
  };

  device.deviceContext = await openDevice(capabilities);
  onTestFinished(async () => {
    await syncLoop?.stop();
    await closeDevice(device.deviceContext);
    await proxy.close();
    await rm(directory, { recursive: true });
  });
  return device;
}

/** Signs up a new owner, creates their store, and returns their synced device. */
export async function createOwnerDevice(storeSetup = {}) {
  const device = await createDevice();
  const contact = generateContact();
  const person = { contact, displayName: 'Awa Diop', password: PASSWORD };
  device.context = await signUpWithStore(
    device.deviceContext,
    person,
    { ...STORE_SETUP, ...storeSetup },
    server.inbox.getLatestCode,
  );
  return Object.assign(device, { contact });
}

/** Signs the account of `firstDevice` in on another device. */
export async function addDevice(firstDevice) {
  const device = await createDevice();
  await device.signIn(firstDevice.contact);
  await device.sync();
  return Object.assign(device, { contact: firstDevice.contact });
}

export async function getRoleId(device, preset) {
  return (await listRoles(device.context)).find((role) => role.preset === preset).id;
}

/** Invites a member with a preset role to the owner's store and returns their synced device. */
export async function addMemberDevice(owner, preset, sharedDevice) {
  const device = sharedDevice ?? (await createDevice());
  const contact = generateContact();
  const person = { contact, displayName: preset, password: PASSWORD, preset };
  device.context = await joinStore(device.deviceContext, person, owner.context, server.inbox.getLatestCode);
  return Object.assign(device, { contact });
}

export async function deactivateMember(owner, device) {
  await owner.pull();
  await setMemberActive(owner.context, device.context.userId, false);
  await owner.sync();
}

/** Pushes from every device, then pulls to every device. */
export async function syncDevices(...devices) {
  for (const device of devices) await device.push();
  for (const device of devices) await device.pull();
}
