import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { ValueRow } from '@/components/ui/value-row';
import type { Figures } from '@/domain/figures';
import { serializePeriod, type DayRange } from '@/domain/periods';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { countProductsWithoutCost } from '@/services/reports/product-figures';

export function MarginSheet({
  figures,
  range,
  onClose,
}: {
  figures: Figures;
  range: DayRange;
  onClose: () => void;
}): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const uncostedCount = useStoreQuery(countProductsWithoutCost, range).data ?? 0;

  function openProductReport(): void {
    onClose();
    router.navigate({ pathname: '/reports', params: { kind: 'products', period: serializePeriod(range) } });
  }

  return (
    <Sheet title={t('figures.margin')} onClose={onClose}>
      <ValueRow label={t('figures.revenue')} value={formatMoney(figures.revenue)} />
      {figures.vat !== 0 && <ValueRow label={t('figures.vat')} value={formatMoney(-figures.vat)} />}
      <ValueRow label={t('figures.cost')} value={formatMoney(-figures.cost)} />
      <ValueRow
        label={t('figures.margin')}
        value={formatMoney(figures.margin)}
        variant="title"
        color={figures.margin < 0 ? 'red' : 'green'}
      />
      {uncostedCount > 0 && <Notice hue="yellow" text={t('figures.withoutCost', { count: uncostedCount })} />}
      <Button variant="outlined" label={t('figures.marginByProduct')} onPress={openProductReport} />
    </Sheet>
  );
}
