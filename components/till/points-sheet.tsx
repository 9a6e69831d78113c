import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-screen';
import { NumberField } from '@/components/forms/text-field';
import { canRedeemPoints } from '@/domain/sale-totals';
import { useCart, useCartEditor } from '@/hooks/use-cart';
import { useForm } from '@/hooks/use-form';
import { useFormatter, useNumberCodecs } from '@/hooks/use-formatter';
import { useWorkspace } from '@/providers/store-provider';

export function PointsSheet({ balance, onClose }: { balance: number; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { loyaltyMinRedeem: minimum, loyaltyPointValue } = useWorkspace().store;
  const { formatMoney } = useFormatter();
  const codecs = useNumberCodecs();
  const { pointsRedeemed } = useCart();
  const { editCart } = useCartEditor();

  const hasEnoughPoints = balance > 0 && balance >= minimum;
  const rangeText = t(hasEnoughPoints ? 'till.pointsRange' : 'till.tooFewPoints', { minimum, balance });
  const pointsSchema = z
    .int()
    .nullable()
    .transform((points) => points ?? 0)
    .refine((points) => canRedeemPoints(points, balance, minimum), rangeText);
  const form = useForm({
    initialValues: { points: codecs.integer.formatValue(pointsRedeemed || Math.max(balance, 0)) },
    schema: z.object({ points: codecs.integer.parseWith(pointsSchema) }),
    onSubmit({ points }) {
      editCart((cart) => ({ ...cart, pointsRedeemed: points }));
      onClose();
    },
  });

  return (
    <FormSheet title={t('till.redeemPoints')} form={form} submitLabel={t('common.apply')} onClose={onClose}>
      <NumberField
        name="points"
        label={t('till.pointsToRedeem')}
        hint={t('till.pointValue', { value: formatMoney(loyaltyPointValue) })}
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
