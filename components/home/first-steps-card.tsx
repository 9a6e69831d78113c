import { router, type Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Permission } from '@/domain/permissions';
import { useWorkspace } from '@/providers/store-provider';

const STEPS: { labelKey: ParseKeys; badge: BadgeProps; href: Href; permission: Permission }[] = [
  {
    labelKey: 'imports.commonGoods',
    badge: { icon: 'format-list-checks', hue: 'orange' },
    href: '/import/common-goods',
    permission: 'manage_products',
  },
  {
    labelKey: 'home.steps.import',
    badge: { icon: 'file-upload', hue: 'green' },
    href: '/import/products',
    permission: 'manage_products',
  },
  {
    labelKey: 'home.steps.product',
    badge: { icon: 'package-variant-plus', hue: 'slate' },
    href: '/products/create',
    permission: 'manage_products',
  },
  {
    labelKey: 'home.steps.sale',
    badge: { icon: 'cart', hue: 'blue' },
    href: '/sales/create',
    permission: 'sell',
  },
  {
    labelKey: 'home.steps.team',
    badge: { icon: 'account-plus', hue: 'violet' },
    href: '/team/invite',
    permission: 'manage_team',
  },
];

export function FirstStepsCard(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useWorkspace().role;
  return (
    <Card title={t('home.firstSteps')}>
      <Text color="secondaryText">{t('home.noSales')}</Text>
      {STEPS.filter(({ permission }) => permissions.includes(permission)).map(({ labelKey, badge, href }) => (
        <LinkRow key={labelKey} badge={badge} title={t(labelKey)} onPress={() => router.push(href)} />
      ))}
    </Card>
  );
}
