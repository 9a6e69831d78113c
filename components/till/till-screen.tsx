import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CartBar } from '@/components/till/cart-bar';
import { CartLines } from '@/components/till/cart-lines';
import { CartSheet, ClearCartButton } from '@/components/till/cart-sheet';
import { FreeAmountButton } from '@/components/till/free-amount-button';
import { LineSheet } from '@/components/till/line-sheet';
import { ParkCartButton } from '@/components/till/parked-carts';
import { ProductGrid } from '@/components/till/product-grid';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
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
  const [editedLineKey, setEditedLineKey] = useState<string | null>(null);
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
        <Row gap="xs">
          <FreeAmountButton />
          {canCreateProduct && (
            <IconButton
              icon="package-variant-plus"
              label={t('products.new')}
              onPress={() => router.push('/products/create?addTo=cart')}
            />
          )}
        </Row>
      }
      isFullWidth
      footer={!isWide && cartBar}
    >
      <View style={styles.panes}>
        <ProductGrid columnCount={columnCount} onEditLine={setEditedLineKey} />
        {isWide && (
          <View style={[styles.cartPanel, { backgroundColor: palette.card, borderColor: palette.outline }]}>
            <Row style={styles.panelSection}>
              <ClearCartButton />
              <ParkCartButton />
            </Row>
            <CartLines onEditLine={setEditedLineKey} />
            <View style={styles.panelSection}>{cartBar}</View>
          </View>
        )}
      </View>
      {editedLineKey !== null && <LineSheet lineKey={editedLineKey} onClose={() => setEditedLineKey(null)} />}
      {editedLineKey === null && isCartOpen && (
        <CartSheet
          canPark
          action={{ label: t('till.pay'), onPress: openCheckout }}
          onEditLine={setEditedLineKey}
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
