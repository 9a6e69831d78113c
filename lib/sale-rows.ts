import type { SaleLine } from '@/domain/records/sale';
import type { SaleTerms, SaleTotals } from '@/domain/sale-totals';
import type { Formatter, Localizer } from '@/lib/format';
import { getLineName } from '@/lib/pack-names';

export type LabelledValue = { label: string; value: string; isTotal?: boolean };

/** The rows from subtotal to VAT, as checkout, the sale's detail and the receipt all show them. */
export function listTotalRows(terms: SaleTerms, totals: SaleTotals, localizer: Localizer): LabelledValue[] {
  const { t, formatMoney, formatPercentage } = localizer;
  const rows: LabelledValue[] = [{ label: t('sales.subtotal'), value: formatMoney(totals.subtotal) }];
  if (totals.cartDiscount > 0) {
    const rate = terms.cartDiscountType === 'pct' ? ` ${formatPercentage(terms.cartDiscountValue)}` : '';
    rows.push({ label: t('sales.discount') + rate, value: formatMoney(-totals.cartDiscount) });
  }
  if (totals.redeemedValue > 0) {
    rows.push({
      label: t('sales.pointsRedeemed', { count: totals.pointsRedeemed }),
      value: formatMoney(-totals.redeemedValue),
    });
  }
  rows.push({ label: t('sales.total'), value: formatMoney(totals.total), isTotal: true });
  if (terms.vatRatePct > 0) {
    rows.push({
      label: t('sales.vatIncluded', { rate: formatPercentage(terms.vatRatePct) }),
      value: formatMoney(totals.vatTotal),
    });
  }
  return rows;
}

const SUMMARIZED_LINE_COUNT = 6;

export function summarizeLines(lines: SaleLine[], { formatQuantity }: Formatter): string {
  const texts = lines
    .slice(0, SUMMARIZED_LINE_COUNT)
    .map((line) => `${formatQuantity(line.qty)} × ${getLineName(line)}`);
  return texts.join(', ') + (lines.length > SUMMARIZED_LINE_COUNT ? '…' : '');
}
