import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { showMessage } from '@/providers/messages';
import { useStoreSession } from '@/providers/store-provider';
import type { DraftChanges, DraftMap, DraftName } from '@/services/drafts';

/** Re-renders only when the part that `select` returns changes. */
export function useDraftValue<Name extends DraftName, Value>(
  name: Name,
  select: (draft: DraftMap[Name] | null) => Value,
): Value {
  const { drafts } = useStoreSession();
  return useSyncExternalStore(drafts.addListener, () => select(drafts.getDraft(name)));
}

type DraftAccess<Draft> = { getDraft: () => Draft | null; setDraft: (draft: Draft | null) => void };

export function useDraftUpdate(): (changes: DraftChanges) => void {
  const { t } = useTranslation();
  const { drafts } = useStoreSession();
  return (changes) =>
    void drafts.setDrafts(changes).catch(() => showMessage({ text: t('errors.notSaved'), hue: 'red' }));
}

export function useDraftAccess<Name extends DraftName>(name: Name): DraftAccess<DraftMap[Name]> {
  const { drafts } = useStoreSession();
  const updateDrafts = useDraftUpdate();
  return { getDraft: () => drafts.getDraft(name), setDraft: (draft) => updateDrafts({ [name]: draft }) };
}
