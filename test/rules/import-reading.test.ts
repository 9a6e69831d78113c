import { Workbook } from 'exceljs';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { readSpreadsheet } from '@/lib/import/read-spreadsheet';
import { mapColumn } from '@/lib/import/sheet-layout';
import { readImportRows, selectLayout } from '@/services/import/import-plan';

import { readFileRows } from '../support/import-files';

const CLEAN_ROWS = [
  ['Pâte d’arachide', 1500, 2.5, '0012345678905'],
  ['Œuf', 125, 30, undefined],
];

async function readProducts(content, options) {
  const { results, problems } = await readFileRows('products', content, options);
  return {
    rows: results.map(({ fields, stock }) => [
      fields.name,
      fields.salePrice,
      stock && stock / 1000,
      fields.barcode,
    ]),
    problems: problems.map(({ row, reason }) => [row, reason]),
  };
}

test.each([
  ['commas', 'name,price,stock,barcode\nPâte d’arachide,1500,2.5,0012345678905\nŒuf,125,30,'],
  [
    'semicolons, decimal commas and a currency',
    'Désignation;Prix (FCFA);Qté;Code-barres\nPâte d’arachide;1 500 FCFA;2,5;0012345678905\nŒuf;125,00 F;30;',
  ],
  [
    'tabs, capitals and a thousands point',
    "NOM\tPRIX DE VENTE\tSTOCK\tEAN\r\nPâte d’arachide\t1.500\t2,5\t'0012345678905\r\nŒuf\t125\t30\t\r\n",
  ],
  [
    'a title, empty rows and totals',
    'Liste des prix, janvier, 2027\n\nArticle;Prix;Stock;EAN\nPâte d’arachide;1500;2,5;0012345678905\n;;;\nŒuf;125;30;\nTOTAL;1625;32,5;\n\n',
  ],
  [
    "Excel's CSV on French Windows",
    Buffer.from(
      'Nom;Prix;Quantit\xe9;EAN\r\nP\xe2te d\x92arachide;1\xa0500;2,5;0012345678905\r\n\x8cuf;125;30;\r\n',
      'latin1',
    ),
  ],
  [
    "Excel's Unicode text",
    Buffer.from(
      '\ufeffNom\tPrix\tStock\tEAN\r\nPâte d’arachide\t1500\t2,5\t0012345678905\r\nŒuf\t125\t30\t',
      'utf16le',
    ),
  ],
])('a file with %s reads like a clean one', async (_name, content) => {
  expect(await readProducts(content)).toEqual({ rows: CLEAN_ROWS, problems: [] });
});

test('a workbook with formulas, rich text and a padded barcode reads like a clean file', async () => {
  const workbook = new Workbook();
  workbook.addWorksheet('Notes').addRow(['À revoir']);
  const sheet = workbook.addWorksheet('Prix');
  sheet.addRows([
    ['Produits'],
    ['Nom', 'Prix', 'Stock', 'Code-barres'],
    [
      { richText: [{ text: 'Pâte ' }, { text: 'd’arachide', font: { bold: true } }] },
      { formula: '3*500', result: 1500 },
      2.5,
      12345678905,
    ],
    ['Œuf', { formula: '1.25*100', result: 125.00000000000001 }, 30],
  ]);
  sheet.mergeCells('A1:D1');
  sheet.getCell('D3').numFmt = '0000000000000';

  expect(await readProducts(await workbook.xlsx.writeBuffer())).toEqual({ rows: CLEAN_ROWS, problems: [] });
});

