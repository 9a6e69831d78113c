import { router, type Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import { hasAnyPermission, type Permission } from '@/domain/permissions';
import { useWorkspace } from '@/providers/store-provider';

const SHORTCUTS: { labelKey: ParseKeys; icon: IconName; href: Href; permissions?: Permission[] }[] = [
  { labelKey: 'customers.title', icon: 'account-group', href: '/customers' },
  {
    labelKey: 'figures.expenses',
    icon: 'wallet',
    href: '/expenses',
    permissions: ['manage_expenses', 'view_reports'],
  },
  { labelKey: 'cash.title', icon: 'cash-register', href: '/cash-ups', permissions: ['sell', 'view_reports'] },
  { labelKey: 'deliveries.title', icon: 'truck', href: '/deliveries', permissions: ['receive_delivery'] },
  { labelKey: 'counts.title', icon: 'clipboard-check', href: '/counts', permissions: ['stock_count'] },
  { labelKey: 'suppliers.title', icon: 'store', href: '/suppliers', permissions: ['receive_delivery'] },
  { labelKey: 'alerts.title', icon: 'bell', href: '/alerts' },
  { labelKey: 'team.title', icon: 'badge-account', href: '/team', permissions: ['manage_team'] },
  { labelKey: 'activity.title', icon: 'history', href: '/activity', permissions: ['manage_team'] },
];

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const shortcuts = SHORTCUTS.filter(
    ({ permissions }) => !permissions || hasAnyPermission(role.permissions, permissions),
  );
  return (
    <View style={styles.grid}>
      {shortcuts.map(({ labelKey, icon, href }) => (
        <Touchable key={labelKey} onPress={() => router.navigate(href)} style={styles.shortcut}>
          <Icon name={icon} size={26} />
          <Text variant="label" isCentered>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  shortcut: {
    width: '33.33%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
