import { hasAnyPermission, type Permission } from '@/domain/permissions';

/** In pull order. `catalogue` holds all that a device needs to sell. */
export const RECORD_GROUPS = [
  'catalogue',
  'costs',
  'purchasing',
  'expenses',
  'cash',
  'history',
  'team',
] as const;

export type RecordGroup = (typeof RECORD_GROUPS)[number];

/** Any one of the listed permissions grants read access. */
const READ_PERMISSIONS: Record<RecordGroup, Permission[] | 'every_member'> = {
  catalogue: 'every_member',
  costs: ['manage_products', 'receive_delivery', 'view_reports'],
  purchasing: ['receive_delivery', 'view_reports'],
  expenses: ['manage_expenses', 'view_reports'],
  cash: ['view_reports'],
  history: 'every_member',
  team: ['manage_team'],
};

export function canReadGroup(permissions: readonly Permission[], group: RecordGroup): boolean {
  const accepted = READ_PERMISSIONS[group];
  return accepted === 'every_member' || hasAnyPermission(permissions, accepted);
}
