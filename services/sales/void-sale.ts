import type { ChangeData } from '@/domain/records/change-kinds';
import type { StoreContext } from '@/services/context';
import { commitChanges } from '@/services/records/commit-changes';

export function voidSale(context: StoreContext, data: ChangeData<'void_sale'>): Promise<void> {
  return commitChanges(context, [{ kind: 'void_sale', data }]);
}
