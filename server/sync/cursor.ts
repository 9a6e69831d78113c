import { ApiError } from '@/domain/api-error';
import { RECORD_GROUPS, type RecordGroup } from '@/domain/sync/record-groups';

/** The last delivered version of each group. A group that is absent starts from 0. */
export type Cursor = Partial<Record<RecordGroup, number>>;

/** Devices store cursors, so a group's letter never changes. They are short because every held pull carries one twice. */
const GROUP_LETTERS: Record<RecordGroup, string> = {
  catalogue: 'A',
  costs: 'C',
  purchasing: 'P',
  expenses: 'E',
  cash: 'S',
  history: 'H',
  team: 'T',
};

export function decodeCursor(text: string): Cursor {
  if (!/^([A-Z][0-9a-z]{1,10})*$/.test(text))
    throw new ApiError('invalid_request', 'since is not a cursor that a pull returned');
  const cursor: Cursor = {};
  for (const [, letter, version = ''] of text.matchAll(/([A-Z])([^A-Z]+)/g)) {
    const group = RECORD_GROUPS.find((candidate) => GROUP_LETTERS[candidate] === letter);
    if (group) cursor[group] = parseInt(version, 36);
  }
  return cursor;
}

export function encodeCursor(cursor: Cursor): string {
  return RECORD_GROUPS.map((group) =>
    cursor[group] === undefined ? '' : GROUP_LETTERS[group] + cursor[group].toString(36),
  ).join('');
}
