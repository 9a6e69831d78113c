import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChipsField } from '@/components/forms/choice-fields';
import { FormSheet } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { QueryFallback } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Product } from '@/domain/records/product';
import { noteSchema } from '@/domain/schemas';
import type { Timestamp } from '@/domain/time';
import { useForm } from '@/hooks/use-form';
import { useStoreQuery } from '@/hooks/use-store-query';
import { textCodec } from '@/lib/form-schemas';
import { summarizeNames } from '@/lib/format';
import type { ReversalRequest } from '@/services/purchasing/deliveries';
import { listProductsCountedSince } from '@/services/stock/stock-history';

type ReversalSheetProps = {
  title: string;
  message: string;
  submitLabel: string;
  reasons: string[];
  /** The reversed record's products and time. */
  productIds: string[];
  movedAt: Timestamp;
  onSubmit: (request: ReversalRequest) => Promise<void>;
  onClose: () => void;
};

type ReversalFormProps = Omit<ReversalSheetProps, 'productIds' | 'movedAt'> & { countedProducts: Product[] };

function ReversalForm({
  message,
  reasons,
  countedProducts,
  onSubmit,
  ...sheetProps
}: ReversalFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { reason: '', wasCountRight: null },
    schema: z.object({
      reason: textCodec.parseWith(noteSchema),
      wasCountRight: countedProducts.length > 0 ? z.boolean() : z.null(),
    }),
    async onSubmit({ reason, wasCountRight }) {
      await onSubmit({
        reason,
        backdatedProductIds: wasCountRight ? countedProducts.map((product) => product.id) : [],
      });
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet form={form} cancelLabel={t('common.keep')} isDestructive {...sheetProps}>
      <Text color="secondaryText">{message}</Text>
      <TextField name="reason" label={t('common.reason')} isRequired suggestions={reasons} />
      {countedProducts.length > 0 && (
        <ChipsField
          name="wasCountRight"
          isRequired
          label={t('stock.countedSince', {
            names: summarizeNames(countedProducts.map((product) => product.name)),
          })}
          options={[
            { value: true, label: t('stock.countWasRight') },
            { value: false, label: t('stock.countWasNotRight') },
          ]}
        />
      )}
    </FormSheet>
  );
}

/** Asks for the reason for a reversal and, if a product was counted since, whether that count was right. */
export function ReversalSheet({ productIds, movedAt, ...props }: ReversalSheetProps): ReactNode {
  const query = useStoreQuery(listProductsCountedSince, productIds, movedAt);
  if (query.data) return <ReversalForm countedProducts={query.data} {...props} />;
  return (
    query.error && (
      <Sheet title={props.title} onClose={props.onClose}>
        <QueryFallback query={query} />
      </Sheet>
    )
  );
}
