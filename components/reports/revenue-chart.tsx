import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import type { DayRange } from '@/domain/periods';
import { useFormatter } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { usePalette } from '@/providers/palette-provider';
import { listRevenuePoints, type RevenuePoint } from '@/services/reports/figures';

const CHART_HEIGHT = 110;
const MAX_BAR_WIDTH = 16;
const MAX_LABELLED_BAR_COUNT = 8;

function Bars({ points }: { points: RevenuePoint[] }): ReactNode {
  const palette = usePalette();
  const { formatDay, formatMoney } = useFormatter();
  const [width, setWidth] = useState(0);
  const [selectedDay, setSelectedDay] = useState('');
  const selected = points.find((point) => point.range.firstDay === selectedDay) ?? points.at(-1);
  const isMonthly = points.some(({ range }) => range.firstDay !== range.lastDay);
  const describePoint = ({ range }: RevenuePoint): string =>
    formatDay(range.firstDay, isMonthly ? 'MMMM yyyy' : 'EEEE d MMM');
  const slotWidth = width / points.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.65);
  const areAllLabelled = points.length <= MAX_LABELLED_BAR_COUNT;
  const labelledPoints = areAllLabelled
    ? points
    : points.filter((_, index) => index === 0 || index === points.length - 1);
  const labelPattern = areAllLabelled
    ? { daily: 'd', monthly: 'MMM' }
    : { daily: 'd MMM', monthly: 'MMM yyyy' };

  return (
    <>
      {selected && (
        <ValueRow
          label={describePoint(selected)}
          value={formatMoney(selected.revenue)}
          variant="heading"
          color="blue"
        />
      )}
      <View
        accessible
        role="img"
        aria-label={points.map((point) => `${describePoint(point)} ${formatMoney(point.revenue)}`).join(', ')}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        <View style={styles.tracks}>
          {points.map(({ range }) => (
            <View
              key={range.firstDay}
              style={{ width: barWidth, borderRadius: barWidth / 2, backgroundColor: palette.inset }}
            />
          ))}
        </View>
        {width > 0 && (
          // In a browser the library applies its `initialSpacing` twice.
          <View style={{ marginLeft: (slotWidth - barWidth) / 2 }}>
            <BarChart
              data={points.map((point) => ({
                value: Math.max(0, point.revenue),
                frontColor: point === selected ? palette.action : palette.chartBar,
              }))}
              maxValue={Math.max(1, ...points.map((point) => point.revenue))}
              width={width}
              height={CHART_HEIGHT}
              minHeight={3}
              barWidth={barWidth}
              barBorderRadius={barWidth / 2}
              spacing={slotWidth - barWidth}
              initialSpacing={0}
              endSpacing={0}
              // The library replaces a width of 0 with its default.
              yAxisLabelWidth={0.01}
              yAxisThickness={0}
              xAxisThickness={0}
              xAxisLabelsHeight={0}
              hideYAxisText
              hideRules
              disableScroll
              disablePress
            />
          </View>
        )}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) =>
            setSelectedDay(points[Math.floor(nativeEvent.locationX / slotWidth)]?.range.firstDay ?? '')
          }
        />
      </View>
      <Row aria-hidden style={styles.labels}>
        {labelledPoints.map(({ range }) => (
          <Text
            key={range.firstDay}
            variant="pill"
            color="secondaryText"
            isCentered
            numberOfLines={1}
            style={areAllLabelled && styles.slotLabel}
          >
            {formatDay(range.firstDay, labelPattern[isMonthly ? 'monthly' : 'daily'])}
          </Text>
        ))}
      </Row>
    </>
  );
}

export function RevenueChart({ range }: { range: DayRange }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('figures.trend')}>
      <QueryView query={useStoreQuery(listRevenuePoints, range)}>
        {(points) => <Bars points={points} />}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT + 12, overflow: 'hidden' },
  tracks: {
    position: 'absolute',
    top: 10,
    left: 0,
    right: 0,
    height: CHART_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
  labels: { justifyContent: 'space-between', gap: 0, marginTop: -8 },
  slotLabel: { flex: 1 },
});
