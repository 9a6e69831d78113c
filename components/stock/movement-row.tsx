import type { ReactNode } from 'react';

import type { BadgeProps } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Amount, Text } from '@/components/ui/text';
import { useLocalizer } from '@/hooks/use-formatter';
import { useRecordLink } from '@/hooks/use-record-link';
import { joinDetails, joinLines } from '@/lib/format';
import type { MovementDetail, MovementSource } from '@/services/stock/movements';

const BADGES: Record<MovementSource, BadgeProps> = {
  sale: { icon: 'cart', hue: 'blue' },
  saleVoid: { icon: 'undo', hue: 'red' },
  saleReturn: { icon: 'keyboard-return', hue: 'orange' },
  delivery: { icon: 'truck', hue: 'orange' },
  deliveryCancellation: { icon: 'undo', hue: 'red' },
  stockCount: { icon: 'clipboard-check', hue: 'green' },
  stockAdjustment: { icon: 'pencil', hue: 'slate' },
};

export function MovementRow({ movement }: { movement: MovementDetail }): ReactNode {
  const { t, formatDelta, formatQuantity, formatShortDateTime } = useLocalizer();
  const { source, cause } = movement;
  return (
    <ListRow
      badge={BADGES[source.type]}
      title={cause ? t(`stock.causes.${cause}`) : t(`stock.sources.${source.type}`)}
      detail={joinLines([
        formatShortDateTime(movement.at),
        joinDetails([movement.sourceLabel, movement.authorName]),
      ])}
      onPress={useRecordLink(source)}
    >
      <Amount color={movement.delta > 0 ? 'green' : 'text'}>{formatDelta(movement.delta)}</Amount>
      <Text variant="hint" color="secondaryText">
        {t('products.stockCount', { quantity: formatQuantity(movement.balanceAfter) })}
      </Text>
    </ListRow>
  );
}
