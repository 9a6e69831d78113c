import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CartSheet } from '@/components/till/cart-sheet';
import { DiscountSheet } from '@/components/till/discount-sheet';
import { LineSheet } from '@/components/till/line-sheet';
import { PointsSheet } from '@/components/till/points-sheet';
import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import type { Cart } from '@/domain/cart';
import { useFormatter } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { summarizeLines } from '@/lib/sale-rows';
import { findCustomer } from '@/services/customers/customer-queries';

function PointsOption({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const balance = useStoreQuery(findCustomer, customerId).data?.points;
  if (balance === undefined) return null;
  return (
    <>
      <LinkRow
        badge={{ icon: 'star', hue: 'violet' }}
        title={t('till.redeemPoints')}
        detail={t('customers.pointCount', { count: balance })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PointsSheet balance={balance} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function CheckoutOptions({ cart }: { cart: Cart }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatMoney, formatPercentage } = formatter;
  const [openSheet, setOpenSheet] = useState<'cart' | 'discount' | { lineKey: string } | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const formatDiscount = cart.cartDiscountType === 'pct' ? formatPercentage : formatMoney;

  return (
    <Card>
      <LinkRow
        badge={{ icon: 'account', hue: 'violet' }}
        title={cart.customerName ?? t('till.attachCustomer')}
        detail={cart.customerId === null ? t('till.customerHint') : null}
        onPress={() => router.push('/sales/customer')}
      />
      {cart.customerId !== null && <PointsOption key={cart.customerId} customerId={cart.customerId} />}
      <LinkRow
        badge={{ icon: 'sale', hue: 'orange' }}
        title={t('till.cartDiscount')}
        detail={cart.cartDiscountType && formatDiscount(cart.cartDiscountValue)}
        onPress={() => setOpenSheet('discount')}
      />
      <LinkRow
        badge={{ icon: 'cart', hue: 'blue' }}
        title={t('common.lineCount', { count: cart.lines.length })}
        detail={summarizeLines(cart.lines, formatter)}
        onPress={() => setOpenSheet('cart')}
      />
      {openSheet === 'discount' && <DiscountSheet onClose={closeSheet} />}
      {openSheet === 'cart' && (
        <CartSheet
          action={{ label: t('common.continue'), onPress: closeSheet }}
          onEditLine={(lineKey) => setOpenSheet({ lineKey })}
          onClose={closeSheet}
        />
      )}
      {openSheet !== null && typeof openSheet === 'object' && (
        <LineSheet lineKey={openSheet.lineKey} onClose={() => setOpenSheet('cart')} />
      )}
    </Card>
  );
}
