import type { TFunction } from 'i18next';

import type { ActivityAction, ActivityDescription } from '@/domain/records/activity';
import type { Role } from '@/domain/records/team';
import { getRoleName, joinDetails, type Formatter } from '@/lib/format';

/** Values are money unless their action is listed here. */
const VALUE_FORMATS: Partial<Record<ActivityAction, 'formatDelta' | 'formatPercentage'>> = {
  stock_adjusted: 'formatDelta',
  vat_rate_changed: 'formatPercentage',
  role_created: 'formatPercentage',
  role_changed: 'formatPercentage',
};

export function formatActivityValue(
  action: ActivityAction,
  value: number | null,
  formatter: Formatter,
): string | null {
  return value === null ? null : formatter[VALUE_FORMATS[action] ?? 'formatMoney'](value);
}

export function describeRoleChange(
  { roleId, granted = [], revoked = [] }: NonNullable<ActivityDescription['details']>,
  roles: Role[],
  t: TFunction,
): string {
  const role = roles.find(({ id }) => id === roleId);
  return joinDetails([
    role && t('activity.role', { role: getRoleName(role, t) }),
    ...granted.map((permission) => `+ ${t(`team.permissions.${permission}`)}`),
    ...revoked.map((permission) => `− ${t(`team.permissions.${permission}`)}`),
  ]);
}
