import { router, useLocalSearchParams } from 'expo-router';

import { parsePeriod, serializePeriod, type Period } from '@/domain/periods';

/** The route's `period` parameter, so that another screen can link to a period. */
export function usePeriodParameter(): [Period | null, (period: Period | null) => void] {
  const { period = '' } = useLocalSearchParams<{ period?: string }>();
  return [parsePeriod(period), (next) => router.setParams({ period: next ? serializePeriod(next) : '' })];
}
