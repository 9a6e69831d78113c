import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OpenedFile } from '@/components/import/import-screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chips';
import { FigureTile } from '@/components/ui/figure-tile';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { VirtualList } from '@/components/ui/paged-list';
import { Progress } from '@/components/ui/progress';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { Amount, Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { SPACING } from '@/constants/layout';
import { navigateBack } from '@/hooks/navigation';
import { useAction } from '@/hooks/use-action';
import { useLocalizer } from '@/hooks/use-formatter';
import { useProgress } from '@/hooks/use-progress';
import { joinDetails } from '@/lib/format';
import type { AmbiguityChoice } from '@/lib/import/cell-numbers';
import type { ImportKind } from '@/lib/import/column-names';
import { describeRowProblem, type RowProblem } from '@/lib/import/row-problem';
import { showMessage } from '@/providers/messages';
import { QUERY_KEYS } from '@/providers/query-client';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import {
  readImportRows,
  type ImportPlan,
  type ImportRows,
  type PlannedRow,
} from '@/services/import/import-plan';
import { planImport, runImport } from '@/services/import/run-import';

const GROUP_HUES = { added: 'green', updated: 'blue', skipped: 'red', warnings: 'yellow' } as const;

type Group = keyof typeof GROUP_HUES;

type PreviewProps = { kind: ImportKind; file: OpenedFile; onEditColumns: () => void };

function PreviewRow({ item }: { item: PlannedRow | RowProblem }): ReactNode {
  const { t, formatMoney, formatQuantity } = useLocalizer();
  const rowLabel = t('imports.row', { number: item.row });
  if ('reason' in item) {
    return (
      <View style={styles.problem}>
        <Notice
          hue={item.isSkipped ? 'orange' : 'yellow'}
          icon={item.isSkipped ? 'close-circle' : 'alert'}
          text={joinDetails([rowLabel, describeRowProblem(item, t)])}
        />
      </View>
    );
  }
  return (
    <ListRow
      badge={{ name: item.name, hue: item.isNew ? 'green' : 'blue' }}
      title={item.name}
      detail={joinDetails([
        rowLabel,
        item.stock !== undefined && t('products.stockCount', { quantity: formatQuantity(item.stock) }),
      ])}
    >
      {item.amount !== undefined && <Amount>{formatMoney(item.amount)}</Amount>}
    </ListRow>
  );
}

function groupPlan({ results, problems }: ImportPlan): Record<Group, (PlannedRow | RowProblem)[]> {
  return {
    added: results.filter(({ isNew }) => isNew),
    updated: results.filter(({ isNew, drafts }) => !isNew && drafts.length > 0),
    skipped: problems.filter(({ isSkipped }) => isSkipped),
    warnings: problems.filter(({ isSkipped }) => !isSkipped),
  };
}

export function ImportPreview({ kind, file, onEditColumns }: PreviewProps): ReactNode {
  const { t, formatInteger } = useLocalizer();
  const { context } = useStoreSession();
  const { currency, phonePrefix } = useWorkspace().store;
  const [choice, setChoice] = useState<AmbiguityChoice>();
  const [chosenGroup, setGroup] = useState<Group>();
  const [completedShare, reportProgress] = useProgress();
  const defaultUnit = t('imports.defaultUnit');
  const { data, error, refetch } = useQuery({
    queryKey: [...QUERY_KEYS.importPreview, useId(), choice],
    async queryFn() {
      const rows = readImportRows(kind, file.layout, { currency, phonePrefix, choice });
      return { rows, plan: await planImport(context, rows, defaultUnit) };
    },
    structuralSharing: false,
    gcTime: 0,
  });
  const importing = useAction(async (rows: ImportRows) => {
    await reportProgress(0);
    await runImport(context, rows, defaultUnit, reportProgress);
    showMessage({ text: t('imports.done') });
    navigateBack();
  }, t('imports.failed'));

  return (
    <RecordScreen title={t(`imports.titles.${kind}`)} query={{ data, error, retry: () => void refetch() }}>
      {({ rows, plan }) => {
        const groups = groupPlan(plan);
        const group =
          chosenGroup ??
          (['skipped', 'warnings', 'updated'] as const).find((name) => groups[name].length > 0) ??
          'added';
        const changedCount = groups.added.length + groups.updated.length;
        const unchangedCount = plan.results.length - changedCount;
        const isAmbiguous =
          choice !== undefined || plan.problems.some(({ reason }) => reason === 'ambiguous_separator');
        const actions = (
          <Row>
            <Button variant="outlined" label={t('imports.columns')} onPress={onEditColumns} />
            <Button
              isFlexible
              label={t('imports.confirm', { total: formatInteger(changedCount) })}
              isDisabled={changedCount === 0}
              onPress={() => importing.run(rows)}
            />
          </Row>
        );
        return (
          <Screen
            title={t(`imports.titles.${kind}`)}
            footer={
              importing.isRunning ? (
                <Progress label={t('imports.running')} completedShare={completedShare} />
              ) : (
                actions
              )
            }
          >
            <VirtualList
              items={groups[group]}
              getKey={(item) =>
                'reason' in item ? `${item.row} ${item.field} ${item.reason} ${item.value}` : String(item.row)
              }
              renderItem={(item) => <PreviewRow item={item} />}
              header={
                <Card title={file.name}>
                  <Row canWrap role="radiogroup">
                    {(Object.keys(GROUP_HUES) as Group[]).map((name) => (
                      <FigureTile
                        key={name}
                        width="half"
                        hue={GROUP_HUES[name]}
                        label={t(`imports.groups.${name}`)}
                        value={formatInteger(groups[name].length)}
                        isSelected={name === group}
                        onPress={() => setGroup(name)}
                      />
                    ))}
                  </Row>
                  {unchangedCount > 0 && (
                    <ValueRow label={t('imports.unchanged')} value={formatInteger(unchangedCount)} />
                  )}
                  {isAmbiguous && (
                    <Column>
                      <Text variant="label">{t('imports.ambiguityQuestion')}</Text>
                      <ChoiceChips
                        label={t('imports.ambiguityQuestion')}
                        options={(['thousands', 'decimal'] as const).map((value) => ({
                          value,
                          label: t(`imports.ambiguityChoices.${value}`),
                        }))}
                        value={choice}
                        onChange={setChoice}
                      />
                    </Column>
                  )}
                </Card>
              }
            />
          </Screen>
        );
      }}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({ problem: { paddingBottom: SPACING.sm } });
