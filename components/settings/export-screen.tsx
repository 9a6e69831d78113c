import type { ReactNode } from 'react';

import { HistoryNotice } from '@/components/sync/history-notice';
import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Progress } from '@/components/ui/progress';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useLocalizer } from '@/hooks/use-formatter';
import { useProgress } from '@/hooks/use-progress';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useCapabilities } from '@/providers/capabilities-provider';
import { useStoreSession } from '@/providers/store-provider';
import { buildFullExport, listExportParts, type ExportPart } from '@/services/export/full-export';

export function ExportScreen(): ReactNode {
  const localizer = useLocalizer();
  const { t, formatRange } = localizer;
  const { context } = useStoreSession();
  const { documents } = useCapabilities();
  const query = useStoreQuery(listExportParts);
  const [completedShare, reportProgress] = useProgress();
  const exporting = useAction(async (part: ExportPart) => {
    await reportProgress(0);
    await documents.shareWorkbook(await buildFullExport(context, part, localizer), reportProgress);
  }, t('reports.exportFailed'));

  function getPartTitle({ hasCatalogue, history }: ExportPart): string {
    if (!history) return t('fullExport.catalogue');
    return hasCatalogue ? t('fullExport.wholeStore') : formatRange(history.range);
  }

  return (
    <Screen
      title={t('fullExport.title')}
      isScrollable
      footer={
        exporting.isRunning && <Progress label={t('common.preparing')} completedShare={completedShare} />
      }
    >
      <HistoryNotice />
      <QueryView query={query}>
        {(parts) => (
          <Card>
            <Text color="secondaryText">{t('fullExport.explanation')}</Text>
            {parts.length > 1 && <Notice text={t('fullExport.severalFiles')} />}
            {parts.map((part) => (
              <LinkRow
                key={getPartTitle(part)}
                badge={{ icon: 'microsoft-excel', hue: 'green' }}
                title={getPartTitle(part)}
                onPress={() => exporting.run(part)}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
