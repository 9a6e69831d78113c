import { resolve } from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromium } from '@/dev/chromium';
import { startLocalServer } from '@/dev/local-server';
import type { Person } from '@/dev/node/sign-in';
import { createTemporaryDatabase } from '@/dev/postgres';
import { SAMPLE_OWNER } from '@/dev/sample-shop/accounts';
import { seedSampleShop } from '@/dev/sample-shop/seed';
import { startInbox, type Inbox } from '@/dev/stand-ins/inbox';

export const SHOP_NAMES = ['sample', 'empty', 'extreme'] as const;

type ShopName = (typeof SHOP_NAMES)[number];

type SampleApp = {
  page: Page;
  databaseUrl: string;
  /** As the shop's owner. */
  signIn: () => Promise<void>;
};

const SHOP_SEEDERS: Record<ShopName, (databaseUrl: string) => Promise<void>> = {
  sample: (databaseUrl) => seedSampleShop(databaseUrl, 14),
  empty: (databaseUrl) => seedSampleShop(databaseUrl, 0),
  extreme: (databaseUrl) =>
    seedSampleShop(databaseUrl, 7, { nameSuffix: ' de la Nouvelle Médina Wade-Ndiaye', priceFactor: 37_000 }),
};

/** Resolves once the store's whole history is on the device. */
export async function signInOnPage(page: Page, person: Person, inbox: Inbox): Promise<void> {
  await page.goto('/');
  await page.locator('[autocomplete=username]').fill(person.contact);
  await page.locator('[autocomplete=current-password]').fill(person.password);
  await page.keyboard.press('Enter');
  const codeField = page.locator('[autocomplete=one-time-code]');
  await codeField.waitFor();
  await codeField.fill(inbox.getLatestCode(person.contact));
  await Promise.all([
    page.waitForRequest(/\/sync\/pull.*wait=[1-9]/, { timeout: 0 }),
    page.keyboard.press('Enter'),
  ]);
}

/** Runs `task` on the production web build, served with a shop of its own. */
export async function withSampleApp(
  { locale, shop }: { locale: string; shop: ShopName },
  task: (app: SampleApp) => Promise<void>,
): Promise<void> {
  const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase();
  await SHOP_SEEDERS[shop](databaseUrl);
  const inbox = await startInbox();
  const server = await startLocalServer({ databaseUrl, inbox, webDirectory: resolve('dist/web') });
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const context = await browser.newContext({
      baseURL: server.url,
      locale,
      viewport: { width: 360, height: 720 },
    });
    const page = await context.newPage();
    await task({ page, databaseUrl, signIn: () => signInOnPage(page, SAMPLE_OWNER, inbox) });
  } finally {
    await browser.close();
    await Promise.all([server.close(), inbox.close()]);
    await dropDatabase();
  }
}

export async function openScreen(page: Page, path: string): Promise<void> {
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
  await page.waitForTimeout(500);
}
