import { randomUUID } from 'node:crypto';

import {
  addMemberClient,
  buildProductData,
  buildSaleData,
  findRoleId,
  pullRecords,
  pushChange,
} from './http-client';

const AT = '2026-03-02T10:00:00.000Z';
const ACCOUNT_FIELDS = { customerName: 'Fatou', currency: 'XOF', note: null };
const SHIFT_FIELDS = { shiftId: randomUUID(), currency: 'XOF', note: null };
const DELETION = { deleted: true };

export async function createSample(owner, kind) {
  return (await pushChange(owner, kind, await SAMPLE_CHANGES[kind].buildData(owner))).id;
}

function editSample(kind, fields) {
  return async (owner) => ({ id: await createSample(owner, kind), fields });
}

async function addCashier(owner) {
  return (await addMemberClient(owner, await findRoleId(owner, 'cashier'))).session.user.id;
}

/** For each kind of change: the least preset role that may make it, and valid data in the store of `owner`. */
export const SAMPLE_CHANGES = {
  create_sale: { role: 'cashier', buildData: () => buildSaleData() },
  create_customer: { role: 'cashier', buildData: () => ({ name: 'Fatou', phone: null, note: null }) },
  update_customer: { role: 'cashier', buildData: editSample('create_customer', { note: 'Voisine' }) },
  archive_customer: { role: 'manager', buildData: editSample('create_customer', { archived: true }) },
  delete_customer: { role: 'manager', buildData: editSample('create_customer', DELETION) },
  void_sale: {
    role: 'manager',
    buildData: async (owner) => ({
      saleId: await createSample(owner, 'create_sale'),
      reason: 'Erreur',
      backdatedProductIds: [],
    }),
  },
  create_product: { role: 'manager', buildData: () => buildProductData({ name: randomUUID() }) },
  update_product: { role: 'manager', buildData: editSample('create_product', { unit: 'kg' }) },
  delete_product: { role: 'manager', buildData: editSample('create_product', DELETION) },
  create_product_cost: {
    role: 'manager',
    buildData: async (owner) => ({
      productId: await createSample(owner, 'create_product'),
      amount: 900,
      qty: 1000,
      currency: 'XOF',
    }),
  },
  create_stock_adjustment: {
    role: 'manager',
    buildData: async (owner) => ({
      productId: await createSample(owner, 'create_product'),
      delta: -1000,
      cause: 'breakage',
      note: null,
    }),
  },
  create_supplier: {
    role: 'manager',
    buildData: () => ({ name: randomUUID(), contact: null, note: null, archived: false }),
  },
  update_supplier: { role: 'manager', buildData: editSample('create_supplier', { note: 'Livre le mardi' }) },
  delete_supplier: { role: 'manager', buildData: editSample('create_supplier', DELETION) },
  receive_delivery: {
    role: 'manager',
    buildData: async (owner) => ({
      documentId: randomUUID(),
      supplierId: await createSample(owner, 'create_supplier'),
      receivedAt: AT,
      currency: 'XOF',
      lines: [{ productId: await createSample(owner, 'create_product'), qty: 1000, unitCost: 900 }],
    }),
  },
  cancel_delivery: {
    role: 'manager',
    buildData: async (owner) => ({
      deliveryId: await createSample(owner, 'receive_delivery'),
      reason: 'Erreur',
      backdatedProductIds: [],
    }),
  },
  validate_count: {
    role: 'manager',
    buildData: async (owner) => ({
      documentId: randomUUID(),
      category: null,
      lines: [
        { productId: await createSample(owner, 'create_product'), expected: 0, counted: 1000, countedAt: AT },
      ],
    }),
  },
  create_expense: {
    role: 'manager',
    buildData: () => ({ category: 'Loyer', amount: 50_000, date: '2026-03-02', note: null, currency: 'XOF' }),
  },
  update_expense: { role: 'manager', buildData: editSample('create_expense', { amount: 60_000 }) },
  delete_expense: { role: 'manager', buildData: editSample('create_expense', DELETION) },
  take_repayment: {
    role: 'cashier',
    buildData: () => ({
      ...ACCOUNT_FIELDS,
      customerId: randomUUID(),
      payment: { method: 'cash', amount: 1000 },
    }),
  },
  carry_over_balance: {
    role: 'manager',
    buildData: async (owner) => ({
      ...ACCOUNT_FIELDS,
      customerId: await createSample(owner, 'create_customer'),
      debtDelta: 5000,
      points: 0,
    }),
  },
  reverse_account_entry: {
    role: 'manager',
    buildData: async (owner) => ({ entryId: await createSample(owner, 'take_repayment'), reason: 'Erreur' }),
  },
  set_credit_limit: { role: 'manager', buildData: editSample('create_customer', { creditLimit: 10_000 }) },
  return_goods: {
    role: 'manager',
    buildData: async (owner) => ({
      saleId: await createSample(owner, 'create_sale'),
      lines: [{ lineIndex: 0, qty: 1000, amount: 1180, vat: 180, isRestocked: true }],
      pointsDelta: 0,
      refunds: [{ method: 'cash', amount: 1180 }],
      note: null,
    }),
  },
  review_refund_excess: {
    role: 'owner',
    async buildData(owner) {
      const data = await SAMPLE_CHANGES.void_sale.buildData(owner);
      await pushChange(owner, 'void_sale', data);
      return { id: (await pushChange(owner, 'void_sale', data)).id, fields: { isReviewed: true } };
    },
  },
  put_cash_in: { role: 'cashier', buildData: () => ({ ...SHIFT_FIELDS, kind: 'float', amount: 5000 }) },
  take_cash_out: { role: 'manager', buildData: () => ({ ...SHIFT_FIELDS, kind: 'cash_out', amount: 5000 }) },
  close_cash_up: {
    role: 'cashier',
    buildData: () => ({ ...SHIFT_FIELDS, openedAt: AT, receiptPrefix: 'TST', flows: [], counted: 5000 }),
  },
  report_restore: {
    role: 'cashier',
    buildData: (owner) => ({ id: owner.storeId, fields: { wasRestored: true } }),
  },
  dismiss_restore_notice: {
    role: 'owner',
    buildData: (owner) => ({ id: owner.storeId, fields: { wasRestored: false } }),
  },
  update_store: {
    role: 'owner',
    buildData: (owner) => ({ id: owner.storeId, fields: { defaultLowStock: 3 } }),
  },
  retire_till: {
    role: 'owner',
    buildData: async (owner) => ({ id: (await pullRecords(owner)).till[0].id, fields: { retired: true } }),
  },
  create_role: {
    role: 'owner',
    buildData: () => ({ name: 'Magasinier', permissions: ['stock_count'], maxDiscountPct: null }),
  },
  update_role: { role: 'owner', buildData: editSample('create_role', { maxDiscountPct: 5 }) },
  assign_role: {
    role: 'owner',
    buildData: async (owner) => ({
      id: await addCashier(owner),
      fields: { roleId: await findRoleId(owner, 'manager') },
    }),
  },
  set_member_active: {
    role: 'owner',
    buildData: async (owner) => ({ id: await addCashier(owner), fields: { active: false } }),
  },
  decide_set_aside: {
    role: 'owner',
    buildData: async (owner) => ({
      id: (await pushChange(owner, 'create_sale', buildSaleData({ vatTotal: 1 }))).id,
      fields: { decision: 'accepted' },
    }),
  },
};
