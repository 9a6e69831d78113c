import { captureDownload, readPdf, readSheets } from '../support/files';

/** Exports a report in both formats and opens each with a reader other than its writer. */
export async function exportReport(device, kind) {
  await device.openTab('Reports');
  await device.chooseOption(kind);
  const workbook = await captureDownload(device, () => device.tapButton('Excel'));
  const pdf = await captureDownload(device, () => device.tapButton('PDF'));
  return { sheets: await readSheets(workbook.bytes), pdfText: (await readPdf(pdf.bytes)).text };
}

export function getTotals(rows) {
  return rows.at(-1).filter((cell) => cell !== null);
}
