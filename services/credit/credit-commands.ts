import type { Money } from '@/domain/money';
import type { ChangeData } from '@/domain/records/change-kinds';
import { generateId } from '@/lib/random';
import type { StoreContext } from '@/services/context';
import { commitChanges } from '@/services/records/commit-changes';
import { getStore } from '@/services/store/workspace';

type NamedCustomer = { id: string; name: string };

/** Returns the id of the entry. */
export async function takeRepayment(
  context: StoreContext,
  customer: NamedCustomer,
  payment: ChangeData<'take_repayment'>['payment'],
): Promise<string> {
  const id = generateId(context);
  const { currency } = await getStore(context);
  await commitChanges(context, [
    {
      kind: 'take_repayment',
      id,
      data: { customerId: customer.id, customerName: customer.name, currency, payment, note: null },
    },
  ]);
  return id;
}

/** Returns the id of the entry. */
export async function carryOverDebt(
  context: StoreContext,
  customer: NamedCustomer,
  { amount, note }: { amount: Money; note: string | null },
): Promise<string> {
  const id = generateId(context);
  const { currency } = await getStore(context);
  await commitChanges(context, [
    {
      kind: 'carry_over_balance',
      id,
      data: {
        customerId: customer.id,
        customerName: customer.name,
        currency,
        debtDelta: amount,
        points: 0,
        note,
      },
    },
  ]);
  return id;
}

export function reverseAccountEntry(context: StoreContext, entryId: string, reason: string): Promise<void> {
  return commitChanges(context, [{ kind: 'reverse_account_entry', data: { entryId, reason } }]);
}

export function setCreditLimit(context: StoreContext, id: string, creditLimit: Money | null): Promise<void> {
  return commitChanges(context, [{ kind: 'set_credit_limit', data: { id, fields: { creditLimit } } }]);
}
