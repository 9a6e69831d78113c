import type { StoreContext } from '@/services/context';
import { createPullLimit, pullPages } from '@/services/sync/pull';
import { createPushLimit, pushOutbox } from '@/services/sync/push';

export async function pullAllPages(context: StoreContext): Promise<void> {
  const limit = createPullLimit();
  let hasMore = true;
  while (hasMore) ({ hasMore } = await pullPages(context, limit));
}

export async function syncOnce(context: StoreContext): Promise<void> {
  await pushOutbox(context, createPushLimit());
  await pullAllPages(context);
}
