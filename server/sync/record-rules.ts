import type { RecordMap, RecordType } from '@/domain/records/record-types';
import type { Change } from '@/domain/sync/change';
import { createAlertRules } from '@/server/alerts/alert-rules';
import { createCustomerRules } from '@/server/customers/customer-rules';
import { createProductRules } from '@/server/products/product-rules';
import {
  createCancellationRules,
  createDeliveryRules,
  createSupplierRules,
} from '@/server/purchasing/purchasing-rules';
import { createReturnRules, createVoidRules } from '@/server/sales/refund-rules';
import { ACCOUNT_ENTRY_RULES, createSaleRules, createSetAsideRules } from '@/server/sales/sale-rules';
import type { DeviceAccess } from '@/server/stores/memberships';
import { createStoreRules } from '@/server/stores/store-rules';
import type { StoreWriter } from '@/server/sync/store-writer';
import { createMemberRules, ROLE_RULES } from '@/server/team/members';

export type RuleInput<Type extends RecordType> = {
  /** The change as it was sent, before the server clamped its timestamp. */
  change: Change;
  record: RecordMap[Type];
  previous: RecordMap[Type] | null;
  store: RecordMap['store'];
};

/** The rules of one record type that need the whole store's data, for the duration of one push. */
export type RecordRules<Type extends RecordType> = {
  /** Returns the record to save, or throws `RefusalError`. */
  resolveRecord?(input: RuleInput<Type>): RecordMap[Type] | Promise<RecordMap[Type]>;
  /** Runs instead of `resolveRecord` if another device already created a record with this id. */
  handleDuplicate?(input: RuleInput<Type>): void;
  /** Runs after the push's records and balances are written. */
  finishPush?(): Promise<void>;
};

export type RuleSet = { [Type in RecordType]?: RecordRules<Type> };

export function createRuleSet(writer: StoreWriter, sender: DeviceAccess): RuleSet {
  return {
    store: createStoreRules(writer),
    role: ROLE_RULES,
    member: createMemberRules(writer, sender),
    setAside: createSetAsideRules(writer),
    product: createProductRules(writer),
    customer: createCustomerRules(writer),
    sale: createSaleRules(sender),
    saleVoid: createVoidRules(writer),
    saleReturn: createReturnRules(writer),
    accountEntry: ACCOUNT_ENTRY_RULES,
    supplier: createSupplierRules(writer),
    delivery: createDeliveryRules(writer),
    deliveryCancellation: createCancellationRules(writer),
    stockAlert: createAlertRules(writer, sender.userId),
  };
}
