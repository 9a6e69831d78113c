import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, SwitchField } from '@/components/forms/choice-fields';
import { useFormField } from '@/components/forms/field';
import { FieldPair } from '@/components/forms/form-layout';
import { NumberField, TextField } from '@/components/forms/text-field';
import type { Option } from '@/components/ui/chips';
import { COUNTRY_CODES, OTHER_COUNTRY, TIME_ZONES, type CountryCode } from '@/domain/countries';
import { CURRENCY_CODES } from '@/domain/currencies';

const TIME_ZONE_OPTIONS = TIME_ZONES.map((value) => ({
  value,
  label: value.replace(/.*\//, '').replace(/_/g, ' '),
}));

export function CurrencyField({ hint }: { hint?: string }): ReactNode {
  const { t } = useTranslation();
  const options = CURRENCY_CODES.map((value) => ({ value, label: `${t(`currencies.${value}`)} (${value})` }));
  return <SelectField name="currency" label={t('settings.currency')} hint={hint} options={options} />;
}

export function VatFields(): ReactNode {
  const { t } = useTranslation();
  const chargesVat = useFormField<boolean>('chargesVat').value;
  return (
    <>
      <SwitchField name="chargesVat" label={t('settings.chargesVat')} hint={t('settings.chargesVatHint')} />
      {chargesVat && (
        <NumberField
          name="vatRatePct"
          label={t('settings.vatRate')}
          hint={t('settings.vatRateHint')}
          suffix="%"
        />
      )}
    </>
  );
}

export function LowStockField(): ReactNode {
  const { t } = useTranslation();
  return (
    <NumberField
      name="defaultLowStock"
      label={t('settings.defaultLowStock')}
      hint={t('settings.defaultLowStockHint')}
      inputMode="numeric"
    />
  );
}

export function RegionFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <SelectField name="timeZone" label={t('settings.timeZone')} options={TIME_ZONE_OPTIONS} />
      <TextField name="phonePrefix" label={t('settings.phonePrefix')} inputMode="tel" placeholder="+225" />
    </FieldPair>
  );
}

export function useCountryOptions(): Option<CountryCode>[] {
  const { t } = useTranslation();
  return COUNTRY_CODES.map((value) => ({ value, label: t(`countries.${value}`) })).sort(
    (left, right) =>
      Number(left.value === OTHER_COUNTRY) - Number(right.value === OTHER_COUNTRY) ||
      left.label.localeCompare(right.label),
  );
}
