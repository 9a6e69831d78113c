import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LineStepper } from '@/components/till/line-stepper';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/layout';
import { VirtualList } from '@/components/ui/paged-list';
import { Amount, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import type { CartLine } from '@/domain/cart';
import { computeLineNet } from '@/domain/sale-totals';
import { useCart } from '@/hooks/use-cart';
import { useLocalizer } from '@/hooks/use-formatter';
import { getLineName } from '@/lib/pack-names';
import { usePalette } from '@/providers/palette-provider';

export const CART_ROW_HEIGHT = 72;

type CartLinesProps = { onEditLine: (lineKey: string) => void };

function CartLineRow({ line, onEditLine }: CartLinesProps & { line: CartLine }): ReactNode {
  const { t, formatMoney } = useLocalizer();
  return (
    <Row style={[styles.row, { borderColor: usePalette().outline }]}>
      <Touchable onPress={() => onEditLine(line.key)} style={styles.description}>
        <Text variant="strong" numberOfLines={2}>
          {getLineName(line)}
        </Text>
        <Amount color="amountDue">{formatMoney(computeLineNet(line))}</Amount>
        {line.lineDiscount > 0 && (
          <Text variant="hint" color="secondaryText">
            {`${t('sales.discount')} ${formatMoney(line.lineDiscount)}`}
          </Text>
        )}
      </Touchable>
      <LineStepper line={line} onEdit={onEditLine} />
    </Row>
  );
}

export function CartLines({ onEditLine }: CartLinesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <VirtualList
      items={useCart().lines}
      getKey={(line) => line.key}
      renderItem={(line) => <CartLineRow line={line} onEditLine={onEditLine} />}
      placeholder={<EmptyState icon="cart" text={t('till.emptyCart')} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CART_ROW_HEIGHT, paddingVertical: SPACING.xs, borderBottomWidth: 1 },
  description: { flex: 1, justifyContent: 'center' },
});
