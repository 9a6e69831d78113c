import { fillShop } from '@/dev/large-shop';
import { signInToStore } from '@/dev/node/sign-in';
import { openTemporaryDevice } from '@/dev/node/temporary-device';

import { PASSWORD, readLatestCode } from './screens/account';
import { openSale } from './screens/sales';
import { addProduct, expectStock } from './screens/stock';
import { confirmSale, fillCart, openCheckout, sellForCash, submitCartDiscount } from './screens/till';
import { expect, test } from './support/fixtures';

test('check 4: 10% off 10,000 leaves 9,000, and 120% is rejected', async ({ owner }) => {
  await addProduct(owner, { name: 'Rice 25 kg', price: 10_000 });
  await owner.goOffline();
  await openCheckout(owner, ['Rice 25 kg']);

  await submitCartDiscount(owner, 'Percent', 10);
  await owner.expectValue('To pay', '9,000 F');
  await submitCartDiscount(owner, 'Percent', 120);

  await owner.expectAlert('Must be between 0 and 100.');
  await owner.tapButton('Cancel');
  await owner.expectValue('To pay', '9,000 F');
});

test('check 5: after VAT changes to 10%, new sales use 10% and the past sale still shows 18%', async ({
  owner,
}) => {
  await addProduct(owner);
  await owner.goOffline();
  await sellForCash(owner, ['Oil 1 L']);
  await owner.openTab('Me');
  await owner.tapRow('Store');

  await owner.fillField('VAT rate', 10);
  await owner.tapButton('Save');

  await sellForCash(owner, ['Oil 1 L']);
  await openSale(owner, 2);
  await owner.expectValue('Incl. VAT 10%', '107 F');
  await owner.tapButton('Back');
  await openSale(owner, 1);
  await owner.expectValue('Incl. VAT 18%', '180 F');
});

test('a discount above the subtotal is refused at its field', async ({ owner }) => {
  await addProduct(owner);
  await openCheckout(owner, ['Oil 1 L']);

  await submitCartDiscount(owner, 'Amount', 2000);

  await owner.expectAlert('The discount is more than the subtotal of 1,180');
});

test('too little cash is refused at its field, and a banknote then gives the change', async ({ owner }) => {
  await addProduct(owner);
  await openCheckout(owner, ['Oil 1 L']);
  await owner.fillField('Cash received', 1000);
  await owner.tapButton('Confirm sale');
  await owner.expectAlert('Less than the total');

  await owner.chooseOption('5,000 F');
  await confirmSale(owner);

  await owner.expectValue('Change due', '3,820 F');
});

test('in French, quantity 1,5 at 2 000 with a line discount of 500 comes to 2 500 by mobile money', async ({
  owner,
}) => {
  await addProduct(owner, { name: 'Viande', price: '2 000' });
  await owner.openTab('Me');
  await owner.chooseOption('Français');
  await owner.openTab('Accueil');
  await owner.tapButton('Nouvelle vente');
  await owner.tapRow('Viande');

  await owner.tapButton(/^Quantité de Viande/);
  await owner.fillField('Quantité', '1,5');
  await owner.fillField('Remise', 500);
  await owner.tapButton('Appliquer');
  await owner.tapButton('Encaisser');
  await owner.chooseOption('Mobile money');
  await owner.tapButton('Valider la vente');

  await owner.expectValue('1,5 × 2 000 F', '3 000 F');
  await owner.expectValue('Mobile money', '2 500 F');
});

test('a removed line comes back with Undo', async ({ owner }) => {
  await addProduct(owner);
  await fillCart(owner, ['Oil 1 L']);
  await owner.tapButton('One less: Oil 1 L');
  await expect(owner.getButton('Pay')).toBeDisabled();

  await owner.tapButton('Undo');

  await owner.expectValue('Cart 1 product', '1,180 F');
});

test('voiding a sale with a reason restores the stock', async ({ owner }) => {
  await addProduct(owner);
  await owner.goOffline();
  await sellForCash(owner, ['Oil 1 L']);
  await openSale(owner);

  await owner.tapButton('Void sale');
  await owner.chooseOption('Goods returned');
  await owner.tapButton('Void sale');

  await owner.expectText('Reason: Goods returned');
  await owner.tapButton('Back');
  await expectStock(owner, 'Oil 1 L', 10);
});

test('the till loads no more products while it is hidden behind the payment', async ({ owner }) => {
  const till = await openTemporaryDevice(process.env.JOURNEY_APP_URL);
  const context = await signInToStore(till, { contact: owner.contact, password: PASSWORD }, readLatestCode);
  await fillShop(context, { productCount: 160, customerCount: 0, saleCount: 0, dayCount: 0 });
  await till.dispose();
  await owner.page.goto('/sales/create');
  await owner.page
    .getByRole('button', { name: /Stock \d/ })
    .first()
    .click();

  await owner.tapButton('Pay');
  await owner.getButton('Confirm sale').click({ trial: true });
  await owner.page.waitForTimeout(1500);

  expect(await owner.page.getByText(/^Stock \d/).count()).toBeLessThanOrEqual(60);
});

test('a field that is refused after Enter keeps the focus', async ({ owner }) => {
  await owner.tapButton('New sale');
  await owner.tapButton('Free amount');
  await expect(owner.getField('Amount')).toBeFocused();

  await owner.page.keyboard.press('Enter');
  await owner.page.getByRole('alert').waitFor();
  await owner.page.keyboard.type('500', { delay: 50 });

  await expect(owner.getField('Amount')).toHaveValue('500');
});
