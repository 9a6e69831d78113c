import { router, type Href } from 'expo-router';

import { RECORD_DEFINITIONS, type RecordType } from '@/domain/records/record-types';
import type { RecordKey } from '@/domain/sync/change-definition';
import { canReadGroup } from '@/domain/sync/record-groups';
import { useWorkspace } from '@/providers/store-provider';

/** Returns a function that opens the record's screen, if it has one that the member may see. */
export function useRecordLink({ type, id }: RecordKey): (() => void) | undefined {
  const { role } = useWorkspace();
  const hrefs: Partial<Record<RecordType, Href>> = {
    sale: `/sales/${id}`,
    saleVoid: `/sales/${id}`,
    saleReturn: `/returns/${id}`,
    accountEntry: `/credit/${id}`,
    accountReversal: `/credit/${id}`,
    cashUp: `/cash-ups/${id}`,
    customer: `/customers/${id}`,
    product: `/products/${id}`,
    supplier: `/suppliers/${id}`,
    delivery: `/deliveries/${id}`,
    deliveryCancellation: `/deliveries/${id}`,
    expense: role.permissions.includes('manage_expenses') ? `/expenses/${id}` : undefined,
    stockCount: `/counts/${id}`,
  };
  const href = hrefs[type];
  return href && canReadGroup(role.permissions, RECORD_DEFINITIONS[type].group)
    ? () => router.push(href)
    : undefined;
}
