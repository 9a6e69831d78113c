import { expect, test } from 'vitest';

import { listReceiptBlocks } from '@/lib/documents/receipt-document';
import { renderHtml } from '@/lib/documents/render-html';
import { renderText } from '@/lib/documents/render-text';

import { createLocalizer } from '../support/localizer';
import { STORE_SETUP } from '../support/records';

const STORE = {
  ...STORE_SETUP,
  address: 'Médina, Dakar',
  phone: '77 000 00 00',
  taxNumber: '0042',
  receiptFooter: 'Jërëjëf',
};

const SALE = {
  number: 'KBT-0007',
  createdAt: '2027-03-01T09:05:00.000Z',
  cashierName: 'Awa',
  customerId: 'fatou',
  customerName: 'Fatou',
  lines: [{ nameSnapshot: 'Riz', unitPrice: 2000, qty: 1500, lineDiscount: 500, vatExempt: false }],
  cartDiscountType: 'pct',
  cartDiscountValue: 10,
  vatRatePct: 18,
  loyaltyEarnPer: 1000,
  loyaltyPointValue: 10,
  pointsRedeemed: 50,
  pointsEarned: 1,
  paymentMethod: 'cash',
  total: 1750,
  payments: null,
  changeKept: 0,
  tendered: 2000,
  change: 250,
  voidReason: null,
};

function listBlocks(saleFields = {}) {
  return listReceiptBlocks({ ...SALE, ...saleFields }, STORE, createLocalizer('fr', STORE));
}

test('the text receipt has the store, lines, discounts, VAT, payment and points', () => {
  expect(renderText(listBlocks()).split('\n').filter(Boolean)).toEqual([
    'Boutique Awa',
    'Médina, Dakar',
    '77 000 00 00',
    'N° fiscal 0042',
    'Reçu KBT-0007',
    '1 mars 2027, 09:05',
    'Servi par Awa',
    'Client : Fatou',
    'Riz',
    '1,5 x 2 000 F : 3 000 F',
    'Remise : -500 F',
    'Sous-total : 2 500 F',
    'Remise 10 % : -250 F',
    '50 points utilisés : -500 F',
    'Total : 1 750 F',
    'Dont TVA 18 % : 267 F',
    'Espèces : 2 000 F',
    'Monnaie rendue : 250 F',
    'Points gagnés : 1',
    'Jërëjëf',
  ]);
});

test('at 0% there is no VAT line', () => {
  expect(renderText(listBlocks({ vatRatePct: 0 }))).not.toContain('TVA');
});

test("a voided sale's receipt says so", () => {
  expect(renderText(listBlocks({ voidReason: 'Retour' }))).toContain('VENTE ANNULÉE');
});

test('markup in a name stays text in the printout', () => {
  const blocks = listBlocks({ lines: [{ ...SALE.lines[0], nameSnapshot: '<b>Riz & "Co"</b>' }] });

  expect(renderHtml({ title: 'Reçu', paper: 58, blocks })).toContain(
    '&lt;b&gt;Riz &amp; &quot;Co&quot;&lt;/b&gt;',
  );
});

test.each([
  ['fr', 'XOF', 123_456_789, '123\u00a0456\u00a0789\u00a0F'],
  ['en', 'NGN', 125_050, '₦1,250.50'],
  ['en', 'NGN', -5, '−₦0.05'],
  ['fr', 'TND', 1500, '1,500\u00a0DT'],
])('in %s, %s %i is written %s', (language, currency, amount, expected) => {
  expect(createLocalizer(language, { ...STORE, currency }).formatMoney(amount)).toBe(expected);
});
