import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DayField } from '@/components/forms/choice-fields';
import { FormSheet } from '@/components/forms/form-screen';
import { resolvePeriod, type DayRange, type Period } from '@/domain/periods';
import { businessDaySchema } from '@/domain/schemas';
import { useForm } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-today';

type RangeSheetProps = { initialPeriod: Period; onSelect: (range: DayRange) => void; onClose: () => void };

export function RangeSheet({ initialPeriod, onSelect, onClose }: RangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const daySchema = businessDaySchema.refine((day) => day <= today, t('validation.futureDay'));
  const form = useForm({
    initialValues: resolvePeriod(initialPeriod, today),
    schema: z
      .object({ firstDay: daySchema, lastDay: daySchema })
      .refine((range) => range.firstDay <= range.lastDay, {
        path: ['lastDay'],
        error: t('periods.endBeforeStart'),
      }),
    onSubmit(range) {
      onSelect(range);
      onClose();
    },
  });
  return (
    <FormSheet title={t('periods.title')} form={form} submitLabel={t('common.apply')} onClose={onClose}>
      <DayField maxDay={today} name="firstDay" label={t('periods.firstDay')} />
      <DayField maxDay={today} name="lastDay" label={t('periods.lastDay')} />
    </FormSheet>
  );
}
