import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/chips';
import type { Role } from '@/domain/records/team';
import { canManageRole } from '@/domain/team-rules';
import { getRoleName } from '@/lib/format';
import { useWorkspace } from '@/providers/store-provider';

/** The roles that the active member may give. */
export function useRoleOptions(roles: Role[]): Option<string>[] {
  const { t } = useTranslation();
  const actor = useWorkspace().role;
  return roles
    .filter((role) => canManageRole(actor, role))
    .map((role) => ({ value: role.id, label: getRoleName(role, t) }));
}
