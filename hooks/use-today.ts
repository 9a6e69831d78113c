import { useEffect } from 'react';

import { formatTimestamp, getBusinessDay, type BusinessDay } from '@/domain/time';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { getToday } from '@/services/store/store-time';

const REFRESH_INTERVAL_MS = 60_000;

/** The store's current business day. It changes at midnight even if nothing is written. */
export function useToday(): BusinessDay {
  const { clock } = useStoreSession().context;
  const { timeZone } = useWorkspace().store;
  const { data, retry: refresh } = useStoreQuery(getToday);
  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [refresh]);
  return data ?? getBusinessDay(formatTimestamp(clock.getTimeMs()), timeZone);
}
