import { computeSaleTotals } from '@/domain/sale-totals';
import { readProductRows } from '@/lib/import/product-rows';
import { readSpreadsheet } from '@/lib/import/read-spreadsheet';
import { renderWorkbook } from '@/lib/reports/render-workbook';
import { buildTable } from '@/lib/reports/report';
import { selectLayout } from '@/services/import/import-plan';

import { SALE_TERMS } from './sale-terms';

async function main() {
  const table = buildTable(
    'Produits',
    [['Pâte d’arachide', 1500]],
    [
      { label: 'Nom', type: 'text', getCell: ([name]) => name },
      { label: 'Prix', type: 'money', getCell: ([, price]) => price },
    ],
  );
  const report = {
    title: 'Produits',
    storeName: 'Boutique Awa',
    period: '',
    currency: 'XOF',
    totalLabel: 'Total',
    notes: [],
    tables: [table],
  };
  const workbook = await renderWorkbook(report, async () => {});
  const csv = Uint8Array.from('Nom;Prix\nP\xe2te d\x92arachide;1 500 F', (character) =>
    character.charCodeAt(0),
  );
  const imports = [];
  for (const bytes of [workbook, csv]) {
    const { layout } = selectLayout(await readSpreadsheet(bytes), 'products');
    imports.push(readProductRows(layout, { currency: 'XOF' }).results.map(({ fields }) => fields));
  }
  return { totals: SALE_TERMS.map(computeSaleTotals), imports };
}

main().then(
  (result) => globalThis.print(JSON.stringify(result)),
  (error) => globalThis.print(error.stack),
);
