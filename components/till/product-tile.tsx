import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RemainingStock } from '@/components/products/stock-level';
import { LineStepper } from '@/components/till/line-stepper';
import { useCardSurface } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Amount, useFittingVariant, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { addProduct, findLine, getLineKey, sumProductQuantity } from '@/domain/cart';
import type { Money } from '@/domain/money';
import type { Pack } from '@/domain/packs';
import { useCartEditor, useCartSelection } from '@/hooks/use-cart';
import { useFormatter } from '@/hooks/use-formatter';
import { appendPackName } from '@/lib/pack-names';
import { usePalette } from '@/providers/palette-provider';
import type { StockedProduct } from '@/services/products/product-queries';

type ProductTileProps = { product: StockedProduct; onEditLine: (lineKey: string) => void };

/** The digits that fit beside the plus sign on a small phone. */
const HEADING_DIGIT_COUNT = 9;

function Price({ amount }: { amount: Money }): ReactNode {
  const text = useFormatter().formatMoney(amount);
  return <Amount variant={useFittingVariant(text, HEADING_DIGIT_COUNT)}>{text}</Amount>;
}

function PackRow({ product, pack }: { product: StockedProduct; pack: Pack }): ReactNode {
  const { formatQuantity } = useFormatter();
  const { editCart } = useCartEditor();
  const qty = useCartSelection((cart) => findLine(cart, getLineKey(product.id, pack))?.qty);
  return (
    <Touchable
      aria-label={appendPackName(product.name, pack)}
      onPress={() => editCart((cart) => addProduct(cart, product, pack))}
      style={[styles.packRow, { borderColor: usePalette().outline }]}
    >
      <Column isFlexible>
        <Text variant="hint" color="secondaryText" numberOfLines={1}>
          {pack.name}
        </Text>
        <Price amount={pack.price} />
      </Column>
      {qty ? (
        <Amount color="action">{`× ${formatQuantity(qty)}`}</Amount>
      ) : (
        <Icon name="plus-circle-outline" />
      )}
    </Touchable>
  );
}

/** The stepper covers the price row, so the tile keeps its height and the grid never moves under a finger. */
export function ProductTile({ product, onEditLine }: ProductTileProps): ReactNode {
  const palette = usePalette();
  const { editCart } = useCartEditor();
  const line = useCartSelection((cart) => findLine(cart, product.id));
  const reservedQty = useCartSelection((cart) => sumProductQuantity(cart, product.id));

  function addToCart(): void {
    editCart((cart) => addProduct(cart, product));
    void selectionAsync();
  }

  return (
    <View style={[styles.tile, useCardSurface(), reservedQty > 0 && { borderColor: palette.action }]}>
      <View style={styles.baseUnit}>
        <Touchable onPress={addToCart} style={styles.target}>
          <View style={styles.description}>
            <Text variant="label" numberOfLines={2}>
              {product.name}
            </Text>
            <RemainingStock product={product} reservedQty={reservedQty} />
          </View>
          <Row style={styles.priceRow}>
            <Price amount={product.salePrice} />
            <Icon name="plus-circle" />
          </Row>
        </Touchable>
        {line && (
          <View style={styles.stepper}>
            <LineStepper line={line} onEdit={onEditLine} />
          </View>
        )}
      </View>
      {product.packs.map((pack) => (
        <PackRow key={pack.name} product={product} pack={pack} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, margin: SPACING.xs, borderRadius: RADIUS.tile, overflow: 'hidden' },
  baseUnit: { flexGrow: 1 },
  packRow: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  target: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingTop: 10 },
  // Taller than the stepper, so that tapping the middle of the tile again adds another.
  description: { flexGrow: 1, minHeight: 54 },
  priceRow: { height: MIN_TOUCH_SIZE + 2, justifyContent: 'space-between' },
  stepper: { position: 'absolute', left: 1, right: 1, bottom: 1 },
});
