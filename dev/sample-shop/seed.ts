import { drizzle } from 'drizzle-orm/node-postgres';

import { startLocalServer } from '@/dev/local-server';
import { joinStore, signUpWithStore, type Person } from '@/dev/node/sign-in';
import { openTemporaryDevice } from '@/dev/node/temporary-device';
import { SAMPLE_OWNER, SAMPLE_STAFF } from '@/dev/sample-shop/accounts';
import {
  closeDay,
  createCatalogue,
  returnFirstLine,
  sellRandomCart,
  type Catalogue,
  type Exaggeration,
} from '@/dev/sample-shop/trade';
import { runWeeklyTasks } from '@/dev/sample-shop/weekly-tasks';
import { createSeededRandom } from '@/dev/seeded-random';
import { startInbox } from '@/dev/stand-ins/inbox';
import { COUNTRIES } from '@/domain/countries';
import type { StoreSetup } from '@/domain/records/store';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { findUserByContact } from '@/server/auth/users';
import { pushAndSignOut } from '@/services/account/sign-out';
import { openShift } from '@/services/cash/cash-up';
import type { StoreContext } from '@/services/context';
import { voidSale } from '@/services/sales/void-sale';
import { updateStore } from '@/services/store/store-settings';
import { syncOnce } from '@/services/sync/sync-once';

export const SAMPLE_STORE: StoreSetup = {
  name: 'Boutique Awa',
  country: 'SN',
  ...COUNTRIES.SN,
  defaultLowStock: 10,
};

async function recordTrade(
  owner: StoreContext,
  staff: StoreContext[],
  catalogue: Catalogue,
  firstDayMs: number,
  setTime: (timeMs: number) => void,
): Promise<void> {
  const random = createSeededRandom(1);
  for (let dayMs = firstDayMs; dayMs <= Date.now(); dayMs += DAY_MS) {
    setTime(Math.min(dayMs + 6 * HOUR_MS, Date.now()));
    await openShift(owner, 10_000);
    const closingMs = Math.min(dayMs + 21 * HOUR_MS, Date.now());
    for (let timeMs = dayMs + 7 * HOUR_MS; timeMs < closingMs; timeMs += random.drawInteger(5, 65) * 60_000) {
      setTime(timeMs);
      const shiftIndex = Math.floor((timeMs - dayMs - 7 * HOUR_MS) / (5 * HOUR_MS));
      const saleId = await sellRandomCart(staff[shiftIndex] ?? owner, catalogue, random);
      if (random.drawBoolean(0.01)) {
        await voidSale(owner, { saleId, reason: 'Erreur de saisie', backdatedProductIds: [] });
      } else if (timeMs === firstDayMs + 7 * HOUR_MS || random.drawBoolean(0.005))
        await returnFirstLine(owner, saleId);
    }
    if ((dayMs - firstDayMs) % (7 * DAY_MS) === 5 * DAY_MS) await runWeeklyTasks(owner, catalogue, random);
    await closeDay(owner, random);
    await syncOnce(owner);
  }
}

export async function hasSampleShop(databaseUrl: string): Promise<boolean> {
  const database = drizzle(databaseUrl);
  const owner = await findUserByContact(database, SAMPLE_OWNER.contact);
  await database.$client.end();
  return owner !== null;
}

/**
 * Replays `dayCount` days of trade on a shared phone, against a server whose clock starts in the past.
 * With no days, the shop stays empty.
 */
export async function seedSampleShop(
  databaseUrl: string,
  dayCount = 60,
  exaggeration: Exaggeration = { nameSuffix: '', priceFactor: 1 },
): Promise<void> {
  const { nameSuffix } = exaggeration;
  const lengthenName = <Named extends Person>(person: Named): Named => ({
    ...person,
    displayName: person.displayName + nameSuffix,
  });
  const firstDayMs = (Math.floor(Date.now() / DAY_MS) - dayCount) * DAY_MS;
  let currentTimeMs = firstDayMs;
  const clock = { getTimeMs: () => currentTimeMs };
  const inbox = await startInbox();
  const server = await startLocalServer({ databaseUrl, inbox, clock });
  const device = await openTemporaryDevice(server.url, { clock, deviceName: 'Caisse' });
  try {
    const owner = await signUpWithStore(
      device,
      lengthenName(SAMPLE_OWNER),
      { ...SAMPLE_STORE, name: SAMPLE_STORE.name + nameSuffix },
      inbox.getLatestCode,
    );
    await updateStore(owner, owner.storeId, { address: 'Médina, Dakar', phone: '77 000 00 00' });
    const staff: StoreContext[] = [];
    for (const person of SAMPLE_STAFF)
      staff.push(await joinStore(device, lengthenName(person), owner, inbox.getLatestCode));
    if (dayCount > 0) {
      const catalogue = await createCatalogue(owner, exaggeration);
      await recordTrade(owner, staff, catalogue, firstDayMs, (timeMs) => (currentTimeMs = timeMs));
    }
    for (const context of [...staff, owner]) await pushAndSignOut(context);
  } finally {
    await Promise.all([device.dispose(), server.close(), inbox.close()]);
  }
}
