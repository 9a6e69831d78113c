import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-screen';
import { NumberField } from '@/components/forms/text-field';
import { DiscardDraftButton } from '@/components/stock/discard-draft-button';
import { DraftProductList, type LineSheetProps } from '@/components/stock/draft-product-list';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { quantitySchema } from '@/domain/schemas';
import { useDraftValue } from '@/hooks/use-draft';
import { useForm } from '@/hooks/use-form';
import { useFormatter, useNumberCodecs } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { joinDetails } from '@/lib/format';
import { useStoreSession } from '@/providers/store-provider';
import { saveDraftLines, summarizeDraft, type DraftProduct } from '@/services/stock/draft-lines';

function CountLineSheet({ product, removeButton, onSaved, onClose }: LineSheetProps): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const { quantity } = useNumberCodecs();
  const form = useForm({
    // Empty also when counting again: saving an old number would make it the truth of this later moment.
    initialValues: { qty: '' },
    schema: z.object({ qty: quantity.parseWith(quantitySchema) }),
    async onSubmit({ qty }) {
      await saveDraftLines(context, 'count', [{ productId: product.id, qty }]);
      onSaved();
    },
  });
  return (
    <FormSheet title={product.name} form={form} onClose={onClose}>
      <NumberField
        name="qty"
        label={t('counts.countedQuantity')}
        hint={t('counts.countedHint')}
        suffix={product.unit}
        autoFocus
        onSubmitEditing={form.submit}
      />
      {removeButton}
    </FormSheet>
  );
}

function CountRow({ product, onPress }: { product: DraftProduct; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { line, name } = product;
  return (
    <ListRow
      badge={{ name, hue: line ? 'green' : 'slate' }}
      title={name}
      detail={t('products.stockCount', { quantity: formatQuantity(product.stockQty) })}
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
