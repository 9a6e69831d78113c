import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AccountFrame } from '@/components/account/account-frame';
import { AccountLinks } from '@/components/account/account-links';
import { DeviceNotices } from '@/components/account/device-notices';
import { SelectField } from '@/components/forms/choice-fields';
import { CollapsibleFields, FormError } from '@/components/forms/form-layout';
import { TextField } from '@/components/forms/text-field';
import {
  CurrencyField,
  LowStockField,
  RegionFields,
  useCountryOptions,
  VatFields,
} from '@/components/settings/store-fields';
import { OfflineNotice } from '@/components/sync/offline-notice';
import { Button } from '@/components/ui/button';
import { COUNTRIES, findCountryOfContact, type CountryCode } from '@/domain/countries';
import { DEFAULT_LOW_STOCK } from '@/domain/records/store';
import { useUserContext } from '@/hooks/use-account';
import { useForm } from '@/hooks/use-form';
import { usePhoneCountry } from '@/hooks/use-phone-country';
import { createNumberCodecs } from '@/lib/form-schemas';
import { generateId } from '@/lib/random';
import { createStoreSetupShape, formatStoreSetup } from '@/lib/store-form';
import { useAccount } from '@/providers/account-provider';
import { useLanguage } from '@/providers/language-provider';
import { createStore } from '@/services/account/stores';

export function CreateStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const context = useUserContext();
  const { user, stores } = useAccount();
  const phoneCountry = usePhoneCountry();
  const initialCountry = findCountryOfContact(user.contact) ?? phoneCountry;
  const initialSetup = {
    name: '',
    country: initialCountry,
    ...COUNTRIES[initialCountry],
    defaultLowStock: DEFAULT_LOW_STOCK,
  };
  const codecs = createNumberCodecs(useLanguage(), initialSetup.currency);
  const [storeId] = useState(() => generateId(context));
  const form = useForm({
    initialValues: formatStoreSetup(initialSetup, codecs),
    schema: (values) => z.object(createStoreSetupShape(values.chargesVat, codecs)),
    onSubmit: (setup) => createStore(context, { ...setup, id: storeId }),
  });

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
        <DeviceNotices />
        <OfflineNotice />
        <TextField name="name" label={t('settings.storeName')} isRequired autoCapitalize="words" />
        <SelectField
          name="country"
          label={t('settings.country')}
          options={useCountryOptions()}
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
        {stores.length > 0 ? (
          <Button
            variant="plain"
            label={t('common.back')}
            onPress={() => router.dismissTo('/choose-store')}
          />
        ) : (
          <AccountLinks />
        )}
      </FormikProvider>
    </AccountFrame>
  );
}
