import { eq } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import { startLocalServer } from '@/dev/local-server';
import { openTemporaryDevice } from '@/dev/node/temporary-device';
import { SAMPLE_OWNER } from '@/dev/sample-shop/accounts';
import { createCatalogue, sellRandomCart } from '@/dev/sample-shop/trade';
import { runWeeklyTasks } from '@/dev/sample-shop/weekly-tasks';
import { createSeededRandom } from '@/dev/seeded-random';
import { startInbox, type Inbox } from '@/dev/stand-ins/inbox';
import { COUNTRIES } from '@/domain/countries';
import { generateId } from '@/lib/random';
import { users } from '@/server/database/schema/accounts';
import { createStore, requestSignUp, verifyCode } from '@/services/account/sign-in';
import { signOutOfStore } from '@/services/account/sign-out';
import type { DeviceContext, StoreContext } from '@/services/context';
import { openStore } from '@/services/device';
import { voidSale } from '@/services/sales/void-sale';
import { updateStore } from '@/services/store/store-settings';
import { syncOnce } from '@/services/sync/sync-once';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

async function openSampleStore(device: DeviceContext, inbox: Inbox): Promise<StoreContext> {
  const challenge = await requestSignUp(device, { ...SAMPLE_OWNER, language: 'fr' });
  const { user } = await verifyCode(device, {
    ...challenge,
    code: inbox.getLatestCode(SAMPLE_OWNER.contact),
  });
  const id = generateId(device);
  await createStore(device, user.id, {
    id,
    name: 'Boutique Awa',
    country: 'SN',
    ...COUNTRIES.SN,
    defaultLowStock: 10,
  });
  const context = await openStore(device, id, user.id);
  await syncOnce(context);
  await updateStore(context, id, { address: 'Médina, Dakar', phone: '77 000 00 00' });
  return context;
}

async function recordTrade(
  context: StoreContext,
  firstDayMs: number,
  setTime: (timeMs: number) => void,
): Promise<void> {
  const random = createSeededRandom(1);
  const catalogue = await createCatalogue(context);
  for (let dayMs = firstDayMs; dayMs <= Date.now(); dayMs += DAY_MS) {
    const closingMs = Math.min(dayMs + 21 * HOUR_MS, Date.now());
    for (let timeMs = dayMs + 7 * HOUR_MS; timeMs < closingMs; timeMs += random.drawInteger(5, 65) * 60_000) {
      setTime(timeMs);
      const saleId = await sellRandomCart(context, catalogue, random);
      if (random.drawBoolean(0.01))
        await voidSale(context, { saleId, reason: 'Erreur de saisie', backdatedProductIds: [] });
    }
    if ((dayMs - firstDayMs) % (7 * DAY_MS) === 5 * DAY_MS) await runWeeklyTasks(context, catalogue, random);
    await syncOnce(context);
  }
}

export async function hasSampleShop(databaseUrl: string): Promise<boolean> {
  const database = drizzle(databaseUrl);
  const ownerCount = await database.$count(users, eq(users.contact, SAMPLE_OWNER.contact));
  await database.$client.end();
  return ownerCount > 0;
}

/** Replays `dayCount` days of trade through the app's services and a server whose clock starts in the past. */
export async function seedSampleShop(databaseUrl: string, dayCount = 60): Promise<void> {
  const firstDayMs = (Math.floor(Date.now() / DAY_MS) - dayCount) * DAY_MS;
  let currentTimeMs = firstDayMs;
  const clock = { getTimeMs: () => currentTimeMs };
  const inbox = await startInbox();
  const server = await startLocalServer({ databaseUrl, inbox, clock });
  const device = await openTemporaryDevice(server.url, { clock, deviceName: 'Caisse' });
  try {
    const context = await openSampleStore(device, inbox);
    await recordTrade(context, firstDayMs, (timeMs) => (currentTimeMs = timeMs));
    await signOutOfStore(context);
  } finally {
    await Promise.all([device.dispose(), server.close(), inbox.close()]);
  }
}
