import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SwitchField } from '@/components/forms/choice-fields';
import { FormSheet } from '@/components/forms/form-screen';
import { MoneyField, TextField } from '@/components/forms/text-field';
import { IconButton } from '@/components/ui/button';
import { addLine } from '@/domain/cart';
import { moneySchema, nameSchema } from '@/domain/schemas';
import { useCartEditor } from '@/hooks/use-cart';
import { useForm } from '@/hooks/use-form';
import { useNumberCodecs } from '@/hooks/use-formatter';
import { textCodec } from '@/lib/form-schemas';
import { generateId } from '@/lib/random';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';

function FreeAmountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const { editCart } = useCartEditor();
  const form = useForm({
    initialValues: { unitPrice: '', name: '', vatExempt: false },
    schema: z.object({
      unitPrice: useNumberCodecs().money.parseWith(moneySchema.positive()),
      name: textCodec.parseWith(nameSchema.nullable()),
      vatExempt: z.boolean(),
    }),
    onSubmit({ name, ...fields }) {
      onClose();
      editCart((cart) =>
        addLine(cart, {
          ...fields,
          key: generateId(context),
          productId: null,
          nameSnapshot: name ?? t('till.sundry'),
        }),
      );
    },
  });
  return (
    <FormSheet title={t('till.freeAmount')} form={form} submitLabel={t('common.add')} onClose={onClose}>
      <MoneyField
        name="unitPrice"
        label={t('common.amount')}
        isRequired
        autoFocus
        onSubmitEditing={form.submit}
      />
      <TextField
        name="name"
        label={t('till.description')}
        placeholder={t('till.sundry')}
        onSubmitEditing={form.submit}
      />
      {useWorkspace().store.vatRatePct > 0 && (
        <SwitchField name="vatExempt" label={t('products.vatExempt')} />
      )}
    </FormSheet>
  );
}

export function FreeAmountButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="calculator-variant" label={t('till.freeAmount')} onPress={() => setIsOpen(true)} />
      {isOpen && <FreeAmountSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
