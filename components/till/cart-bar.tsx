import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Amount, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { computeCartTotals } from '@/domain/cart';
import { useCart } from '@/hooks/use-cart';
import { useLocalizer } from '@/hooks/use-formatter';
import { useWorkspace } from '@/providers/store-provider';

export function CartBar({ onOpenCart, onPay }: { onOpenCart: () => void; onPay: () => void }): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const cart = useCart();
  const total = formatMoney(computeCartTotals(cart, useWorkspace().store).total);
  const lineCount = t('common.lineCount', { count: cart.lines.length });
  return (
    <Row canWrap>
      <Touchable
        aria-label={`${t('till.cart')} ${lineCount} ${total}`}
        onPress={onOpenCart}
        style={styles.summary}
      >
        <Row gap="xs">
          <Icon name="cart" size={18} />
          <Text variant="label" color="action">
            {lineCount}
          </Text>
          <Icon name="chevron-up" size={18} />
        </Row>
        <Amount variant="title" color="amountDue">
          {total}
        </Amount>
      </Touchable>
      <Button isFlexible label={t('till.pay')} isDisabled={cart.lines.length === 0} onPress={onPay} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { minWidth: '52%' },
});
