import { z } from 'zod';

import { CURRENCY_CODES } from '@/domain/currencies';
import { LIMITS } from '@/domain/limits';
import { convertToBasisPoints } from '@/domain/money';
import { isStorableText } from '@/domain/text';

/** Lower case only, because PostgreSQL returns a uuid in lower case and ids are compared as strings. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const timestampSchema = z.iso.datetime({ precision: 3 }).regex(/^[2-9]/);

export const businessDaySchema = z.iso.date().regex(/^[2-9]/);

export const currencySchema = z.enum(CURRENCY_CODES);

export const moneySchema = z.int().min(0).max(LIMITS.amount);

export const quantitySchema = z.int().min(0).max(LIMITS.quantity);

export const positiveQuantitySchema = quantitySchema.positive();

export const wholeUnitCountSchema = z.int().min(0).max(LIMITS.wholeUnitCount);

export function createPercentageSchema(maximum: number): z.ZodNumber {
  return z
    .number()
    .min(0)
    .max(maximum)
    .refine((value) => convertToBasisPoints(value) / 100 === value, 'Expected at most 2 decimals');
}

export const vatRateSchema = createPercentageSchema(LIMITS.vatRatePct);

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(isStorableText, 'Expected text without control characters');
}

export const nameSchema = createTextSchema(LIMITS.nameLength);

export const codeSchema = createTextSchema(LIMITS.codeLength);

export const noteSchema = createTextSchema(LIMITS.noteLength);
