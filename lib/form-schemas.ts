import type { TFunction } from 'i18next';
import { z } from 'zod';

import { normalizeContact } from '@/domain/account/contact';
import { CURRENCIES, type CurrencyCode } from '@/domain/currencies';
import type { Language } from '@/domain/language';
import { convertToBasisPoints } from '@/domain/money';
import { parseNumberInput, type NumberInputProblem } from '@/domain/number-input';
import { normalizePhone } from '@/domain/phone';
import { QUANTITY_DECIMAL_COUNT } from '@/domain/quantity';
import { sanitizeText } from '@/domain/text';
import { formatNumberInput } from '@/lib/format';

/** Above this, a maximum is a technical limit in scaled units, which would mean nothing to the user. */
const LARGEST_STATED_MAXIMUM = 100;

type InputProblem = NumberInputProblem | 'invalid_phone' | 'invalid_contact' | 'invalid_url' | 'invalid_time';

/** Connects a text field to a domain schema. An empty field becomes null, which a required schema refuses. */
export type InputCodec<Value> = {
  parseWith: <Output>(schema: z.ZodType<Output>) => z.ZodType<Output>;
  formatValue: (value: Value | null) => string;
};

function createCodec<Value>(
  parseText: (text: string) => { value: Value } | { problem: InputProblem },
  formatValue: InputCodec<Value>['formatValue'],
): InputCodec<Value> {
  return {
    formatValue,
    parseWith: (schema) =>
      z.preprocess((input: string, context) => {
        const text = sanitizeText(input);
        if (text === '') return null;
        const result = parseText(text);
        if ('value' in result) return result.value;
        context.addIssue({ code: 'custom', params: result });
        return z.NEVER;
      }, schema),
  };
}

export const textCodec = createCodec<string>(
  (value) => ({ value }),
  (value) => value ?? '',
);

/** Reads `9:30`, `9h30`, `9.30`, `0930` and `9` as `HH:mm`. */
export const timeCodec = createCodec<string>((text) => {
  const [, hour, minute = '00'] = /^([01]?\d|2[0-3]) ?[:h.,]? ?([0-5]\d)?$/i.exec(text) ?? [];
  return hour ? { value: `${hour.padStart(2, '0')}:${minute}` } : { problem: 'invalid_time' };
}, textCodec.formatValue);

export function createPhoneCodec(phonePrefix: string): InputCodec<string> {
  return createCodec((text) => {
    const value = normalizePhone(text, phonePrefix);
    return value === null ? { problem: 'invalid_phone' } : { value };
  }, textCodec.formatValue);
}

export function createContactCodec(phonePrefix: string): InputCodec<string> {
  return createCodec((text) => {
    const value = normalizeContact(text, phonePrefix);
    return value === null ? { problem: 'invalid_contact' } : { value };
  }, textCodec.formatValue);
}

/** Accepts only HTTPS, which it assumes when no scheme is typed. */
export const serverUrlCodec = createCodec<string>((text) => {
  const url = z
    .url({ protocol: /^https$/, normalize: true })
    .safeParse(text.includes('://') ? text : `https://${text}`).data;
  return url ? { value: url.replace(/\/$/, '') } : { problem: 'invalid_url' };
}, textCodec.formatValue);

export type NumberCodecs = Record<'money' | 'quantity' | 'integer' | 'percentage', InputCodec<number>>;

export function createNumberCodecs(language: Language, currency: CurrencyCode): NumberCodecs {
  const createScaledCodec = (decimalCount: number): InputCodec<number> =>
    createCodec(
      (text) => parseNumberInput(text, decimalCount, language),
      (value) => formatNumberInput(value, decimalCount, language),
    );
  return {
    money: createScaledCodec(CURRENCIES[currency].decimalCount),
    quantity: createScaledCodec(QUANTITY_DECIMAL_COUNT),
    integer: createScaledCodec(0),
    percentage: createCodec(
      (text) => {
        const result = parseNumberInput(text.replace(/%$/, ''), 2, language);
        return 'value' in result ? { value: result.value / 100 } : result;
      },
      (value) => formatNumberInput(value === null ? null : convertToBasisPoints(value), 2, language),
    ),
  };
}

/** Words a validation issue for the user. A message given in the schema takes precedence over this one. */
export function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === null || issue.input === '') return t('validation.required');
  if (issue.code === 'too_small') {
    if (issue.origin === 'string') return t('validation.tooShort', { minimum: issue.minimum });
    return t('validation.notPositive');
  }
  if (issue.code === 'too_big') {
    const { maximum } = issue;
    if (issue.origin === 'string') return t('validation.tooLong', { maximum });
    return maximum > LARGEST_STATED_MAXIMUM
      ? t('validation.tooLarge')
      : t('validation.aboveMaximum', { maximum });
  }

  if (issue.code === 'custom' && issue.params) return t(`validation.${issue.params.problem as InputProblem}`);
  return t('validation.invalid');
}
