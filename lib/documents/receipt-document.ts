import { sumValues } from '@/domain/money';
import { listSalePayments } from '@/domain/payments';
import type { Sale, SaleLine } from '@/domain/records/sale';
import { listReturnedLines, type SaleReturn } from '@/domain/records/sale-return';
import type { Store } from '@/domain/records/store';
import { computeLineGross, computeLineNet, computeSaleTotals } from '@/domain/sale-totals';
import type { DocumentBlock } from '@/lib/documents/print-document';
import {
  createRow,
  createTitle,
  listCenteredTexts,
  listHeaderBlocks,
  RULE,
} from '@/lib/documents/slip-blocks';
import type { Localizer } from '@/lib/format';
import { getLineName } from '@/lib/pack-names';
import { describeMeans } from '@/lib/payment-names';
import { listTotalRows, type LabelledValue } from '@/lib/sale-rows';

export type ReceiptSale = Sale & { cashierName: string; voidReason: string | null };

function listLineBlocks(line: SaleLine, { t, formatMoney, formatQuantity }: Localizer): DocumentBlock[] {
  const gross = computeLineGross(line);
  const discount = gross - computeLineNet(line);
  return [
    { type: 'text', text: getLineName(line) },
    createRow({
      label: `${formatQuantity(line.qty)} × ${formatMoney(line.unitPrice)}`,
      value: formatMoney(gross),
    }),
    ...(discount > 0 ? [createRow({ label: t('sales.discount'), value: formatMoney(-discount) })] : []),
  ];
}

function listPaymentRows(sale: Sale, { t, formatMoney, formatInteger }: Localizer): LabelledValue[] {
  const payments = listSalePayments(sale);
  const lastCash = payments.findLast((payment) => payment.method === 'cash');
  const rows = payments.map((payment) => ({
    label: describeMeans(payment, t),
    value: formatMoney(payment.amount + (payment === lastCash ? sale.change : 0)),
  }));
  if (lastCash) rows.push({ label: t('sales.change'), value: formatMoney(sale.change - sale.changeKept) });
  if (sale.changeKept > 0)
    rows.push({ label: t('credit.lines.changeKept'), value: formatMoney(sale.changeKept) });
  if (sale.customerId !== null)
    rows.push({ label: t('sales.pointsEarned'), value: formatInteger(sale.pointsEarned) });
  return rows;
}

/** The lines, totals and payments. The stored amounts take precedence over recomputed ones. */
export function listSaleBlocks(sale: Sale, localizer: Localizer): DocumentBlock[] {
  return [
    ...sale.lines.flatMap((line) => listLineBlocks(line, localizer)),
    RULE,
    ...listTotalRows(sale, { ...computeSaleTotals(sale), ...sale }, localizer).map(createRow),
    RULE,
    ...listPaymentRows(sale, localizer).map(createRow),
  ];
}

/** The one description of a receipt. The screen, the text, the printout and the PDF are rendered from it. */
export function listReceiptBlocks(sale: ReceiptSale, store: Store, localizer: Localizer): DocumentBlock[] {
  const { t, formatDateTime } = localizer;
  const details = [
    formatDateTime(sale.createdAt),
    t('receipt.cashier', { name: sale.cashierName }),
    sale.customerName && t('receipt.customer', { name: sale.customerName }),
  ];
  return [
    ...listHeaderBlocks(store, t('receipt.numbered', { number: sale.number }), details, t),
    ...(sale.voidReason === null ? [] : [createTitle(t('receipt.voided'))]),
    ...listSaleBlocks(sale, localizer),
    RULE,
    ...listCenteredTexts([store.receiptFooter ?? t('receipt.defaultFooter')]),
  ];
}

export function listReturnBlocks(
  saleReturn: SaleReturn & { authorName: string },
  store: Store,
  localizer: Localizer,
): DocumentBlock[] {
  const { t, formatDateTime, formatMoney, formatQuantity, formatPercentage, formatInteger } = localizer;
  const { sale, lines, pointsDelta } = saleReturn;
  const details = [
    formatDateTime(saleReturn.createdAt),
    t('receipt.cashier', { name: saleReturn.authorName }),
    sale.customerName && t('receipt.customer', { name: sale.customerName }),
    saleReturn.note,
  ];
  const rows: LabelledValue[] = [
    { label: t('returns.refund'), value: formatMoney(saleReturn.total), isTotal: true },
  ];
  if (sale.vatRatePct > 0)
    rows.push({
      label: t('sales.vatIncluded', { rate: formatPercentage(sale.vatRatePct) }),
      value: formatMoney(sumValues(lines.map(({ vat }) => vat))),
    });
  rows.push(
    ...saleReturn.refunds.map((refund) => ({
      label: describeMeans(refund, t),
      value: formatMoney(refund.amount),
    })),
  );
  if (pointsDelta !== 0) rows.push({ label: t('customers.points'), value: formatInteger(pointsDelta) });
  return [
    ...listHeaderBlocks(store, t('returns.numbered', { number: sale.number }), details, t),
    ...listReturnedLines(sale, lines).map(({ line, amount }) =>
      createRow({ label: `${formatQuantity(line.qty)} × ${getLineName(line)}`, value: formatMoney(amount) }),
    ),
    RULE,
    ...rows.map(createRow),
  ];
}
