import { eq, inArray } from 'drizzle-orm';

import type { RequestBody } from '@/domain/account/protocol';
import { ApiError } from '@/domain/api-error';
import { foldText } from '@/domain/text';
import { confirmPassword } from '@/server/auth/passwords';
import type { Session } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import { stockMovements } from '@/server/database/schema/stock';
import { deletedStores, sessionDevices } from '@/server/database/schema/stores';
import { appliedChanges, balances, checkpoints, storeCounters } from '@/server/database/schema/sync';
import { invitationCodes } from '@/server/database/schema/team';
import { assertOwner, getStoreAccess } from '@/server/stores/memberships';
import { RECORD_TABLES } from '@/server/sync/record-tables';
import { loadRecord, writeToStore } from '@/server/sync/store-writer';

/** Record tables are emptied last to first, because a later one may have a foreign key to an earlier one. */
const STORE_TABLES = [
  ...Object.values(RECORD_TABLES)
    .map(({ table }) => table)
    .reverse(),
  stockMovements,
  balances,
  appliedChanges,
  checkpoints,
  invitationCodes,
  sessionDevices,
  storeCounters,
];

export async function deleteStore(
  context: ServerContext,
  session: Session,
  request: RequestBody<'/stores/delete'>,
): Promise<void> {
  const { storeId } = request;
  await confirmPassword(context, session, request.password);
  await writeToStore(context, storeId, async (writer) => {
    const { transaction } = writer;
    assertOwner(await getStoreAccess(transaction, session, storeId));
    const store = await loadRecord(writer, { type: 'store', id: storeId });
    if (foldText(request.storeName) !== foldText(store?.name ?? '')) {
      throw new ApiError('invalid_request', "storeName is not the store's name");
    }
    for (const table of STORE_TABLES) await transaction.delete(table).where(eq(table.storeId, storeId));
    await transaction.insert(deletedStores).values({ storeId });
  });
  context.storeEvents.publishChange(storeId);
}

export async function listDeletedStores(
  context: ServerContext,
  { storeIds }: { storeIds: string[] },
): Promise<{ deletedStoreIds: string[] }> {
  const rows = await context.database
    .select()
    .from(deletedStores)
    .where(inArray(deletedStores.storeId, storeIds));
  return { deletedStoreIds: rows.map((row) => row.storeId) };
}
