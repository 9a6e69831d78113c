import { expect, test } from 'vitest';

import { ALL_ROWS } from '@/lib/database/search';
import { updateProduct } from '@/services/products/product-commands';
import { listActivity } from '@/services/store/activity-log';

import {
  addProduct,
  countProduct,
  deliverProduct,
  sellProduct,
  voidWithReason,
} from '../support/shop-actions';
import { addMemberDevice, createOwnerDevice, syncDevices } from '../support/test-device';

async function createManagerActivity() {
  const owner = await createOwnerDevice();
  const productId = await addProduct(owner);
  await owner.sync();
  const manager = await addMemberDevice(owner, 'manager');
  await voidWithReason(manager, (await sellProduct(manager, productId)).id);
  await updateProduct(manager.context, productId, { salePrice: 1250 });
  await deliverProduct(manager, productId, 20);
  await countProduct(manager, productId, 28);
  await syncDevices(manager, owner);
  return { owner, manager };
}

test("the owner's log lists what a member did, newest first", async () => {
  const { owner, manager } = await createManagerActivity();

  const entries = await listActivity(
    owner.context,
    { userId: manager.context.userId, action: null },
    { offset: 0, limit: 5 },
  );

  expect(entries.map((entry) => entry.action)).toEqual([
    'count_validated',
    'delivery_received',
    'price_changed',
    'sale_voided',
    'sale_completed',
  ]);
});

test('the log filters by action', async () => {
  const { owner } = await createManagerActivity();

  const entries = await listActivity(owner.context, { userId: null, action: 'price_changed' }, ALL_ROWS);

  expect(entries).toMatchObject([
    { summary: 'Huile 1 L', oldValue: 1180, newValue: 1250, userName: 'manager' },
  ]);
});
