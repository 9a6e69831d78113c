import { eq } from 'drizzle-orm';

import { ApiError } from '@/domain/api-error';
import type { ServerContext } from '@/server/context';
import { users } from '@/server/database/schema/accounts';

export type UserRow = typeof users.$inferSelect;

export async function getUser(context: ServerContext, userId: string): Promise<UserRow> {
  const [user] = await context.database.select().from(users).where(eq(users.id, userId));
  if (!user) throw new ApiError('unauthenticated', `No account has id ${userId}`);
  return user;
}
