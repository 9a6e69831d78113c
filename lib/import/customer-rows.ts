import { isValidPhoneNumber } from 'libphonenumber-js/min';

import { omitUndefined } from '@/domain/collections';
import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { normalizePhone } from '@/domain/phone';
import type { CustomerFields } from '@/domain/records/customer';
import { joinDetails } from '@/lib/format';
import { RowError, type RowProblem } from '@/lib/import/row-problem';
import { readRows, type ReadOptions } from '@/lib/import/row-reader';
import type { SheetLayout } from '@/lib/import/sheet-layout';

export type ImportedCustomer = {
  row: number;
  fields: Partial<CustomerFields> & { name: string };
  debt?: Money;
  points?: number;
  creditLimit?: Money;
  archived?: boolean;
};

/** A spreadsheet drops the leading 0 of a number, which some countries need. */
function parsePhone(text: string, phonePrefix: string): string | undefined {
  return (
    [text, `0${text}`]
      .map((candidate) => normalizePhone(candidate, phonePrefix))
      .find((phone) => phone !== null && isValidPhoneNumber(phone)) ?? undefined
  );
}

export function readCustomerRows(
  layout: SheetLayout,
  options: ReadOptions,
): { results: ImportedCustomer[]; problems: RowProblem[] } {
  return readRows(layout, options, ({ row, readText, readCode, readNumber, readBoolean, addWarning }) => {
    const name =
      [readText('firstName', Infinity), readText('name', Infinity)].filter(Boolean).join(' ') ||
      readText('company', Infinity);
    if (!name) throw new RowError('missing', 'name');
    if (name.length > LIMITS.nameLength) throw new RowError('too_long', 'name', LIMITS.nameLength);

    const phoneText = readCode('phone');
    const phone = phoneText && parsePhone(phoneText, options.phonePrefix);
    const unreadPhone = phone ? undefined : phoneText;
    if (unreadPhone) addWarning('invalid_phone', 'phone', unreadPhone);
    const note = joinDetails([readText('note', Infinity), unreadPhone]) || undefined;
    if (note && note.length > LIMITS.noteLength) throw new RowError('too_long', 'note', LIMITS.noteLength);

    return {
      row,
      fields: { ...omitUndefined({ phone, note }), name },
      debt: readNumber('debt', { isSigned: true }),
      points: readNumber('points', { isSigned: true, canRound: true }),
      creditLimit: readNumber('creditLimit'),
      archived: readBoolean('archived'),
    };
  });
}
