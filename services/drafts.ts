import { and, eq, type SQL } from 'drizzle-orm';

import type { CartDraft } from '@/domain/cart';
import { upsertRows } from '@/lib/database/bulk-write';
import { drafts } from '@/lib/database/schema/store';
import type { StoreContext } from '@/services/context';

export type DraftMap = { cart: CartDraft };

export type DraftName = keyof DraftMap;

function matchDraft(context: StoreContext, name: DraftName): SQL | undefined {
  return and(eq(drafts.userId, context.userId), eq(drafts.name, name));
}

export async function findDraft<Name extends DraftName>(
  context: StoreContext,
  name: Name,
): Promise<DraftMap[Name] | null> {
  const [draft] = await context.database.orm.select().from(drafts).where(matchDraft(context, name));
  return draft ? (draft.content as DraftMap[Name]) : null;
}

export function saveDraft<Name extends DraftName>(
  context: StoreContext,
  name: Name,
  content: DraftMap[Name],
): Promise<void> {
  return upsertRows(context.database, drafts, [{ userId: context.userId, name, content }]);
}

export async function deleteDraft(context: StoreContext, name: DraftName): Promise<void> {
  await context.database.orm.delete(drafts).where(matchDraft(context, name));
}
