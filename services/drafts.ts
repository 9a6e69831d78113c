import { and, eq } from 'drizzle-orm';

import type { CartDraft } from '@/domain/cart';
import type { Timestamp } from '@/domain/time';
import { upsertRows } from '@/lib/database/bulk-write';
import { drafts } from '@/lib/database/schema/store';
import type { StoreContext } from '@/services/context';

export type DraftMap = {
  cart: CartDraft;
  /** A null `receivedAt` means the moment of receiving. The lines are in `draftLines`. */
  delivery: { supplierId: string | null; receivedAt: Timestamp | null };
  count: { category: string | null };
};

export type DraftName = keyof DraftMap;

export async function listDrafts(context: StoreContext): Promise<Partial<DraftMap>> {
  const rows = await context.database.orm.select().from(drafts).where(eq(drafts.userId, context.userId));
  return Object.fromEntries(rows.map((row) => [row.name, row.content]));
}

export function saveDraft<Name extends DraftName>(
  context: StoreContext,
  name: Name,
  content: DraftMap[Name],
): Promise<void> {
  return upsertRows(context.database, drafts, [{ userId: context.userId, name, content }]);
}

export async function deleteDraft(context: StoreContext, name: DraftName): Promise<void> {
  await context.database.orm
    .delete(drafts)
    .where(and(eq(drafts.userId, context.userId), eq(drafts.name, name)));
}
