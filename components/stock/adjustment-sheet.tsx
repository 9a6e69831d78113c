import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChipsField } from '@/components/forms/choice-fields';
import { FormSheet } from '@/components/forms/form-screen';
import { NumberField, TextField } from '@/components/forms/text-field';
import { ChoiceChips } from '@/components/ui/chips';
import type { AdjustmentCause } from '@/domain/records/stock-adjustment';
import { noteSchema, positiveQuantitySchema } from '@/domain/schemas';
import { useForm } from '@/hooks/use-form';
import { useNumberCodecs } from '@/hooks/use-formatter';
import { textCodec } from '@/lib/form-schemas';
import { useStoreSession } from '@/providers/store-provider';
import { adjustStock } from '@/services/products/product-commands';
import type { StockedProduct } from '@/services/products/product-queries';

const DIRECTIONS = ['remove', 'add'] as const;

type Direction = (typeof DIRECTIONS)[number];

const CAUSES: Record<Direction, AdjustmentCause[]> = {
  remove: ['breakage', 'expired', 'own_use', 'loss', 'other'],
  add: ['opening', 'found', 'other'],
};

export function AdjustmentSheet({
  product,
  onClose,
}: {
  product: StockedProduct;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const codecs = useNumberCodecs();
  const { context } = useStoreSession();
  const form = useForm({
    initialValues: { direction: 'remove' as Direction, qty: '', cause: '', note: '' },
    schema: ({ direction, cause }) =>
      z.object({
        direction: z.enum(DIRECTIONS),
        qty: codecs.quantity.parseWith(positiveQuantitySchema),
        cause: z.enum(CAUSES[direction]),
        note: textCodec.parseWith(cause === 'other' ? noteSchema : noteSchema.nullable()),
      }),
    async onSubmit({ direction, qty, cause, note }) {
      await adjustStock(context, {
        productId: product.id,
        delta: direction === 'add' ? qty : -qty,
        cause,
        note,
      });
      onClose();
    },
  });
  const { direction } = form.values;

  return (
    <FormSheet title={t('stock.adjust')} form={form} onClose={onClose}>
      <ChoiceChips
        label={t('stock.adjust')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`stock.directions.${value}`) }))}
        value={direction}
        onChange={(value) => void form.setValues({ ...form.values, direction: value, cause: '' })}
      />
      <NumberField name="qty" label={t('common.quantity')} isRequired suffix={product.unit} />
      <ChipsField
        name="cause"
        label={t('common.reason')}
        isRequired
        options={CAUSES[direction].map((value) => ({ value, label: t(`stock.causes.${value}`) }))}
      />
      <TextField name="note" label={t('common.note')} isRequired={form.values.cause === 'other'} />
    </FormSheet>
  );
}
