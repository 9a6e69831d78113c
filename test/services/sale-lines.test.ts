import { expect, test } from 'vitest';

import { addLine, addProduct as addProductToCart, EMPTY_CART, updateLine } from '@/domain/cart';
import { sumMetric } from '@/domain/figures';
import { snapshotPack } from '@/domain/packs';
import { generateId } from '@/lib/random';
import { countProducts, findProductByCode } from '@/services/products/product-queries';
import { receiveDelivery } from '@/services/purchasing/deliveries';
import { listMetricSums } from '@/services/reports/figures';
import { confirmSale } from '@/services/sales/confirm-sale';
import { findSale } from '@/services/sales/sale-queries';
import { saveDraftLines } from '@/services/stock/draft-lines';

import {
  addProduct,
  addSupplier,
  buildCartDraft,
  EXACT_CASH,
  getStock,
  getTodayFigures,
  sellProduct,
} from '../support/shop-actions';
import { addDevice, createOwnerDevice } from '../support/test-device';
import { selectServerRows } from '../support/test-server';

const CARTON = { name: 'carton', size: 24_000, price: 6000, priceCurrency: 'XOF', barcode: '6001234567890' };

async function sellCart(device, cart) {
  const saleId = generateId(device.context);
  await confirmSale(device.context, { saleId, currency: 'XOF', cart }, EXACT_CASH);
  await device.sync();
  return findSale(device.context, saleId);
}

async function sellLine(device, productId, lineFields) {
  const { cart } = await buildCartDraft(device, productId, 1);
  return sellCart(device, updateLine(cart, productId, lineFields));
}

test('500 F of meat at 3,500 a kilo comes to exactly 500, for 0.143 kg', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { salePrice: 3500 });

  expect((await sellLine(device, productId, { amount: 500 })).total).toBe(500);
  expect(await getStock(device, productId)).toBe(9.857);
});

test.each([
  [1000, 180],
  [1500, 0],
])('a price of 1,180 haggled to %i counts as a discount of %i', async (unitPrice, discount) => {
  const device = await createOwnerDevice();

  const { total, businessDay } = await sellLine(device, await addProduct(device), {
    unitPrice,
    listPrice: 1180,
  });

  expect(total).toBe(unitPrice);
  expect(
    sumMetric(
      await listMetricSums(device.context, { firstDay: businessDay, lastDay: businessDay }),
      'discount',
    ),
  ).toBe(discount);
});

test('a free amount is sold without a product', async () => {
  const device = await createOwnerDevice();

  await sellCart(
    device,
    addLine(EMPTY_CART, {
      key: 'free',
      productId: null,
      nameSnapshot: 'Divers',
      unitPrice: 590,
      vatExempt: false,
    }),
  );

  expect(await getTodayFigures(await addDevice(device))).toMatchObject({ revenue: 590, vat: 90 });
});

test('a product without stock raises no alert or flag', async () => {
  const device = await createOwnerDevice();

  await sellLine(device, await addProduct(device, { stock: 0, tracksStock: false }), {});

  expect(await countProducts(device.context)).toMatchObject({ all: 1, low: 0, negative: 0 });
  expect(await selectServerRows('stock_alerts', device.context.storeId)).toEqual([]);
});

test('a carton is found by its own barcode, sells at its own price and takes its size out of stock', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { salePrice: 300, stock: 50, packs: [CARTON] });
  const product = await findProductByCode(device.context, CARTON.barcode);

  const sale = await sellCart(device, addProductToCart(EMPTY_CART, product, product.packs[0]));

  expect([sale.total, await getStock(device, productId)]).toEqual([6000, 26]);
});

test("a pack's barcode cannot be given to another product", async () => {
  const device = await createOwnerDevice();
  await addProduct(device, { packs: [CARTON] });

  await expect(addProduct(device, { name: 'Riz', barcode: CARTON.barcode })).rejects.toMatchObject({
    reason: 'barcode_taken',
  });
});

test('a carton of 24 bought for 5,000 and sold off in pieces costs 5,000', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { salePrice: 300, stock: 0, packs: [CARTON] });
  await saveDraftLines(device.context, 'delivery', [
    { productId, qty: 1000, unitCost: 5000, pack: snapshotPack(CARTON) },
  ]);
  await receiveDelivery(device.context, { supplierId: await addSupplier(device), receivedAt: null });

  for (let piece = 0; piece < 24; piece += 1) await sellProduct(device, productId);

  expect([(await getTodayFigures(device)).cost, await getStock(device, productId)]).toEqual([5000, 0]);
});
