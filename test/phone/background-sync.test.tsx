import { registerTaskAsync } from 'expo-background-task';
import {
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from '@/platform/background-task';
import { syncInBackground } from '@/services/sync/background-sync';
import { syncOnce } from '@/services/sync/sync-once';

import { capabilities, getDevice, openSecondDevice, signInToSampleShop } from './support/phone-app';
import { addProduct, countPending, sellProduct } from '../support/shop-actions';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

let phone;
let runTask;

beforeAll(async () => {
  phone = { context: await signInToSampleShop() };
  registerBackgroundTask(async () => syncInBackground(await getDevice(), capabilities));
  runTask = defineTask.mock.calls[0][1];
});

test('the task is registered at the shortest interval', () => {
  expect(registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 15 });
});

test('the task sends pending sales with no screen mounted', async () => {
  await sellProduct(phone, await addProduct(phone, { name: `Thé ${Math.random()}`, stock: 100 }));

  await runTask();

  expect(await countPending(phone)).toBe(0);
});

test("the task shows a notification for another device's crossing", async () => {
  const till = { context: await signInToSampleShop(await openSecondDevice()) };
  await sellProduct(till, await addProduct(till, { name: `Gingembre ${Math.random()}`, stock: 11 }));
  await syncOnce(till.context);

  await runTask();

  expect(scheduleNotificationAsync).toHaveBeenLastCalledWith({
    content: { title: expect.stringContaining('Stock bas'), body: expect.stringContaining('Gingembre') },
    trigger: { channelId: 'low-stock' },
  });
});

test('the Android channel exists before permission is asked', async () => {
  await capabilities.notifications.requestPermission('Stock bas');

  expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});
