import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePermission } from '@/hooks/use-permission';
import { usePalette } from '@/providers/palette-provider';

type MainTileProps = { label: string; icon: IconName; href: Href; isPrimary?: boolean };

function MainTile({ label, icon, href, isPrimary }: MainTileProps): ReactNode {
  const palette = usePalette();
  const color = isPrimary ? 'onAction' : 'blue';
  const backgroundColor = isPrimary ? palette.action : palette.hues.blue.pill;
  return (
    <Touchable onPress={() => router.navigate(href)} style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color={color} size={26} />
      <Text variant="strong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function MainTiles(): ReactNode {
  const { t } = useTranslation();
  const canSell = usePermission('sell');
  const canManageProducts = usePermission('manage_products');
  return (
    <Row gap="md" canWrap>
      {canSell && <MainTile isPrimary label={t('till.title')} icon="cart-plus" href="/sales/create" />}
      {canManageProducts ? (
        <MainTile label={t('products.new')} icon="package-variant-plus" href="/products/create" />
      ) : (
        <MainTile label={t('home.viewStock')} icon="archive" href="/stock" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.tile },
});
