import type { Permission } from '@/domain/permissions';
import type { RecordType } from '@/domain/records/record-types';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';
import type { Timestamp } from '@/domain/time';

export const ACTIVITY_ACTIONS = [
  'sale_completed',
  'sale_voided',
  'goods_returned',
  'repayment_taken',
  'debt_carried_over',
  'account_entry_reversed',
  'credit_limit_changed',
  'cash_up_opened',
  'cash_put_in',
  'cash_taken_out',
  'cash_up_closed',
  'price_changed',
  'product_created',
  'product_deleted',
  'product_archived',
  'stock_adjusted',
  'delivery_received',
  'delivery_cancelled',
  'count_validated',
  'expense_created',
  'expense_changed',
  'expense_deleted',
  'vat_rate_changed',
  'sale_accepted',
  'sale_dismissed',
  'member_invited',
  'invitation_withdrawn',
  'member_joined',
  'member_role_changed',
  'member_deactivated',
  'member_reactivated',
  'member_left',
  'recovery_code_issued',
  'role_created',
  'role_changed',
] as const;

export type ActivityAction = (typeof ACTIVITY_ACTIONS)[number];

/** Holds values, not sentences, so that each reader sees the entry in their own language. */
export type ActivityDescription = {
  action: ActivityAction;
  entityType: RecordType;
  entityId: string;
  /** The entity's name or number at the time. */
  summary: string;
  oldValue: number | null;
  newValue: number | null;
  note: string | null;
  details: { roleId: string; granted?: Permission[]; revoked?: Permission[] } | null;
};

/** Its id is the id of the change that it describes. */
export type ActivityEntry = BaseRecord & ActivityDescription & { userId: string; at: Timestamp };

export const activityRecord: RecordDefinition<ActivityEntry> = { group: 'team' };

export function createActivity(
  action: ActivityAction,
  entity: { type: RecordType; id: string; summary: string },
  values: Partial<Pick<ActivityDescription, 'oldValue' | 'newValue' | 'note' | 'details'>> = {},
): ActivityDescription {
  const { type, id, summary } = entity;
  return {
    action,
    entityType: type,
    entityId: id,
    summary,
    oldValue: null,
    newValue: null,
    note: null,
    details: null,
    ...values,
  };
}
