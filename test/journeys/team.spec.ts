import { randomInt } from 'node:crypto';

import { PASSWORD } from './screens/account';
import { getSaleRows, openSale } from './screens/sales';
import { addProduct, expectStock } from './screens/stock';
import { inviteCashier, joinStore } from './screens/team';
import { sellForCash } from './screens/till';
import { expect, test } from './support/fixtures';

test('invite: a cashier invited by phone number joins and makes a first sale', async ({
  owner,
  openDevice,
}) => {
  const digits = randomInt(10_000_000, 99_999_999);
  await addProduct(owner);
  const cashier = await openDevice();

  await joinStore(cashier, await inviteCashier(owner, `+22507${digits}`, `07 ${digits}`));
  await sellForCash(cashier, ['Oil 1 L']);

  await owner.openTab('Sales');
  await expect(getSaleRows(owner)).toContainText('Binta Kane');
});

test('check 10: a cashier can neither open Team nor void a sale', async ({ owner, cashier }) => {
  await addProduct(owner);
  await sellForCash(cashier, ['Oil 1 L']);
  await expect(cashier.getButton('Team')).toBeHidden();

  await openSale(cashier);
  await expect(cashier.getButton('Receipt')).toBeVisible();
  await expect(cashier.page.getByRole('button', { name: /Void/ })).toBeHidden();

  await cashier.page.goto('/team');
  await cashier.expectText('Hello Binta');
  await expect(cashier.getButton('Invite someone')).toBeHidden();
});

test('a deactivated cashier is signed out, and the owner accepts their last sale', async ({
  owner,
  cashier,
}) => {
  await addProduct(owner);
  await expectStock(cashier, 'Oil 1 L', 10);
  await cashier.goOffline();
  await sellForCash(cashier, ['Oil 1 L']);
  await owner.tapButton('Team');
  await owner.tapRow('Binta Kane');
  await owner.tapButton('Deactivate');
  await owner.confirmDialog('Deactivate');
  await owner.expectText('Deactivated');
  await owner.restartApp();
  await owner.expectText(/^Synced$/);

  await cashier.goOnline();
  await cashier.expectText('Your access to this store was removed');
  await owner.tapRow('1 sale set aside');
  await owner.tapButton('Accept');

  await owner.tapButton('Back');
  await expectStock(owner, 'Oil 1 L', 9);
});

test('an owner creates a second store and switches back to the first', async ({ owner }) => {
  await addProduct(owner);
  await owner.openTab('Me');
  await owner.tapRow('Switch store');
  await owner.tapButton('Create another store');
  await owner.fillField('Store name', 'Depot');
  await owner.tapButton('Create store');
  await owner.openTab('Stock');
  await expect(owner.getText('Oil 1 L')).toBeHidden();
  await owner.goOffline();

  await owner.openTab('Me');
  await owner.tapRow('Switch store');
  await owner.tapRow('Boutique Awa');

  await expectStock(owner, 'Oil 1 L', 10);
});

test('deleting the store erases it from another device too', async ({ owner, secondDevice }) => {
  await owner.openTab('Me');
  await owner.tapRow('Delete the store');
  await owner.fillField('Store name', 'Boutique Awa');
  await owner.fillField('Your password', PASSWORD);

  await owner.tapButton('Delete');

  for (const device of [owner, secondDevice]) await device.expectText('its data was erased from this phone');
});
