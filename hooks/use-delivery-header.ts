import { router } from 'expo-router';

import { useDraftAccess, useDraftValue } from '@/hooks/use-draft';
import type { DraftMap } from '@/services/drafts';

type DeliveryHeader = DraftMap['delivery'];

const EMPTY_HEADER: DeliveryHeader = { supplierId: null, receivedAt: null };

export function useDeliveryHeader(): [DeliveryHeader, (changes: Partial<DeliveryHeader>) => void] {
  const header = useDraftValue('delivery', (draft) => draft ?? EMPTY_HEADER);
  const { setDraft } = useDraftAccess('delivery');
  return [header, (changes) => setDraft({ ...header, ...changes })];
}

/** Returns a function that sets the open delivery's supplier and returns to that delivery. */
export function useSupplierAttachment(): (supplierId: string) => void {
  const [, updateHeader] = useDeliveryHeader();
  return (supplierId) => {
    updateHeader({ supplierId });
    router.dismissTo('/deliveries/create');
  };
}
