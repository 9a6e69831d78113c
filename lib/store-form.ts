import { z } from 'zod';

import { storeSetupSchema, type StoreSetup } from '@/domain/records/store';
import { textCodec, type NumberCodecs } from '@/lib/form-schemas';

export type StoreSetupValues = Omit<StoreSetup, 'vatRatePct' | 'defaultLowStock'> & {
  chargesVat: boolean;
  vatRatePct: string;
  defaultLowStock: string;
};

export function formatStoreSetup(setup: StoreSetup, codecs: NumberCodecs): StoreSetupValues {
  const { name, country, currency, timeZone, phonePrefix, vatRatePct } = setup;
  return {
    name,
    country,
    currency,
    timeZone,
    phonePrefix,
    chargesVat: vatRatePct > 0,
    vatRatePct: codecs.percentage.formatValue(vatRatePct > 0 ? vatRatePct : null),
    defaultLowStock: codecs.integer.formatValue(setup.defaultLowStock),
  };
}

export function createStoreSetupShape(
  chargesVat: boolean,
  codecs: NumberCodecs,
): { [Name in keyof StoreSetup]: z.ZodType<StoreSetup[Name]> } {
  const { shape } = storeSetupSchema;
  return {
    ...shape,
    name: textCodec.parseWith(shape.name),
    vatRatePct: chargesVat ? codecs.percentage.parseWith(shape.vatRatePct) : z.string().transform(() => 0),
    defaultLowStock: codecs.integer.parseWith(shape.defaultLowStock),
    // Accepts 221, 00221 and +221.
    phonePrefix: z.preprocess(
      (text: string) => text.replace(/^\s*(?:\+|00)?\s*(\d+)\s*$/, '+$1'),
      shape.phonePrefix,
    ),
  };
}
