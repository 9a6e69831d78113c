import { hasAnyPermission, type Permission } from '@/domain/permissions';
import { isOwner } from '@/domain/team-rules';
import { useWorkspace } from '@/providers/store-provider';

/** True if the active member holds any one of `accepted`. */
export function usePermission(...accepted: Permission[]): boolean {
  return hasAnyPermission(useWorkspace().role.permissions, accepted);
}

export function useIsOwner(): boolean {
  return isOwner(useWorkspace().role);
}
