import { useState, type ReactNode } from 'react';

import { DateTimeSheet } from '@/components/periods/date-time-sheet';
import { ListRow } from '@/components/ui/list-row';
import { shiftDay } from '@/domain/periods';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useStoreSession } from '@/providers/store-provider';
import { findAssumedTime, setCurrentTime } from '@/services/store/store-time';

/** Limits a mistyped date. */
const MAX_DAYS_AHEAD = 366;

/** Asks for the date after the phone's clock went backwards offline. It never blocks a sale. */
export function ClockNotice(): ReactNode {
  const { t, formatDateTime } = useLocalizer();
  const { context } = useStoreSession();
  const [isOpen, setIsOpen] = useState(false);
  const assumedTime = useStoreQuery(findAssumedTime).data;
  if (!assumedTime) return null;
  return (
    <>
      <ListRow
        badge={{ icon: 'clock-alert', hue: 'yellow' }}
        title={t('sync.clockTitle')}
        detail={t('sync.clockAssumed', { time: formatDateTime(assumedTime) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeSheet
          title={t('sync.clockTitle')}
          message={t('sync.clockMessage')}
          initialTime={assumedTime}
          maxDay={shiftDay(assumedTime.slice(0, 10), MAX_DAYS_AHEAD)}
          onSelect={(at) => setCurrentTime(context, at)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
