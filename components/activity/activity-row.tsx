import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Amount, Text } from '@/components/ui/text';
import type { Hue } from '@/constants/colors';
import type { ActivityAction } from '@/domain/records/activity';
import type { Role } from '@/domain/records/team';
import { useLocalizer } from '@/hooks/use-formatter';
import { useRecordLink } from '@/hooks/use-record-link';
import { describeRoleChange, formatActivityValue } from '@/lib/activity-text';
import { joinDetails } from '@/lib/format';
import type { LogEntry } from '@/services/store/activity-log';

const BADGES: Record<ActivityAction, { icon: IconName; hue: Hue }> = {
  sale_completed: { icon: 'cart', hue: 'blue' },
  sale_voided: { icon: 'undo', hue: 'red' },
  goods_returned: { icon: 'keyboard-return', hue: 'orange' },
  repayment_taken: { icon: 'cash-check', hue: 'green' },
  debt_carried_over: { icon: 'notebook', hue: 'orange' },
  account_entry_reversed: { icon: 'undo', hue: 'red' },
  credit_limit_changed: { icon: 'notebook-edit', hue: 'yellow' },
  cash_up_opened: { icon: 'cash-register', hue: 'blue' },
  cash_put_in: { icon: 'cash-plus', hue: 'green' },
  cash_taken_out: { icon: 'cash-minus', hue: 'red' },
  cash_up_closed: { icon: 'cash-register', hue: 'slate' },
  price_changed: { icon: 'tag', hue: 'yellow' },
  product_created: { icon: 'package-variant-plus', hue: 'blue' },
  product_deleted: { icon: 'delete', hue: 'red' },
  product_archived: { icon: 'archive', hue: 'slate' },
  stock_adjusted: { icon: 'pencil', hue: 'slate' },
  delivery_received: { icon: 'truck', hue: 'orange' },
  delivery_cancelled: { icon: 'undo', hue: 'red' },
  count_validated: { icon: 'clipboard-check', hue: 'green' },
  expense_created: { icon: 'wallet', hue: 'orange' },
  expense_changed: { icon: 'wallet', hue: 'yellow' },
  expense_deleted: { icon: 'delete', hue: 'red' },
  vat_rate_changed: { icon: 'percent', hue: 'yellow' },
  sale_accepted: { icon: 'cart-check', hue: 'green' },
  sale_dismissed: { icon: 'cart-remove', hue: 'red' },
  member_invited: { icon: 'email-fast', hue: 'violet' },
  invitation_withdrawn: { icon: 'email-remove', hue: 'slate' },
  member_joined: { icon: 'account-plus', hue: 'green' },
  member_role_changed: { icon: 'account-edit', hue: 'violet' },
  member_deactivated: { icon: 'account-off', hue: 'red' },
  member_reactivated: { icon: 'account-check', hue: 'green' },
  member_left: { icon: 'account-remove', hue: 'slate' },
  recovery_code_issued: { icon: 'lifebuoy', hue: 'orange' },
  role_created: { icon: 'shield-plus', hue: 'violet' },
  role_changed: { icon: 'shield-edit', hue: 'violet' },
};

export function ActivityRow({ entry, roles }: { entry: LogEntry; roles: Role[] }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatShortDateTime } = localizer;
  const oldValue = formatActivityValue(entry.action, entry.oldValue, localizer);
  const newValue = formatActivityValue(entry.action, entry.newValue, localizer);
  const note = entry.details ? describeRoleChange(entry.details, roles, t) : entry.note;
  return (
    <ListRow
      badge={BADGES[entry.action]}
      title={joinDetails([t(`activity.actions.${entry.action}`), entry.summary])}
      detail={joinDetails([formatShortDateTime(entry.at), entry.userName])}
      onPress={useRecordLink({ type: entry.entityType, id: entry.entityId })}
      footer={note !== null && <Text variant="hint">{note}</Text>}
    >
      {oldValue !== null && <Amount color="secondaryText">{oldValue}</Amount>}
      {newValue !== null && <Amount>{(oldValue === null ? '' : '→ ') + newValue}</Amount>}
    </ListRow>
  );
}
