import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { formatPhone, normalizePhone } from '@/domain/phone';
import { customerFieldsSchema, type CustomerFields } from '@/domain/records/customer';
import { useForm } from '@/hooks/use-form';
import { useStoreQuery } from '@/hooks/use-store-query';
import { createPhoneCodec, textCodec } from '@/lib/form-schemas';
import { useWorkspace } from '@/providers/store-provider';
import { findCustomerByPhone } from '@/services/customers/customer-queries';

type CustomerFormProps = {
  customerId: string | null;
  initial: Partial<CustomerFields>;
  onSubmit: (fields: CustomerFields) => Promise<void>;
};

export function CustomerForm({ customerId, initial, onSubmit }: CustomerFormProps): ReactNode {
  const { t } = useTranslation();
  const { phonePrefix } = useWorkspace().store;
  const { shape } = customerFieldsSchema;
  const form = useForm({
    initialValues: {
      name: initial.name ?? '',
      phone: formatPhone(initial.phone ?? ''),
      note: initial.note ?? '',
    },
    schema: z.object({
      name: textCodec.parseWith(shape.name),
      phone: createPhoneCodec(phonePrefix).parseWith(shape.phone),
      note: textCodec.parseWith(shape.note),
    }),
    onSubmit,
  });
  const phone = normalizePhone(form.values.phone, phonePrefix) ?? '';
  const phoneOwner = useStoreQuery(findCustomerByPhone, phone, customerId).data;

  return (
    <FormScreen title={customerId ? t('customers.edit') : t('customers.new')} form={form}>
      <Card>
        <TextField name="name" label={t('common.name')} isRequired autoCapitalize="words" />
        <TextField name="phone" label={t('common.phone')} inputMode="tel" placeholder={phonePrefix} />
        {phoneOwner && <Notice hue="yellow" text={t('customers.phoneInUse', { name: phoneOwner.name })} />}
        <TextField name="note" label={t('common.note')} multiline />
      </Card>
    </FormScreen>
  );
}
