import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AccountFrame, OfflineNotice } from '@/components/account/account-frame';
import { SelectField } from '@/components/forms/choice-fields';
import { CollapsibleFields, FormError } from '@/components/forms/form-layout';
import { TextField } from '@/components/forms/text-field';
import { CurrencyField, LowStockField, RegionFields, VatFields } from '@/components/settings/store-fields';
import { Button } from '@/components/ui/button';
import {
  COUNTRIES,
  COUNTRY_CODES,
  DEFAULT_COUNTRY,
  OTHER_COUNTRY,
  type CountryCode,
} from '@/domain/countries';
import { DEFAULT_LOW_STOCK } from '@/domain/records/store';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { createNumberCodecs } from '@/lib/form-schemas';
import { generateId } from '@/lib/random';
import { createStoreSetupShape, formatStoreSetup } from '@/lib/store-form';
import { useDevice, useDeviceSettings } from '@/providers/device-provider';
import { useLanguage } from '@/providers/language-provider';
import { createStore } from '@/services/account/sign-in';
import { signOut } from '@/services/account/sign-out';

const DEFAULT_SETUP = {
  name: '',
  country: DEFAULT_COUNTRY,
  ...COUNTRIES[DEFAULT_COUNTRY],
  defaultLowStock: DEFAULT_LOW_STOCK,
};

export function CreateStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const userId = useDeviceSettings().activeUser?.id ?? '';
  const codecs = createNumberCodecs(useLanguage(), DEFAULT_SETUP.currency);
  const [storeId] = useState(() => generateId(device));
  const form = useForm({
    initialValues: formatStoreSetup(DEFAULT_SETUP, codecs),
    schema: (values) => z.object(createStoreSetupShape(values.chargesVat, codecs)),
    onSubmit: (setup) => createStore(device, userId, { ...setup, id: storeId }),
  });
  const signingOut = useAction(() => signOut(device, userId));

  const countryOptions = COUNTRY_CODES.map((value) => ({ value, label: t(`countries.${value}`) })).sort(
    (left, right) =>
      Number(left.value === OTHER_COUNTRY) - Number(right.value === OTHER_COUNTRY) ||
      left.label.localeCompare(right.label),
  );

  function applyCountry(country: CountryCode): void {
    const preset = COUNTRIES[country];
    void form.setValues({
      ...form.values,
      ...preset,
      country,
      vatRatePct: codecs.percentage.formatValue(preset.vatRatePct),
    });
  }

  return (
    <AccountFrame headline={t('account.storeHeadline')} sentence={t('account.storeSentence')}>
      <FormikProvider value={form}>
        <OfflineNotice />
        <TextField name="name" label={t('settings.storeName')} isRequired autoCapitalize="words" />
        <SelectField
          name="country"
          label={t('settings.country')}
          options={countryOptions}
          onChange={applyCountry}
        />
        <CurrencyField />
        <VatFields />
        <CollapsibleFields title={t('common.moreOptions')} fieldNames={['defaultLowStock', 'phonePrefix']}>
          <LowStockField />
          <RegionFields />
        </CollapsibleFields>
        <FormError />
        <Button label={t('account.createStore')} isBusy={form.isSaving} onPress={form.submit} />
        <Button variant="plain" label={t('account.signOut')} onPress={signingOut.run} />
      </FormikProvider>
    </AccountFrame>
  );
}
