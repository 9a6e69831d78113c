import type { ReactNode } from 'react';
import { z } from 'zod';

import { FieldPair } from '@/components/forms/form-layout';
import { FormSheet } from '@/components/forms/form-screen';
import { MoneyField, NumberField } from '@/components/forms/text-field';
import { RemainingStock } from '@/components/products/stock-level';
import { Button } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/chips';
import { ValueRow } from '@/components/ui/value-row';
import {
  applyLineAmount,
  findLine,
  removeLine,
  sumProductQuantity,
  updateLine,
  type CartLine,
} from '@/domain/cart';
import { computeLineGross, computeLineNet, hasValidQuantity } from '@/domain/sale-totals';
import { moneySchema, positiveQuantitySchema } from '@/domain/schemas';
import { useCartEditor, useCartSelection } from '@/hooks/use-cart';
import { useForm } from '@/hooks/use-form';
import { useLocalizer, useNumberCodecs } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { getLineName } from '@/lib/pack-names';
import { findProduct } from '@/services/products/product-queries';

const QUICK_QUANTITIES = [250, 500, 1500, 5000, 10_000];

function LineForm({ line, onClose }: { line: CartLine; onClose: () => void }): ReactNode {
  const { t, formatMoney, formatQuantity } = useLocalizer();
  const { money, quantity } = useNumberCodecs();
  const { getCart, editCart } = useCartEditor();
  const product = useStoreQuery(findProduct, line.productId ?? '').data;
  const listPrice = line.productId === null ? undefined : (line.listPrice ?? line.unitPrice);

  const getSchema = (values: { amount: string }): z.ZodType<CartLine> =>
    z
      .object({
        qty:
          values.amount.trim() === ''
            ? quantity.parseWith(positiveQuantitySchema)
            : z.string().transform(() => 0),
        amount: money.parseWith(moneySchema.positive().nullable()),
        unitPrice: money.parseWith(moneySchema),
        lineDiscount: money.parseWith(moneySchema.nullable()),
      })
      .transform(({ qty, amount, unitPrice, lineDiscount }) =>
        applyLineAmount({
          ...line,
          qty,
          unitPrice,
          amount: amount ?? undefined,
          listPrice: unitPrice === listPrice ? undefined : listPrice,
          lineDiscount: lineDiscount ?? 0,
        }),
      )
      .refine(hasValidQuantity, {
        path: [values.amount ? 'amount' : 'qty'],
        error: t('till.quantityOutOfRange'),
      })
      .refine((edited) => edited.lineDiscount <= computeLineGross(edited), {
        path: ['lineDiscount'],
        error: t('till.lineDiscountTooLarge'),
      });
  const form = useForm({
    initialValues: {
      qty: line.amount === undefined ? quantity.formatValue(line.qty) : '',
      amount: money.formatValue(line.amount ?? null),
      unitPrice: money.formatValue(line.unitPrice),
      lineDiscount: money.formatValue(line.lineDiscount || null),
    },
    schema: getSchema,
    onSubmit(edited) {
      onClose();
      editCart((cart) => updateLine(cart, line.key, edited));
    },
  });
  const preview = getSchema(form.values).safeParse(form.values).data ?? line;
  const quickOptions = QUICK_QUANTITIES.map(quantity.formatValue).map((value) => ({ value, label: value }));
  const setQuantity = (qty: string): void =>
    void form.setValues((values) => ({ ...values, qty, amount: '' }));
  const setAmount = (amount: string): void =>
    void form.setValues((values) => ({ ...values, amount, qty: '' }));

  function removeFromCart(): void {
    onClose();
    editCart((cart) => removeLine(cart, line.key));
  }

  return (
    <FormSheet title={getLineName(line)} form={form} submitLabel={t('common.apply')} onClose={onClose}>
      <FieldPair>
        <NumberField
          name="qty"
          label={t('common.quantity')}
          suffix={line.pack?.name ?? product?.unit}
          placeholder={quantity.formatValue(preview.qty)}
          autoFocus
          onChangeText={setQuantity}
          onSubmitEditing={form.submit}
        />
        <MoneyField
          name="amount"
          label={t('till.forAmount')}
          onChangeText={setAmount}
          onSubmitEditing={form.submit}
        />
      </FieldPair>
      <ChoiceChips
        label={t('till.quickQuantities')}
        options={quickOptions}
        value={form.values.qty}
        onChange={setQuantity}
      />
      <FieldPair>
        <MoneyField
          name="unitPrice"
          label={t('till.unitPrice')}
          hint={
            preview.listPrice === undefined
              ? undefined
              : t('till.usualPrice', { price: formatMoney(preview.listPrice) })
          }
          onSubmitEditing={form.submit}
        />
        <MoneyField
          name="lineDiscount"
          label={t('till.lineDiscount')}
          placeholder="0"
          onSubmitEditing={form.submit}
        />
      </FieldPair>
      <ValueRow
        label={`${formatQuantity(preview.qty)} × ${formatMoney(preview.unitPrice)}`}
        value={formatMoney(computeLineNet(preview))}
        variant="title"
        color="amountDue"
      />
      {product && (
        <RemainingStock
          product={product}
          reservedQty={sumProductQuantity(updateLine(getCart(), line.key, preview), product.id)}
        />
      )}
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

export function LineSheet({ lineKey, onClose }: { lineKey: string; onClose: () => void }): ReactNode {
  const line = useCartSelection((cart) => findLine(cart, lineKey));
  return line && <LineForm line={line} onClose={onClose} />;
}
