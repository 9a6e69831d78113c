import type { CustomerFields } from '@/domain/records/customer';
import { generateId } from '@/lib/random';
import type { StoreContext } from '@/services/context';
import { hasHistory } from '@/services/records/balances';
import { commitChanges } from '@/services/records/commit-changes';

export async function createCustomer(context: StoreContext, fields: CustomerFields): Promise<string> {
  const id = generateId(context);
  await commitChanges(context, [{ kind: 'create_customer', id, data: fields }]);
  return id;
}

export function updateCustomer(
  context: StoreContext,
  id: string,
  fields: Partial<CustomerFields>,
): Promise<void> {
  return commitChanges(context, [{ kind: 'update_customer', data: { id, fields } }]);
}

export function setCustomerArchived(context: StoreContext, id: string, archived: boolean): Promise<void> {
  return commitChanges(context, [{ kind: 'archive_customer', data: { id, fields: { archived } } }]);
}

/** Archives a customer who has purchases. */
export async function deleteCustomer(context: StoreContext, id: string): Promise<void> {
  if (await hasHistory(context, id)) await setCustomerArchived(context, id, true);
  else await commitChanges(context, [{ kind: 'delete_customer', data: { id, fields: { deleted: true } } }]);
}
