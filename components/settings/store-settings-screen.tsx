import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { CurrencyField, LowStockField, RegionFields, VatFields } from '@/components/settings/store-fields';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { storeFieldsSchema } from '@/domain/records/store';
import { useEditSubmission } from '@/hooks/use-edit-submission';
import { useForm } from '@/hooks/use-form';
import { useNumberCodecs } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { textCodec } from '@/lib/form-schemas';
import { createStoreSetupShape, formatStoreSetup } from '@/lib/store-form';
import { useWorkspace } from '@/providers/store-provider';
import { isCurrencyLocked, updateStore } from '@/services/store/store-settings';

export function StoreSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const codecs = useNumberCodecs();
  const isLocked = useStoreQuery(isCurrencyLocked).data;
  const { shape } = storeFieldsSchema;
  const form = useForm({
    initialValues: {
      ...formatStoreSetup(store, codecs),
      phone: store.phone ?? '',
      address: store.address ?? '',
      taxNumber: store.taxNumber ?? '',
      receiptFooter: store.receiptFooter ?? '',
    },
    schema: (values) =>
      z.object({
        ...createStoreSetupShape(values.chargesVat, codecs),
        phone: textCodec.parseWith(shape.phone),
        address: textCodec.parseWith(shape.address),
        taxNumber: textCodec.parseWith(shape.taxNumber),
        receiptFooter: textCodec.parseWith(shape.receiptFooter),
      }),
    onSubmit: useEditSubmission(store, updateStore),
  });

  return (
    <FormScreen title={t('settings.store')} form={form}>
      <Card>
        <TextField name="name" label={t('settings.storeName')} isRequired autoCapitalize="words" />
        <VatFields />
        {isLocked === false && <CurrencyField hint={t('settings.currencyHint')} />}
        {isLocked && <Notice icon="lock" text={t('settings.currencyLocked', { currency: store.currency })} />}
        <LowStockField />
        <RegionFields />
      </Card>
      <Card title={t('settings.onReceipt')}>
        <TextField name="phone" label={t('common.phone')} inputMode="tel" />
        <TextField name="address" label={t('settings.address')} />
        <TextField name="taxNumber" label={t('settings.taxNumber')} autoCapitalize="characters" />
        <TextField
          name="receiptFooter"
          label={t('settings.receiptFooter')}
          placeholder={t('receipt.defaultFooter')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
