import {
  accountEntryRecord,
  accountReversalRecord,
  type AccountEntry,
  type AccountReversal,
} from '@/domain/records/account-entry';
import { activityRecord, type ActivityEntry } from '@/domain/records/activity';
import { cashEntryRecord, cashUpRecord, type CashEntry, type CashUp } from '@/domain/records/cash-up';
import { customerRecord, type Customer } from '@/domain/records/customer';
import {
  deliveryCancellationRecord,
  deliveryRecord,
  type Delivery,
  type DeliveryCancellation,
} from '@/domain/records/delivery';
import { expenseRecord, type Expense } from '@/domain/records/expense';
import {
  costMirrorRecord,
  movementMirrorRecord,
  type CostMirror,
  type MovementMirror,
} from '@/domain/records/mirrors';
import { productRecord, type Product } from '@/domain/records/product';
import { productCostRecord, type ProductCost } from '@/domain/records/product-cost';
import { refundExcessRecord, type RefundExcess } from '@/domain/records/refund-excess';
import { saleRecord, type Sale } from '@/domain/records/sale';
import { saleReturnRecord, type SaleReturn } from '@/domain/records/sale-return';
import { saleVoidRecord, type SaleVoid } from '@/domain/records/sale-void';
import { setAsideRecord, type SetAsideRecord } from '@/domain/records/set-aside';
import { stockAdjustmentRecord, type StockAdjustment } from '@/domain/records/stock-adjustment';
import { stockAlertRecord, type StockAlert } from '@/domain/records/stock-alert';
import { stockCountRecord, type StockCount } from '@/domain/records/stock-count';
import { storeRecord, type Store } from '@/domain/records/store';
import { supplierRecord, type Supplier } from '@/domain/records/supplier';
import {
  invitationRecord,
  memberContactRecord,
  memberRecord,
  roleRecord,
  type Invitation,
  type Member,
  type MemberContact,
  type Role,
} from '@/domain/records/team';
import { tillRecord, type Till } from '@/domain/records/till';
import { combineEffects, type Effects } from '@/domain/sync/effects';
import type { EditableRecord, RecordDefinition } from '@/domain/sync/record';

export type RecordMap = {
  store: Store;
  role: Role;
  member: Member;
  product: Product;
  productCost: ProductCost;
  stockAdjustment: StockAdjustment;
  customer: Customer;
  sale: Sale;
  saleVoid: SaleVoid;
  setAside: SetAsideRecord;
  supplier: Supplier;
  delivery: Delivery;
  deliveryCancellation: DeliveryCancellation;
  movementMirror: MovementMirror;
  costMirror: CostMirror;
  stockCount: StockCount;
  stockAlert: StockAlert;
  expense: Expense;
  till: Till;
  memberContact: MemberContact;
  invitation: Invitation;
  saleReturn: SaleReturn;
  refundExcess: RefundExcess;
  accountEntry: AccountEntry;
  accountReversal: AccountReversal;
  cashEntry: CashEntry;
  cashUp: CashUp;
  activity: ActivityEntry;
};

export type RecordType = keyof RecordMap;

export type EditableRecordType = {
  [Type in RecordType]: RecordMap[Type] extends EditableRecord ? Type : never;
}[RecordType];

export const RECORD_DEFINITIONS: { [Type in RecordType]: RecordDefinition<RecordMap[Type]> } = {
  store: storeRecord,
  role: roleRecord,
  member: memberRecord,
  product: productRecord,
  productCost: productCostRecord,
  stockAdjustment: stockAdjustmentRecord,
  customer: customerRecord,
  sale: saleRecord,
  saleVoid: saleVoidRecord,
  setAside: setAsideRecord,
  supplier: supplierRecord,
  delivery: deliveryRecord,
  deliveryCancellation: deliveryCancellationRecord,
  movementMirror: movementMirrorRecord,
  costMirror: costMirrorRecord,
  stockCount: stockCountRecord,
  stockAlert: stockAlertRecord,
  expense: expenseRecord,
  till: tillRecord,
  memberContact: memberContactRecord,
  invitation: invitationRecord,
  saleReturn: saleReturnRecord,
  refundExcess: refundExcessRecord,
  accountEntry: accountEntryRecord,
  accountReversal: accountReversalRecord,
  cashEntry: cashEntryRecord,
  cashUp: cashUpRecord,
  activity: activityRecord,
};

export const RECORD_TYPES = Object.keys(RECORD_DEFINITIONS) as RecordType[];

export function deriveEffects<Type extends RecordType>(type: Type, records: RecordMap[Type][]): Effects {
  const definition: RecordDefinition<RecordMap[Type]> = RECORD_DEFINITIONS[type];
  return combineEffects(definition.deriveEffects ? records.map(definition.deriveEffects) : []);
}
