export const PERMISSIONS = [
  'sell',
  'void_sale',
  'manage_products',
  'receive_delivery',
  'stock_count',
  'manage_customers',
  'manage_expenses',
  'view_reports',
  'export',
  'manage_team',
  'settings',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

export const ROLE_PRESETS = ['owner', 'manager', 'cashier'] as const;

export type RolePreset = (typeof ROLE_PRESETS)[number];

export const PRESET_PERMISSIONS: Record<RolePreset, Permission[]> = {
  owner: [...PERMISSIONS],
  manager: [
    'sell',
    'void_sale',
    'manage_products',
    'receive_delivery',
    'stock_count',
    'manage_customers',
    'manage_expenses',
  ],
  cashier: ['sell', 'manage_customers'],
};

export function hasAnyPermission(granted: readonly Permission[], accepted: readonly Permission[]): boolean {
  return accepted.some((permission) => granted.includes(permission));
}
