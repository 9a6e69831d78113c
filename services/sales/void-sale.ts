import type { ChangeData } from '@/domain/records/change-kinds';
import { pickReturnFigures } from '@/domain/records/sale-return';
import { runInTransaction, type StoreContext } from '@/services/context';
import { commitChanges } from '@/services/records/commit-changes';
import { listReturns } from '@/services/sales/returns';

export function voidSale(
  outerContext: StoreContext,
  request: Omit<ChangeData<'void_sale'>, 'returns'>,
): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    const returns = (await listReturns(context, request.saleId)).map(pickReturnFigures);
    await commitChanges(context, [{ kind: 'void_sale', data: { ...request, returns } }]);
  });
}
