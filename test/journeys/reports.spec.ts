import { fillShop } from '@/dev/large-shop';
import { signInToStore } from '@/dev/node/sign-in';
import { openTemporaryDevice } from '@/dev/node/temporary-device';
import { listLayoutProblems } from '@/dev/screenshots/page-checks';
import { renderHtml } from '@/lib/documents/render-html';
import { createFormatter } from '@/lib/format';
import { buildTable } from '@/lib/reports/report';
import { convertToPrintDocument } from '@/lib/reports/report-document';

import { PASSWORD, readLatestCode } from './screens/account';
import { exportReport, getTotals } from './screens/reports';
import { addProduct } from './screens/stock';
import { confirmSale, fillCart, leaveReceipt, sellForCash } from './screens/till';
import { printHtml } from './support/files';
import { expect, test } from './support/fixtures';

const AWKWARD_NAMES = ['=1+1', '<b>Riz & "Co"</b>', 'Kpɔ̃ ₦'];

test("check 11: a month of 5,000 sales exports to Excel and PDF with the dashboard's totals", async ({
  owner,
}) => {
  test.slow();
  const till = await openTemporaryDevice(process.env.JOURNEY_APP_URL);
  const context = await signInToStore(till, { contact: owner.contact, password: PASSWORD }, readLatestCode);
  const daysSinceFirst = (Date.now() - Date.parse(`${new Date().toISOString().slice(0, 7)}-01`)) / 86_400_000;
  await fillShop(context, { productCount: 40, customerCount: 10, saleCount: 5000, dayCount: daysSinceFirst });
  await till.dispose();
  await owner.chooseOption('Month');
  await expect(owner.getButton('Sales 5,000')).toBeVisible({ timeout: 120_000 });
  const revenueText = /[\d,]+/.exec(await owner.getButton(/^Revenue/).getAttribute('aria-label'))[0];
  await owner.goOffline();

  const { sheets, pdfText } = await exportReport(owner, 'Sales');

  const saleRows = sheets['Each sale'].filter(([number]) => number?.startsWith('GEN-'));
  const [, vat, revenue] = getTotals(sheets['Each sale']);
  expect(revenue.toLocaleString('en')).toBe(revenueText);
  expect(saleRows.reduce((sum, row) => sum + row.at(-1), 0)).toBe(revenue);
  expect([saleRows.length, pdfText.match(/GEN-\d+/g).length]).toEqual([5000, 5000]);
  expect(pdfText.slice(-100)).toContain(`Total ${vat.toLocaleString('en')} F ${revenueText} F`);
});

test('check 11: the product, expense and stock reports match the dashboard and keep names as text', async ({
  owner,
}) => {
  for (const name of AWKWARD_NAMES) await addProduct(owner, { name, fields: { 'Cost price': 700 } });
  await owner.goOffline();
  await sellForCash(owner, AWKWARD_NAMES);
  await owner.tapButton('Expenses');
  await owner.tapButton('New expense');
  await owner.fillField('Amount', '2 500');
  await owner.chooseOption('Transport');
  await owner.tapButton('Save');
  await owner.expectValue('Total', '2,500 F');
  await owner.tapButton('Back');
  await owner.expectValue('Gross margin', '900 F');
  await owner.expectValue('Expenses', '2,500 F');

  const products = await exportReport(owner, 'Products');
  const expenses = await exportReport(owner, 'Expenses');
  const stock = await exportReport(owner, 'Stock');

  expect(getTotals(products.sheets.Products)).toEqual(['Total', 3540, 540, 2100, 900]);
  expect(products.pdfText).toContain('Total 3,540 F 540 F 2,100 F 900 F');
  expect(getTotals(expenses.sheets['Each expense'])).toEqual(['Total', 2500]);
  expect(expenses.pdfText).toContain('Total 2,500 F');
  expect(getTotals(stock.sheets.Stock)).toEqual(['Total', 18_900]);
  expect(stock.pdfText).toContain('Total 18,900 F');
  for (const name of AWKWARD_NAMES) {
    expect(products.sheets.Products.map(([cell]) => cell)).toContain(name);
    expect(products.pdfText).toContain(name);
  }
});

test("check 11: the phone's HTML prints on A4 with repeated heads, one total and names as text", async ({
  browser,
}) => {
  const names = [...AWKWARD_NAMES, ...Array(97).fill('Oil')];
  const table = buildTable('Products', names, [
    { label: 'Product', type: 'text', getCell: (name) => name },
    { label: 'Revenue', type: 'money', getCell: () => 1180 },
  ]);
  const report = {
    storeName: 'Boutique Awa',
    title: 'Report',
    fileTitle: 'Report',
    totalLabel: 'Total',
    highlights: [],
    notes: [],
    tables: [table],
  };
  const formatter = createFormatter('en', { currency: 'XOF', timeZone: 'UTC' });

  const { text, pageCount } = await printHtml(
    browser,
    renderHtml(await convertToPrintDocument(report, formatter, async () => {})),
  );

  expect(pageCount).toBeGreaterThan(1);
  expect(text.match(/Product Revenue/g)).toHaveLength(pageCount);
  expect(text.match(/Total 118,000 F/g)).toHaveLength(1);
  for (const name of AWKWARD_NAMES) expect(text).toContain(name);
});

test('tapping above a bar of the chart shows that day', async ({ owner }) => {
  await addProduct(owner);
  await sellForCash(owner, ['Oil 1 L']);
  const chart = owner.page.getByRole('img', { name: /1,180/ });
  const [firstPoint] = (await chart.getAttribute('aria-label')).split(', ');

  await chart.click({ position: { x: 5, y: 20 } });

  await expect(owner.page.getByRole('group', { name: firstPoint })).toBeVisible();
});

test('nine-digit amounts are cut nowhere in a sale, and leave New sale in view', async ({ owner }) => {
  await owner.page.setViewportSize({ width: 360, height: 640 });
  await addProduct(owner, { price: 987_654_321 });

  await fillCart(owner, []);
  await owner.expectText('987,654,321');
  expect(await listLayoutProblems(owner.page)).toEqual([]);
  await owner.tapRow('Oil 1 L');
  await owner.tapButton('Pay');
  await confirmSale(owner);
  expect(await listLayoutProblems(owner.page)).toEqual([]);
  await leaveReceipt(owner);

  await owner.expectValue('Average basket', '987,654,321 F');
  expect(await listLayoutProblems(owner.page)).toEqual([]);
  await expect(owner.getButton('New sale')).toBeInViewport({ ratio: 1 });
});
