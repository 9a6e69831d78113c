import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/forms/form-screen';
import { MoneyField, NumberField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { computeLoyaltyExample, loyaltyRulesSchema, type LoyaltyRules } from '@/domain/loyalty';
import { useEditSubmission } from '@/hooks/use-edit-submission';
import { useForm } from '@/hooks/use-form';
import { useLocalizer, useNumberCodecs } from '@/hooks/use-formatter';
import { useWorkspace } from '@/providers/store-provider';
import { updateStore } from '@/services/store/store-settings';

function WorkedExample({ rules }: { rules: LoyaltyRules }): ReactNode {
  const { t, formatMoney, formatPercentage } = useLocalizer();
  const { spent, points, reward, rewardPct } = computeLoyaltyExample(rules);
  return (
    <Card title={t('settings.example')}>
      <Text>
        {t('settings.loyaltyExample', {
          spent: formatMoney(spent),
          points: t('customers.pointCount', { count: points }),
          reward: formatMoney(reward),
          share: formatPercentage(rewardPct),
        })}
      </Text>
    </Card>
  );
}

export function LoyaltySettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { money, integer } = useNumberCodecs();
  const { shape } = loyaltyRulesSchema;
  const schema = z.object({
    loyaltyEarnPer: money.parseWith(shape.loyaltyEarnPer),
    loyaltyPointValue: money.parseWith(shape.loyaltyPointValue),
    loyaltyMinRedeem: integer.parseWith(shape.loyaltyMinRedeem),
  });
  const form = useForm({
    initialValues: {
      loyaltyEarnPer: money.formatValue(store.loyaltyEarnPer),
      loyaltyPointValue: money.formatValue(store.loyaltyPointValue),
      loyaltyMinRedeem: integer.formatValue(store.loyaltyMinRedeem),
    },
    schema,
    onSubmit: useEditSubmission(store, updateStore),
  });
  const rules = schema.safeParse(form.values).data;

  return (
    <FormScreen title={t('settings.loyalty')} form={form}>
      <Card>
        <MoneyField name="loyaltyEarnPer" label={t('settings.loyaltyEarnPer')} isRequired />
        <MoneyField name="loyaltyPointValue" label={t('settings.loyaltyPointValue')} isRequired />
        <NumberField
          name="loyaltyMinRedeem"
          label={t('settings.loyaltyMinRedeem')}
          isRequired
          inputMode="numeric"
        />
      </Card>
      {rules && <WorkedExample rules={rules} />}
    </FormScreen>
  );
}
