import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CART_ROW_HEIGHT, CartLines } from '@/components/till/cart-lines';
import { ParkCartButton } from '@/components/till/parked-carts';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { ValueRow } from '@/components/ui/value-row';
import { computeCartTotals, EMPTY_CART } from '@/domain/cart';
import { useCart, useCartEditor } from '@/hooks/use-cart';
import { useLocalizer } from '@/hooks/use-formatter';
import { showMessage } from '@/providers/messages';
import { useWorkspace } from '@/providers/store-provider';

const MIN_VISIBLE_ROW_COUNT = 2;
const MAX_VISIBLE_ROW_COUNT = 7.5;

export function ClearCartButton(): ReactNode {
  const { t } = useTranslation();
  const cart = useCart();
  const { editCart } = useCartEditor();

  function clearCart(): void {
    editCart(() => EMPTY_CART);
    showMessage({
      text: t('till.cartCleared'),
      action: { label: t('common.undo'), onPress: () => editCart(() => cart) },
    });
  }

  return (
    <Button
      isFlexible
      variant="outlined"
      label={t('till.clearCart')}
      isDisabled={cart.lines.length === 0}
      onPress={clearCart}
    />
  );
}

type CartSheetProps = {
  action: ButtonProps;
  canPark?: boolean;
  onEditLine: (lineKey: string) => void;
  onClose: () => void;
};

export function CartSheet({ action, canPark, onEditLine, onClose }: CartSheetProps): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const cart = useCart();
  const { total } = computeCartTotals(cart, useWorkspace().store);
  const rowCount = Math.min(Math.max(cart.lines.length, MIN_VISIBLE_ROW_COUNT), MAX_VISIBLE_ROW_COUNT);
  return (
    <Sheet
      title={t('till.cart')}
      contentHeight={rowCount * CART_ROW_HEIGHT}
      onClose={onClose}
      footer={
        <>
          <ValueRow label={t('sales.total')} value={formatMoney(total)} variant="display" color="amountDue" />
          <Row>
            <ClearCartButton />
            {canPark && <ParkCartButton onParked={onClose} />}
          </Row>
          <Button isDisabled={cart.lines.length === 0} {...action} />
        </>
      }
    >
      <CartLines onEditLine={onEditLine} />
    </Sheet>
  );
}
