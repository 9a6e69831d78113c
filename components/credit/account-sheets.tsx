import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-screen';
import { MoneyField, TextField } from '@/components/forms/text-field';
import { PaymentSheet } from '@/components/payments/payment-sheet';
import { LinkRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { LIMITS } from '@/domain/limits';
import { PAYMENT_METHODS } from '@/domain/payments';
import { moneySchema, noteSchema } from '@/domain/schemas';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { useLocalizer, useNumberCodecs } from '@/hooks/use-formatter';
import { useTextSharing } from '@/hooks/use-text-sharing';
import { renderText } from '@/lib/documents/render-text';
import { textCodec } from '@/lib/form-schemas';
import { buildSmsUrl, buildWhatsAppUrl } from '@/lib/message-links';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { carryOverDebt, setCreditLimit, takeRepayment } from '@/services/credit/credit-commands';
import type { CustomerDetail } from '@/services/customers/customer-queries';

type AccountSheetProps = { customer: CustomerDetail; onClose: () => void };

export function RepaymentSheet({ customer, onClose }: AccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  return (
    <PaymentSheet
      title={t('credit.takeRepayment')}
      methods={PAYMENT_METHODS}
      amountSchema={moneySchema.positive()}
      suggestedAmount={Math.min(Math.max(0, customer.debt), LIMITS.amount)}
      submitLabel={t('common.save')}
      onSubmit={async (payment) => {
        const entryId = await takeRepayment(context, customer, payment);
        onClose();
        router.push(`/credit/${entryId}`);
      }}
      onClose={onClose}
    />
  );
}

export function CarryOverSheet({ customer, onClose }: AccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const form = useForm({
    initialValues: { amount: '', note: '' },
    schema: z.object({
      amount: useNumberCodecs().money.parseWith(moneySchema.positive()),
      note: textCodec.parseWith(noteSchema.nullable()),
    }),
    async onSubmit(debt) {
      await carryOverDebt(context, customer, debt);
      onClose();
    },
  });
  return (
    <FormSheet title={t('credit.carryOver')} form={form} onClose={onClose}>
      <MoneyField
        name="amount"
        label={t('common.amount')}
        hint={t('credit.carryOverHint')}
        isRequired
        autoFocus
      />
      <TextField name="note" label={t('common.note')} />
    </FormSheet>
  );
}

export function CreditLimitSheet({ customer, onClose }: AccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const { money } = useNumberCodecs();
  const form = useForm({
    initialValues: { creditLimit: money.formatValue(customer.creditLimit) },
    schema: z.object({ creditLimit: money.parseWith(moneySchema.nullable()) }),
    async onSubmit({ creditLimit }) {
      if (creditLimit !== customer.creditLimit) await setCreditLimit(context, customer.id, creditLimit);
      onClose();
    },
  });
  return (
    <FormSheet title={customer.name} form={form} onClose={onClose}>
      <MoneyField
        name="creditLimit"
        label={t('credit.limit')}
        hint={t('credit.limitHint')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

/** Opens the text in the other app, where the user sends it. */
export function ReminderSheet({ customer, onClose }: AccountSheetProps): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const shareText = useTextSharing();
  const opening = useAction((url: string) => Linking.openURL(url), t('errors.notShared'));
  const reminder = t('credit.reminderText', {
    name: customer.name,
    storeName: useWorkspace().store.name,
    amount: formatMoney(customer.debt),
  });
  const text = renderText([{ type: 'text', text: reminder }]);
  const phone = customer.phone ?? '';
  return (
    <Sheet title={t('credit.remind')} onClose={onClose}>
      <Notice icon="message-text" text={reminder} />
      <LinkRow
        badge={{ icon: 'whatsapp', hue: 'green' }}
        title="WhatsApp"
        onPress={() => opening.run(buildWhatsAppUrl(phone, text))}
      />
      <LinkRow
        badge={{ icon: 'message-text', hue: 'blue' }}
        title="SMS"
        onPress={() => opening.run(buildSmsUrl(phone, text))}
      />
      <LinkRow
        badge={{ icon: 'share-variant', hue: 'slate' }}
        title={t('common.share')}
        onPress={() => shareText(text)}
      />
    </Sheet>
  );
}
