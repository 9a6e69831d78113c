import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { Text } from '@/components/ui/text';
import { noteSchema } from '@/domain/schemas';
import { useForm } from '@/hooks/use-form';
import { useFormatter } from '@/hooks/use-formatter';
import { textCodec } from '@/lib/form-schemas';
import { useStoreSession } from '@/providers/store-provider';
import type { SaleDetail } from '@/services/sales/sale-queries';
import { voidSale } from '@/services/sales/void-sale';

export function VoidSheet({ sale, onClose }: { sale: SaleDetail; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { context } = useStoreSession();
  const form = useForm({
    initialValues: { reason: '' },
    schema: z.object({ reason: textCodec.parseWith(noteSchema) }),
    async onSubmit({ reason }) {
      await voidSale(context, { saleId: sale.id, reason, backdatedMovements: [] });
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('sales.voidTitle', { number: sale.number })}
      form={form}
      submitLabel={t('sales.void')}
      cancelLabel={t('common.keep')}
      isDestructive
      onClose={onClose}
    >
      <Text color="secondaryText">{t('sales.voidMessage', { total: formatMoney(sale.total) })}</Text>
      <TextField
        name="reason"
        label={t('common.reason')}
        isRequired
        suggestions={t('sales.voidReasons', { returnObjects: true })}
      />
    </FormSheet>
  );
}
