import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryNotice } from '@/components/sync/history-notice';
import { Card } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { resolvePeriod } from '@/domain/periods';
import { useFormatter } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import { getSalesFigures } from '@/services/sales/sales-figures';

export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatInteger } = useFormatter();
  const query = useStoreQuery(getSalesFigures, resolvePeriod('today', useToday()));
  return (
    <Card title={usePermission('view_reports') ? t('periods.today') : t('home.ownSalesToday')}>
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
      <HistoryNotice />
    </Card>
  );
}
