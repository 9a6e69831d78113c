import { AxeBuilder } from '@axe-core/playwright';
import { chromium } from '@playwright/test';

import { createStore, PASSWORD, signUp } from './screens/account';
import { addProduct, expectStock } from './screens/stock';
import { confirmSale, openCheckout, sellForCash } from './screens/till';
import { expect, test } from './support/fixtures';
import { createLocators } from './support/locators';

test('production: sign up, sell, reload offline, sell again, reconnect and sync', async ({
  owner,
  secondDevice,
}) => {
  await addProduct(owner);
  await sellForCash(owner, ['Oil 1 L']);
  await owner.goOffline();

  await owner.restartApp();
  await sellForCash(owner, ['Oil 1 L']);
  await owner.goOnline();

  await secondDevice.expectValue('Revenue', '2,360 F');
  await owner.expectText(/^Synced$/);
});

test('a sale that showed its receipt survives the browser being killed outright', async ({
  launchOptions,
  viewport,
}, testInfo) => {
  const baseURL = process.env.JOURNEY_APP_URL;
  async function launchBrowser() {
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...launchOptions,
      viewport,
      baseURL,
      locale: 'en-GB',
    });
    const [page] = context.pages();
    await page.goto('/');
    return { context, ...createLocators(page) };
  }
  const first = await launchBrowser();
  const { processInfo } = await (
    await first.context.browser().newBrowserCDPSession()
  ).send('SystemInfo.getProcessInfo');
  await signUp(first);
  await createStore(first);
  await first.context.setOffline(true);
  await addProduct(first);
  await openCheckout(first, ['Oil 1 L']);
  await confirmSale(first);

  await Promise.allSettled([
    first.context.waitForEvent('close'),
    ...processInfo.map(async ({ id }) => process.kill(id, 'SIGKILL')),
  ]);

  const second = await launchBrowser();
  await second.expectValue('Revenue', '1,180 F');
  await second.context.close();
});

test('after its clock resets offline, the app asks for the date and still sells', async ({ owner }) => {
  await addProduct(owner);
  await owner.goOffline();
  await owner.page.clock.setSystemTime('2010-01-01');
  await owner.restartApp();
  await owner.fillField('Password', PASSWORD);
  await owner.tapButton('Unlock');

  await sellForCash(owner, ['Oil 1 L']);
  await owner.tapRow('What is today’s date?');
  await owner.tapButton('Apply');

  await expect(owner.getText('What is today’s date?')).toHaveCount(0);
  await expectStock(owner, 'Oil 1 L', 9);
});

test('a sale can be made by keyboard, and its screens have no serious accessibility finding', async ({
  owner,
}) => {
  await addProduct(owner);

  for (const name of ['New sale', /^Oil 1 L/, 'Pay', 'Confirm sale', 'Share']) {
    await owner.getButton(name).press('Enter');
    const { violations } = await new AxeBuilder({ page: owner.page }).analyze();
    expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
  }

  await owner.expectText('Share or print');
});
