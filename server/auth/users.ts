import { eq } from 'drizzle-orm';

import { ApiError } from '@/domain/api-error';
import { formatTimestamp } from '@/domain/time';
import { generateTypedCode } from '@/server/auth/secrets';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/database/connection';
import { users } from '@/server/database/schema/accounts';

const RECOVERY_CODE_GROUP_COUNT = 4;

export type UserRow = typeof users.$inferSelect;

export async function getUser(context: ServerContext, userId: string): Promise<UserRow> {
  const [user] = await context.database.select().from(users).where(eq(users.id, userId));
  if (!user) throw new ApiError('unauthenticated', `No account has id ${userId}`);
  return user;
}

export async function findUserByContact(queryable: Queryable, contact: string): Promise<UserRow | null> {
  const [user] = await queryable.select().from(users).where(eq(users.contact, contact));
  return user ?? null;
}

/** Returns null if `contact` already has an account. */
export async function createUser(
  context: ServerContext,
  fields: Pick<UserRow, 'contact' | 'displayName' | 'passwordHash'>,
): Promise<UserRow | null> {
  const { contact, displayName, passwordHash } = fields;
  const createdAt = formatTimestamp(context.clock.getTimeMs());
  const [user] = await context.database
    .insert(users)
    .values({ contact, displayName, passwordHash, createdAt })
    .onConflictDoNothing()
    .returning();
  return user ?? null;
}

/** Replaces the account's recovery code and returns the new one. */
export async function issueRecoveryCode(queryable: Queryable, userId: string): Promise<string> {
  const { code, codeHash } = generateTypedCode(RECOVERY_CODE_GROUP_COUNT);
  await queryable.update(users).set({ recoveryCodeHash: codeHash }).where(eq(users.id, userId));
  return code;
}
