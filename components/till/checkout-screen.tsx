import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError } from '@/components/forms/form-layout';
import { CheckoutOptions } from '@/components/till/checkout-options';
import { PaymentCard } from '@/components/till/payment-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ValueRow } from '@/components/ui/value-row';
import {
  buildSaleTerms,
  computeCartTotals,
  computeTender,
  exceedsDiscountCeiling,
  findCartProblem,
  type CartDraft,
  type Payment,
} from '@/domain/cart';
import { PAYMENT_METHODS } from '@/domain/records/sale';
import { moneySchema } from '@/domain/schemas';
import { useDraftAccess, useDraftValue } from '@/hooks/use-draft';
import { useForm } from '@/hooks/use-form';
import { useLocalizer, useNumberCodecs } from '@/hooks/use-formatter';
import { listTotalRows } from '@/lib/sale-rows';
import { hideMessage } from '@/providers/messages';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { confirmSale } from '@/services/sales/confirm-sale';

function CheckoutForm({
  draft,
  onConfirm,
}: {
  draft: CartDraft;
  onConfirm: (payment: Payment) => Promise<void>;
}): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const codecs = useNumberCodecs();
  const { store, role } = useWorkspace();
  const { cart } = draft;
  const totals = computeCartTotals(cart, store);
  const isDiscountTooLarge = findCartProblem(cart, store) === 'cartDiscount';
  const isAboveCeiling = exceedsDiscountCeiling(cart, store, role.maxDiscountPct);

  const cashSchema = moneySchema.min(
    totals.total,
    t('till.tooLittleCash', { total: formatMoney(totals.total) }),
  );
  const getSchema = (values: { paymentMethod: string; tendered: string }): z.ZodType<Payment> =>
    z.object({
      paymentMethod: z.enum(PAYMENT_METHODS),
      tendered:
        values.paymentMethod === 'cash'
          ? codecs.money.parseWith(cashSchema.nullable())
          : z.string().transform(() => null),
    });
  const form = useForm({
    initialValues: { paymentMethod: 'cash', tendered: '' },
    schema: getSchema,
    onSubmit: onConfirm,
    failureText: t('till.saleNotSaved'),
  });
  const payment = getSchema(form.values).safeParse(form.values).data;
  const change = payment ? computeTender(payment, totals.total).change : 0;

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('sales.payment')}
        isScrollable
        footer={
          <>
            <FormError />
            {isDiscountTooLarge && (
              <Notice
                hue="red"
                text={t('till.discountTooLarge', { subtotal: formatMoney(totals.subtotal) })}
              />
            )}
            {isAboveCeiling && (
              <Notice
                hue="red"
                text={t('till.discountAboveCeiling', {
                  ceiling: localizer.formatPercentage(role.maxDiscountPct ?? 0),
                })}
              />
            )}
            <Column>
              <ValueRow
                label={t('till.amountDue')}
                value={formatMoney(totals.total)}
                variant="display"
                color="amountDue"
              />
              {change > 0 && (
                <ValueRow
                  label={t('till.changeDue')}
                  value={formatMoney(change)}
                  variant="display"
                  color="green"
                />
              )}
            </Column>
            <DoubleTapGuard>
              <Button
                label={t('till.confirm')}
                icon="check"
                isDisabled={isDiscountTooLarge || isAboveCeiling}
                isBusy={form.isSaving}
                onPress={form.submit}
              />
            </DoubleTapGuard>
          </>
        }
      >
        <PaymentCard total={totals.total} />
        <CheckoutOptions cart={cart} />
        <Card>
          {listTotalRows(buildSaleTerms(cart, store), totals, localizer).map(({ label, value }) => (
            <ValueRow key={label} label={label} value={value} />
          ))}
        </Card>
      </Screen>
    </FormikProvider>
  );
}

export function CheckoutScreen(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const { setDraft } = useDraftAccess('cart');
  const currentDraft = useDraftValue('cart', (value) => value);
  // Stays on screen during the transition to the receipt.
  const [confirmedDraft, setConfirmedDraft] = useState<CartDraft | null>(null);
  const draft = confirmedDraft ?? currentDraft;

  if (!draft || draft.cart.lines.length === 0) {
    return (
      <Screen title={t('sales.payment')} isScrollable>
        <EmptyState
          icon="cart"
          text={t('till.emptyCart')}
          action={{ label: t('till.title'), onPress: () => router.dismissTo('/sales/create') }}
        />
      </Screen>
    );
  }

  const saveSale = async (payment: Payment): Promise<void> => {
    hideMessage();
    await confirmSale(context, draft, payment);
    setConfirmedDraft(draft);
    setDraft(null);
    router.replace(`/sales/${draft.saleId}/receipt?isNew=true`);
  };
  return <CheckoutForm draft={draft} onConfirm={saveSale} />;
}
