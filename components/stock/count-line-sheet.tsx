import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-screen';
import { NumberField } from '@/components/forms/text-field';
import type { LineSheetProps } from '@/components/stock/draft-product-list';
import { ValueRow } from '@/components/ui/value-row';
import { LIMITS } from '@/domain/limits';
import { sumValues } from '@/domain/money';
import { getBaseQuantity } from '@/domain/packs';
import { quantitySchema } from '@/domain/schemas';
import { useForm } from '@/hooks/use-form';
import { useLocalizer, useNumberCodecs } from '@/hooks/use-formatter';
import { useStoreSession } from '@/providers/store-provider';
import { saveDraftLines } from '@/services/stock/draft-lines';

/** A product that has packs is counted as whole packs plus loose units. */
export function CountLineSheet({ product, removeButton, onSaved, onClose }: LineSheetProps): ReactNode {
  const { t, formatQuantity } = useLocalizer();
  const { context } = useStoreSession();
  const entrySchema = useNumberCodecs().quantity.parseWith(quantitySchema.nullable());
  const fields = [
    ...product.packs.map((pack, index) => ({ name: `pack${index}`, pack })),
    { name: 'qty', pack: null },
  ];
  const schema = z
    .record(z.string(), entrySchema)
    .refine((entries) => Object.values(entries).some((qty) => qty !== null), {
      path: ['qty'],
      error: t('validation.required'),
    })
    .transform((entries) =>
      sumValues(fields.map(({ name, pack }) => getBaseQuantity({ qty: entries[name] ?? 0, pack }))),
    )
    .refine((qty) => qty <= LIMITS.quantity, { path: ['qty'], error: t('validation.tooLarge') });
  const form = useForm({
    // Empty also when counting again: saving an old number would make it the truth of this later moment.
    initialValues: Object.fromEntries(fields.map(({ name }) => [name, ''])),
    schema,
    async onSubmit(qty) {
      await saveDraftLines(context, 'count', [{ productId: product.id, qty }]);
      onSaved();
    },
  });
  const hasPacks = product.packs.length > 0;
  return (
    <FormSheet title={product.name} form={form} onClose={onClose}>
      {product.packs.map((pack, index) => (
        <NumberField
          key={pack.name}
          name={`pack${index}`}
          label={pack.name}
          suffix={`× ${formatQuantity(pack.size)}`}
          autoFocus={index === 0}
        />
      ))}
      <NumberField
        name="qty"
        label={t(hasPacks ? 'packs.loose' : 'counts.countedQuantity')}
        hint={t('counts.countedHint')}
        suffix={product.unit}
        autoFocus={!hasPacks}
        onSubmitEditing={form.submit}
      />
      {hasPacks && (
        <ValueRow
          label={t('counts.countedQuantity')}
          value={formatQuantity(schema.safeParse(form.values).data ?? 0)}
          variant="title"
        />
      )}
      {removeButton}
    </FormSheet>
  );
}
