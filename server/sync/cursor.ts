import { z } from 'zod';

import { ApiError } from '@/domain/api-error';
import { RECORD_GROUPS } from '@/domain/sync/record-groups';

const cursorSchema = z.partialRecord(z.enum(RECORD_GROUPS), z.coerce.number().int().min(0));

/** The last delivered version of each group. A group that is absent starts from 0. */
export type Cursor = z.infer<typeof cursorSchema>;

export function decodeCursor(text: string): Cursor {
  const entries = text === '' ? [] : text.split('.').map((entry) => entry.split('-'));
  const result = cursorSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) throw new ApiError('invalid_request', 'since is not a cursor that a pull returned');
  return result.data;
}

export function encodeCursor(cursor: Cursor): string {
  return Object.entries(cursor)
    .map((entry) => entry.join('-'))
    .join('.');
}
