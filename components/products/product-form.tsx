import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SwitchField } from '@/components/forms/choice-fields';
import { CollapsibleFields, FieldPair } from '@/components/forms/form-layout';
import { FormScreen } from '@/components/forms/form-screen';
import { MoneyField, NumberField, TextField } from '@/components/forms/text-field';
import { BarcodeField } from '@/components/products/barcode-field';
import { PacksField } from '@/components/products/packs-field';
import { Card } from '@/components/ui/card';
import { normalizeScannedCode } from '@/domain/barcode';
import type { Quantity } from '@/domain/quantity';
import { productFieldsSchema } from '@/domain/records/product';
import { moneySchema, quantitySchema } from '@/domain/schemas';
import { useForm } from '@/hooks/use-form';
import { useNumberCodecs } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { textCodec } from '@/lib/form-schemas';
import { useWorkspace } from '@/providers/store-provider';
import type { ProductInput } from '@/services/products/product-commands';
import { listValuesInUse } from '@/services/products/product-queries';

type ProductFormProps = {
  isNew?: boolean;
  initial: Partial<ProductInput>;
  onSubmit: (input: ProductInput, openingStock: Quantity) => Promise<void>;
};

export function ProductForm({ isNew, initial, onSubmit }: ProductFormProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const codecs = useNumberCodecs();
  const categories = useStoreQuery(listValuesInUse, 'category').data;
  const unitsInUse = useStoreQuery(listValuesInUse, 'unit').data ?? [];
  const commonUnits = t('products.commonUnits', { returnObjects: true });
  const { shape } = productFieldsSchema;
  const hasCost = typeof initial.costPrice === 'number';

  const form = useForm({
    initialValues: {
      name: initial.name ?? '',
      salePrice: codecs.money.formatValue(initial.salePrice ?? null),
      costPrice: codecs.money.formatValue(initial.costPrice ?? null),
      openingStock: '',
      unit: initial.unit ?? commonUnits[0],
      category: initial.category ?? '',
      barcode: initial.barcode ?? '',
      sku: initial.sku ?? '',
      lowStockThreshold: codecs.integer.formatValue(initial.lowStockThreshold ?? null),
      vatExempt: initial.vatExempt ?? false,
      tracksStock: initial.tracksStock ?? true,
      packs: initial.packs ?? [],
    },
    schema: (values) =>
      z.object({
        name: textCodec.parseWith(shape.name),
        salePrice: codecs.money.parseWith(shape.salePrice),
        // A cost is a dated entry, so it can be replaced but not removed.
        costPrice: codecs.money.parseWith(hasCost ? moneySchema : moneySchema.nullable()),
        openingStock: codecs.quantity.parseWith(quantitySchema.nullable()),
        unit: textCodec.parseWith(shape.unit),
        category: textCodec.parseWith(shape.category),
        barcode: textCodec.parseWith(shape.barcode.transform((code) => code && normalizeScannedCode(code))),
        sku: textCodec.parseWith(shape.sku),
        lowStockThreshold: codecs.integer.parseWith(shape.lowStockThreshold),
        vatExempt: shape.vatExempt,
        tracksStock: shape.tracksStock,
        packs: shape.packs.refine(
          (packs) => packs.every((pack) => pack.barcode !== values.barcode),
          t('packs.sameBarcode'),
        ),
      }),
    onSubmit: ({ openingStock, ...input }) => onSubmit(input, input.tracksStock ? (openingStock ?? 0) : 0),
  });

  return (
    <FormScreen title={isNew ? t('products.new') : t('products.edit')} form={form}>
      <Card>
        <TextField name="name" label={t('products.name')} isRequired />
        <FieldPair>
          <MoneyField name="salePrice" label={t('products.salePrice')} isRequired />
          <MoneyField
            name="costPrice"
            label={t('products.costPrice')}
            hint={store.vatRatePct > 0 ? t('products.costHint') : undefined}
          />
        </FieldPair>
        {isNew && form.values.tracksStock && (
          <NumberField
            name="openingStock"
            label={t('products.openingStock')}
            suffix={form.values.unit}
            placeholder="0"
          />
        )}
        <TextField
          name="unit"
          label={t('products.unit')}
          isRequired
          autoCapitalize="none"
          suggestions={[...new Set([...unitsInUse, ...commonUnits])]}
        />
        <PacksField unit={form.values.unit ?? ''} />
      </Card>
      <Card title={t('products.details')}>
        <TextField name="category" label={t('products.category')} suggestions={categories} />
        <BarcodeField />
        <CollapsibleFields title={t('common.moreOptions')} fieldNames={['sku', 'lowStockThreshold']}>
          <FieldPair>
            <TextField name="sku" label={t('products.sku')} autoCapitalize="characters" autoCorrect={false} />
            <NumberField
              name="lowStockThreshold"
              label={t('products.threshold')}
              inputMode="numeric"
              placeholder={String(store.defaultLowStock)}
            />
          </FieldPair>
          {store.vatRatePct > 0 && <SwitchField name="vatExempt" label={t('products.vatExempt')} />}
          <SwitchField
            name="tracksStock"
            label={t('products.tracksStock')}
            hint={t('products.tracksStockHint')}
          />
        </CollapsibleFields>
      </Card>
    </FormScreen>
  );
}
