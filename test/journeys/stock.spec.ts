import { addProduct, expectStock } from './screens/stock';
import { confirmSale, leaveReceipt, openCheckout, sellForCash } from './screens/till';
import { expect, test } from './support/fixtures';

function listNotifications(device) {
  return device.page.evaluate(async () => {
    const notifications = await (await navigator.serviceWorker.ready).getNotifications();
    return notifications.map(({ title, body }) => `${title}: ${body}`);
  });
}

async function enterDeliveryLine(device, quantity) {
  await device.tapButton('Deliveries');
  await device.tapButton('New delivery');
  await device.tapRow('Oil 1 L');
  await device.fillField('Quantity', quantity);
  await device.fillField('Unit cost', 900);
  await device.tapButton('Save');
}

test("check 6: crossing the threshold alerts in the app, and notifies the owner's other device once", async ({
  owner,
  secondDevice,
}) => {
  await secondDevice.page.context().grantPermissions(['notifications']);
  await addProduct(owner, { stock: 6 });
  await expectStock(secondDevice, 'Oil 1 L', 6);
  expect(await listNotifications(secondDevice)).toEqual([]);
  await owner.goOffline();

  await openCheckout(owner, ['Oil 1 L']);
  await confirmSale(owner);
  await owner.expectAlert('Low stock · Oil 1 L');
  await owner.goOnline();
  await secondDevice.expectText('Stock 5');
  await leaveReceipt(owner);
  await sellForCash(owner, ['Oil 1 L']);

  await secondDevice.expectText('Stock 4');
  expect(await listNotifications(secondDevice)).toEqual(['Low stock: Oil 1 L']);
});

test('check 7: a delivery of 20 raises stock from 2 to 22 and is in the activity log', async ({ owner }) => {
  await addProduct(owner, { stock: 2 });
  await owner.goOffline();
  await enterDeliveryLine(owner, 20);
  await owner.tapRow('Choose a supplier');
  await owner.tapButton('New supplier');
  await owner.fillField('Name', 'Port Depot');
  await owner.tapButton('Save');

  await owner.tapButton('Receive');

  await owner.expectText('Received by Awa Diop');
  await owner.restartApp();
  await expectStock(owner, 'Oil 1 L', 22);
  await owner.openTab('Home');
  await owner.tapButton('Activity log');
  await owner.expectText('Delivery received · Port Depot');
});

test('check 8: counting 20 where 22 are expected writes a −2 adjustment', async ({ owner }) => {
  await addProduct(owner, { stock: 22 });
  await owner.goOffline();
  await owner.tapButton('Counts');
  await owner.tapButton('Start a count');
  await owner.tapRow('Oil 1 L');
  await owner.fillField('Counted quantity', 20);
  await owner.tapButton('Save');
  await owner.tapButton('Review');

  await owner.tapButton('Validate the count');

  await owner.getButton('Start a count').waitFor();
  await owner.tapButton('Back');
  await expectStock(owner, 'Oil 1 L', 20);
  await owner.tapRow('Oil 1 L');
  await expect(owner.getButton(/^Stock count/)).toContainText('−2');
});

test('a quantity of 0 is refused at its delivery line', async ({ owner }) => {
  await addProduct(owner);

  await enterDeliveryLine(owner, 0);

  await owner.expectAlert('Must be more than 0.');
});

test('a correction takes a reason and shows in the movements', async ({ owner }) => {
  await addProduct(owner);
  await owner.openTab('Stock');
  await owner.tapRow('Oil 1 L');

  await owner.tapButton('Correct the stock');
  await owner.fillField('Quantity', 3);
  await owner.chooseOption('Breakage');
  await owner.tapButton('Save');

  await expect(owner.page.getByRole('group').filter({ hasText: 'Breakage' })).toContainText('Stock 7');
});

test('deleting a product with history archives it, and it can be restored', async ({ owner }) => {
  await addProduct(owner);
  await owner.openTab('Stock');
  await owner.tapRow('Oil 1 L');
  await owner.tapButton('Delete');
  await owner.confirmDialog('Delete');

  await owner.chooseOption('Archived 1');
  await owner.tapRow('Oil 1 L');
  await owner.tapButton('Restore');
  await owner.tapButton('Back');

  await owner.expectValue('All', '1');
});
