import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenedFile } from '@/components/import/import-screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chips';
import { LinkRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Screen } from '@/components/ui/screen';
import { LIMITS } from '@/domain/limits';
import { summarizeNames } from '@/lib/format';
import { listImportFields, type ImportField, type ImportKind } from '@/lib/import/column-names';
import { detectLayout, mapColumn, type SheetLayout } from '@/lib/import/sheet-layout';
import { hasNameColumn } from '@/services/import/import-plan';

const SAMPLED_ROW_COUNT = 50;

export function ColumnMapping({
  kind,
  file,
  onApply,
}: {
  kind: ImportKind;
  file: OpenedFile;
  onApply: (layout: SheetLayout) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [layout, setLayout] = useState(file.layout);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { sheet, headerIndex, fields } = layout;
  const sampleRows = sheet.rows.slice(headerIndex + 1, headerIndex + SAMPLED_ROW_COUNT);
  const getHeader = (index: number): string =>
    String(sheet.rows[headerIndex]?.[index] || t('imports.column', { number: index + 1 }));
  const getFieldLabel = (field: ImportField | null): string =>
    field ? t(`imports.fields.${field}`) : t('imports.ignored');

  return (
    <Screen
      title={t('imports.columns')}
      isScrollable
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!hasNameColumn(layout)}
          onPress={() => onApply(layout)}
        />
      }
    >
      <Notice
        hue={hasNameColumn(layout) ? 'blue' : 'yellow'}
        text={t(hasNameColumn(layout) ? 'imports.mappingHint' : 'imports.noNameColumn')}
      />
      {file.sheets.length > 1 && (
        <ChoiceChips
          layout="scroll"
          label={t('imports.sheet')}
          options={file.sheets.map(({ name }, value) => ({ value, label: name }))}
          value={file.sheets.indexOf(sheet)}
          onChange={(index) => setLayout(detectLayout(file.sheets[index] ?? sheet, kind))}
        />
      )}
      <Card>
        {fields.map((field, index) => (
          <LinkRow
            key={index}
            badge={field ? { icon: 'check', hue: 'green' } : { icon: 'minus', hue: 'slate' }}
            title={`${getHeader(index)} → ${getFieldLabel(field)}`}
            detail={summarizeNames(
              sampleRows
                .map((cells) => String(cells[index] ?? '').slice(0, LIMITS.codeLength))
                .filter(Boolean),
            )}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </Card>
      {editedIndex !== null && (
        <OptionSheet
          title={getHeader(editedIndex)}
          options={[null, ...listImportFields(kind)].map((value) => ({ value, label: getFieldLabel(value) }))}
          value={fields[editedIndex]}
          onChange={(field) => setLayout(mapColumn(layout, editedIndex, field))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Screen>
  );
}
