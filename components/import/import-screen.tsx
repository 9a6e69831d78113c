import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ColumnMapping } from '@/components/import/column-mapping';
import { ImportPreview } from '@/components/import/import-preview';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { LIMITS } from '@/domain/limits';
import { useAction } from '@/hooks/use-action';
import { useLocalizer } from '@/hooks/use-formatter';
import type { PickedFile } from '@/lib/capabilities';
import type { ImportKind } from '@/lib/import/column-names';
import { describeFileProblem } from '@/lib/import/row-problem';
import type { ImportSheet } from '@/lib/import/sheet';
import type { SheetLayout } from '@/lib/import/sheet-layout';
import { useCapabilities } from '@/providers/capabilities-provider';
import { useWorkspace } from '@/providers/store-provider';
import { buildCustomerTable, buildProductTable } from '@/services/export/catalogue-tables';
import { buildWorkbookReport } from '@/services/export/full-export';
import { hasNameColumn, selectLayout } from '@/services/import/import-plan';

export type OpenedFile = { name: string; sheets: ImportSheet[]; layout: SheetLayout };

function ChooseFileStep({
  kind,
  onOpen,
}: {
  kind: ImportKind;
  onOpen: (file: OpenedFile) => void;
}): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { store } = useWorkspace();
  const { documents } = useCapabilities();
  const [problemText, setProblemText] = useState<string | null>(null);

  const opening = useAction(async (pickedFile: PickedFile) => {
    const isTooLarge = pickedFile.size > LIMITS.importFileBytes;
    const file = selectLayout(
      isTooLarge ? { problem: 'too_large' } : await pickedFile.readSpreadsheet(),
      kind,
    );
    if ('problem' in file) setProblemText(describeFileProblem(file, localizer));
    else onOpen({ ...file, name: pickedFile.name });
  }, t('errors.notLoaded'));
  const picking = useAction(async () => {
    setProblemText(null);
    const pickedFile = await documents.pickFile();
    if (pickedFile) opening.run(pickedFile);
  }, t('errors.notLoaded'));
  const templateSharing = useAction(() => {
    const table = kind === 'products' ? buildProductTable([], t) : buildCustomerTable([], t);
    return documents.shareWorkbook(
      buildWorkbookReport(store, table.title, t(`imports.templateHints.${kind}`), [table]),
      async () => {},
    );
  }, t('reports.exportFailed'));

  return (
    <Screen
      title={t(`imports.titles.${kind}`)}
      isScrollable
      footer={
        <Button
          icon="file-upload"
          label={t('imports.chooseFile')}
          isBusy={opening.isRunning}
          onPress={picking.run}
        />
      }
    >
      {problemText !== null && <Notice hue="red" text={problemText} />}
      <Card title={t('imports.fromFile')}>
        <Text>{t(`imports.explanations.${kind}`)}</Text>
        <Text color="secondaryText">{t('imports.sources')}</Text>
      </Card>
      <Card title={t('imports.noFile')}>
        <LinkRow
          badge={{ icon: 'microsoft-excel', hue: 'green' }}
          title={t('imports.template')}
          detail={templateSharing.isRunning ? t('common.preparing') : null}
          onPress={templateSharing.run}
        />
        {kind === 'products' && (
          <LinkRow
            badge={{ icon: 'format-list-checks', hue: 'orange' }}
            title={t('imports.commonGoods')}
            onPress={() => router.replace('/import/common-goods')}
          />
        )}
      </Card>
    </Screen>
  );
}

function ImportScreen({ kind }: { kind: ImportKind }): ReactNode {
  const [file, setFile] = useState<OpenedFile | null>(null);
  const [isMapping, setIsMapping] = useState(false);
  if (!file) return <ChooseFileStep kind={kind} onOpen={setFile} />;
  if (!isMapping && hasNameColumn(file.layout))
    return <ImportPreview kind={kind} file={file} onEditColumns={() => setIsMapping(true)} />;

  function applyLayout(layout: SheetLayout): void {
    setFile((current) => current && { ...current, layout });
    setIsMapping(false);
  }

  return <ColumnMapping kind={kind} file={file} onApply={applyLayout} />;
}

export function ImportProductsScreen(): ReactNode {
  return <ImportScreen kind="products" />;
}

export function ImportCustomersScreen(): ReactNode {
  return <ImportScreen kind="customers" />;
}
