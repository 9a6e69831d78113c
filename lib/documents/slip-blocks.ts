import type { TFunction } from 'i18next';

import type { Store } from '@/domain/records/store';
import type { DocumentBlock } from '@/lib/documents/print-document';
import type { LabelledValue } from '@/lib/sale-rows';

export const RULE: DocumentBlock = { type: 'rule' };

export function createRow({ label, value, isTotal }: LabelledValue): DocumentBlock {
  return { type: 'row', label, value, emphasis: isTotal ? 'strong' : 'normal' };
}

export function createTitle(text: string): DocumentBlock {
  return { type: 'text', text, emphasis: 'title', isCentered: true };
}

export function listCenteredTexts(texts: (string | null)[]): DocumentBlock[] {
  return texts.flatMap((text) => (text ? [{ type: 'text', text, emphasis: 'small', isCentered: true }] : []));
}

/** The top of anything printed on a till roll: the store, the document's title and its details. */
export function listHeaderBlocks(
  store: Store,
  title: string,
  details: (string | null)[],
  t: TFunction,
): DocumentBlock[] {
  return [
    createTitle(store.name),
    ...listCenteredTexts([
      store.address,
      store.phone,
      store.taxNumber && t('receipt.taxNumber', { number: store.taxNumber }),
    ]),
    RULE,
    { type: 'text', text: title, isCentered: true },
    ...listCenteredTexts(details),
    RULE,
  ];
}
