import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { resolvePeriod } from '@/domain/periods';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import { getFigures } from '@/services/reports/figures';

export function OwnSalesCard(): ReactNode {
  const { t, formatMoney, formatInteger } = useLocalizer();
  const query = useStoreQuery(getFigures, resolvePeriod('today', useToday()));
  return (
    <Card title={t('home.ownSalesToday')}>
      <QueryView query={query}>
        {(figures) => (
          <Row canWrap>
            <FigureTile
              width="full"
              hue="blue"
              label={t('figures.revenue')}
              value={formatMoney(figures.revenue)}
            />
            <FigureTile
              width="half"
              hue="slate"
              label={t('figures.saleCount')}
              value={formatInteger(figures.saleCount)}
            />
            <FigureTile
              width="half"
              hue="violet"
              label={t('figures.averageBasket')}
              value={formatMoney(figures.averageBasket)}
            />
          </Row>
        )}
      </QueryView>
    </Card>
  );
}
