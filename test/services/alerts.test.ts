import { expect, onTestFinished, test } from 'vitest';

import { createRelayGateway } from '@/dev/stand-ins/push-gateway';
import { ALL_ROWS } from '@/lib/database/search';
import { createI18n } from '@/lib/i18n';
import { startAlertAnnouncer } from '@/services/alerts/alert-announcer';
import { listAlerts } from '@/services/alerts/alert-queries';

import { addProduct, deliverProduct, sellProduct } from '../support/shop-actions';
import { addDevice, addMemberDevice, createOwnerDevice, syncDevices } from '../support/test-device';
import { selectServerRows, server } from '../support/test-server';

/** Starts the device's announcer and returns the list that receives what it shows. */
async function collectAnnouncements(device, { hasPermission = true, hasGateway = false } = {}) {
  const announcements = [];
  const notifications = {
    hasPermission: async () => hasPermission,
    showNotification: async ({ body }) => void announcements.push(`notification: ${body}`),
  };
  const stopAnnouncer = startAlertAnnouncer(device.context, {
    notifications,
    pushGateway: hasGateway
      ? createRelayGateway(server.pushRelay.url, { ...device.context, notifications })
      : undefined,
    t: createI18n('fr').t,
    showInApp: ({ body }) => announcements.push(`app: ${body}`),
  });
  onTestFinished(stopAnnouncer);
  await device.pull();
  return announcements;
}

/** The default threshold is 5. */
async function createShopWithRice(stock) {
  const till = await createOwnerDevice();
  const productId = await addProduct(till, { name: 'Riz', stock });
  await till.sync();
  return { till, other: await addDevice(till), productId };
}

/** The second round gives a duplicate announcement its chance to appear. */
async function syncTwice(...devices) {
  await syncDevices(...devices);
  await syncDevices(...devices);
}

async function countAlerts(device) {
  return (await listAlerts(device.context, null, ALL_ROWS)).length;
}

async function waitForPushTokens(device, tokenCount) {
  const countTokens = async () =>
    (await selectServerRows('session_devices', device.context.storeId)).filter((row) => row.push_token)
      .length;
  await expect.poll(countTokens).toBe(tokenCount);
}

test('the selling device alerts at once offline, and not again after further sales or sync', async () => {
  const { till, productId } = await createShopWithRice(6);
  const announcements = await collectAnnouncements(till);

  await sellProduct(till, productId);
  await expect.poll(() => announcements).toEqual(['app: Riz']);
  await sellProduct(till, productId);
  await syncTwice(till);

  expect(announcements).toEqual(['app: Riz']);
  expect(await countAlerts(till)).toBe(1);
});

test('restocking and selling down again within one push is a new crossing', async () => {
  const { till, other, productId } = await createShopWithRice(6);
  await sellProduct(till, productId);
  await till.sync();
  await deliverProduct(till, productId, 10);
  await sellProduct(till, productId, 12);

  await syncDevices(till, other);

  expect(await listAlerts(other.context, null, ALL_ROWS)).toMatchObject([
    { isOpen: true },
    { isOpen: false },
  ]);
});

test('two tills that cross the threshold only together alert once', async () => {
  const { till, other, productId } = await createShopWithRice(7);
  const announcements = await collectAnnouncements(till);
  await sellProduct(till, productId);
  await sellProduct(other, productId);

  await syncTwice(till, other);

  expect(announcements).toEqual(['notification: Riz']);
  expect([await countAlerts(till), await countAlerts(other)]).toEqual([1, 1]);
});

test("the push reaches the owner's other device before any pull, and the pull does not repeat it", async () => {
  const { till, other, productId } = await createShopWithRice(6);
  const announcements = await collectAnnouncements(other, { hasGateway: true });
  await waitForPushTokens(other, 1);

  await sellProduct(till, productId);
  await till.push();

  await expect.poll(() => announcements).toEqual(['notification: Riz']);
  await syncTwice(other);
  expect(announcements).toHaveLength(1);
});

test("a manager hears of another till's crossing and a cashier does not", async () => {
  const { till, productId } = await createShopWithRice(6);
  const [manager, cashier] = [await addMemberDevice(till, 'manager'), await addMemberDevice(till, 'cashier')];
  const managerAnnouncements = await collectAnnouncements(manager, { hasGateway: true });
  const cashierAnnouncements = await collectAnnouncements(cashier, { hasGateway: true });
  await waitForPushTokens(till, 2);

  await sellProduct(till, productId);
  await syncTwice(till, manager, cashier);

  expect([managerAnnouncements, cashierAnnouncements]).toEqual([['notification: Riz'], []]);
});

test('with notifications denied, the alert stays in the app', async () => {
  const { till, other, productId } = await createShopWithRice(6);
  const announcements = await collectAnnouncements(other, { hasPermission: false, hasGateway: true });

  await sellProduct(till, productId);
  await syncTwice(till, other);

  expect(announcements).toEqual(['app: Riz']);
});

test('several crossings at once make one message', async () => {
  const { till, other, productId } = await createShopWithRice(6);
  const announcements = await collectAnnouncements(other);
  await sellProduct(till, productId);
  await sellProduct(till, await addProduct(till, { name: 'Mil', stock: 6 }));

  await syncTwice(till, other);

  expect(announcements).toEqual([expect.stringMatching(/Riz, Mil|Mil, Riz/)]);
});
