import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HistoryNotice } from '@/components/sync/history-notice';
import { IntroCard } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { VirtualList } from '@/components/ui/paged-list';
import { Amount } from '@/components/ui/text';
import type { Hue } from '@/constants/colors';
import { useLocalizer } from '@/hooks/use-formatter';
import { joinDetails } from '@/lib/format';
import type { CountDifference, CountReview } from '@/services/stock/counts';

function getDifferenceHue(difference: number): Hue {
  if (difference === 0) return 'green';
  return difference < 0 ? 'red' : 'yellow';
}

function DifferenceRow({ line }: { line: CountDifference }): ReactNode {
  const { t, formatDelta, formatMoney, formatQuantity } = useLocalizer();
  const hue = getDifferenceHue(line.difference);
  return (
    <ListRow
      badge={{ name: line.name, hue }}
      title={line.name}
      detail={joinDetails([
        t('counts.expected', { quantity: formatQuantity(line.expected) }),
        t('counts.counted', { quantity: formatQuantity(line.counted) }),
      ])}
      onPress={() => router.push(`/products/${line.productId}`)}
    >
      <Amount color={hue}>{formatDelta(line.difference)}</Amount>
      {line.value !== null && line.value !== 0 && (
        <Amount variant="hint" color="secondaryText">
          {formatMoney(line.value)}
        </Amount>
      )}
    </ListRow>
  );
}

type CountDifferencesProps = { review: CountReview; overline: string; category: string | null };

export function CountDifferences({ review, overline, category }: CountDifferencesProps): ReactNode {
  const { t, formatInteger, formatMoney } = useLocalizer();
  const { lines, differenceCount, totalValue } = review;
  return (
    <VirtualList
      items={lines}
      getKey={(line) => line.productId}
      renderItem={(line) => <DifferenceRow line={line} />}
      header={
        <>
          <IntroCard overline={overline} title={category ?? t('counts.wholeShop')}>
            <Row canWrap>
              <FigureTile hue="blue" label={t('products.title')} value={formatInteger(lines.length)} />
              <FigureTile
                hue={differenceCount > 0 ? 'yellow' : 'green'}
                label={t('counts.differences')}
                value={formatInteger(differenceCount)}
              />
              {totalValue !== null && (
                <FigureTile
                  hue={getDifferenceHue(totalValue)}
                  label={t('figures.value')}
                  value={formatMoney(totalValue)}
                />
              )}
            </Row>
          </IntroCard>
          <HistoryNotice />
        </>
      }
    />
  );
}
