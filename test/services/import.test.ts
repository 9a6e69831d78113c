import { expect, test } from 'vitest';

import { listAllCustomers } from '@/services/customers/customer-queries';
import { listExistingProducts } from '@/services/import/run-import';
import { findProductByCode } from '@/services/products/product-queries';

import { importFile } from '../support/import-files';
import { addProduct, countPending, sellProduct } from '../support/shop-actions';
import { addDevice, addMemberDevice, createOwnerDevice } from '../support/test-device';

const PRODUCT_FILE = 'nom;prix;prix d’achat;stock;référence\nRiz;500;420;50;A1\nSucre;700;500;20;A2';
const CUSTOMER_FILE = 'nom;téléphone;dette;points\nFatou Sow;77 123 45 67;5 000;40\nAli;;1000;\nAli;;2000;';

async function listStock(device) {
  return (await listExistingProducts(device.context)).map(({ name, salePrice, costPrice, stockQty }) => [
    name,
    salePrice,
    costPrice,
    stockQty / 1000,
  ]);
}

async function listAccounts(device) {
  return (await listAllCustomers(device.context))
    .map(({ name, debt, points }) => [name, debt, points])
    .sort();
}

test('importing the same files again after a sale doubles no product, stock or debt', async () => {
  const device = await createOwnerDevice();
  await importFile(device, 'products', PRODUCT_FILE);
  await importFile(device, 'customers', CUSTOMER_FILE);
  await sellProduct(device, (await findProductByCode(device.context, 'A1')).id, 2);

  await importFile(device, 'products', PRODUCT_FILE);
  await importFile(device, 'customers', CUSTOMER_FILE);
  await device.sync();

  const second = await addDevice(device);
  expect(await listStock(second)).toEqual([
    ['Riz', 500, 420, 48],
    ['Sucre', 700, 500, 20],
  ]);
  expect(await listAccounts(second)).toEqual([
    ['Ali', 1000, 0],
    ['Ali', 2000, 0],
    ['Fatou Sow', 5000, 40],
  ]);
});

test.each([
  ['SKU', 'Huile 1 litre,1200,h1,'],
  ['barcode', 'Huile 1 litre,1200,,0012345678905'],
  ['name', 'HUILE  1 l,1200,,'],
])('a product is matched by its %s and updated', async (_name, row) => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { sku: 'H1', barcode: '012345678905' });

  await importFile(device, 'products', `name,price,sku,barcode\n${row}`);

  expect(await listExistingProducts(device.context)).toMatchObject([{ id: productId, salePrice: 1200 }]);
});

test('a repeated row, a row that matches two products and a new product without a price are skipped', async () => {
  const device = await createOwnerDevice();
  await importFile(device, 'products', PRODUCT_FILE);

  const { problems } = await importFile(
    device,
    'products',
    'name,price,sku\nSel,100,\nsel,150,\nSucre,900,A1\nThé,,',
  );

  expect(problems.map(({ row, reason, isSkipped }) => [row, reason, isSkipped])).toEqual([
    [3, 'duplicate', true],
    [4, 'conflict', true],
    [5, 'missing', true],
  ]);
});

test('an import that fails halfway writes nothing', async () => {
  const device = await createOwnerDevice();
  const rows = Array.from({ length: 1500 }, (_item, index) => `Article ${index},100`);
  device.interceptStatement = (_sql, parameters) => {
    if (String(parameters?.[0]).includes('Article 1499')) throw new Error('database or disk is full');
  };

  await expect(importFile(device, 'products', ['name,price', ...rows].join('\n'))).rejects.toThrow(
    'disk is full',
  );

  expect([await listStock(device), await countPending(device)]).toEqual([[], 0]);
});

test('without void_sale, customers are imported without their debts and points', async () => {
  const cashier = await addMemberDevice(await createOwnerDevice(), 'cashier');

  const { problems } = await importFile(cashier, 'customers', CUSTOMER_FILE);

  expect(problems[0]).toMatchObject({ row: 2, reason: 'not_permitted' });
  expect((await listAccounts(cashier)).at(-1)).toEqual(['Fatou Sow', 0, 0]);
});
