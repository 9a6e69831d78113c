import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormField } from '@/components/forms/field';
import { FieldPair } from '@/components/forms/form-layout';
import { FormSheet } from '@/components/forms/form-screen';
import { MoneyField, NumberField, TextField } from '@/components/forms/text-field';
import { BarcodeField } from '@/components/products/barcode-field';
import { Button } from '@/components/ui/button';
import { LinkRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { normalizeScannedCode } from '@/domain/barcode';
import { LIMITS } from '@/domain/limits';
import { packSchema, type Pack } from '@/domain/packs';
import { codeSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';
import { useForm } from '@/hooks/use-form';
import { useLocalizer, useNumberCodecs } from '@/hooks/use-formatter';
import { textCodec } from '@/lib/form-schemas';
import { describePack } from '@/lib/pack-names';
import { useWorkspace } from '@/providers/store-provider';

type PackSheetProps = { pack: Pack | null; onSave: (pack: Pack | null) => void; onClose: () => void };

function PackSheet({ pack, onSave, onClose }: PackSheetProps): ReactNode {
  const { t } = useTranslation();
  const { money, quantity } = useNumberCodecs();
  const priceCurrency = useWorkspace().store.currency;
  const product = useFormikContext<{ unit: string; barcode: string; packs: Pack[] }>().values;
  const otherPacks = product.packs.filter((other) => other !== pack);
  const isNameFree = (name: string): boolean =>
    otherPacks.every((other) => foldText(other.name) !== foldText(name));
  const isBarcodeFree = (code: string): boolean =>
    [product, ...otherPacks].every((other) => other.barcode !== code);
  const { shape } = packSchema;
  const form = useForm({
    initialValues: {
      name: pack?.name ?? '',
      size: quantity.formatValue(pack?.size ?? null),
      price: money.formatValue(pack?.price ?? null),
      barcode: pack?.barcode ?? '',
    },
    schema: z.object({
      name: textCodec.parseWith(shape.name.refine(isNameFree, t('packs.alreadyUsed'))),
      size: quantity.parseWith(shape.size),
      price: money.parseWith(shape.price),
      barcode: textCodec.parseWith(
        codeSchema.transform(normalizeScannedCode).refine(isBarcodeFree, t('packs.alreadyUsed')).nullable(),
      ),
    }),
    onSubmit: (fields) => onSave({ ...fields, priceCurrency }),
  });
  return (
    <FormSheet title={t('packs.pack')} form={form} submitLabel={t('common.apply')} onClose={onClose}>
      <TextField
        name="name"
        label={t('packs.name')}
        isRequired
        autoCapitalize="none"
        suggestions={t('packs.commonNames', { returnObjects: true })}
      />
      <FieldPair>
        <NumberField name="size" label={t('packs.size')} isRequired suffix={product.unit} />
        <MoneyField name="price" label={t('packs.price')} isRequired />
      </FieldPair>
      <BarcodeField />
      {pack && (
        <Button
          variant="plain"
          isDestructive
          icon="delete"
          label={t('packs.remove')}
          onPress={() => onSave(null)}
        />
      )}
    </FormSheet>
  );
}

export function PacksField({ unit }: { unit: string }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { value: packs, setValue, error } = useFormField<Pack[]>('packs');
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function savePack(index: number, pack: Pack | null): void {
    setEditedIndex(null);
    setValue([...packs.slice(0, index), ...(pack ? [pack] : []), ...packs.slice(index + 1)]);
  }

  return (
    <>
      {packs.map((pack, index) => (
        <LinkRow
          key={pack.name}
          badge={{ icon: 'package-variant-closed', hue: 'orange' }}
          title={pack.name}
          detail={describePack(pack, unit, localizer)}
          onPress={() => setEditedIndex(index)}
        />
      ))}
      {error !== undefined && <Notice hue="red" text={error} />}
      {packs.length < LIMITS.packCount && (
        <Button
          variant="plain"
          icon="plus"
          label={t('packs.add')}
          onPress={() => setEditedIndex(packs.length)}
        />
      )}
      {editedIndex !== null && (
        <PackSheet
          pack={packs[editedIndex] ?? null}
          onSave={(pack) => savePack(editedIndex, pack)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
