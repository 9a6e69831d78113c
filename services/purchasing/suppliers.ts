import { and, eq } from 'drizzle-orm';

import type { Supplier, SupplierFields } from '@/domain/records/supplier';
import { suppliers } from '@/lib/database/schema/purchasing';
import { FIRST_ROW, matchSearchText, type Page } from '@/lib/database/search';
import { generateId } from '@/lib/random';
import type { StoreContext } from '@/services/context';
import { listDeliveries } from '@/services/purchasing/deliveries';
import { countByArchiveState, type ArchiveCounts } from '@/services/records/archive-counts';
import { commitChanges } from '@/services/records/commit-changes';
import { assertMayRead } from '@/services/store/workspace';

export async function listSuppliers(
  context: StoreContext,
  { search, isArchived = false }: { search: string; isArchived?: boolean },
  page: Page,
): Promise<Supplier[]> {
  await assertMayRead(context, 'purchasing');
  return context.database.orm
    .select()
    .from(suppliers)
    .where(
      and(
        eq(suppliers.deleted, false),
        eq(suppliers.archived, isArchived),
        matchSearchText(suppliers.searchText, search),
      ),
    )
    .orderBy(suppliers.searchText)
    .limit(page.limit)
    .offset(page.offset);
}

export function countSuppliers(context: StoreContext): Promise<ArchiveCounts> {
  return countByArchiveState(context, suppliers);
}

export async function findSupplier(context: StoreContext, id: string): Promise<Supplier | null> {
  await assertMayRead(context, 'purchasing');
  const [supplier] = await context.database.orm.select().from(suppliers).where(eq(suppliers.id, id));
  return supplier && !supplier.deleted ? supplier : null;
}

export async function createSupplier(
  context: StoreContext,
  fields: Omit<SupplierFields, 'archived'>,
): Promise<string> {
  const id = generateId(context);
  await commitChanges(context, [{ kind: 'create_supplier', id, data: { ...fields, archived: false } }]);
  return id;
}

export function updateSupplier(
  context: StoreContext,
  id: string,
  fields: Partial<SupplierFields>,
): Promise<void> {
  return commitChanges(context, [{ kind: 'update_supplier', data: { id, fields } }]);
}

/** Archives a supplier who has deliveries. */
export async function deleteSupplier(context: StoreContext, id: string): Promise<void> {
  const [delivery] = await listDeliveries(context, { supplierId: id }, FIRST_ROW);
  if (delivery) await updateSupplier(context, id, { archived: true });
  else await commitChanges(context, [{ kind: 'delete_supplier', data: { id, fields: { deleted: true } } }]);
}
