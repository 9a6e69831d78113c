import { enterCode, PASSWORD } from './screens/account';
import { getSaleRows } from './screens/sales';
import { addProduct } from './screens/stock';
import { choosePin, inviteCashier, joinStore, lockApp, openSecurity } from './screens/team';
import { fillCart, sellForCash } from './screens/till';
import { expect, test } from './support/fixtures';

/** Gives the browser a fingerprint reader. The returned function sets whether its prompt succeeds. */
async function addFingerprintReader({ page }) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true },
  });
  return (isUserVerified) => session.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
}

async function spendMinutesInBackground({ page }, minuteCount) {
  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await setVisibility('hidden');
  await page.clock.setSystemTime(Date.now() + minuteCount * 60_000);
  await setVisibility('visible');
}

async function enableBiometrics(device) {
  const setPromptResult = await addFingerprintReader(device);
  await openSecurity(device);
  const toggle = device.page.getByRole('switch', { name: 'Fingerprint or face' });
  await toggle.click();
  await expect(toggle).toBeChecked();
  await device.tapButton('Back');
  return setPromptResult;
}

test('check 12: after 6 minutes away, cancelling the biometric prompt leads to the password', async ({
  owner,
}) => {
  const setPromptResult = await enableBiometrics(owner);
  await addProduct(owner);
  await fillCart(owner, ['Oil 1 L']);
  await owner.goOffline();
  await setPromptResult(false);

  await spendMinutesInBackground(owner, 6);

  await expect(owner.getButton('Use fingerprint or face')).toBeVisible();
  await expect(owner.getText('Oil 1 L')).toBeHidden();
  await owner.fillField('Password', PASSWORD);
  await owner.tapButton('Unlock');
  await owner.tapButton('Pay');
  await owner.expectText('1 × Oil 1 L');
});

test('a recognized fingerprint unlocks the app', async ({ owner }) => {
  const setPromptResult = await enableBiometrics(owner);
  await setPromptResult(false);
  await lockApp(owner);
  await expect(owner.getField('Password')).toBeVisible();

  await setPromptResult(true);
  await owner.tapButton('Use fingerprint or face');

  await owner.expectText('Switch store');
});

test('members share a phone by PIN, offline, and each sale carries the right name', async ({
  owner: phone,
}) => {
  await addProduct(phone);
  const code = await inviteCashier(phone);
  await choosePin(phone, '482916');
  await lockApp(phone);
  await phone.tapButton('Someone else, or forgotten password');
  await joinStore(phone, code);
  await phone.goOffline();
  await sellForCash(phone, ['Oil 1 L']);

  await lockApp(phone);
  await phone.chooseOption('Awa Diop');
  await phone.fillField('PIN', '482916');
  await sellForCash(phone, ['Oil 1 L']);

  await phone.openTab('Sales');
  await expect(getSaleRows(phone)).toContainText(['Awa Diop', 'Binta Kane']);
  await phone.openTab('Home');
  await phone.tapButton('Team');
  await phone.expectText('A PIN is not enough');
});

test('a forgotten password is reset with the recovery code', async ({ owner, openDevice }) => {
  await openSecurity(owner);
  await owner.tapRow('New recovery code');
  await owner.fillField('Your password', PASSWORD);
  await owner.tapButton('Continue');
  const recoveryCode = await owner.getText(/^\w{4}(-\w{4})+$/).textContent();
  const device = await openDevice();

  await device.tapButton('Forgot your password?');
  await device.fillField('Recovery code', recoveryCode);
  await device.fillField('Phone or e-mail', owner.contact);
  await device.fillField('New password', 'papaye-mûre-42');
  await device.tapButton('Get my code');
  await enterCode(device, owner.contact);
  await device.tapButton('It is written down');

  await device.expectText('Hello Awa');
});
