import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { onTestFinished } from 'vitest';

import { createNodeCapabilities } from '@/dev/node/capabilities';
import { startFaultProxy } from '@/dev/stand-ins/fault-proxy';
import { createBaseRecord } from '@/domain/sync/record';
import { createEmitter } from '@/lib/emitter';
import { writeToStore } from '@/server/sync/store-writer';
import { createStore, requestSignIn, requestSignUp, verifyCode } from '@/services/account/sign-in';
import { closeDevice, openDevice, openStore } from '@/services/device';
import { getDeviceSettings } from '@/services/device-settings';
import { createPushLimit, pushOutbox } from '@/services/sync/push';
import { startSyncLoop } from '@/services/sync/sync-loop';
import { pullAllPages } from '@/services/sync/sync-once';

import { STORE_SETUP } from './records';
import { generateContact, PASSWORD, selectServerRows, server } from './test-server';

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
      const { activeUser, activeStoreId } = await device.getSettings();
      const isInStore = activeUser && activeStoreId;
      device.context = isInStore ? await openStore(device.deviceContext, activeStoreId, activeUser.id) : null;
    },
    async restart() {
      await syncLoop?.stop();
      await closeDevice(device.deviceContext);
      device.deviceContext = await openDevice(capabilities);
      await device.openActiveStore();
    },
    async signUp(contact, displayName) {
      const request = { contact, displayName, password: PASSWORD, language: 'fr' };
      const challenge = await requestSignUp(device.deviceContext, request);
      return verifyCode(device.deviceContext, { ...challenge, code: server.inbox.getLatestCode(contact) });
    },
    async signIn(contact) {
      const challenge = await requestSignIn(device.deviceContext, {
        contact,
        password: PASSWORD,
        language: 'fr',
      });
      await verifyCode(device.deviceContext, { ...challenge, code: server.inbox.getLatestCode(contact) });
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
  const { user } = await device.signUp(contact, 'Awa Diop');
  await createStore(device.deviceContext, user.id, { ...STORE_SETUP, ...storeSetup, id: randomUUID() });
  await device.openActiveStore();
  await device.sync();
  return Object.assign(device, { contact });
}

/** Signs the account of `firstDevice` in on another device. */
export async function addDevice(firstDevice) {
  const device = await createDevice();
  await device.signIn(firstDevice.contact);
  await device.sync();
  return Object.assign(device, { contact: firstDevice.contact });
}

export async function saveMember(owner, userId, { preset, active = true }) {
  const { storeId } = owner.context;
  const role = (await selectServerRows('roles', storeId)).find((row) => row.preset === preset);
  const serverContext = {
    database: drizzle(server.pool),
    clock: server,
    storeEvents: { publishChange() {} },
  };
  await writeToStore(serverContext, storeId, async (writer) => {
    const base = createBaseRecord(userId, storeId, owner.context.userId, writer.issueTimestamp());
    writer.saveRecord('member', { ...base, userId, displayName: preset, roleId: role.id, active });
  });
}

/** Adds a member with a preset role to the owner's store and returns their synced device. */
export async function addMemberDevice(owner, preset) {
  const device = await createDevice();
  const contact = generateContact();
  const { user } = await device.signUp(contact, preset);
  await saveMember(owner, user.id, { preset });
  await device.signIn(contact);
  await device.sync();
  return Object.assign(device, { contact });
}

/** Pushes from every device, then pulls to every device. */
export async function syncDevices(...devices) {
  for (const device of devices) await device.push();
  for (const device of devices) await device.pull();
}
