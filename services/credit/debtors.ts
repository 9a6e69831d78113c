import { sql } from 'drizzle-orm';

import { getDebtAgeBand, type DebtAgeBand } from '@/domain/credit';
import { sumValues, type Money } from '@/domain/money';
import { DAY_MS, END_OF_TIME, type Timestamp } from '@/domain/time';
import type { StoreContext } from '@/services/context';
import { getCurrentTime } from '@/services/store/store-time';

/** `ageDays` is the age of the oldest part that is still unpaid. */
export type Debtor = { id: string; name: string; phone: string | null; debt: Money; ageDays: number };

export type CreditBook = {
  debtors: Debtor[];
  total: Money;
  totalsByAge: Record<DebtAgeBand, Money>;
  heldTotal: Money;
};

const isStandingCharge = sql`delta > 0 AND recordType != 'accountReversal'
  AND NOT EXISTS (SELECT 1 FROM sale_voids WHERE id = refId)
  AND NOT EXISTS (SELECT 1 FROM account_reversals WHERE id = refId)`;

/** Repayments settle the oldest charges, so this walks back from each debtor's newest until the debt is covered. */
function listUnpaidCharges(context: StoreContext): Promise<[string, Timestamp, Money][]> {
  return context.database.orm.values(sql`
    WITH RECURSIVE charges (customerId, at, refId, unpaid, uncovered) AS (
      SELECT subjectId, ${END_OF_TIME}, '', 0, amount FROM balances WHERE ledger = 'debt' AND amount > 0
      UNION ALL
      SELECT charges.customerId, entry.at, entry.refId, min(entry.delta, uncovered), uncovered - entry.delta
      FROM charges JOIN debt_entries entry ON entry.customerId = charges.customerId AND (entry.at, entry.refId) = (
        SELECT at, refId FROM debt_entries
        WHERE customerId = charges.customerId AND (at, refId) < (charges.at, charges.refId) AND ${isStandingCharge}
        ORDER BY at DESC, refId DESC LIMIT 1)
      WHERE uncovered > 0)
    SELECT customerId, at, unpaid FROM charges WHERE unpaid > 0`);
}

/** Debtors come largest debt first. `heldTotal` is the money that customers have on account. */
export async function getCreditBook(context: StoreContext): Promise<CreditBook> {
  const rows = await context.database.orm.values<[string, string, string | null, Money]>(sql`
    SELECT subjectId, coalesce(name, (SELECT customerName FROM sales WHERE customerId = subjectId), ''), phone, amount
    FROM balances LEFT JOIN customers ON customers.id = subjectId
    WHERE ledger = 'debt' AND amount != 0 ORDER BY amount DESC, searchText`);
  const accounts = rows.map(([id, name, phone, debt]) => ({ id, name, phone, debt }));

  const nowMs = Date.parse(await getCurrentTime(context));
  const agesById = new Map<string, number>();
  const totalsByAge = { week: 0, month: 0, quarter: 0, older: 0 };
  for (const [customerId, at, unpaid] of await listUnpaidCharges(context)) {
    const ageDays = Math.floor((nowMs - Date.parse(at)) / DAY_MS);
    agesById.set(customerId, Math.max(ageDays, agesById.get(customerId) ?? 0));
    totalsByAge[getDebtAgeBand(ageDays)] += unpaid;
  }

  const debtors = accounts
    .filter(({ debt }) => debt > 0)
    .map((account) => ({ ...account, ageDays: agesById.get(account.id) ?? 0 }));
  return {
    debtors,
    totalsByAge,
    total: sumValues(debtors.map(({ debt }) => debt)),
    heldTotal: sumValues(accounts.map(({ debt }) => Math.max(0, -debt))),
  };
}

/** Null until the store has used the credit book. */
export async function findTotalDebt(context: StoreContext): Promise<Money | null> {
  const [row] = await context.database.orm.values<[Money | null]>(
    sql`SELECT sum(max(amount, 0)) FROM balances WHERE ledger = 'debt'`,
  );
  return row?.[0] ?? null;
}
