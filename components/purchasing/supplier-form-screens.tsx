import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';
import { RecordScreen } from '@/components/ui/record-screen';
import { supplierFieldsSchema, type Supplier, type SupplierFields } from '@/domain/records/supplier';
import { navigateBack } from '@/hooks/navigation';
import { useSupplierAttachment } from '@/hooks/use-delivery-header';
import { useEditSubmission } from '@/hooks/use-edit-submission';
import { useForm } from '@/hooks/use-form';
import { useStoreQuery } from '@/hooks/use-store-query';
import { textCodec } from '@/lib/form-schemas';
import { useStoreSession } from '@/providers/store-provider';
import { createSupplier, findSupplier, updateSupplier } from '@/services/purchasing/suppliers';

type SupplierInput = Omit<SupplierFields, 'archived'>;

type SupplierFormProps = {
  title: string;
  initial: Partial<SupplierInput>;
  onSubmit: (input: SupplierInput) => Promise<void>;
};

function SupplierForm({ title, initial, onSubmit }: SupplierFormProps): ReactNode {
  const { t } = useTranslation();
  const { name, contact, note } = supplierFieldsSchema.shape;
  const form = useForm({
    initialValues: { name: initial.name ?? '', contact: initial.contact ?? '', note: initial.note ?? '' },
    schema: z.object({
      name: textCodec.parseWith(name),
      contact: textCodec.parseWith(contact),
      note: textCodec.parseWith(note),
    }),
    onSubmit,
  });
  return (
    <FormScreen title={title} form={form}>
      <Card>
        <TextField name="name" label={t('common.name')} isRequired autoCapitalize="words" />
        <TextField name="contact" label={t('suppliers.contact')} autoCapitalize="none" />
        <TextField name="note" label={t('common.note')} multiline />
      </Card>
    </FormScreen>
  );
}

export function CreateSupplierScreen(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const attachToDelivery = useSupplierAttachment();
  const { name, addTo } = useLocalSearchParams<{ name?: string; addTo?: 'delivery' }>();

  async function saveSupplier(input: SupplierInput): Promise<void> {
    const supplierId = await createSupplier(context, input);
    if (addTo === 'delivery') attachToDelivery(supplierId);
    else navigateBack();
  }

  return <SupplierForm title={t('suppliers.new')} initial={{ name }} onSubmit={saveSupplier} />;
}

function SupplierEditor({ supplier }: { supplier: Supplier }): ReactNode {
  const { t } = useTranslation();
  return (
    <SupplierForm
      title={t('suppliers.edit')}
      initial={supplier}
      onSubmit={useEditSubmission(supplier, updateSupplier)}
    />
  );
}

export function EditSupplierScreen(): ReactNode {
  const { t } = useTranslation();
  const { supplierId } = useLocalSearchParams<{ supplierId: string }>();
  return (
    <RecordScreen title={t('suppliers.edit')} query={useStoreQuery(findSupplier, supplierId)}>
      {(supplier) => <SupplierEditor supplier={supplier} />}
    </RecordScreen>
  );
}
