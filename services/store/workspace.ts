import { eq } from 'drizzle-orm';

import type { Permission } from '@/domain/permissions';
import type { Store } from '@/domain/records/store';
import type { Member, Role } from '@/domain/records/team';
import { canReadGroup, type RecordGroup } from '@/domain/sync/record-groups';
import { RefusalError } from '@/domain/sync/refusal';
import { members, roles, stores } from '@/lib/database/schema/store';
import type { StoreContext } from '@/services/context';
import { getPullState } from '@/services/sync/device-state';

/** The open store, the active member and their role. */
export type Workspace = { store: Store; member: Member; role: Role };

/** Requires the catalogue to have been pulled. */
export async function getStore(context: Pick<StoreContext, 'database' | 'storeId'>): Promise<Store> {
  const [store] = await context.database.orm.select().from(stores);
  if (!store) throw new Error(`Store ${context.storeId} has not been pulled yet`);
  return store;
}

async function findWorkspace(context: StoreContext): Promise<Workspace | null> {
  const [workspace] = await context.database.orm
    .select({ store: stores, member: members, role: roles })
    .from(members)
    .innerJoin(roles, eq(roles.id, members.roleId))
    .innerJoin(stores, eq(stores.id, members.storeId))
    .where(eq(members.id, context.userId));
  return workspace ?? null;
}

/** Null until the catalogue, which includes the member, has been pulled. */
export async function findReadyWorkspace(context: StoreContext): Promise<Workspace | null> {
  const { isCatalogueReady } = await getPullState(context.database);
  return isCatalogueReady ? findWorkspace(context) : null;
}

export async function getWorkspace(context: StoreContext): Promise<Workspace> {
  const workspace = await findWorkspace(context);
  if (!workspace) throw new Error(`Member ${context.userId} has not been pulled yet`);
  return workspace;
}

export async function mayReadGroup(context: StoreContext, group: RecordGroup): Promise<boolean> {
  const { role } = await getWorkspace(context);
  return canReadGroup(role.permissions, group);
}

/** A shared device holds what any of its members may read, so each restricted service checks the active one. */
export async function assertMayRead(context: StoreContext, group: RecordGroup): Promise<void> {
  if (!(await mayReadGroup(context, group))) {
    throw new RefusalError('permission_denied', `Member ${context.userId} may not read group ${group}`);
  }
}

export async function assertPermission(context: StoreContext, permission: Permission): Promise<void> {
  const { role } = await getWorkspace(context);
  if (!role.permissions.includes(permission)) {
    throw new RefusalError('permission_denied', `Member ${context.userId} lacks ${permission}`);
  }
}
