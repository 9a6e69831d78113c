import { eq } from 'drizzle-orm';
import type { TFunction } from 'i18next';

import type { Store } from '@/domain/records/store';
import { suppliers } from '@/lib/database/schema/purchasing';
import { getRoleName, joinDetails, type Localizer } from '@/lib/format';
import type { ImportField } from '@/lib/import/column-names';
import { getWalletName } from '@/lib/payment-names';
import {
  buildTable,
  type Cell,
  type ColumnSource,
  type ColumnType,
  type ReportTable,
} from '@/lib/reports/report';
import type { StoreContext } from '@/services/context';
import { listAllCustomers, type CustomerDetail } from '@/services/customers/customer-queries';
import { buildRecordTable } from '@/services/export/record-table';
import type { ExistingProduct } from '@/services/import/plan-products';
import { listExistingProducts } from '@/services/import/run-import';
import { getStore } from '@/services/store/workspace';
import { getTeam } from '@/services/team/team';

type FieldColumn<Item> = [ImportField, ColumnType, (item: Item) => Cell | boolean | undefined];

/** Headed by the names that the import recognizes, and without totals. */
function listFieldColumns<Item>(
  columns: FieldColumn<Item>[],
  t: TFunction,
  suffix = '',
): ColumnSource<Item>[] {
  return columns.map(([field, type, getValue]) => ({
    label: t(`imports.fields.${field}`) + suffix,
    type,
    isSummed: false,
    getCell(item) {
      const value = getValue(item) ?? null;
      return typeof value === 'boolean' ? t(value ? 'common.yes' : 'common.no') : value;
    },
  }));
}

export function buildProductTable(rows: ExistingProduct[], t: TFunction): ReportTable {
  const packCount = rows.reduce((count, { packs }) => Math.max(count, packs.length), 0);
  const packColumns = Array.from({ length: packCount }, (_item, index) =>
    listFieldColumns<ExistingProduct>(
      [
        ['packName', 'text', ({ packs }) => packs[index]?.name],
        ['packSize', 'quantity', ({ packs }) => packs[index]?.size],
        ['packPrice', 'money', ({ packs }) => packs[index]?.price],
        ['packBarcode', 'text', ({ packs }) => packs[index]?.barcode],
      ],
      t,
      ` ${index + 1}`,
    ),
  );
  const columns = listFieldColumns<ExistingProduct>(
    [
      ['name', 'text', (row) => row.name],
      ['salePrice', 'money', (row) => row.salePrice],
      ['costPrice', 'money', (row) => row.costPrice],
      ['stock', 'quantity', (row) => (row.tracksStock ? row.stockQty : null)],
      ['unit', 'text', (row) => row.unit],
      ['category', 'text', (row) => row.category],
      ['barcode', 'text', (row) => row.barcode],
      ['sku', 'text', (row) => row.sku],
      ['lowStockThreshold', 'integer', (row) => row.lowStockThreshold],
      ['vatExempt', 'text', (row) => row.vatExempt],
      ['tracksStock', 'text', (row) => row.tracksStock],
      ['archived', 'text', (row) => row.archived],
    ],
    t,
  );
  return buildTable(t('products.title'), rows, [...columns, ...packColumns.flat()]);
}

export function buildCustomerTable(rows: CustomerDetail[], t: TFunction): ReportTable {
  const columns: FieldColumn<CustomerDetail>[] = [
    ['name', 'text', (row) => row.name],
    ['phone', 'text', (row) => row.phone],
    ['debt', 'money', (row) => row.debt],
    ['points', 'integer', (row) => row.points],
    ['creditLimit', 'money', (row) => row.creditLimit],
    ['note', 'text', (row) => row.note],
    ['archived', 'text', (row) => row.archived],
  ];
  return buildTable(t('customers.title'), rows, listFieldColumns(columns, t));
}

function buildSettingsTable(store: Store, { t, formatMoney, formatPercentage }: Localizer): ReportTable {
  const values = {
    name: store.name,
    address: store.address,
    phone: store.phone,
    taxNumber: store.taxNumber,
    receiptFooter: store.receiptFooter,
    currency: store.currency,
    timeZone: store.timeZone,
    vatRatePct: formatPercentage(store.vatRatePct),
    defaultLowStock: store.defaultLowStock,
    loyaltyEarnPer: formatMoney(store.loyaltyEarnPer),
    loyaltyPointValue: formatMoney(store.loyaltyPointValue),
    loyaltyMinRedeem: store.loyaltyMinRedeem,
    wallets: joinDetails(store.wallets.map((wallet) => getWalletName(wallet, t))),
  };
  return buildRecordTable(t, 'settings.title', Object.keys(values) as (keyof typeof values)[], [
    ['common.name', 'text', (name) => t(`fullExport.settings.${name}`)],
    ['figures.value', 'text', (name) => values[name]],
  ]);
}

/** What the store is now, as opposed to its history. */
export async function listCatalogueTables(
  context: StoreContext,
  localizer: Localizer,
): Promise<ReportTable[]> {
  const { t, formatPercentage } = localizer;
  const team = await getTeam(context);
  return [
    buildProductTable(await listExistingProducts(context), t),
    buildCustomerTable(await listAllCustomers(context), t),
    buildRecordTable(
      t,
      'suppliers.title',
      await context.database.orm.select().from(suppliers).where(eq(suppliers.deleted, false)),
      [
        ['suppliers.supplier', 'text', (row) => row.name],
        ['account.contact', 'text', (row) => row.contact],
        ['common.note', 'text', (row) => row.note],
        ['fullExport.status', 'text', (row) => (row.archived ? t('common.archived') : null)],
      ],
    ),
    buildRecordTable(t, 'team.title', team.members, [
      ['team.member', 'text', (row) => row.member.displayName],
      ['account.contact', 'text', (row) => row.contact],
      ['team.role', 'text', (row) => getRoleName(row.role, t)],
      ['fullExport.status', 'text', (row) => (row.member.active ? null : t('team.deactivated'))],
    ]),
    buildRecordTable(t, 'team.roles', team.roles, [
      ['team.role', 'text', (role) => getRoleName(role, t)],
      [
        'team.permissionsTitle',
        'text',
        (role) => joinDetails(role.permissions.map((permission) => t(`team.permissions.${permission}`))),
      ],
      [
        'team.maxDiscount',
        'text',
        (role) => (role.maxDiscountPct === null ? null : formatPercentage(role.maxDiscountPct)),
      ],
    ]),
    buildSettingsTable(await getStore(context), localizer),
  ];
}
