import { and, sql, type Column, type SQL } from 'drizzle-orm';

import { foldText } from '@/domain/text';

const MAX_TERM_COUNT = 10;

export type Page = { offset: number; limit: number };

export const FIRST_ROW: Page = { offset: 0, limit: 1 };

export const ALL_ROWS: Page = { offset: 0, limit: 2 ** 31 - 1 };

export function buildSearchText(values: (string | null)[]): string {
  return foldText(values.join(' '));
}

/** Matches rows whose `buildSearchText` column contains every word of `search`, in any order. */
export function matchSearchText(column: Column, search: string): SQL | undefined {
  const terms = foldText(search).split(' ').filter(Boolean).slice(0, MAX_TERM_COUNT);
  return and(...terms.map((term) => sql`instr(${column}, ${term}) > 0`));
}
