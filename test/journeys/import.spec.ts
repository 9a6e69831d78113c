import { addProduct, expectStock } from './screens/stock';
import { sellForCash } from './screens/till';
import { captureDownload, readSheets } from './support/files';
import { expect, test } from './support/fixtures';

async function chooseFile(device, content) {
  const chooser = device.page.waitForEvent('filechooser');
  await device.tapButton('Choose a file');
  await (
    await chooser
  ).setFiles({ name: 'prix.csv', mimeType: 'text/csv', buffer: Buffer.from(content, 'latin1') });
}

test('import: a price list is imported offline, and one of its products is sold', async ({
  owner,
  secondDevice,
}) => {
  await owner.goOffline();
  await owner.tapRow('Import products from a file');

  await chooseFile(
    owner,
    'Tarif 2027\r\nDésignation;Prix;Qté\r\nCafé Touba;1 180 FCFA;10\r\nSucre;cher;5\r\n',
  );
  await owner.expectValue('To add', '1');
  await owner.expectText('Row 4 · Sale price: “cher” is not a number');
  await owner.tapButton('Import (1)');
  await sellForCash(owner, ['Café Touba']);
  await owner.goOnline();

  await expectStock(secondDevice, 'Café Touba', 9);
});

test('columns that are not recognised are mapped by hand', async ({ owner }) => {
  await owner.tapRow('Import products from a file');
  await chooseFile(owner, 'Marsandiis;Njëg\r\nCeeb;500\r\n');

  await owner.tapRow('Marsandiis → Not imported');
  await owner.chooseOption('Name');
  await owner.tapRow('Njëg → Not imported');
  await owner.chooseOption('Sale price');
  await owner.tapButton('Continue');
  await owner.tapButton('Import (1)');

  await expectStock(owner, 'Ceeb', 0);
});

test('a new store starts from the list of common goods', async ({ owner }) => {
  await owner.tapRow('Pick from common goods');

  await owner.page.getByRole('checkbox', { name: 'Rice' }).click();
  await owner.fillField('Price of Rice', 500);
  await owner.tapButton('Add (1)');
  await sellForCash(owner, ['Rice']);

  await owner.expectValue('Revenue', '500 F');
});

test('an owner exports everything offline', async ({ owner }) => {
  await addProduct(owner);
  await owner.goOffline();
  await owner.openTab('Me');
  await owner.tapRow('Export everything');

  const { bytes } = await captureDownload(owner, () => owner.tapRow('The whole store'));

  expect((await readSheets(bytes)).Products.at(-1).slice(0, 4)).toEqual(['Oil 1 L', 1180, null, 10]);
});
