import type { ReactNode } from 'react';
import { z } from 'zod';

import { FieldPair } from '@/components/forms/form-layout';
import { FormSheet } from '@/components/forms/form-screen';
import { MoneyField, NumberField } from '@/components/forms/text-field';
import type { LineSheetProps } from '@/components/stock/draft-product-list';
import { ChoiceChips } from '@/components/ui/chips';
import { ValueRow } from '@/components/ui/value-row';
import { snapshotPack, type PackUnit } from '@/domain/packs';
import { ONE_UNIT } from '@/domain/quantity';
import { computeLineCost, isLineInRange } from '@/domain/records/delivery';
import { computeCostValue } from '@/domain/records/product-cost';
import { moneySchema, positiveQuantitySchema } from '@/domain/schemas';
import { useForm } from '@/hooks/use-form';
import { useLocalizer, useNumberCodecs } from '@/hooks/use-formatter';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { saveDraftLines } from '@/services/stock/draft-lines';

export function DeliveryLineSheet({
  product,
  scannedPack,
  removeButton,
  onSaved,
  onClose,
}: LineSheetProps): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const { context } = useStoreSession();
  const { quantity, money } = useNumberCodecs();
  const costHint = useWorkspace().store.vatRatePct > 0 ? t('products.costHint') : undefined;
  const { line: savedLine } = product;
  const packs = [...product.packs, ...(savedLine?.pack ? [savedLine.pack] : [])];
  const findPack = (name: string): PackUnit | undefined =>
    snapshotPack(packs.find((pack) => pack.name === name));
  const formatLatestCost = (pack?: PackUnit): string =>
    money.formatValue(
      product.cost && computeCostValue(product.cost, pack?.size ?? ONE_UNIT, product.priceCurrency),
    );
  const schema = z
    .object({
      qty: quantity.parseWith(positiveQuantitySchema),
      unitCost: money.parseWith(moneySchema),
      pack: z.string().transform(findPack),
    })
    .refine(isLineInRange, { path: ['unitCost'], error: t('validation.tooLarge') });
  const form = useForm({
    initialValues: {
      qty: quantity.formatValue(savedLine?.qty ?? null),
      unitCost: savedLine ? money.formatValue(savedLine.unitCost) : formatLatestCost(scannedPack),
      pack: (savedLine ? savedLine.pack : scannedPack)?.name ?? '',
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
      {product.packs.length > 0 && (
        <ChoiceChips
          label={t('products.unit')}
          options={[
            { value: '', label: product.unit },
            ...product.packs.map(({ name }) => ({ value: name, label: name })),
          ]}
          value={form.values.pack}
          onChange={(pack) =>
            void form.setValues({ ...form.values, pack, unitCost: formatLatestCost(findPack(pack)) })
          }
        />
      )}
      <FieldPair>
        <NumberField
          name="qty"
          label={t('common.quantity')}
          isRequired
          suffix={form.values.pack || product.unit}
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
