import readWorkbook from 'read-excel-file/node';
import { expect, test } from 'vitest';

import { renderWorkbook } from '@/lib/reports/render-workbook';
import { pushAndSignOut } from '@/services/account/sign-out';
import { buildReport } from '@/services/reports/reports';

import { createLocalizer } from '../support/localizer';
import { STORE_SETUP } from '../support/records';
import {
  addProduct,
  countProduct,
  deliverProduct,
  sellProduct,
  voidWithReason,
} from '../support/shop-actions';
import { addDevice, addMemberDevice, createOwnerDevice, syncDevices } from '../support/test-device';
import { setTime } from '../support/test-server';

const MARCH = { firstDay: '2027-03-01', lastDay: '2027-03-31' };

function buildMarchReport(device, kind) {
  return buildReport(device.context, kind, {
    range: MARCH,
    localizer: createLocalizer('en', STORE_SETUP),
    isSummary: false,
  });
}

async function listRows(device, kind, title) {
  return (await buildMarchReport(device, kind)).tables.find((table) => table.title === title).rows;
}

/** A taxed sale with 10% off, an exempt sale, and a sale that is voided in April. */
async function createMarchSales() {
  setTime('2027-03-05T10:00:00Z');
  const device = await createOwnerDevice();
  const oilId = await addProduct(device);
  await sellProduct(device, oilId, 2, { cartDiscountType: 'pct', cartDiscountValue: 10 });
  await sellProduct(device, await addProduct(device, { name: 'Riz', salePrice: 500, vatExempt: true }));
  const voidedSale = await sellProduct(device, oilId);
  setTime('2027-04-02T10:00:00Z');
  await voidWithReason(device, voidedSale.id, 'Retour');
  return device;
}

test.each([
  ['By day', [['2027-03-05', 2624, 2, 236, 324]]],
  ['By payment', [['Cash', 2624]]],
  [
    'VAT by rate',
    [
      ['No VAT', 0, 500, 500],
      ['18%', 324, 1800, 2124],
    ],
  ],
  ['By cashier', [['Awa Diop', 2624, 2, 236, 1, 1180]]],
  ['Voids', [[expect.stringMatching(/-0003$/), 1180, '2027-03-05', '2027-04-02', 'Awa Diop', 'Retour']]],
])('the sales report has the table "%s"', async (title, expectedRows) => {
  expect(await listRows(await createMarchSales(), 'sales', title)).toEqual(expectedRows);
});

test('the stock report runs from the opening to the closing stock, valued at the latest cost', async () => {
  setTime('2027-02-20T10:00:00Z');
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { stock: 10, costPrice: 700 });
  setTime('2027-03-05T10:00:00Z');
  await deliverProduct(device, productId, 20, { unitCost: 900 });
  await sellProduct(device, productId, 4);
  await countProduct(device, productId, 25);
  setTime('2027-04-02T10:00:00Z');
  await countProduct(device, productId, 3);

  expect(await listRows(device, 'stock', 'Stock')).toEqual([
    ['Huile 1 L', 10_000, 20_000, 4000, -1000, 25_000, 22_500],
  ]);
});

test.each([
  ['is named', async () => {}, 1],
  ['is not named once it has synced', (till) => till.sync(), 0],
  ['is not named once it is signed out', (till) => pushAndSignOut(till.context), 0],
])('a till last heard of within the period %s', async (_description, useTill, expectedNoteCount) => {
  setTime('2027-03-31T10:00:00Z');
  const owner = await createOwnerDevice();
  const till = await addDevice(owner);
  setTime('2027-04-02T10:00:00Z');

  await useTill(till);
  await syncDevices(owner);

  const { notes } = await buildMarchReport(owner, 'sales');
  expect(notes).toEqual(Array(expectedNoteCount).fill(expect.stringContaining('last synced on 31 Mar 2027')));
});

test('a manager without view_reports gets no report', async () => {
  const manager = await addMemberDevice(await createOwnerDevice(), 'manager');

  await expect(buildMarchReport(manager, 'sales')).rejects.toMatchObject({ reason: 'permission_denied' });
});

test("a workbook holds numbers in major units and dates in the store's time", async () => {
  setTime('2027-02-28T23:30:00Z');
  const device = await createOwnerDevice({ currency: 'NGN', timeZone: 'Africa/Lagos', vatRatePct: 0 });
  const sale = await sellProduct(device, await addProduct(device, { salePrice: 125_050 }));

  const bytes = await renderWorkbook(await buildMarchReport(device, 'sales'), async () => {});

  const { data } = (await readWorkbook(Buffer.from(bytes))).find(({ sheet }) => sheet === 'Each sale');
  const [, date, ...otherCells] = data.find(([number]) => number === sale.number);
  expect(Math.abs(date - new Date('2027-03-01T00:30Z'))).toBeLessThan(1000);
  expect(otherCells).toEqual(['Awa Diop', null, 'Cash', 1250.5]);
});
