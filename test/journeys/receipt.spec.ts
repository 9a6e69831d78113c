import { openSale } from './screens/sales';
import { addProduct } from './screens/stock';
import { sellForCash } from './screens/till';
import { captureDownload, printHtml, readPdf } from './support/files';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ owner }) => {
  await addProduct(owner, { name: 'Gbɛ ₦ oil' });
  await owner.goOffline();
  await sellForCash(owner, ['Gbɛ ₦ oil', 'Gbɛ ₦ oil']);
  await openSale(owner);
  await owner.tapButton('Receipt');
  await owner.tapButton('Share');
});

test('receipt: the PDF downloads offline and holds the total', async ({ owner }) => {
  const file = await captureDownload(owner, () => owner.tapRow('PDF'));

  const { text } = await readPdf(file.bytes);
  expect(file.name).toMatch(/^receipt-[a-z]{3}-0001\.pdf$/);
  expect(text).toContain('Gbɛ ₦ oil');
  expect(text).toContain('Total 2,360 F');
});

test('receipt: without a share sheet the text goes to the clipboard', async ({ owner }) => {
  await owner.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await owner.tapRow('Text');

  await owner.expectText('Text copied');
  expect(await owner.page.evaluate(() => navigator.clipboard.readText())).toContain('Total : 2,360 F');
});

test('receipt: the 58 mm printout fits one page', async ({ owner, browser }) => {
  await owner.tapRow('Print');

  const html = await owner.page.locator('#print-frame').getAttribute('srcdoc');

  expect(await printHtml(browser, html)).toEqual({
    pageCount: 1,
    text: expect.stringContaining('Total 2,360 F'),
  });
});
