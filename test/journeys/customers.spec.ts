import { addProduct } from './screens/stock';
import { attachNewCustomer, confirmSale, leaveReceipt, openCheckout } from './screens/till';
import { test } from './support/fixtures';

async function sellToNewCustomer(device, price) {
  await addProduct(device, { name: 'Gas', price });
  await device.goOffline();
  await openCheckout(device, ['Gas']);
  await attachNewCustomer(device, 'Fatou Sow');
  await confirmSale(device);
  await leaveReceipt(device);
}

async function redeemAllPoints(device) {
  await openCheckout(device, ['Gas']);
  await device.tapRow('Choose a customer');
  await device.tapRow('Fatou Sow');
  await device.tapRow('Use points');
  await device.tapButton('Apply');
}

test('check 9: selling 5,500 to a customer gives 5 points', async ({ owner }) => {
  await sellToNewCustomer(owner, 5500);

  await owner.tapButton('Customers');
  await owner.tapRow('Fatou Sow');

  await owner.expectValue('Points', '5');
  await owner.expectValue('Total spent', '5,500 F');
});

test('too few points are refused at their field', async ({ owner }) => {
  await sellToNewCustomer(owner, 5500);

  await redeemAllPoints(owner);

  await owner.expectAlert('Not enough points: 5 of the 50 needed.');
});

test('redeemed points lower the amount to pay', async ({ owner }) => {
  await sellToNewCustomer(owner, 60_000);

  await redeemAllPoints(owner);

  await owner.expectValue('To pay', '59,400 F');
});

test("a phone number that is already someone's gets a notice, however it is typed", async ({ owner }) => {
  await owner.tapButton('Customers');
  await owner.tapButton('New customer');
  await owner.fillField('Name', 'Fatou Sow');
  await owner.fillField('Phone', '07 07 12 34 56');
  await owner.tapButton('Save');

  await owner.tapButton('New customer');
  await owner.fillField('Phone', '+225 0707123456');

  await owner.expectText('This number is already Fatou Sow’s.');
});
