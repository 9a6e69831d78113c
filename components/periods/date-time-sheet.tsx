import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DayField } from '@/components/forms/choice-fields';
import { FormSheet } from '@/components/forms/form-screen';
import { NumberField } from '@/components/forms/text-field';
import { Text } from '@/components/ui/text';
import { businessDaySchema } from '@/domain/schemas';
import { convertLocalDateTime, getLocalDateTime, type BusinessDay, type Timestamp } from '@/domain/time';
import { useForm } from '@/hooks/use-form';
import { timeCodec } from '@/lib/form-schemas';
import { useWorkspace } from '@/providers/store-provider';

type DateTimeSheetProps = {
  title: string;
  message: string;
  initialTime: Timestamp;
  maxDay: BusinessDay;
  onSelect: (at: Timestamp) => Promise<void> | void;
  onClose: () => void;
};

/** Asks for a day and a time in the store's time zone. */
export function DateTimeSheet({
  title,
  message,
  initialTime,
  maxDay,
  onSelect,
  onClose,
}: DateTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useWorkspace().store;
  const [day = '', time = ''] = getLocalDateTime(initialTime, timeZone).split('T');
  const form = useForm({
    initialValues: { day, time },
    schema: z.object({
      day: businessDaySchema.refine((value) => value <= maxDay, t('validation.futureDay')),
      time: timeCodec.parseWith(z.string()),
    }),
    async onSubmit(values) {
      await onSelect(convertLocalDateTime(`${values.day}T${values.time}`, timeZone));
      onClose();
    },
  });
  return (
    <FormSheet title={title} form={form} submitLabel={t('common.apply')} onClose={onClose}>
      <Text color="secondaryText">{message}</Text>
      <DayField name="day" label={t('common.date')} maxDay={maxDay} />
      <NumberField name="time" label={t('common.time')} />
    </FormSheet>
  );
}
