import { Stack } from 'expo-router';
import { use, type ReactNode } from 'react';

import { ScreenErrorBoundary } from '@/components/shell/screen-error-boundary';
import { hasAnyPermission, type Permission } from '@/domain/permissions';
import { useDeviceSettings } from '@/providers/device-provider';
import { WorkspaceProvider } from '@/providers/store-provider';

/** Every route of an open store. Any one of the listed permissions opens it, also through a deep link. */
export const STORE_ROUTES: Record<string, Permission[] | 'every_member'> = {
  '(tabs)': 'every_member',
  'sales/create': ['sell'],
  'sales/checkout': ['sell'],
  'sales/customer': ['sell'],
  'sales/[saleId]/index': 'every_member',
  'sales/[saleId]/receipt': 'every_member',
  'products/create': ['manage_products'],
  'products/[productId]/edit': ['manage_products'],
  'customers/index': 'every_member',
  'customers/create': ['manage_customers'],
  'customers/[customerId]/index': 'every_member',
  'customers/[customerId]/edit': ['manage_customers'],
  'products/[productId]/index': 'every_member',
  'suppliers/index': ['receive_delivery'],
  'suppliers/create': ['receive_delivery'],
  'suppliers/[supplierId]/index': ['receive_delivery', 'view_reports'],
  'suppliers/[supplierId]/edit': ['receive_delivery'],
  'deliveries/index': ['receive_delivery', 'view_reports'],
  'deliveries/create': ['receive_delivery'],
  'deliveries/supplier': ['receive_delivery'],
  'deliveries/[deliveryId]': ['receive_delivery', 'view_reports'],
  'counts/index': ['stock_count'],
  'counts/open': ['stock_count'],
  'counts/review': ['stock_count'],
  'counts/[stockCountId]': 'every_member',
  alerts: 'every_member',
  activity: ['manage_team'],
  'expenses/index': ['manage_expenses', 'view_reports'],
  'expenses/create': ['manage_expenses'],
  'expenses/[expenseId]': ['manage_expenses'],
  'settings/store': ['settings'],
  'settings/loyalty': ['settings'],
};

export function RootStack(): ReactNode {
  const { activeUser, pendingChallenge } = useDeviceSettings();
  const permissions = use(WorkspaceProvider)?.role.permissions;
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      {Object.entries(STORE_ROUTES).map(([name, accepted]) => (
        <Stack.Protected
          key={name}
          guard={
            permissions !== undefined &&
            (accepted === 'every_member' || hasAnyPermission(permissions, accepted))
          }
        >
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
      <Stack.Protected guard={activeUser !== null && permissions === undefined}>
        <Stack.Screen name="create-store" />
      </Stack.Protected>
      <Stack.Protected guard={activeUser === null && pendingChallenge !== null}>
        <Stack.Screen name="verify" />
      </Stack.Protected>
      <Stack.Protected guard={activeUser === null && pendingChallenge === null}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
    </Stack>
  );
}
