import { router, type Href } from 'expo-router';

import type { RecordType } from '@/domain/records/record-types';
import type { RecordKey } from '@/domain/sync/change-definition';

/** Goes to Home when the screen was opened by a link and has nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function getRecordHref({ type, id }: RecordKey): Href | null {
  const hrefs: Partial<Record<RecordType, Href>> = {
    sale: `/sales/${id}`,
    customer: `/customers/${id}`,
    product: `/products/${id}/edit`,
  };
  return hrefs[type] ?? null;
}
