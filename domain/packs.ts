import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { multiplyByRatio } from '@/domain/money';
import { ONE_UNIT, type Quantity } from '@/domain/quantity';
import { codeSchema, currencySchema, moneySchema, positiveQuantitySchema } from '@/domain/schemas';

/** `size` is in the product's base unit. A sale or delivery line keeps a copy of this much. */
export const packUnitSchema = z.strictObject({ name: codeSchema, size: positiveQuantitySchema });

export const packSchema = packUnitSchema.extend({
  price: moneySchema,
  priceCurrency: currencySchema,
  barcode: codeSchema.nullable(),
});

export const packsSchema = z
  .array(packSchema)
  .max(LIMITS.packCount)
  .refine(
    (packs) => new Set(packs.map((pack) => pack.name)).size === packs.length,
    'Expected distinct names',
  );

export type PackUnit = z.infer<typeof packUnitSchema>;
export type Pack = z.infer<typeof packSchema>;

export function snapshotPack(pack: PackUnit | undefined): PackUnit | undefined {
  return pack && { name: pack.name, size: pack.size };
}

/** `qty` counts packs if the line has one. */
export function getBaseQuantity(line: { qty: Quantity; pack?: PackUnit | null }): Quantity {
  return line.pack ? multiplyByRatio(line.qty, line.pack.size, ONE_UNIT) : line.qty;
}

/** Splits a stock into whole packs of the largest size that fits, and a rest. Null if no pack fits. */
export function splitIntoPacks(
  qty: Quantity,
  packs: PackUnit[],
): { pack: PackUnit; packCount: number; rest: Quantity } | null {
  const [pack] = packs
    .filter(({ size }) => size > ONE_UNIT && size <= qty)
    .sort((left, right) => right.size - left.size);
  return pack ? { pack, packCount: Math.floor(qty / pack.size), rest: qty % pack.size } : null;
}
