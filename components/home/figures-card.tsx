import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PeriodChips } from '@/components/periods/period-chips';
import { MarginSheet } from '@/components/reports/margin-sheet';
import { Card } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import type { Hue } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { computeChangePct, type Figures } from '@/domain/figures';
import { getPreviousRange, resolvePeriod, serializePeriod, type Period } from '@/domain/periods';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import { compareFigures } from '@/services/reports/figures';

export function FiguresCard({
  period,
  onChangePeriod,
}: {
  period: Period;
  onChangePeriod: (period: Period) => void;
}): ReactNode {
  const { t, formatMoney, formatInteger, formatPercentage } = useLocalizer();
  const today = useToday();
  const range = resolvePeriod(period, today);
  const query = useStoreQuery(compareFigures, range, getPreviousRange(period, today));
  const [isMarginOpen, setIsMarginOpen] = useState(false);
  const params = { period: serializePeriod(period) };
  const openReport = (): void =>
    router.navigate({ pathname: '/reports', params: { ...params, kind: 'sales' } });
  const openSales = (): void =>
    router.navigate({ pathname: '/sales', params: { ...params, syncFilter: '' } });
  const tiles: { name: keyof Figures; hue: Hue; onPress: () => void }[] = [
    { name: 'revenue', hue: 'blue', onPress: openReport },
    { name: 'saleCount', hue: 'slate', onPress: openSales },
    { name: 'averageBasket', hue: 'violet', onPress: openSales },
    { name: 'expenses', hue: 'orange', onPress: () => router.navigate({ pathname: '/expenses', params }) },
    { name: 'margin', hue: 'green', onPress: () => setIsMarginOpen(true) },
  ];

  function describeChange(name: keyof Figures, current: Figures, previous: Figures): string | null {
    const changePct = computeChangePct(current[name], previous[name]);
    if (changePct === null) return null;
    const change = (changePct > 0 ? '+' : '') + formatPercentage(changePct);
    return name === 'revenue'
      ? t(`figures.against.${typeof period === 'string' ? period : 'custom'}`, { change })
      : change;
  }

  return (
    <Card style={styles.card}>
      <PeriodChips value={period} onChange={onChangePeriod} />
      <QueryView query={query}>
        {({ current, previous }) => (
          <Row canWrap>
            {tiles.map(({ name, hue, onPress }) => (
              <FigureTile
                key={name}
                width={name === 'revenue' ? 'full' : 'half'}
                hue={current[name] < 0 ? 'red' : hue}
                label={t(`figures.${name}`)}
                value={name === 'saleCount' ? formatInteger(current[name]) : formatMoney(current[name])}
                note={describeChange(name, current, previous)}
                onPress={onPress}
              />
            ))}
            {isMarginOpen && (
              <MarginSheet figures={current} range={range} onClose={() => setIsMarginOpen(false)} />
            )}
          </Row>
        )}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md, paddingTop: SPACING.sm },
});
