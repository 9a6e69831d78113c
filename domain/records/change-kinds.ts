import type { z } from 'zod';

import {
  carryOverBalanceChange,
  reverseAccountEntryChange,
  takeRepaymentChange,
} from '@/domain/records/account-entry';
import { closeCashUpChange, putCashInChange, takeCashOutChange } from '@/domain/records/cash-up';
import {
  archiveCustomerChange,
  createCustomerChange,
  deleteCustomerChange,
  setCreditLimitChange,
  updateCustomerChange,
} from '@/domain/records/customer';
import { cancelDeliveryChange, receiveDeliveryChange } from '@/domain/records/delivery';
import { createExpenseChange, deleteExpenseChange, updateExpenseChange } from '@/domain/records/expense';
import { createProductChange, deleteProductChange, updateProductChange } from '@/domain/records/product';
import { createProductCostChange } from '@/domain/records/product-cost';
import { reviewRefundExcessChange } from '@/domain/records/refund-excess';
import { createSaleChange } from '@/domain/records/sale';
import { returnGoodsChange } from '@/domain/records/sale-return';
import { voidSaleChange } from '@/domain/records/sale-void';
import { decideSetAsideChange } from '@/domain/records/set-aside';
import { createStockAdjustmentChange } from '@/domain/records/stock-adjustment';
import { validateCountChange } from '@/domain/records/stock-count';
import { dismissRestoreNoticeChange, reportRestoreChange, updateStoreChange } from '@/domain/records/store';
import { createSupplierChange, deleteSupplierChange, updateSupplierChange } from '@/domain/records/supplier';
import {
  assignRoleChange,
  createRoleChange,
  setMemberActiveChange,
  updateRoleChange,
} from '@/domain/records/team';
import { retireTillChange } from '@/domain/records/till';

export const CHANGE_DEFINITIONS = {
  update_store: updateStoreChange,
  create_product: createProductChange,
  update_product: updateProductChange,
  delete_product: deleteProductChange,
  create_product_cost: createProductCostChange,
  create_stock_adjustment: createStockAdjustmentChange,
  create_customer: createCustomerChange,
  update_customer: updateCustomerChange,
  archive_customer: archiveCustomerChange,
  delete_customer: deleteCustomerChange,
  create_sale: createSaleChange,
  void_sale: voidSaleChange,
  create_supplier: createSupplierChange,
  update_supplier: updateSupplierChange,
  delete_supplier: deleteSupplierChange,
  receive_delivery: receiveDeliveryChange,
  cancel_delivery: cancelDeliveryChange,
  validate_count: validateCountChange,
  create_expense: createExpenseChange,
  update_expense: updateExpenseChange,
  delete_expense: deleteExpenseChange,
  retire_till: retireTillChange,
  create_role: createRoleChange,
  update_role: updateRoleChange,
  assign_role: assignRoleChange,
  set_member_active: setMemberActiveChange,
  decide_set_aside: decideSetAsideChange,
  return_goods: returnGoodsChange,
  review_refund_excess: reviewRefundExcessChange,
  take_repayment: takeRepaymentChange,
  carry_over_balance: carryOverBalanceChange,
  reverse_account_entry: reverseAccountEntryChange,
  set_credit_limit: setCreditLimitChange,
  put_cash_in: putCashInChange,
  take_cash_out: takeCashOutChange,
  close_cash_up: closeCashUpChange,
  report_restore: reportRestoreChange,
  dismiss_restore_notice: dismissRestoreNoticeChange,
};

export type ChangeKind = keyof typeof CHANGE_DEFINITIONS;

export type ChangeData<Kind extends ChangeKind> = z.output<(typeof CHANGE_DEFINITIONS)[Kind]['schema']>;
