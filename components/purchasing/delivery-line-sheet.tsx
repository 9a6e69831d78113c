import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FieldPair } from '@/components/forms/form-layout';
import { FormSheet } from '@/components/forms/form-screen';
import { MoneyField, NumberField } from '@/components/forms/text-field';
import type { LineSheetProps } from '@/components/stock/draft-product-list';
import { ValueRow } from '@/components/ui/value-row';
import { computeLineCost, isLineCostInRange } from '@/domain/records/delivery';
import { moneySchema, positiveQuantitySchema } from '@/domain/schemas';
import { useForm } from '@/hooks/use-form';
import { useFormatter, useNumberCodecs } from '@/hooks/use-formatter';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { saveDraftLines } from '@/services/stock/draft-lines';

export function DeliveryLineSheet({ product, removeButton, onSaved, onClose }: LineSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { context } = useStoreSession();
  const { quantity, money } = useNumberCodecs();
  const costHint = useWorkspace().store.vatRatePct > 0 ? t('products.costHint') : undefined;
  const schema = z
    .object({ qty: quantity.parseWith(positiveQuantitySchema), unitCost: money.parseWith(moneySchema) })
    .refine(isLineCostInRange, { path: ['unitCost'], error: t('validation.tooLarge') });
  const form = useForm({
    initialValues: {
      qty: quantity.formatValue(product.line?.qty ?? null),
      unitCost: money.formatValue(product.line?.unitCost ?? product.costPrice),
    },
    schema,
    async onSubmit(line) {
      await saveDraftLines(context, 'delivery', [{ ...line, productId: product.id }]);
      onSaved();
    },
  });
  const preview = schema.safeParse(form.values).data;
  return (
    <FormSheet title={product.name} form={form} onClose={onClose}>
      <FieldPair>
        <NumberField
          name="qty"
          label={t('common.quantity')}
          isRequired
          suffix={product.unit}
          autoFocus
          onSubmitEditing={form.submit}
        />
        <MoneyField
          name="unitCost"
          label={t('deliveries.unitCost')}
          isRequired
          hint={costHint}
          onSubmitEditing={form.submit}
        />
      </FieldPair>
      <ValueRow
        label={t('common.amount')}
        value={formatMoney(preview ? computeLineCost(preview) : 0)}
        variant="title"
        color="amountDue"
      />
      {removeButton}
    </FormSheet>
  );
}
