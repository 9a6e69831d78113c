import { createStore, signUp } from './screens/account';
import { getSaleRows, openNotSynced } from './screens/sales';
import { addProduct, expectStock } from './screens/stock';
import { confirmSale, fillCart, leaveReceipt, openCheckout, sellForCash } from './screens/till';
import { expect, test } from './support/fixtures';
import { createLocators } from './support/locators';

test('check 1: a new store with VAT 18% shows the empty state and zero figures', async ({ openDevice }) => {
  const device = await openDevice();
  await signUp(device);
  await expect(device.getField('VAT rate')).toHaveValue('18');

  await createStore(device);

  await device.expectText('No sales yet – record your first sale');
  await device.expectValue('Revenue', '0 F');
  await device.expectValue('Sales', '0');
  await device.expectValue('Average basket', '0 F');
});

test('check 2: selling 2 offline gives a receipt, lowers the stock and lists the sale as not synced', async ({
  owner,
}) => {
  await addProduct(owner, { name: 'Oil 1 L', price: '1,180', stock: 10 });
  await owner.goOffline();

  await openCheckout(owner, ['Oil 1 L', 'Oil 1 L']);
  await confirmSale(owner);

  await owner.expectValue('Total', '2,360 F');
  await owner.expectValue('Incl. VAT 18%', '360 F');
  await leaveReceipt(owner);
  await expectStock(owner, 'Oil 1 L', 8);
  await openNotSynced(owner);
  await expect(getSaleRows(owner)).toContainText(['2,360']);
});

test('check 3: on reconnecting the badge clears and an untouched second device shows stock 8', async ({
  owner,
  secondDevice,
}) => {
  await addProduct(owner);
  await expectStock(secondDevice, 'Oil 1 L', 10);
  await owner.goOffline();
  await sellForCash(owner, ['Oil 1 L', 'Oil 1 L']);
  await expect(owner.getButton('1 pending')).toBeVisible();

  await owner.goOnline();

  await expect(owner.getButton('Synced')).toBeVisible();
  await secondDevice.expectText('Stock 8');
  await secondDevice.openTab('Sales');
  await expect(getSaleRows(secondDevice)).toContainText(['2,360']);
});

test('restarting offline keeps the sale', async ({ owner }) => {
  await addProduct(owner);
  await owner.goOffline();
  await sellForCash(owner, ['Oil 1 L']);

  await owner.restartApp();

  await owner.expectValue('Revenue', '1,180 F');
  await expectStock(owner, 'Oil 1 L', 9);
});

test('restarting keeps the cart', async ({ owner }) => {
  await addProduct(owner);
  await openCheckout(owner, ['Oil 1 L', 'Oil 1 L']);
  await owner.expectValue('To pay', '2,360 F');

  await owner.restartApp();

  await openCheckout(owner, []);
  await owner.expectValue('To pay', '2,360 F');
});

test('tapping Confirm twice saves one sale', async ({ owner }) => {
  await addProduct(owner);
  await openCheckout(owner, ['Oil 1 L']);

  await owner.getButton('Confirm sale').dblclick();

  await leaveReceipt(owner);
  await owner.expectValue('Sales', '1');
});

test('a price edited while the product is in the cart applies to the cart', async ({ owner }) => {
  await addProduct(owner);
  await fillCart(owner, ['Oil 1 L']);
  await owner.tapButton('Back');
  await owner.openTab('Stock');
  await owner.tapRow('Oil 1 L');
  await owner.tapButton('Edit');

  await owner.fillField('Sale price', '1 250');
  await owner.tapButton('Save');
  await owner.expectValue('Sale price', '1,250 F');
  await owner.tapButton('Back');

  await openCheckout(owner, []);
  await owner.expectValue('To pay', '1,250 F');
});

test('sales made in two tabs of one browser are both kept', async ({ owner }) => {
  await addProduct(owner);
  const secondTab = createLocators(await owner.page.context().newPage());
  await secondTab.page.goto('/');

  await Promise.all([sellForCash(owner, ['Oil 1 L']), sellForCash(secondTab, ['Oil 1 L', 'Oil 1 L'])]);

  await expectStock(owner, 'Oil 1 L', 7);
  await expectStock(secondTab, 'Oil 1 L', 7);
});

test("a product's name is not in the browser's stored bytes", async ({ owner }) => {
  await addProduct(owner, { name: 'Savon de Marseille' });

  const storedText = await owner.page.evaluate(async () => {
    const handles = await Array.fromAsync((await navigator.storage.getDirectory()).values());
    const files = await Promise.all(
      handles.filter(({ kind }) => kind === 'file').map((handle) => handle.getFile()),
    );
    return new Blob(files).text();
  });

  expect(storedText.length).toBeGreaterThan(100_000);
  expect(/Savon de Marseille|SQLite format/.test(storedText)).toBe(false);
});
