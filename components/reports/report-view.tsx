import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Ranking, type RankingItem } from '@/components/ui/ranking';
import { Amount, Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { joinDetails } from '@/lib/format';
import { formatCell, formatRow, type Cell, type Report, type ReportTable } from '@/lib/reports/report';

const INITIAL_ROW_COUNT = 8;
const ADDED_ROW_COUNT = 40;

/** On a phone a table is a ranking: its first column, its first amount, and the other cells underneath. */
function TableCard({ table }: { table: ReportTable }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { columns, rows, totals } = table;
  const amountIndex = columns.findIndex((column) => column.type === 'money');

  function convertRow(row: Cell[]): RankingItem {
    const texts = formatRow(row, columns, formatter);
    const details = columns.map(
      ({ label }, index) =>
        index > 0 && index !== amountIndex && texts[index] && `${label}\u00a0${texts[index]}`,
    );
    return {
      label: texts[0] ?? '',
      value: Number(row[amountIndex]),
      valueText: texts[amountIndex] ?? '',
      detail: joinDetails(details),
    };
  }

  return (
    <Card
      title={table.title}
      accessory={<Amount>{formatCell(totals?.[amountIndex], 'money', formatter)}</Amount>}
    >
      {rows.length === 0 ? (
        <Text color="secondaryText">{t('reports.empty')}</Text>
      ) : (
        <Ranking hue="blue" items={rows.slice(0, rowCount).map(convertRow)} />
      )}
      {rows.length > rowCount && (
        <Button
          variant="plain"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

export function ReportView({ report }: { report: Report }): ReactNode {
  const formatter = useFormatter();
  return (
    <>
      <Row canWrap>
        {report.highlights.map(({ label, type, value, hue }) => (
          <FigureTile
            key={label}
            width="half"
            hue={hue}
            label={label}
            value={formatCell(value, type, formatter)}
          />
        ))}
      </Row>
      {report.notes.map((note) => (
        <Notice key={note} text={note} />
      ))}
      {report.tables.map((table) => (
        <TableCard key={table.title} table={table} />
      ))}
    </>
  );
}
