import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CartBar } from '@/components/till/cart-bar';
import { CartLines } from '@/components/till/cart-lines';
import { CartSheet, ClearCartButton } from '@/components/till/cart-sheet';
import { LineSheet } from '@/components/till/line-sheet';
import { ProductGrid } from '@/components/till/product-grid';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACING, WIDE_LAYOUT_WIDTH } from '@/constants/layout';
import { useCartPriceRefresh } from '@/hooks/use-cart';
import { usePermission } from '@/hooks/use-permission';
import { usePalette } from '@/providers/palette-provider';

const CART_PANEL_WIDTH = 360;
const TILE_WIDTH = 180;

export function TillScreen(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const canCreateProduct = usePermission('manage_products');
  const [isCartOpen, setIsCartOpen] = useState(false);
  const [editedProductId, setEditedProductId] = useState<string | null>(null);
  const isWide = width >= WIDE_LAYOUT_WIDTH;
  const columnCount = Math.max(2, Math.floor((isWide ? width - CART_PANEL_WIDTH : width) / TILE_WIDTH));
  useCartPriceRefresh();

  function openCheckout(): void {
    Keyboard.dismiss();
    setIsCartOpen(false);
    router.navigate('/sales/checkout');
  }

  const cartBar = <CartBar onOpenCart={() => setIsCartOpen(true)} onPay={openCheckout} />;
  return (
    <Screen
      title={t('till.title')}
      titleAction={
        canCreateProduct && (
          <IconButton
            icon="package-variant-plus"
            label={t('products.new')}
            onPress={() => router.push('/products/create?addTo=cart')}
          />
        )
      }
      isFullWidth
      footer={!isWide && cartBar}
    >
      <View style={styles.panes}>
        <ProductGrid columnCount={columnCount} onEditLine={setEditedProductId} />
        {isWide && (
          <View style={[styles.cartPanel, { backgroundColor: palette.card, borderColor: palette.outline }]}>
            <Row style={styles.panelSection}>
              <Text variant="heading">{t('till.cart')}</Text>
              <ClearCartButton />
            </Row>
            <CartLines onEditLine={setEditedProductId} />
            <View style={styles.panelSection}>{cartBar}</View>
          </View>
        )}
      </View>
      {editedProductId !== null && (
        <LineSheet productId={editedProductId} onClose={() => setEditedProductId(null)} />
      )}
      {editedProductId === null && isCartOpen && (
        <CartSheet
          action={{ label: t('till.pay'), onPress: openCheckout }}
          onEditLine={setEditedProductId}
          onClose={() => setIsCartOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  cartPanel: { width: CART_PANEL_WIDTH, borderLeftWidth: 1 },
  panelSection: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
