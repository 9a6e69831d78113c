import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';

import { ApiError } from '@/domain/api-error';
import { LIMITS } from '@/domain/limits';
import { limitGuesses, type Requester } from '@/server/auth/attempt-limits';
import type { Session } from '@/server/auth/sessions';
import { getUser, type UserRow } from '@/server/auth/users';
import type { ServerContext } from '@/server/context';

export const PASSWORD_LIMIT = { name: 'password', maxCount: 10, windowMs: 15 * 60_000 };

const COMMON_PASSWORDS = new Set([
  ...dictionary['passwords-common'],
  'motdepasse',
  'azertyui',
  'azerty123',
  'boutique',
]);
const REPEATED_CHARACTERS = /^(.{1,2})\1+$/;

/** Returns the Argon2id hash of a password that is long and uncommon enough. */
export function hashNewPassword(password: string): Promise<string> {
  if (
    password.length < LIMITS.minPasswordLength ||
    COMMON_PASSWORDS.has(password.toLowerCase()) ||
    REPEATED_CHARACTERS.test(password)
  ) {
    throw new ApiError('weak_password', 'password is too short or among the most common');
  }
  return hash(password);
}

export async function authenticatePassword(
  context: ServerContext,
  requester: Requester,
  user: UserRow | null,
  password: string,
): Promise<UserRow> {
  // Hashing for an unknown contact takes as long as verifying for a known one.
  const checkPassword = (): Promise<boolean> =>
    user ? verify(user.passwordHash, password) : hash(password).then(() => false);
  const isValid = await limitGuesses(context, PASSWORD_LIMIT, requester, checkPassword);
  if (!user || !isValid) throw new ApiError('invalid_credentials', 'contact and password match no account');
  return user;
}

/** For changes that a stolen unlocked phone must not be enough to make. */
export async function confirmPassword(
  context: ServerContext,
  session: Session,
  password: string,
): Promise<UserRow> {
  const user = await getUser(context, session.userId);
  return authenticatePassword(context, { contact: user.contact, scope: session.id }, user, password);
}
