import { and, eq, isNotNull } from 'drizzle-orm';

import type { CartDraft } from '@/domain/cart';
import type { Timestamp } from '@/domain/time';
import { upsertRows } from '@/lib/database/bulk-write';
import { drafts } from '@/lib/database/schema/store';
import type { StoreContext } from '@/services/context';

export type DraftMap = {
  cart: CartDraft;
  parkedCarts: CartDraft[];
  /** A null `receivedAt` means the moment of receiving. The lines are in `draftLines`. */
  delivery: { supplierId: string | null; receivedAt: Timestamp | null };
  count: { category: string | null };
};

export type DraftName = keyof DraftMap;

/** Null stands for no draft. */
export type DraftChanges = { [Name in DraftName]?: DraftMap[Name] | null };

export async function listDrafts(context: StoreContext): Promise<DraftChanges> {
  const rows = await context.database.orm
    .select()
    .from(drafts)
    .where(and(eq(drafts.userId, context.userId), isNotNull(drafts.content)));
  return Object.fromEntries(rows.map((row) => [row.name, row.content]));
}

/** Writes all of `changes` or none. */
export function saveDrafts(context: StoreContext, changes: DraftChanges): Promise<void> {
  return upsertRows(
    context.database,
    drafts,
    Object.entries(changes).map(([name, content]) => ({ userId: context.userId, name, content })),
  );
}

export function deleteDraft(context: StoreContext, name: DraftName): Promise<void> {
  return saveDrafts(context, { [name]: null });
}
