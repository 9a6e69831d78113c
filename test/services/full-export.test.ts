import { expect, test } from 'vitest';

import { CHANGE_DEFINITIONS } from '@/domain/records/change-kinds';
import { IMPORT_KINDS } from '@/lib/import/column-names';
import { renderWorkbook } from '@/lib/reports/render-workbook';
import { setCreditLimit } from '@/services/credit/credit-commands';
import { buildFullExport, listExportParts } from '@/services/export/full-export';
import { setProductArchived } from '@/services/products/product-commands';

import { createSyncClient, logIn } from '../support/http-client';
import { importFile } from '../support/import-files';
import { createLocalizer } from '../support/localizer';
import { STORE_SETUP } from '../support/records';
import { createSample } from '../support/sample-changes';
import { addCustomer, addProduct, ON_ACCOUNT, sellProduct } from '../support/shop-actions';
import { addMemberDevice, createOwnerDevice } from '../support/test-device';
import { setTime } from '../support/test-server';

async function exportParts(device, { language = 'en', maxSaleCount } = {}) {
  const parts = await listExportParts(device.context, maxSaleCount);
  return Promise.all(
    parts.map((part) => buildFullExport(device.context, part, createLocalizer(language, STORE_SETUP))),
  );
}

test.each(['fr', 'en'])(
  'the product and customer sheets in %s import into a new store unchanged',
  async (language) => {
    const device = await createOwnerDevice();
    const packs = [{ name: 'carton', size: 12_000, price: 13_000, priceCurrency: 'XOF', barcode: '0099' }];
    const productId = await addProduct(device, {
      name: '=1+1',
      sku: '007',
      barcode: '0012345678905',
      category: 'Épicerie',
      costPrice: 900,
      stock: 1.5,
      lowStockThreshold: 0,
      vatExempt: true,
      packs,
    });
    await setProductArchived(
      device.context,
      await addProduct(device, { name: 'Total', stock: 0, tracksStock: false }),
      true,
    );
    const customerId = await addCustomer(device, { phone: '+221771234567', note: 'Voisine' });
    await setCreditLimit(device.context, customerId, 9000);
    await sellProduct(device, productId, 3, { customerId, customerName: 'Fatou Sow', payment: ON_ACCOUNT });
    const [report] = await exportParts(device, { language });
    const workbook = await renderWorkbook(report, async () => {});
    const newDevice = await createOwnerDevice();

    for (const kind of IMPORT_KINDS)
      expect((await importFile(newDevice, kind, workbook)).problems).toEqual([]);

    const [newReport] = await exportParts(newDevice, { language });
    expect(newReport.tables.slice(0, 2)).toEqual(report.tables.slice(0, 2));
  },
);

test('every sheet has rows in a store that has made every kind of change', async () => {
  const device = await createOwnerDevice();
  const client = await createSyncClient(await logIn(device.contact), device.context.storeId);
  for (const kind of Object.keys(CHANGE_DEFINITIONS)) await createSample(client, kind);
  await device.sync();

  const [{ tables }] = await exportParts(device);

  expect(tables).toHaveLength(21);
  expect(tables.filter(({ rows }) => rows.length === 0)).toEqual([]);
});

test('a large store is exported as its catalogue and one workbook a year, with each sale once', async () => {
  setTime('2025-12-31T10:00:00Z');
  const device = await createOwnerDevice();
  const productId = await addProduct(device);
  for (const time of ['2025-12-31T11:00:00Z', '2025-12-31T23:59:00Z', '2026-01-01T00:01:00Z']) {
    setTime(time);
    await sellProduct(device, productId);
  }

  const reports = await exportParts(device, { maxSaleCount: 2 });

  expect(reports.map(({ tables }) => [tables[0].title, tables[0].rows.length])).toEqual([
    ['Products', 1],
    ['Sales', 2],
    ['Sales', 1],
  ]);
});

test('only an owner exports everything', async () => {
  const manager = await addMemberDevice(await createOwnerDevice(), 'manager');

  await expect(exportParts(manager)).rejects.toMatchObject({ reason: 'permission_denied' });
});
