import type { Permission } from '@/domain/permissions';
import type { Store } from '@/domain/records/store';
import type { Member, Role } from '@/domain/records/team';
import { canReadGroup, type RecordGroup } from '@/domain/sync/record-groups';
import { RefusalError } from '@/domain/sync/refusal';
import { members, roles, stores } from '@/lib/database/schema/store';
import { selectRows } from '@/lib/database/table-access';
import type { StoreContext } from '@/services/context';
import { getPullState } from '@/services/sync/device-state';

/** The open store, the active member and their role. */
export type Workspace = { store: Store; member: Member; role: Role };

/** Requires the catalogue to have been pulled. */
export async function getStore(context: Pick<StoreContext, 'database' | 'storeId'>): Promise<Store> {
  const [store] = await selectRows(context.database, stores);
  if (!store) throw new Error(`Store ${context.storeId} has not been pulled yet`);
  return store;
}

async function findWorkspace({ database, userId }: StoreContext): Promise<Workspace | null> {
  const [store] = await selectRows(database, stores);
  const [member] = await selectRows(database, members, 'WHERE id = ?', [userId]);
  const [role] = await selectRows(database, roles, 'WHERE id = ?', [member?.roleId ?? null]);
  return store && member && role ? { store, member, role } : null;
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
