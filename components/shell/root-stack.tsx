import { Stack } from 'expo-router';
import { use, type ReactNode } from 'react';

import { PasswordGate } from '@/components/lock/password-gate';
import { ScreenErrorBoundary } from '@/components/shell/screen-error-boundary';
import { meetsRequirement, type AccessRequirement } from '@/domain/team-rules';
import { AccountProvider } from '@/providers/account-provider';
import { useDeviceSettings } from '@/providers/device-provider';
import { WorkspaceProvider } from '@/providers/store-provider';

/** Every route of an open store, with who may open it, also through a deep link. */
export const STORE_ROUTES: Record<string, AccessRequirement> = {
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
  'sales/set-aside': 'owner',
  'team/index': ['manage_team'],
  'team/invite': ['manage_team'],
  'team/[memberId]': ['manage_team'],
  'team/roles/create': 'owner',
  'team/roles/[roleId]': ['manage_team'],
  'settings/security': 'every_member',
  'settings/delete-store': 'owner',
  'sales/[saleId]/return': ['void_sale'],
  'returns/[saleReturnId]': 'every_member',
  'credit/index': 'every_member',
  'credit/[accountEntryId]': 'every_member',
  'customers/[customerId]/account': 'every_member',
  'customers/[customerId]/statement': 'every_member',
  'cash-ups/index': ['sell', 'view_reports'],
  'cash-ups/[cashUpId]': ['sell', 'view_reports'],
  'settings/wallets': ['settings'],
  'import/products': ['manage_products'],
  'import/common-goods': ['manage_products'],
  'import/customers': ['manage_customers'],
  'settings/export': 'owner',
  'settings/store': ['settings'],
  'settings/loyalty': ['settings'],
};

function requiresPassword(routeName: string): boolean {
  return routeName.startsWith('team/') || routeName === 'settings/security';
}

export function RootStack(): ReactNode {
  const { pendingChallenge } = useDeviceSettings();
  const account = use(AccountProvider);
  const role = use(WorkspaceProvider)?.role;
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenErrorBoundary>
          {requiresPassword(route.name) ? <PasswordGate>{children}</PasswordGate> : children}
        </ScreenErrorBoundary>
      )}
    >
      {Object.entries(STORE_ROUTES).map(([name, requirement]) => (
        <Stack.Protected key={name} guard={role !== undefined && meetsRequirement(role, requirement)}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
      <Stack.Protected guard={account !== null && !role}>
        <Stack.Protected guard={account?.stores.length !== 0}>
          <Stack.Screen name="choose-store" />
        </Stack.Protected>
        <Stack.Screen name="create-store" />
      </Stack.Protected>
      <Stack.Protected guard={account === null && pendingChallenge !== null}>
        <Stack.Screen name="verify" />
      </Stack.Protected>
      <Stack.Protected guard={account === null && pendingChallenge === null}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
      <Stack.Protected guard={!role}>
        <Stack.Screen name="join" />
      </Stack.Protected>
    </Stack>
  );
}
