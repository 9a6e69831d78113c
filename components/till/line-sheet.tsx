import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FieldPair } from '@/components/forms/form-layout';
import { FormSheet } from '@/components/forms/form-screen';
import { MoneyField, NumberField } from '@/components/forms/text-field';
import { RemainingStock } from '@/components/products/stock-level';
import { Button } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/chips';
import { ValueRow } from '@/components/ui/value-row';
import { removeLine, updateLine } from '@/domain/cart';
import type { SaleLine } from '@/domain/records/sale';
import { computeLineGross, computeLineNet } from '@/domain/sale-totals';
import { moneySchema, positiveQuantitySchema } from '@/domain/schemas';
import { useCartEditor, useCartLine } from '@/hooks/use-cart';
import { useForm } from '@/hooks/use-form';
import { useFormatter, useNumberCodecs } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { findProduct } from '@/services/products/product-queries';

const QUICK_QUANTITIES = [250, 500, 1500, 5000, 10_000];

function LineForm({ line, onClose }: { line: SaleLine; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  const codecs = useNumberCodecs();
  const { editCart } = useCartEditor();
  const product = useStoreQuery(findProduct, line.productId).data;

  const schema = z
    .object({
      qty: codecs.quantity.parseWith(positiveQuantitySchema),
      lineDiscount: codecs.money.parseWith(moneySchema.nullable()),
    })
    .transform(({ qty, lineDiscount }) => ({ ...line, qty, lineDiscount: lineDiscount ?? 0 }))
    .refine((edited) => edited.lineDiscount <= computeLineGross(edited), {
      path: ['lineDiscount'],
      error: t('till.lineDiscountTooLarge'),
    });
  const form = useForm({
    initialValues: {
      qty: codecs.quantity.formatValue(line.qty),
      lineDiscount: codecs.money.formatValue(line.lineDiscount || null),
    },
    schema,
    onSubmit(edited) {
      onClose();
      editCart((cart) => updateLine(cart, line.productId, edited));
    },
  });
  const preview = schema.safeParse(form.values).data ?? line;
  const quickOptions = QUICK_QUANTITIES.map(codecs.quantity.formatValue).map((value) => ({
    value,
    label: value,
  }));

  function removeFromCart(): void {
    onClose();
    editCart((cart) => removeLine(cart, line.productId));
  }

  return (
    <FormSheet title={line.nameSnapshot} form={form} submitLabel={t('common.apply')} onClose={onClose}>
      <FieldPair>
        <NumberField
          name="qty"
          label={t('common.quantity')}
          suffix={product?.unit}
          autoFocus
          onSubmitEditing={form.submit}
        />
        <MoneyField
          name="lineDiscount"
          label={t('till.lineDiscount')}
          placeholder="0"
          onSubmitEditing={form.submit}
        />
      </FieldPair>
      <ChoiceChips
        label={t('till.quickQuantities')}
        options={quickOptions}
        value={form.values.qty}
        onChange={(qty) => void form.setFieldValue('qty', qty)}
      />
      <ValueRow
        label={`${formatQuantity(preview.qty)} × ${formatMoney(line.unitPrice)}`}
        value={formatMoney(computeLineNet(preview))}
        variant="title"
        color="amountDue"
      />
      {product && <RemainingStock product={product} reservedQty={preview.qty} />}
      <Button
        variant="plain"
        isDestructive
        icon="delete"
        label={t('till.removeLine')}
        onPress={removeFromCart}
      />
    </FormSheet>
  );
}

export function LineSheet({ productId, onClose }: { productId: string; onClose: () => void }): ReactNode {
  const line = useCartLine(productId);
  return line && <LineForm line={line} onClose={onClose} />;
}
