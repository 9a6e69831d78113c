import { openSale } from './screens/sales';
import { addProduct, expectStock } from './screens/stock';
import { attachNewCustomer, confirmSale, leaveReceipt, openCheckout, sellForCash } from './screens/till';
import { expect, test } from './support/fixtures';

async function openAccount(device) {
  await device.openTab('Home');
  await device.tapRow('Who owes me');
  await device.tapRow('Fatou Sow');
}

test('credit: a sale partly on credit and its repayment reach a second device', async ({
  owner,
  secondDevice,
}) => {
  await addProduct(owner, { price: 6000 });
  await owner.goOffline();
  await openCheckout(owner, ['Oil 1 L']);
  await attachNewCustomer(owner, 'Fatou Sow');
  await owner.chooseOption('On account');
  await owner.fillField('Paid now in cash', 1000);
  await confirmSale(owner);
  await leaveReceipt(owner);

  await openAccount(owner);
  await owner.expectValue('Owes', '5,000 F');
  await owner.tapButton('Take a repayment');
  await owner.fillField('Amount', 2000);
  await owner.tapButton('Save');
  await expect(owner.getButton('Share')).toBeVisible();
  await owner.goOnline();

  await secondDevice.expectValue('Revenue', '6,000 F');
  await openAccount(secondDevice);
  await secondDevice.expectValue('Owes', '3,000 F');
  await secondDevice.tapButton('Remind');
  await secondDevice.expectText('Your balance at Boutique Awa is 3,000 F');
});

test('split: a sale paid by Wave and in cash is totalled by wallet on a second device', async ({
  owner,
  secondDevice,
}) => {
  await addProduct(owner, { price: 4500 });
  await owner.goOffline();
  await openCheckout(owner, ['Oil 1 L']);

  await owner.tapButton('Split the payment');
  await owner.fillField('Amount', 3000);
  await owner.chooseOption('Mobile money');
  await owner.chooseOption('Wave');
  await owner.fillField('Reference', 'TX42');
  await owner.tapButton('Add');
  await owner.chooseOption('2,000 F');
  await confirmSale(owner);
  await owner.expectValue('Wave · TX42', '3,000 F');
  await owner.expectValue('Change', '500 F');
  await owner.goOnline();

  await secondDevice.openTab('Reports');
  await expect(secondDevice.getText(/^Wave$/).locator('..')).toContainText('3,000 F');
});

test('return: one of two pieces goes back to stock and comes off the revenue', async ({
  owner,
  secondDevice,
}) => {
  await addProduct(owner);
  await owner.goOffline();
  await sellForCash(owner, ['Oil 1 L', 'Oil 1 L']);
  await openSale(owner);

  await owner.tapButton('Return goods');
  await owner.tapButton('One more: Oil 1 L');
  await owner.tapButton('Continue');
  await owner.confirmDialog('Refund');
  await expect(owner.getButton('Share')).toBeVisible();
  await owner.goOnline();

  await secondDevice.expectValue('Revenue', '1,180 F');
  await expectStock(secondDevice, 'Oil 1 L', 9);
});

test('cash-up: a cashier counts before seeing the expected sum, and the owner sees what is missing', async ({
  owner,
  cashier,
}) => {
  await addProduct(owner);
  await expectStock(cashier, 'Oil 1 L', 10);
  await cashier.goOffline();
  await cashier.openTab('Home');
  await cashier.tapButton('Cash-up');
  await cashier.tapButton('Open the till');
  await cashier.fillField('Float', 5000);
  await cashier.tapButton('Save');
  await cashier.expectText('The till is open');
  await cashier.tapButton('Back');
  await sellForCash(cashier, ['Oil 1 L']);

  await cashier.tapButton('Cash-up');
  await cashier.tapButton('Count and close');
  await expect(cashier.getText('6,180')).toBeHidden();
  await cashier.fillField('Cash counted', 6000);
  await cashier.tapButton('Close the till');
  await cashier.expectValue('Expected', '6,180 F');
  await cashier.goOnline();

  await owner.tapButton('Cash-up');
  await owner.expectText('Missing 180 F');
});
