import { and, eq, sql } from 'drizzle-orm';

import type { Membership } from '@/domain/account/protocol';
import { ApiError } from '@/domain/api-error';
import type { SyncQuery } from '@/domain/sync/protocol';
import { isOwner, type RoleAccess } from '@/domain/team-rules';
import type { Session } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/database/connection';
import { definePreparedQuery } from '@/server/database/prepared-query';
import { deletedStores, members, roles, sessionDevices, stores } from '@/server/database/schema/stores';

/** What a session may do in one store. */
export type StoreAccess = RoleAccess & {
  storeId: string;
  userId: string;
  active: boolean;
  /** Null until the session calls `POST /devices` for the store. */
  deviceId: string | null;
};

export type DeviceAccess = StoreAccess & { deviceId: string };

export const isMemberRole = and(eq(roles.storeId, members.storeId), eq(roles.id, members.roleId));

const selectAccess = definePreparedQuery((queryable) =>
  queryable
    .select({
      active: members.active,
      preset: roles.preset,
      permissions: roles.permissions,
      deviceId: sessionDevices.deviceId,
    })
    .from(members)
    .innerJoin(roles, isMemberRole)
    .leftJoin(
      sessionDevices,
      and(
        eq(sessionDevices.storeId, members.storeId),
        eq(sessionDevices.sessionId, sql.placeholder('sessionId')),
      ),
    )
    .where(and(eq(members.storeId, sql.placeholder('storeId')), eq(members.id, sql.placeholder('userId')))),
);

export async function listMemberships(context: ServerContext, userId: string): Promise<Membership[]> {
  return context.database
    .select({
      storeId: members.storeId,
      storeName: stores.name,
      userId: members.userId,
      displayName: members.displayName,
      roleId: members.roleId,
      permissions: roles.permissions,
      isOwner: sql<boolean>`${roles.preset} IS NOT DISTINCT FROM 'owner'`,
    })
    .from(members)
    .innerJoin(roles, isMemberRole)
    .innerJoin(stores, eq(stores.storeId, members.storeId))
    .where(and(eq(members.userId, userId), eq(members.active, true)))
    .orderBy(members.createdAt);
}

/** Includes the stores in which the user is deactivated. */
export async function listStoreIds(queryable: Queryable, userId: string): Promise<string[]> {
  const rows = await queryable
    .select({ storeId: members.storeId })
    .from(members)
    .where(eq(members.userId, userId));
  return rows.map((row) => row.storeId);
}

export async function explainMissingAccess(queryable: Queryable, storeId: string): Promise<ApiError> {
  const isDeleted = (await queryable.$count(deletedStores, eq(deletedStores.storeId, storeId))) > 0;
  if (isDeleted) return new ApiError('store_deleted', `Store ${storeId} was deleted`);
  return new ApiError('not_a_member', `The account is not a member of store ${storeId}`);
}

/** Also succeeds for a deactivated member, who may still hand in sales. */
export async function getStoreAccess(
  queryable: Queryable,
  session: Session,
  storeId: string,
): Promise<StoreAccess> {
  const [row] = await selectAccess(queryable, { storeId, sessionId: session.id, userId: session.userId });
  if (!row) throw await explainMissingAccess(queryable, storeId);
  return { ...row, storeId, userId: session.userId };
}

export function assertActive(access: StoreAccess): void {
  if (!access.active)
    throw new ApiError('member_deactivated', `The member is deactivated in store ${access.storeId}`);
}

export function assertOwner(access: StoreAccess): void {
  assertActive(access);
  if (!isOwner(access))
    throw new ApiError('permission_denied', `The account does not own store ${access.storeId}`);
}

export async function getDeviceAccess(
  queryable: Queryable,
  session: Session,
  query: SyncQuery,
): Promise<DeviceAccess> {
  const access = await getStoreAccess(queryable, session, query.storeId);
  if (access.deviceId !== query.deviceId) {
    throw new ApiError('device_not_registered', `The session has not registered deviceId ${query.deviceId}`);
  }
  return { ...access, deviceId: query.deviceId };
}
