import { z } from 'zod';

import { LIMITS } from '@/domain/limits';

/** A long delivery or count is several records. They share `documentId`, which is the id of the first. */
export function isFirstPart(part: { id: string; documentId: string }): boolean {
  return part.id === part.documentId;
}

export function createPartLinesSchema<Line extends { productId: string }>(
  lineSchema: z.ZodType<Line>,
): z.ZodType<Line[]> {
  return z
    .array(lineSchema)
    .min(1)
    .max(LIMITS.partLineCount)
    .refine(
      (lines) => new Set(lines.map((line) => line.productId)).size === lines.length,
      'Expected one line a productId',
    );
}
