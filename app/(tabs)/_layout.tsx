import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenErrorBoundary } from '@/components/shell/screen-error-boundary';
import { Icon, type IconName } from '@/components/ui/icon';
import { TEXT_VARIANTS } from '@/constants/typography';
import { usePermission } from '@/hooks/use-permission';
import { usePalette } from '@/providers/palette-provider';

const TAB_BAR_HEIGHT = 58;

function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'action' : 'secondaryText'} size={26} />,
  };
}

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarInactiveTintColor: usePalette().secondaryText,
    tabBarLabelStyle: [TEXT_VARIANTS.pill, { fontWeight: 'normal' }],
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom },
  };
  return (
    <Tabs
      screenOptions={screenOptions}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Tabs.Screen name="index" options={buildTabOptions(t('tabs.home'), 'home')} />
      <Tabs.Screen name="sales" options={buildTabOptions(t('tabs.sales'), 'cart')} />
      <Tabs.Screen name="stock" options={buildTabOptions(t('tabs.stock'), 'archive')} />
      <Tabs.Protected guard={usePermission('view_reports')}>
        <Tabs.Screen name="reports" options={buildTabOptions(t('tabs.reports'), 'chart-box')} />
      </Tabs.Protected>
      <Tabs.Screen name="me" options={buildTabOptions(t('tabs.me'), 'account')} />
    </Tabs>
  );
}
