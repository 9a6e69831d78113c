import { enterCode, signIn, submitSignUp } from './screens/account';
import { addProduct, expectStock } from './screens/stock';
import { sellForCash } from './screens/till';
import { expect, test } from './support/fixtures';

test("the first screen follows the phone's language and can be switched", async ({ openDevice }) => {
  const device = await openDevice({ locale: 'fr-SN' });
  await device.expectText('Bienvenue');

  await device.tapButton('English');

  await device.expectText('Welcome');
});

test('offline with no session, the app says to connect once', async ({ openDevice }) => {
  const device = await openDevice();

  await device.goOffline();

  await device.expectText('Connect once to sign in');
});

test('the code can still be entered after the app was killed', async ({ openDevice }) => {
  const device = await openDevice();
  const contact = await submitSignUp(device);
  await device.expectText('Enter the code');

  await device.restartApp();
  await enterCode(device, contact);

  await device.expectText('Recovery code');
});

test('a sale left on the phone at an offline sign-out is announced, and syncs at the next sign-in', async ({
  owner,
  secondDevice,
}) => {
  await addProduct(owner);
  await expectStock(secondDevice, 'Oil 1 L', 10);
  await owner.goOffline();
  await sellForCash(owner, ['Oil 1 L']);
  await owner.openTab('Me');
  await owner.tapButton('Sign out');
  await owner.confirmDialog('Sign out');
  await owner.expectText('1 record on this phone is not synced yet');

  await owner.goOnline();
  await signIn(owner, owner.contact);

  await secondDevice.expectText('Stock 9');
});

test('a refused form says why at the field and focuses it', async ({ owner }) => {
  await addProduct(owner, { name: 'Café' });
  await owner.tapButton('New product');
  await owner.fillField('Product name', 'cafe');
  await owner.fillField('Sale price', 500);

  await owner.tapButton('Save');

  await owner.expectAlert('“Café” already exists.');
  await expect(owner.getField('Product name')).toBeFocused();
});

test('leaving a changed form asks first', async ({ owner }) => {
  await owner.tapButton('New product');
  await owner.fillField('Product name', 'Sugar');

  await owner.tapButton('Back');
  await owner.tapButton('Stay');

  await expect(owner.getField('Product name')).toHaveValue('Sugar');
});

test("a national number gets the prefix of the phone's time zone", async ({ openDevice }) => {
  const device = await openDevice({ timezoneId: 'Africa/Bamako' });

  await device.fillField('Phone or e-mail', '76 12 34 56');

  await expect(device.getButton('+223')).toBeVisible();
});
