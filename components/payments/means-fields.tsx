import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Field, useFormField } from '@/components/forms/field';
import { TextField } from '@/components/forms/text-field';
import { ChoiceChips, type Option } from '@/components/ui/chips';
import { Column } from '@/components/ui/layout';
import { PAYMENT_METHODS, SETTLEMENT_METHODS, type SettlementMethod } from '@/domain/payments';
import { codeSchema } from '@/domain/schemas';
import { textCodec } from '@/lib/form-schemas';
import { getWalletName } from '@/lib/payment-names';
import { useWorkspace } from '@/providers/store-provider';

type MeansValues<Method> = { method: Method; wallet: string; reference: string };

export function createMeansValues<Method>(method: Method): MeansValues<Method> {
  return { method, wallet: '', reference: '' };
}

/** Wallet and reference count only for mobile money, so that a value left in a hidden field is not saved. */
export function createWalletShape(
  method: string,
): Record<'wallet' | 'reference', z.ZodType<string | undefined>> {
  const schema =
    method === 'mobile_money'
      ? textCodec.parseWith(codeSchema.nullable()).transform((text) => text ?? undefined)
      : z.string().transform(() => undefined);
  return { wallet: schema, reference: schema };
}

export function useMethodOptions(hasAccount: boolean): Option<SettlementMethod>[] {
  const { t } = useTranslation();
  return (hasAccount ? SETTLEMENT_METHODS : PAYMENT_METHODS).map((value) => ({
    value,
    label: t(`sales.paymentMethods.${value}`),
  }));
}

/** The fields `method`, `wallet` and `reference`. */
export function MeansFields({ options }: { options: Option<string>[] }): ReactNode {
  const { t } = useTranslation();
  const method = useFormField<string>('method');
  const wallet = useFormField<string>('wallet');
  const walletOptions = useWorkspace().store.wallets.map((value) => ({
    value,
    label: getWalletName(value, t),
  }));
  return (
    <Column gap="xs">
      <ChoiceChips
        label={t('sales.payment')}
        options={options}
        maxPerRow={options.length === 4 ? 2 : undefined}
        value={method.value}
        onChange={method.setValue}
      />
      {method.value === 'mobile_money' && (
        <>
          {walletOptions.length > 0 && (
            <Field name="wallet" label={t('payments.wallet')}>
              <ChoiceChips
                label={t('payments.wallet')}
                options={walletOptions}
                value={wallet.value}
                onChange={wallet.setValue}
              />
            </Field>
          )}
          <TextField
            name="reference"
            label={t('payments.reference')}
            placeholder={t('common.optional')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </Column>
  );
}
