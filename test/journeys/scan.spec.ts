import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { findChromium } from '@/dev/chromium';

import { addProduct } from './screens/stock';
import { fillCart } from './screens/till';
import { expect, test } from './support/fixtures';

const BARCODE = '6181100530018';
const VIDEO_PATH = join(tmpdir(), `bitiki-barcode-${process.pid}.y4m`);

/** Writes one grey-scale frame that shows `BARCODE`, for Chromium's fake camera. */
async function writeBarcodeVideo() {
  const wasmBinary = await readFile(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  const { symbol, error } = await writeBarcode(BARCODE, { format: 'EAN13' });
  expect(error).toBe('');

  const [width, height, moduleWidth, margin] = [640, 480, 4, 130];
  const luma = Uint8Array.from({ length: width * height }, (_, index) => {
    const moduleIndex = Math.floor(((index % width) - margin) / moduleWidth);
    return moduleIndex >= 0 && moduleIndex < symbol.width ? symbol.data[moduleIndex] : 255;
  });
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await writeFile(VIDEO_PATH, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]));
}

async function typeAsScanner(device, code) {
  await device.page.keyboard.type(`${code}\n`);
}

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO_PATH}`],
  },
});
test.beforeAll(writeBarcodeVideo);
test.afterAll(() => rm(VIDEO_PATH));

test('scan: the camera reads a barcode offline and adds its product', async ({ owner }) => {
  await owner.page.context().grantPermissions(['camera']);
  await addProduct(owner, { fields: { Barcode: BARCODE } });
  await owner.goOffline();
  await fillCart(owner, []);

  await owner.tapButton('Scan a barcode');

  await owner.expectValue('Cart 1 product', '1,180 F');
});

test('scan: without the camera permission a panel says what to do', async ({ owner }) => {
  await owner.page.context().grantPermissions([]);
  await fillCart(owner, []);

  await owner.tapButton('Scan a barcode');

  await owner.expectText('Bitiki cannot use the camera');
});

test("scan: a keyboard scanner's Enter does not press the tile that has the focus", async ({ owner }) => {
  await addProduct(owner, { fields: { Barcode: BARCODE } });
  await addProduct(owner, { name: 'Bread', price: 150 });
  await fillCart(owner, ['Bread']);

  await typeAsScanner(owner, BARCODE);

  await owner.expectValue('Cart 2 products', '1,330 F');
});

test('scan: an unknown barcode opens a prefilled form, whose product joins the cart', async ({ owner }) => {
  await fillCart(owner, []);
  await owner.expectText('No products yet');
  await typeAsScanner(owner, BARCODE);

  await owner.tapButton('Add product');
  await expect(owner.getField('Barcode')).toHaveValue(BARCODE);
  await owner.fillField('Product name', 'Milk');
  await owner.fillField('Sale price', 900);
  await owner.tapButton('Save');

  await owner.expectValue('Cart 1 product', '900 F');
});
