import { addProduct } from './screens/stock';
import { confirmSale, fillCart } from './screens/till';
import { test } from './support/fixtures';

test('packs: a carton and a piece are sold, and the stock reads in cartons on a second device', async ({
  owner,
  secondDevice,
}) => {
  await owner.goOffline();
  await owner.tapButton('New product');
  await owner.fillField('Product name', 'Cola');
  await owner.fillField('Sale price', 300);
  await owner.fillField('Opening stock', 102);
  await owner.tapButton('Add a carton or bag');
  await owner.chooseOption('carton');
  await owner.fillField('Holds', 24);
  await owner.fillField('Pack price', 6000);
  await owner.tapButton('Apply');
  await owner.tapButton('Save');

  await fillCart(owner, ['Cola']);
  await owner.tapButton('Cola (carton)');
  await owner.tapButton('Pay');
  await confirmSale(owner);
  await owner.goOnline();

  await secondDevice.expectValue('Revenue', '6,300 F');
  await secondDevice.openTab('Stock');
  await secondDevice.expectText('3 cartons + 5');
});

test('loose goods are sold for an exact amount', async ({ owner }) => {
  await addProduct(owner, { name: 'Meat', price: 3500 });
  await fillCart(owner, ['Meat']);

  await owner.tapButton('Quantity of Meat: 1');
  await owner.fillField('Or for an amount', 500);
  await owner.tapButton('Apply');
  await owner.tapButton('Pay');
  await confirmSale(owner);

  await owner.expectValue('0.143 × 3,500 F', '500 F');
});

test('a parked cart is taken up again after another sale and a restart', async ({ owner }) => {
  await addProduct(owner);
  await fillCart(owner, ['Oil 1 L', 'Oil 1 L']);
  await owner.tapButton(/^Cart/);
  await owner.tapButton('Park');
  await owner.tapButton('Free amount');
  await owner.fillField('Amount', 250);
  await owner.tapButton('Add');
  await owner.tapButton('Pay');
  await confirmSale(owner);
  await owner.expectValue('Total', '250 F');
  await owner.restartApp();

  await owner.tapButton('New sale');
  await owner.tapButton('1 parked cart');
  await owner.tapRow('2 × Oil 1 L');

  await owner.tapButton('Pay');
  await owner.expectValue('Total', '2,360 F');
});
