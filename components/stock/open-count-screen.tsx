import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountLineSheet } from '@/components/stock/count-line-sheet';
import { DiscardDraftButton } from '@/components/stock/discard-draft-button';
import { DraftProductList } from '@/components/stock/draft-product-list';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useDraftValue } from '@/hooks/use-draft';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { joinDetails } from '@/lib/format';
import { describeStock } from '@/lib/pack-names';
import { summarizeDraft, type DraftProduct } from '@/services/stock/draft-lines';

function CountRow({ product, onPress }: { product: DraftProduct; onPress: () => void }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const { line, name } = product;
  return (
    <ListRow
      badge={{ name, hue: line ? 'green' : 'slate' }}
      title={name}
      detail={describeStock(product, localizer)}
      onPress={onPress}
    >
      {line ? (
        <Pill hue="green" label={t('counts.counted', { quantity: formatQuantity(line.qty) })} />
      ) : (
        <Icon name="pencil" />
      )}
    </ListRow>
  );
}

export function OpenCountScreen(): ReactNode {
  const { t } = useTranslation();
  const category = useDraftValue('count', (draft) => draft?.category ?? null);
  const lineCount = useStoreQuery(summarizeDraft, 'count').data?.lineCount ?? 0;
  return (
    <Screen
      title={joinDetails([t('counts.count'), category])}
      footer={
        <Row>
          <DiscardDraftButton draftName="count" />
          <Button
            isFlexible
            label={t('counts.review')}
            isDisabled={lineCount === 0}
            onPress={() => router.navigate('/counts/review')}
          />
        </Row>
      }
    >
      <DraftProductList
        draftName="count"
        category={category}
        header={
          <Text variant="hint" color="secondaryText">
            {t('counts.hint')}
          </Text>
        }
        scopeOptions={[
          { value: 'missing', label: t('counts.toCount') },
          { value: 'entered', label: t('counts.countedLines', { total: lineCount }) },
        ]}
        renderRow={(product, onPress) => <CountRow product={product} onPress={onPress} />}
        renderSheet={(props) => <CountLineSheet {...props} />}
      />
    </Screen>
  );
}
