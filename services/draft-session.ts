import type { Unsubscribe } from '@/lib/capabilities';
import { createEmitter } from '@/lib/emitter';
import type { StoreContext } from '@/services/context';
import { listDrafts, saveDrafts, type DraftChanges, type DraftMap, type DraftName } from '@/services/drafts';

/** A member's drafts in memory, so that a tap shows at once. Each edit is written behind it, in order. */
export type DraftSession = {
  getDraft: <Name extends DraftName>(name: Name) => DraftMap[Name] | null;
  setDrafts: (changes: DraftChanges) => Promise<void>;
  addListener: (listener: () => void) => Unsubscribe;
};

export async function openDraftSession(context: StoreContext): Promise<DraftSession> {
  const drafts = await listDrafts(context);
  const changeEvents = createEmitter();
  return {
    getDraft: (name) => drafts[name] ?? null,
    setDrafts(changes) {
      Object.assign(drafts, changes);
      context.tillActivity.lastEditMs = context.clock.getTimeMs();
      changeEvents.emit();
      return saveDrafts(context, changes);
    },
    addListener: changeEvents.addListener,
  };
}
