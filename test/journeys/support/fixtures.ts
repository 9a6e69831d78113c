import { test as baseTest, expect } from '@playwright/test';

import { createLocators } from './locators';
import { createStore, signIn, signUp } from '../screens/account';
import { inviteCashier, joinStore } from '../screens/team';

export { expect };

export const test = baseTest.extend({
  /** Each call opens a new browser context, which is a device. A console error or a request to another host fails the test. */
  async openDevice({ browser }, provide) {
    const appUrl = process.env.JOURNEY_APP_URL;
    const contexts = [];
    const problems = [];
    await provide(async (contextOptions = {}) => {
      const context = await browser.newContext({ baseURL: appUrl, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (webError) => problems.push(webError.error().stack));
      context.on('console', (message) => {
        const isNetworkFailure = message.text().startsWith('Failed to load resource');
        if (message.type() === 'error' && !isNetworkFailure) problems.push(message.text());
      });
      context.on('request', (request) => {
        if (request.url().startsWith('http') && !request.url().startsWith(appUrl))
          problems.push(request.url());
      });
      const page = await context.newPage();
      await page.goto('/');
      return {
        ...createLocators(page),
        async goOffline() {
          await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
          await context.setOffline(true);
        },
        goOnline: () => context.setOffline(false),
        restartApp: () => page.goto('/'),
      };
    });
    for (const context of contexts) await context.close();
    expect(problems).toEqual([]);
  },

  /** A device on which a new owner has just created their store. */
  async owner({ openDevice }, provide) {
    const device = await openDevice();
    const contact = await signUp(device);
    await createStore(device);
    await provide({ ...device, contact });
  },

  async cashier({ openDevice, owner }, provide) {
    const device = await openDevice();
    await joinStore(device, await inviteCashier(owner));
    await provide(device);
  },

  async secondDevice({ openDevice, owner }, provide) {
    const device = await openDevice();
    await signIn(device, owner.contact);
    await provide(device);
  },
});
