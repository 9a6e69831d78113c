import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import {
  attachCustomer,
  EMPTY_CART,
  findCartProblem,
  refreshLines,
  restoreLine,
  type Cart,
  type CartDraft,
  type CartLine,
} from '@/domain/cart';
import { indexById } from '@/domain/collections';
import type { CurrencyCode } from '@/domain/currencies';
import { useDraftAccess, useDraftValue } from '@/hooks/use-draft';
import { getLineName } from '@/lib/pack-names';
import { generateId } from '@/lib/random';
import { showMessage } from '@/providers/messages';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { listProductsByIds } from '@/services/products/product-queries';

/** A cart filled before the store changed its currency holds amounts that no longer mean anything. */
function selectCart(draft: CartDraft | null, currency: CurrencyCode): Cart {
  return draft?.currency === currency ? draft.cart : EMPTY_CART;
}

/** Re-renders only when the part that `select` returns changes. */
export function useCartSelection<Value>(select: (cart: Cart) => Value): Value {
  const { currency } = useWorkspace().store;
  return useDraftValue('cart', (draft) => select(selectCart(draft, currency)));
}

export function useCart(): Cart {
  return useCartSelection((cart) => cart);
}

type CartEditor = {
  getCart: () => Cart;
  /** Refuses, with a message, an edit that would exceed a limit. Offers Undo if the edit removed one line. */
  editCart: (edit: (cart: Cart) => Cart) => void;
};

export function useCartEditor(): CartEditor {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const { store } = useWorkspace();
  const { getDraft, setDraft } = useDraftAccess('cart');
  const getCart = (): Cart => selectCart(getDraft(), store.currency);
  const setCart = (cart: Cart): void =>
    setDraft({ saleId: generateId(context), currency: store.currency, cart });

  function offerUndo(previousCart: Cart, line: CartLine): void {
    showMessage({
      text: t('common.lineRemoved', { name: getLineName(line) }),
      action: {
        label: t('common.undo'),
        onPress: () => setCart(restoreLine(getCart(), previousCart, line.key)),
      },
    });
  }

  function editCart(edit: (cart: Cart) => Cart): void {
    const previousCart = getCart();
    const cart = edit(previousCart);
    const problem = findCartProblem(cart, store);
    if (problem !== null && problem !== 'cartDiscount') {
      showMessage({ text: t('till.cartTooLarge'), hue: 'red' });
      return;
    }
    setCart(cart);
    if (cart.lines.length !== previousCart.lines.length - 1) return;
    const removedLine = previousCart.lines.find((line, index) => line !== cart.lines[index]);
    if (removedLine) offerUndo(previousCart, removedLine);
  }

  return { getCart, editCart };
}

/** Updates the cart's prices when the screen gains focus or a cart is resumed, never while the cashier is taking payment. */
export function useCartPriceRefresh(): void {
  const { context } = useStoreSession();
  const { getCart, editCart } = useCartEditor();
  const isFocused = useIsFocused();
  const parkedCarts = useDraftValue('parkedCarts', (drafts) => drafts);
  const refreshPrices = useEffectEvent(async () => {
    const productIds = getCart().lines.flatMap((line) => line.productId ?? []);
    if (productIds.length === 0) return;
    const productsById = indexById(await listProductsByIds(context, productIds));
    const refreshedCart = refreshLines(getCart(), productsById);
    if (JSON.stringify(refreshedCart) !== JSON.stringify(getCart())) editCart(() => refreshedCart);
  });
  useEffect(() => {
    if (isFocused) void refreshPrices();
  }, [isFocused, parkedCarts]);
}

/** Calls `effect` when the cart is sold or parked, which deletes its draft. */
export function useCartEndedEffect(effect: () => void): void {
  const hasDraft = useDraftValue('cart', (draft) => draft !== null);
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    if (!hasDraft) runEffect();
  }, [hasDraft]);
}

/** Returns a function that sets the cart's customer and returns to checkout. */
export function useCustomerAttachment(): (customer: { id: string; name: string } | null) => void {
  const { editCart } = useCartEditor();
  return (customer) => {
    editCart((cart) => attachCustomer(cart, customer));
    router.dismissTo('/sales/checkout');
  };
}
