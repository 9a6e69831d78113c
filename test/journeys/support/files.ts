import { readFile } from 'node:fs/promises';

import readWorkbook from 'read-excel-file/node';
import { extractText } from 'unpdf';

export async function captureDownload(device, startDownload) {
  const [download] = await Promise.all([
    device.page.waitForEvent('download', { timeout: 80_000 }),
    startDownload(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function readPdf(bytes) {
  const { text, totalPages } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return { text: text.replace(/\s+/g, ' '), pageCount: totalPages };
}

/** Prints `html` through Chromium, the engine of Android's print service too. */
export async function printHtml(browser, html) {
  const page = await browser.newPage();
  await page.setContent(html);
  const bytes = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return readPdf(bytes);
}

export async function readSheets(bytes) {
  const sheets = await readWorkbook(bytes);
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}
