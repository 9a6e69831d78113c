import { readSpreadsheet } from '@/lib/import/read-spreadsheet';
import { readImportRows, selectLayout } from '@/services/import/import-plan';
import { planImport, runImport } from '@/services/import/run-import';

export async function readFileRows(kind, content, options = {}) {
  const file = selectLayout(await readSpreadsheet(Buffer.from(content)), kind);
  return file.problem
    ? file
    : readImportRows(kind, file.layout, { currency: 'XOF', phonePrefix: '+225', ...options });
}

export async function importFile(device, kind, content) {
  const rows = await readFileRows(kind, content, { phonePrefix: '+221' });
  const plan = await planImport(device.context, rows, 'pièce');
  await runImport(device.context, rows, 'pièce', async () => {});
  return plan;
}
