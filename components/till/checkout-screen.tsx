import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormError } from '@/components/forms/form-layout';
import { CheckoutOptions } from '@/components/till/checkout-options';
import { PaymentCard } from '@/components/till/payment-card';
import {
  createTenderSchema,
  INITIAL_TENDER_VALUES,
  omitAccountValues,
  type TenderValues,
} from '@/components/till/tender-form';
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
  exceedsDiscountCeiling,
  findCartProblem,
  type CartDraft,
} from '@/domain/cart';
import { exceedsCreditLimit } from '@/domain/credit';
import { sumPayments } from '@/domain/payments';
import { computeTender, type Tender } from '@/domain/tender';
import { useDraftAccess, useDraftValue } from '@/hooks/use-draft';
import { useForm } from '@/hooks/use-form';
import { useLocalizer, useNumberCodecs } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { listTotalRows } from '@/lib/sale-rows';
import { hideMessage } from '@/providers/messages';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { findCustomer } from '@/services/customers/customer-queries';
import { confirmSale } from '@/services/sales/confirm-sale';

function CheckoutForm({
  draft,
  onConfirm,
}: {
  draft: CartDraft;
  onConfirm: (tender: Tender) => Promise<void>;
}): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const codecs = useNumberCodecs();
  const { store, role } = useWorkspace();
  const { cart } = draft;
  const totals = computeCartTotals(cart, store);
  const isDiscountTooLarge = findCartProblem(cart, store) === 'cartDiscount';
  const isAboveCeiling = exceedsDiscountCeiling(cart, store, role.maxDiscountPct);

  const hasCustomer = cart.customerId !== null;
  const customer = useStoreQuery(findCustomer, cart.customerId ?? '').data;

  const getSchema = (values: TenderValues): z.ZodType<Tender> =>
    createTenderSchema(values, { total: totals.total, hasCustomer, money: codecs.money, localizer });
  const form = useForm({
    initialValues: INITIAL_TENDER_VALUES,
    schema: getSchema,
    onSubmit: onConfirm,
    failureText: t('till.saleNotSaved'),
  });
  const tender =
    getSchema(form.values).safeParse(form.values).data ??
    getSchema(form.values).safeParse({ ...form.values, changeKept: '' }).data;
  const { change = 0, changeKept = 0, payments = null } = tender ? computeTender(tender, totals.total) : {};
  const credit = sumPayments(payments ?? [], 'account');

  const clearAccountValues = useEffectEvent(() => void form.setValues(omitAccountValues(form.values)));
  useEffect(() => clearAccountValues(), [cart.customerId]);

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
            {credit > 0 && customer && exceedsCreditLimit(customer, credit) && (
              <Notice
                hue="yellow"
                icon="alert"
                text={t('credit.limitWarning', {
                  name: customer.name,
                  debt: formatMoney(customer.debt + credit),
                  limit: formatMoney(customer.creditLimit ?? 0),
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
              {credit > 0 && (
                <ValueRow
                  label={t('sales.paymentMethods.account')}
                  value={formatMoney(credit)}
                  variant="heading"
                />
              )}
              {change > 0 && (
                <ValueRow
                  label={t('till.changeDue')}
                  value={formatMoney(change - changeKept)}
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
        <PaymentCard
          total={totals.total}
          change={change}
          customer={hasCustomer ? { debt: customer?.debt ?? 0 } : null}
        />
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

  const saveSale = async (tender: Tender): Promise<void> => {
    hideMessage();
    await confirmSale(context, draft, tender);
    setConfirmedDraft(draft);
    setDraft(null);
    router.replace(`/sales/${draft.saleId}/receipt?isNew=true`);
  };
  return <CheckoutForm draft={draft} onConfirm={saveSale} />;
}
