import { sumValues } from '@/domain/money';
import { buildTable, type ColumnSource, type ReportContent } from '@/lib/reports/report';
import type { StoreContext } from '@/services/context';
import { getFiguresName, listProductFigures, type ProductFigures } from '@/services/reports/product-figures';
import type { ReportRequest } from '@/services/reports/reports';

export async function buildProductReport(
  context: StoreContext,
  { range, localizer: { t } }: ReportRequest,
): Promise<ReportContent> {
  const products = await listProductFigures(context, range);
  const uncostedCount = products.filter((product) => !product.hasCost).length;
  const hasVat = products.some((product) => product.vat !== 0);
  const createColumn = (name: 'revenue' | 'vat' | 'cost' | 'margin'): ColumnSource<ProductFigures> => ({
    label: t(`figures.${name}`),
    type: 'money',
    getCell: (product) => product[name],
  });
  return {
    highlights: [
      {
        label: t('figures.revenue'),
        type: 'money',
        hue: 'blue',
        value: sumValues(products.map((product) => product.revenue)),
      },
      {
        label: t('figures.margin'),
        type: 'money',
        hue: 'green',
        value: sumValues(products.map((product) => product.margin)),
      },
    ],
    notes: uncostedCount > 0 ? [t('figures.withoutCost', { count: uncostedCount })] : [],
    tables: [
      buildTable(t('products.title'), products, [
        {
          label: t('products.product'),
          type: 'text',
          getCell: (product) => getFiguresName(product, t),
        },
        createColumn('revenue'),
        { label: t('common.quantity'), type: 'quantity', getCell: (product) => product.qty },
        ...(hasVat ? [createColumn('vat')] : []),
        createColumn('cost'),
        createColumn('margin'),
      ]),
    ],
  };
}
