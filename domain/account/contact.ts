import { z } from 'zod';

import { isPhoneLike, normalizePhone } from '@/domain/phone';

/** An e-mail address in lower case, or a phone number in E.164 form. A national number gets `phonePrefix`. */
export function normalizeContact(text: string, phonePrefix = ''): string | null {
  if (isPhoneLike(text)) return normalizePhone(text, phonePrefix);
  return z.email().safeParse(text.trim().toLowerCase()).data ?? null;
}

export function isPhoneContact(contact: string): boolean {
  return !contact.includes('@');
}

export const contactSchema = z
  .string()
  .max(254)
  .transform((text) => normalizeContact(text))
  .pipe(z.string('Expected an e-mail address or a phone number with its country code'));

/** Recovery and invitation codes are read aloud and copied by hand, so case, spaces and dashes do not matter. */
export const typedCodeSchema = z
  .string()
  .min(1)
  .max(60)
  .transform((text) => text.toUpperCase().replace(/[^A-Z0-9]/g, ''));
