import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormField } from '@/components/forms/field';
import { TextField } from '@/components/forms/text-field';
import { useCountryOptions } from '@/components/settings/store-fields';
import { Chip } from '@/components/ui/chips';
import { OptionSheet } from '@/components/ui/option-sheet';
import { COUNTRIES } from '@/domain/countries';
import { isNationalPhoneLike } from '@/domain/phone';
import { usePhoneCountry } from '@/hooks/use-phone-country';
import { useSettingsUpdate } from '@/hooks/use-settings-update';
import { createContactCodec } from '@/lib/form-schemas';

export const CONTACT_INPUT_PROPS = {
  name: 'contact',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function useContactSchema(): z.ZodType<string> {
  return createContactCodec(COUNTRIES[usePhoneCountry()].phonePrefix).parseWith(z.string());
}

function PhonePrefixPicker(): ReactNode {
  const { t } = useTranslation();
  const phoneCountry = usePhoneCountry();
  const updateSettings = useSettingsUpdate();
  const [isOpen, setIsOpen] = useState(false);
  const options = useCountryOptions().map(({ value, label }) => ({
    value,
    label: `${label} ${COUNTRIES[value].phonePrefix}`,
  }));
  return (
    <>
      <Chip
        label={COUNTRIES[phoneCountry].phonePrefix || t('settings.country')}
        isSelected={false}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.country')}
          options={options}
          value={phoneCountry}
          onChange={(country) => updateSettings({ phoneCountry: country })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The user's own phone number or e-mail address. A number without a country code shows the one that it will get. */
export function ContactField(): ReactNode {
  const { t } = useTranslation();
  const { value } = useFormField<string>(CONTACT_INPUT_PROPS.name);
  return (
    <TextField
      {...CONTACT_INPUT_PROPS}
      label={t('account.contact')}
      autoComplete="username"
      leading={isNationalPhoneLike(value) && <PhonePrefixPicker />}
    />
  );
}
