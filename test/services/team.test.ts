import { readdir } from 'node:fs/promises';

import { describe, expect, test } from 'vitest';

import { expenses } from '@/lib/database/schema/expenses';
import { ALL_ROWS } from '@/lib/database/search';
import { pushAndSignOut } from '@/services/account/sign-out';
import { deleteStore, leaveStore } from '@/services/account/stores';
import { createExpense } from '@/services/expenses/expenses';
import { decideRecords, listUndecidedRecords } from '@/services/sales/set-aside';
import { listActivity } from '@/services/store/activity-log';
import { syncInactiveStores } from '@/services/sync/inactive-stores';
import { assignRole, updateRole } from '@/services/team/team';

import {
  addCustomer,
  addProduct,
  getStock,
  getSyncState,
  getTodayFigures,
  listAllSales,
  listUnsynced,
  sellProduct,
} from '../support/shop-actions';
import {
  addDevice,
  addMemberDevice,
  createOwnerDevice,
  deactivateMember,
  getRoleId,
  syncDevices,
} from '../support/test-device';
import { PASSWORD, selectServerRows } from '../support/test-server';

async function createShopWithMember(preset) {
  const owner = await createOwnerDevice();
  const productId = await addProduct(owner);
  await owner.sync();
  const member = await addMemberDevice(owner, preset);
  await owner.sync();
  return { owner, member, productId };
}

describe('a change of role', () => {
  async function changeRole(fromPreset, toPreset) {
    const { owner, member } = await createShopWithMember(fromPreset);
    for (const amount of [100, 200, 300, 400])
      await createExpense(owner.context, { category: 'Transport', amount, date: '2026-03-02', note: null });
    await syncDevices(owner, member);
    const countBefore = await member.context.database.orm.$count(expenses);

    await assignRole(owner.context, member.context.userId, await getRoleId(owner, toPreset));
    await syncDevices(owner, member);

    return [countBefore, await member.context.database.orm.$count(expenses)];
  }

  test('brings a new manager the older expenses', async () => {
    expect(await changeRole('cashier', 'manager')).toEqual([0, 4]);
  });

  test("drops the expenses from a former manager's device", async () => {
    expect(await changeRole('manager', 'cashier')).toEqual([4, 0]);
  });
});

describe("a deactivated cashier's unsynced sale", () => {
  async function setSaleAside() {
    const { owner, member, productId } = await createShopWithMember('cashier');
    const sale = await sellProduct(member, productId, 2);
    await deactivateMember(owner, member);
    await member.push();
    await owner.sync();
    return { owner, productId, sale };
  }

  test('reaches the owner outside every figure', async () => {
    const { owner, productId, sale } = await setSaleAside();

    expect(await listUndecidedRecords(owner.context, null, ALL_ROWS)).toMatchObject([
      { id: sale.id, reason: 'member_deactivated', cashierName: 'cashier' },
    ]);
    expect([(await getTodayFigures(owner)).revenue, await getStock(owner, productId)]).toEqual([0, 10]);
  });

  test('is booked once when two devices accept it', async () => {
    const { owner, productId, sale } = await setSaleAside();
    const second = await addDevice(owner);

    for (const device of [owner, second]) await decideRecords(device.context, [sale.id], 'accepted');
    await syncDevices(owner, second);

    expect([(await getTodayFigures(second)).revenue, await getStock(second, productId)]).toEqual([2360, 8]);
  });

  test('is logged when it is dismissed', async () => {
    const { owner, sale } = await setSaleAside();

    await decideRecords(owner.context, [sale.id], 'dismissed');
    await owner.sync();

    expect(await listAllSales(owner)).toEqual([]);
    expect(
      await listActivity(owner.context, { userId: null, action: 'sale_dismissed' }, ALL_ROWS),
    ).toHaveLength(1);
  });
});

test("a discount above the role's ceiling is refused", async () => {
  const { owner, member, productId } = await createShopWithMember('cashier');
  await updateRole(owner.context, await getRoleId(owner, 'cashier'), { maxDiscountPct: 10 });
  await syncDevices(owner, member);
  const sellWithDiscount = (cartDiscountValue) =>
    sellProduct(member, productId, 1, { cartDiscountType: 'pct', cartDiscountValue });

  await expect(sellWithDiscount(11)).rejects.toMatchObject({ field: 'cartDiscount' });
  await expect(sellWithDiscount(10)).resolves.toMatchObject({ total: 1062 });
});

describe('on a shared phone', () => {
  test("each member's offline sale is booked in their name", async () => {
    const phone = await createOwnerDevice();
    const productId = await addProduct(phone);
    const ownerSale = await sellProduct(phone, productId);
    await addMemberDevice(phone, 'cashier', phone);
    const cashierSale = await sellProduct(phone, productId);

    await phone.sync();

    const rows = await selectServerRows('sales', phone.context.storeId);
    expect(ownerSale.createdBy).not.toBe(cashierSale.createdBy);
    expect(rows.map((row) => row.created_by).sort()).toEqual(
      [ownerSale.createdBy, cashierSale.createdBy].sort(),
    );
  });

  test("a member whose session the server refuses holds up nobody's sales", async () => {
    const { owner, member: phone, productId } = await createShopWithMember('cashier');
    await addCustomer(phone);
    await deactivateMember(owner, phone);
    await phone.signIn(phone.contact);
    await phone.signIn(owner.contact);
    const sale = await sellProduct(phone, productId);

    await phone.sync();

    expect(await getSyncState(phone, sale.id)).toBe('synced');
    expect(await listUnsynced(phone)).toMatchObject([{ kind: 'create_customer', awaitedName: 'cashier' }]);
  });

  test("a cashier reads neither the owner's figures nor the log", async () => {
    const phone = await createOwnerDevice();
    await sellProduct(phone, await addProduct(phone, { costPrice: 700 }));

    await addMemberDevice(phone, 'cashier', phone);

    expect(await getTodayFigures(phone)).toMatchObject({ revenue: 0, cost: 0 });
    await expect(listActivity(phone.context, { userId: null, action: null }, ALL_ROWS)).rejects.toMatchObject(
      { reason: 'permission_denied' },
    );
  });
});

test('a sale left in a store that is no longer open is still pushed', async () => {
  const owner = await createOwnerDevice();
  owner.setOnline(false);
  await sellProduct(owner, await addProduct(owner));
  await leaveStore(owner.context);
  owner.setOnline(true);

  await syncInactiveStores(owner.deviceContext);

  expect(await selectServerRows('sales', owner.context.storeId)).toHaveLength(1);
});

describe('deleting the store erases its file', () => {
  async function listStoreFiles(device) {
    return (await readdir(device.directory)).filter((name) => name.startsWith('store-'));
  }

  test('on a device that is syncing', async () => {
    const { owner, member } = await createShopWithMember('cashier');
    member.startLoop();

    await deleteStore(owner.context, { password: PASSWORD, storeName: 'Boutique Awa' });

    expect(await listStoreFiles(owner)).toEqual([]);
    await expect.poll(() => listStoreFiles(member)).toEqual([]);
  });

  test('on a device that is signed out', async () => {
    const { owner, member } = await createShopWithMember('cashier');
    await pushAndSignOut(member.context);
    await syncInactiveStores(member.deviceContext);
    expect(await listStoreFiles(member)).not.toEqual([]);

    await deleteStore(owner.context, { password: PASSWORD, storeName: 'Boutique Awa' });
    await syncInactiveStores(member.deviceContext);

    expect(await listStoreFiles(member)).toEqual([]);
  });
});
