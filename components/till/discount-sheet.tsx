import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChipsField } from '@/components/forms/choice-fields';
import { FormSheet } from '@/components/forms/form-screen';
import { NumberField } from '@/components/forms/text-field';
import { computeCartTotals, NO_CART_DISCOUNT } from '@/domain/cart';
import { CURRENCIES } from '@/domain/currencies';
import { discountPercentageSchema } from '@/domain/sale-totals';
import { useCart, useCartEditor } from '@/hooks/use-cart';
import { useForm } from '@/hooks/use-form';
import { useFormatter, useNumberCodecs } from '@/hooks/use-formatter';
import { useWorkspace } from '@/providers/store-provider';

const DISCOUNT_TYPES = ['pct', 'amount'] as const;

export function DiscountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatMoney } = useFormatter();
  const codecs = useNumberCodecs();
  const cart = useCart();
  const { editCart } = useCartEditor();
  const { subtotal } = computeCartTotals(cart, store);

  const codecsByType = { pct: codecs.percentage, amount: codecs.money };
  const schemasByType = {
    pct: discountPercentageSchema,
    amount: z.int().max(subtotal, t('till.discountTooLarge', { subtotal: formatMoney(subtotal) })),
  };
  const initialType = cart.cartDiscountType ?? 'pct';
  const form = useForm({
    initialValues: {
      type: initialType,
      value: codecsByType[initialType].formatValue(cart.cartDiscountValue || null),
    },
    schema: ({ type }) =>
      z.object({
        type: z.enum(DISCOUNT_TYPES),
        value: codecsByType[type].parseWith(schemasByType[type].nullable()),
      }),
    onSubmit({ type, value }) {
      const discount = value ? { cartDiscountType: type, cartDiscountValue: value } : NO_CART_DISCOUNT;
      editCart((current) => ({ ...current, ...discount }));
      onClose();
    },
  });

  return (
    <FormSheet title={t('till.cartDiscount')} form={form} submitLabel={t('common.apply')} onClose={onClose}>
      <ChipsField
        name="type"
        label={t('till.discountType')}
        options={DISCOUNT_TYPES.map((value) => ({ value, label: t(`till.discountTypes.${value}`) }))}
      />
      <NumberField
        name="value"
        label={t('sales.discount')}
        hint={t('till.discountHint')}
        suffix={form.values.type === 'pct' ? '%' : CURRENCIES[store.currency].symbol}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