test.each([
  [
    'Loyverse',
    'Handle,SKU,Name,Option 1 name,Option 1 value,Cost,Price [Awa],In stock [Awa]\npagne,1,Pagne,Couleur,Bleu,900.00,1500.00,4.000\npagne,2,,,Rouge,900.00,1600.00,0.000',
  ],
  [
    'Shopify',
    'Handle,Title,Option1 Value,Variant Inventory Qty,Variant Price,Image Src\npagne,Pagne,Bleu,4,1500,a.jpg\npagne,,Rouge,0,1600,\npagne,,,,,b.jpg',
  ],
  [
    'Square',
    'Token,Item Name,Variation Name,Description,Option Value 1,Price,Current Quantity Marché\nA,Pagne,Bleu,Wax,Bleu,1500,4\nB,Pagne,Rouge,Wax,Rouge,1600,0',
  ],
  [
    'Odoo',
    '"Nom","Valeurs de la variante","Prix de vente","Quantité disponible"\n"Pagne","Bleu",1500.0,4.0\n"Pagne","Rouge",1600.0,0.0',
  ],
  [
    'Open Source POS',
    'Id,"Item Name","Cost Price","Unit Price","location_stock"\n,Pagne - Bleu,900,1500,4\n,Pagne - Rouge,900,1600,0',
  ],
])('the variants in an export of %s become products with distinct names', async (_name, content) => {
  expect(await readProducts(content)).toEqual({
    rows: [
      ['Pagne - Bleu', 1500, 4, undefined],
      ['Pagne - Rouge', 1600, 0, undefined],
    ],
    problems: [],
  });
});

test.each([
  ['Riz,12.5,1,', 'too_many_decimals'],
  ['Riz,5 €,1,', 'not_a_number'],
  ['Riz,-500,1,', 'out_of_range'],
  ['Riz,500,1.500,', 'ambiguous_separator'],
  ['Riz,#REF!,1,', 'formula_error'],
  [',500,1,', 'missing'],
  ['Riz,1,500,12,123456', 'extra_cells'],
])('the row "%s" is skipped as %s', async (row, reason) => {
  expect(await readProducts(`name,price,stock,barcode\n${row}`)).toEqual({
    rows: [],
    problems: [[2, reason]],
  });
});

test('a barcode in scientific notation is left out, with a warning', async () => {
  expect(await readProducts('nom;prix;ean\nRiz;500;6,18E+12')).toEqual({
    rows: [['Riz', 500, undefined, undefined]],
    problems: [[2, 'spoilt_code']],
  });
});

test.each([
  ['thousands', 1500],
  ['decimal', 1.5],
])('the choice "%s" settles an ambiguous stock and leaves the price alone', async (choice, stock) => {
  expect((await readProducts('name;price;stock\nRiz;2.000;1.500', { choice })).rows).toEqual([
    ['Riz', 2000, stock, undefined],
  ]);
});

test('naira are read into kobo', async () => {
  const { rows } = await readProducts('item,price\nRice,"₦1,500"\nOil,N2500.50', { currency: 'NGN' });

  expect(rows.map(([, price]) => price)).toEqual([150_000, 250_050]);
});

test.each([
  ['too_many_rows', `name,price\n${'Riz,500\n'.repeat(20_001)}`],
  ['too_large', Buffer.alloc(20 * 1024 * 1024 + 1, 'a')],
  ['too_large', zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(81 * 1024 * 1024) }, { level: 1 })],
  ['unsupported_format', Buffer.from('d0cf11e0a1b11ae100000000', 'hex')],
  ['unclosed_quote', 'name,price\n"Riz,500\nHuile,1180'],
  ['empty', '\n\n'],
])('a file is refused as %s', async (problem, content) => {
  expect((await readFileRows('products', content)).problem).toBe(problem);
});

test('a phone number is read however it was saved, and an invalid one is kept in the note', async () => {
  const { results } = await readFileRows(
    'customers',
    'Prénom;Nom;Tél.\nAwa;Koné;07 07 08 09 10\nAli;Sy;707080911\nBob;Ba;12-34',
  );

  expect(results.map(({ fields }) => fields)).toEqual([
    { name: 'Awa Koné', phone: '+2250707080910' },
    { name: 'Ali Sy', phone: '+2250707080911' },
    { name: 'Bob Ba', note: '12-34' },
  ]);
});

test('a file without a header is mapped by hand and keeps its first row', async () => {
  const { layout } = selectLayout(await readSpreadsheet(Buffer.from('Riz;500\nHuile;1180')), 'products');

  const { results } = readImportRows('products', mapColumn(mapColumn(layout, 0, 'name'), 1, 'salePrice'), {
    currency: 'XOF',
  });

  expect(results.map(({ fields }) => fields)).toEqual([
    { name: 'Riz', salePrice: 500 },
    { name: 'Huile', salePrice: 1180 },
  ]);
});
