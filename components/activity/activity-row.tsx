import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Amount, Text } from '@/components/ui/text';
import type { Hue } from '@/constants/colors';
import type { ActivityAction } from '@/domain/records/activity';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordLink } from '@/hooks/use-record-link';
import { joinDetails } from '@/lib/format';
import type { LogEntry } from '@/services/store/activity-log';

/** Values are money unless `formatName` says otherwise. */
const PRESENTATIONS: Record<
  ActivityAction,
  { icon: IconName; hue: Hue; formatName?: 'formatDelta' | 'formatPercentage' }
> = {
  sale_completed: { icon: 'cart', hue: 'blue' },
  sale_voided: { icon: 'undo', hue: 'red' },
  price_changed: { icon: 'tag', hue: 'yellow' },
  product_created: { icon: 'package-variant-plus', hue: 'blue' },
  product_deleted: { icon: 'delete', hue: 'red' },
  product_archived: { icon: 'archive', hue: 'slate' },
  stock_adjusted: { icon: 'pencil', hue: 'slate', formatName: 'formatDelta' },
  delivery_received: { icon: 'truck', hue: 'orange' },
  delivery_cancelled: { icon: 'undo', hue: 'red' },
  count_validated: { icon: 'clipboard-check', hue: 'green' },
  expense_created: { icon: 'wallet', hue: 'orange' },
  expense_changed: { icon: 'wallet', hue: 'yellow' },
  expense_deleted: { icon: 'delete', hue: 'red' },
  vat_rate_changed: { icon: 'percent', hue: 'yellow', formatName: 'formatPercentage' },
};

export function ActivityRow({ entry }: { entry: LogEntry }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { icon, hue, formatName = 'formatMoney' } = PRESENTATIONS[entry.action];
  const formatValue = formatter[formatName];
  const { oldValue, newValue, note } = entry;
  return (
    <ListRow
      badge={{ icon, hue }}
      title={joinDetails([t(`activity.actions.${entry.action}`), entry.summary])}
      detail={joinDetails([entry.userName, formatter.formatShortDateTime(entry.at)])}
      onPress={useRecordLink({ type: entry.entityType, id: entry.entityId })}
      footer={note !== null && <Text variant="hint">{note}</Text>}
    >
      {oldValue !== null && <Amount color="secondaryText">{formatValue(oldValue)}</Amount>}
      {newValue !== null && <Amount>{(oldValue === null ? '' : '→ ') + formatValue(newValue)}</Amount>}
    </ListRow>
  );
}
