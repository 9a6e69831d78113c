import type { Sale, SaleLine } from '@/domain/records/sale';
import type { Store } from '@/domain/records/store';
import { computeLineGross, computeLineNet, computeSaleTotals } from '@/domain/sale-totals';
import type { DocumentBlock } from '@/lib/documents/print-document';
import type { Localizer } from '@/lib/format';
import { listTotalRows, type LabelledValue } from '@/lib/sale-rows';

export type ReceiptSale = Sale & { cashierName: string; voidReason: string | null };

const RULE: DocumentBlock = { type: 'rule' };

function createRow({ label, value, isTotal }: LabelledValue): DocumentBlock {
  return { type: 'row', label, value, emphasis: isTotal ? 'strong' : 'normal' };
}

function listCenteredTexts(texts: (string | null)[]): DocumentBlock[] {
  return texts.flatMap((text) => (text ? [{ type: 'text', text, emphasis: 'small', isCentered: true }] : []));
}

function listLineBlocks(line: SaleLine, { t, formatMoney, formatQuantity }: Localizer): DocumentBlock[] {
  const gross = computeLineGross(line);
  const discount = gross - computeLineNet(line);
  return [
    { type: 'text', text: line.nameSnapshot },
    createRow({
      label: `${formatQuantity(line.qty)} × ${formatMoney(line.unitPrice)}`,
      value: formatMoney(gross),
    }),
    ...(discount > 0 ? [createRow({ label: t('sales.discount'), value: formatMoney(-discount) })] : []),
  ];
}

function listPaymentRows(sale: Sale, { t, formatMoney, formatInteger }: Localizer): LabelledValue[] {
  const rows = [
    { label: t(`sales.paymentMethods.${sale.paymentMethod}`), value: formatMoney(sale.tendered) },
  ];
  if (sale.paymentMethod === 'cash') rows.push({ label: t('sales.change'), value: formatMoney(sale.change) });
  if (sale.customerId !== null)
    rows.push({ label: t('sales.pointsEarned'), value: formatInteger(sale.pointsEarned) });
  return rows;
}

/** The lines, totals and payment. The stored amounts take precedence over recomputed ones. */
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
  const voidMark: DocumentBlock = {
    type: 'text',
    text: t('receipt.voided'),
    emphasis: 'title',
    isCentered: true,
  };
  return [
    { type: 'text', text: store.name, emphasis: 'title', isCentered: true },
    ...listCenteredTexts([
      store.address,
      store.phone,
      store.taxNumber && t('receipt.taxNumber', { number: store.taxNumber }),
    ]),
    RULE,
    ...(sale.voidReason === null ? [] : [voidMark]),
    { type: 'text', text: t('receipt.numbered', { number: sale.number }), isCentered: true },
    ...listCenteredTexts([
      formatDateTime(sale.createdAt),
      t('receipt.cashier', { name: sale.cashierName }),
      sale.customerName && t('receipt.customer', { name: sale.customerName }),
    ]),
    RULE,
    ...listSaleBlocks(sale, localizer),
    RULE,
    ...listCenteredTexts([store.receiptFooter ?? t('receipt.defaultFooter')]),
  ];
}
