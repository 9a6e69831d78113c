import { addProduct as addProductToCart, EMPTY_CART, updateLine } from '@/domain/cart';
import { ALL_ROWS } from '@/lib/database/search';
import { generateId } from '@/lib/random';
import { createCustomer } from '@/services/customers/customer-commands';
import { findCustomer } from '@/services/customers/customer-queries';
import { createProduct } from '@/services/products/product-commands';
import { findProduct } from '@/services/products/product-queries';
import { receiveDelivery } from '@/services/purchasing/deliveries';
import { createSupplier } from '@/services/purchasing/suppliers';
import { commitChanges } from '@/services/records/commit-changes';
import { getFigures } from '@/services/reports/figures';
import { confirmSale } from '@/services/sales/confirm-sale';
import { findReturn, returnGoods } from '@/services/sales/returns';
import { findSale, listSales } from '@/services/sales/sale-queries';
import { voidSale } from '@/services/sales/void-sale';
import { validateCount } from '@/services/stock/counts';
import { saveDraftLines } from '@/services/stock/draft-lines';
import { getToday } from '@/services/store/store-time';
import { countUnsyncedChanges } from '@/services/sync/outbox';
import { listUnsyncedChanges } from '@/services/sync/unsynced-changes';

import { convertToThousandths, PRODUCT_INPUT } from './records';

export const EXACT_CASH = { method: 'cash', tendered: null };

export function addProduct(device, { stock = 10, ...fields } = {}) {
  const openingStock = convertToThousandths(stock);
  return createProduct(device.context, { ...PRODUCT_INPUT, costPrice: null, openingStock, ...fields });
}

export function addProductsInBulk(device, productCount) {
  const drafts = Array.from({ length: productCount }, (_, index) => ({
    kind: 'create_product',
    data: { ...PRODUCT_INPUT, name: `Article ${index}`, priceCurrency: 'XOF', archived: false },
  }));
  return commitChanges(device.context, drafts);
}

export function addCustomer(device, fields = {}) {
  return createCustomer(device.context, { name: 'Fatou Sow', phone: null, note: null, ...fields });
}

export async function buildCartDraft(device, productId, unitCount, cartFields = {}) {
  const product = await findProduct(device.context, productId);
  const cart = updateLine(addProductToCart(EMPTY_CART, product), productId, {
    qty: convertToThousandths(unitCount),
  });
  return {
    saleId: generateId(device.context),
    currency: product.priceCurrency,
    cart: { ...cart, ...cartFields },
  };
}

export async function sellProduct(
  device,
  productId,
  unitCount = 1,
  { payment = EXACT_CASH, ...cartFields } = {},
) {
  const draft = await buildCartDraft(device, productId, unitCount, cartFields);
  await confirmSale(device.context, draft, payment);
  return findSale(device.context, draft.saleId);
}

export function voidWithReason(device, saleId, reason = 'Erreur de caisse') {
  return voidSale(device.context, { saleId, reason, backdatedProductIds: [] });
}

/** In whole units. */
export async function getStock(device, productId) {
  return (await findProduct(device.context, productId)).stockQty / 1000;
}

export async function getPrice(device, productId) {
  return (await findProduct(device.context, productId)).salePrice;
}

export async function getPoints(device, customerId) {
  return (await findCustomer(device.context, customerId)).points;
}

export function listAllSales(device, filter = {}) {
  return listSales(device.context, filter, ALL_ROWS);
}

export async function getSyncState(device, saleId) {
  return (await findSale(device.context, saleId)).syncState;
}

export async function getTodayFigures(device) {
  const today = await getToday(device.context);
  return getFigures(device.context, { firstDay: today, lastDay: today });
}

export async function countPending(device) {
  return (await countUnsyncedChanges(device.context)).pendingCount;
}

export function listUnsynced(device) {
  return listUnsyncedChanges(device.context, null, ALL_ROWS);
}

/** Has the server refuse `changeIds` until they become errors. */
export async function refuseUntilError(device, changeIds) {
  device.setFault({ mode: 'refuse', changeIds });
  for (let attempt = 0; attempt < 5; attempt += 1) await device.push();
  device.setFault({ mode: 'none' });
}

export function addSupplier(device) {
  return createSupplier(device.context, { name: 'Grossiste', contact: null, note: null });
}

export async function deliverProduct(
  device,
  productId,
  unitCount,
  { unitCost = 900, supplierId, receivedAt = null } = {},
) {
  await saveDraftLines(device.context, 'delivery', [
    { productId, qty: convertToThousandths(unitCount), unitCost },
  ]);
  return receiveDelivery(device.context, {
    supplierId: supplierId ?? (await addSupplier(device)),
    receivedAt,
  });
}

export function enterCount(device, productId, unitCount) {
  return saveDraftLines(device.context, 'count', [{ productId, qty: convertToThousandths(unitCount) }]);
}

export async function countProduct(device, productId, unitCount) {
  await enterCount(device, productId, unitCount);
  return validateCount(device.context, null);
}

export const ON_ACCOUNT = { method: 'account', tendered: null };

export async function getDebt(device, customerId) {
  return (await findCustomer(device.context, customerId)).debt;
}

export async function returnUnits(device, saleId, unitCount, { isRestocked = true, means = null } = {}) {
  const lines = [{ lineIndex: 0, qty: convertToThousandths(unitCount), isRestocked }];
  return findReturn(device.context, await returnGoods(device.context, { saleId, lines, means, note: null }));
}

export function getDayFigures(device, day) {
  return getFigures(device.context, { firstDay: day, lastDay: day });
}
