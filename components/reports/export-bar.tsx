import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Progress } from '@/components/ui/progress';
import type { DayRange } from '@/domain/periods';
import { useAction } from '@/hooks/use-action';
import { useLocalizer } from '@/hooks/use-formatter';
import { useProgress } from '@/hooks/use-progress';
import { useCapabilities } from '@/providers/capabilities-provider';
import { useConfirmation } from '@/providers/confirmation-provider';
import { useStoreSession } from '@/providers/store-provider';
import { getFigures } from '@/services/reports/figures';
import {
  exportReport,
  MAX_EXPORTED_SALE_COUNT,
  type ExportFormat,
  type ReportKind,
} from '@/services/reports/reports';

export function ExportBar({ kind, range }: { kind: ReportKind; range: DayRange }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatInteger } = localizer;
  const { context } = useStoreSession();
  const { documents } = useCapabilities();
  const askConfirmation = useConfirmation();
  const [completedShare, reportProgress] = useProgress();

  const exporting = useAction(async (options: { format: ExportFormat; isSummary: boolean }) => {
    await reportProgress(0);
    await exportReport(context, kind, { ...options, range, localizer, documents, reportProgress });
  }, t('reports.exportFailed'));

  const request = useAction(async (format: ExportFormat) => {
    const isTooLong =
      kind === 'sales' && (await getFigures(context, range)).saleCount > MAX_EXPORTED_SALE_COUNT;
    if (!isTooLong) return exporting.run({ format, isSummary: false });
    askConfirmation({
      title: t('reports.tooLongTitle'),
      message: t('reports.tooLongMessage', { limit: formatInteger(MAX_EXPORTED_SALE_COUNT) }),
      confirmLabel: t('reports.exportSummary'),
      onConfirm: () => exporting.run({ format, isSummary: true }),
    });
  }, t('reports.exportFailed'));

  if (exporting.isRunning) return <Progress label={t('common.preparing')} completedShare={completedShare} />;
  return (
    <Row>
      <Button
        isFlexible
        variant="outlined"
        icon="microsoft-excel"
        label={t('reports.excel')}
        onPress={() => request.run('excel')}
      />
      <Button isFlexible icon="file-pdf-box" label={t('reports.pdf')} onPress={() => request.run('pdf')} />
    </Row>
  );
}
