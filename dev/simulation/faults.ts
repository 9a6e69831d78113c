import { addPhone, restartPhone } from '@/dev/simulation/phones';
import type { Phone, World } from '@/dev/simulation/world';
import { HOUR_MS } from '@/domain/time';

const MAX_PHONE_COUNT = 6;
const YEAR_MS = 365 * 24 * HOUR_MS;

type Fault = { weight: number; inject: (world: World, phone: Phone) => Promise<unknown> | void };

export const FAULTS: Record<string, Fault> = {
  'network switched': {
    weight: 6,
    inject: ({ random }, phone) => void (phone.isOnline = random.drawBoolean(0.6)),
  },
  'delayed request delivered': { weight: 8, inject: (world) => world.delayedRequests.shift()?.() },
  'device restarted': { weight: 3, inject: (_world, phone) => restartPhone(phone) },
  'server restarted': { weight: 1, inject: ({ server }) => server.restart() },
  'clock changed': {
    weight: 3,
    inject: ({ random }, phone) =>
      void (phone.clockSkewMs = random.drawItem([
        0,
        90_000,
        -3 * HOUR_MS,
        26 * HOUR_MS,
        YEAR_MS,
        -16 * YEAR_MS,
      ])),
  },
  'session token lapsed': {
    weight: 3,
    inject: ({ server, random }) => void (server.timeMs += random.drawInteger(2, 20) * HOUR_MS),
  },
  'session revoked': {
    weight: 1,
    inject: ({ server }, { person }) =>
      server.pool.query('DELETE FROM sessions USING users WHERE users.id = user_id AND contact = $1', [
        person.contact,
      ]),
  },
  'device added': {
    weight: 1,
    inject: (world, { person }) =>
      world.phones.length < MAX_PHONE_COUNT ? addPhone(world, person) : undefined,
  },
  'backup taken': {
    weight: 2,
    inject: async (world) => (world.restoreBackup = await world.server.takeBackup()),
  },
  'server restored': { weight: 1, inject: (world) => world.restoreBackup?.() },
};
