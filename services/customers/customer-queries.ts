import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import { isPhoneLike } from '@/domain/phone';
import type { Customer } from '@/domain/records/customer';
import type { Ledger } from '@/domain/sync/balances';
import { customers } from '@/lib/database/schema/sales';
import { ALL_ROWS, FIRST_ROW, matchSearchText, type Page } from '@/lib/database/search';
import type { StoreContext } from '@/services/context';
import { countByArchiveState, type ArchiveCounts } from '@/services/records/archive-counts';

/** A negative `debt` is money that the customer has on account. */
export type CustomerDetail = Customer & { points: number; totalSpent: Money; debt: Money };

export type CustomerSearch = { search: string; isArchived?: boolean };

function selectBalance(ledger: Ledger): SQL<number> {
  return sql`coalesce((SELECT amount FROM balances WHERE subjectId = customers.id AND ledger = ${ledger}), 0)`;
}

async function selectCustomers(
  context: StoreContext,
  condition: SQL | undefined,
  page: Page,
): Promise<CustomerDetail[]> {
  const rows = await context.database.orm
    .select({
      customer: customers,
      points: selectBalance('points'),
      totalSpent: selectBalance('spent'),
      debt: selectBalance('debt'),
    })
    .from(customers)
    .where(and(eq(customers.deleted, false), condition))
    .orderBy(customers.searchText)
    .limit(page.limit)
    .offset(page.offset);
  return rows.map(({ customer, ...balances }) => ({ ...customer, ...balances }));
}

/** A number is searched without its spaces and leading zeros, which the stored E.164 form may lack. */
function normalizeSearch(search: string): string {
  return isPhoneLike(search) ? search.replace(/\D/g, '').replace(/^0+/, '') : search;
}

export function listCustomers(
  context: StoreContext,
  { search, isArchived = false }: CustomerSearch,
  page: Page,
): Promise<CustomerDetail[]> {
  const isMatch = matchSearchText(customers.searchText, normalizeSearch(search));
  return selectCustomers(context, and(eq(customers.archived, isArchived), isMatch), page);
}

export function countCustomers(context: StoreContext): Promise<ArchiveCounts> {
  return countByArchiveState(context, customers);
}

export async function findCustomer(
  context: StoreContext,
  customerId: string,
): Promise<CustomerDetail | null> {
  const [customer] = await selectCustomers(context, eq(customers.id, customerId), FIRST_ROW);
  return customer ?? null;
}

export async function findCustomerByPhone(
  context: StoreContext,
  phone: string,
  excludedId: string | null,
): Promise<CustomerDetail | null> {
  const condition = and(eq(customers.phone, phone), sql`${customers.id} IS NOT ${excludedId}`);
  const [customer] = await selectCustomers(context, condition, FIRST_ROW);
  return customer ?? null;
}

export function listAllCustomers(context: StoreContext): Promise<CustomerDetail[]> {
  return selectCustomers(context, undefined, ALL_ROWS);
}
