import { useTranslation } from 'react-i18next';

import type { CartDraft } from '@/domain/cart';
import { LIMITS } from '@/domain/limits';
import { useDraftUpdate, useDraftValue } from '@/hooks/use-draft';
import { showMessage } from '@/providers/messages';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';

type ParkedCarts = {
  parkedDrafts: CartDraft[];
  /** Parks the current cart, unless it is empty, and makes `resumedDraft` the current one. */
  swapCart: (resumedDraft: CartDraft | null) => void;
};

export function useParkedCarts(): ParkedCarts {
  const { t } = useTranslation();
  const { currency } = useWorkspace().store;
  const { drafts } = useStoreSession();
  const updateDrafts = useDraftUpdate();
  const isUsable = (draft: CartDraft | null): draft is CartDraft =>
    draft?.currency === currency && draft.cart.lines.length > 0;
  const parkedDrafts = useDraftValue('parkedCarts', (value) => value)?.filter(isUsable) ?? [];

  function swapCart(resumedDraft: CartDraft | null): void {
    const parkedCarts = [...(drafts.getDraft('parkedCarts') ?? []), drafts.getDraft('cart')]
      .filter(isUsable)
      .filter((draft) => draft !== resumedDraft);
    if (parkedCarts.length > LIMITS.parkedCartCount)
      showMessage({ text: t('till.tooManyParked'), hue: 'red' });
    else updateDrafts({ cart: resumedDraft, parkedCarts });
  }

  return { parkedDrafts, swapCart };
}
