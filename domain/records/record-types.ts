import { activityRecord, type ActivityEntry } from '@/domain/records/activity';
import { customerRecord, type Customer } from '@/domain/records/customer';
import {
  deliveryRecord,
  type Delivery,
  deliveryCancellationRecord,
  type DeliveryCancellation,
} from '@/domain/records/delivery';
import { expenseRecord, type Expense } from '@/domain/records/expense';
import {
  movementMirrorRecord,
  type MovementMirror,
  costMirrorRecord,
  type CostMirror,
} from '@/domain/records/mirrors';
import { productRecord, type Product } from '@/domain/records/product';
import { productCostRecord, type ProductCost } from '@/domain/records/product-cost';
import { saleRecord, type Sale } from '@/domain/records/sale';
import { saleVoidRecord, type SaleVoid } from '@/domain/records/sale-void';
import { setAsideSaleRecord, type SetAsideSale } from '@/domain/records/set-aside-sale';
import { stockAdjustmentRecord, type StockAdjustment } from '@/domain/records/stock-adjustment';
import { stockAlertRecord, type StockAlert } from '@/domain/records/stock-alert';
import { stockCountRecord, type StockCount } from '@/domain/records/stock-count';
import { storeRecord, type Store } from '@/domain/records/store';
import { supplierRecord, type Supplier } from '@/domain/records/supplier';
import {
  memberContactRecord,
  type MemberContact,
  invitationRecord,
  type Invitation,
  memberRecord,
  roleRecord,
  type Member,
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
  setAsideSale: SetAsideSale;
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
  setAsideSale: setAsideSaleRecord,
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
  activity: activityRecord,
};

export const RECORD_TYPES = Object.keys(RECORD_DEFINITIONS) as RecordType[];

export function deriveEffects<Type extends RecordType>(type: Type, records: RecordMap[Type][]): Effects {
  const definition: RecordDefinition<RecordMap[Type]> = RECORD_DEFINITIONS[type];
  return combineEffects(definition.deriveEffects ? records.map(definition.deriveEffects) : []);
}
