import { gzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { drawCart, fillShop } from '@/dev/large-shop';
import { createSeededRandom } from '@/dev/seeded-random';
import { generateId } from '@/lib/random';
import { confirmSale } from '@/services/sales/confirm-sale';

import { countPending, EXACT_CASH } from '../support/shop-actions';
import { createOwnerDevice } from '../support/test-device';
import { advanceTime, DAY_MS, MINUTE_MS, selectServerRows, server } from '../support/test-server';

const BYTES_PER_MS = 50_000 / 8 / 1000;
const ROUND_TRIP_MS = 1000;
/** TCP and TLS take three round trips to connect again after a cut. */
const RECONNECT_MS = 3 * ROUND_TRIP_MS;
const CUT_INTERVAL_MS = 20_000;
const HEADER_BYTES = 400;

/** Moves the clock instead of waiting. A request that a cut interrupts fails, before or after the server has it. */
function createSlowLink() {
  const getTransferMs = (body = '') =>
    ROUND_TRIP_MS / 2 + Math.ceil((HEADER_BYTES + gzipSync(body).length) / BYTES_PER_MS);
  let connectedMs = 0;

  function spendTime(durationMs) {
    const isCut = connectedMs + durationMs > CUT_INTERVAL_MS;
    advanceTime(isCut ? CUT_INTERVAL_MS - connectedMs + RECONNECT_MS : durationMs);
    connectedMs = isCut ? RECONNECT_MS : connectedMs + durationMs;
    if (isCut) throw new TypeError('Network request failed');
  }

  return async (request, sendRequest) => {
    spendTime(getTransferMs(request.body));
    const response = await sendRequest(request);
    spendTime(getTransferMs(response.body));
    return response;
  };
}

test('30 days of backlog drain over 50 kbit/s with a cut every 20 s, while the till sells', async () => {
  const device = await createOwnerDevice();
  const catalogue = await fillShop(device.context, {
    productCount: 50,
    customerCount: 10,
    saleCount: 0,
    dayCount: 1,
  });
  await device.sync();
  const random = createSeededRandom(1);
  let saleCount = 0;
  async function sell() {
    await confirmSale(
      device.context,
      { saleId: generateId(device.context), currency: 'XOF', cart: drawCart(catalogue, random) },
      EXACT_CASH,
    );
    saleCount += 1;
  }
  while (saleCount < 3000) {
    await sell();
    advanceTime(DAY_MS / 100);
  }
  const sendOverSlowLink = createSlowLink();
  device.interceptRequest = async (request, sendRequest) => {
    if (saleCount < 3010) await sell();
    return sendOverSlowLink(request, sendRequest);
  };
  const startMs = server.elapsedMs;

  while ((await countPending(device)) > 0 && server.elapsedMs - startMs < 5 * MINUTE_MS) {
    await device.push().catch((error) => expect(error.cause?.message).toBe('Network request failed'));
  }

  expect(await selectServerRows('sales', device.context.storeId)).toHaveLength(3010);
}, 180_000);
