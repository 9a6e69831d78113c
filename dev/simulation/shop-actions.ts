import { SAMPLE_GOODS } from '@/dev/sample-shop/goods';
import type { SeededRandom } from '@/dev/seeded-random';
import { listLocalRecords, OWNER } from '@/dev/simulation/world';
import { addProduct, attachCustomer, EMPTY_CART, updateLine } from '@/domain/cart';
import { PERMISSIONS } from '@/domain/permissions';
import { ONE_UNIT } from '@/domain/quantity';
import type { RecordMap, RecordType } from '@/domain/records/record-types';
import type { Member, Role } from '@/domain/records/team';
import { RefusalError } from '@/domain/sync/refusal';
import { isOwner } from '@/domain/team-rules';
import type { Tender } from '@/domain/tender';
import { FieldError } from '@/lib/field-error';
import { generateId } from '@/lib/random';
import { closeShift, findOpenShift, openShift, recordCashMovement } from '@/services/cash/cash-up';
import type { StoreContext } from '@/services/context';
import {
  carryOverDebt,
  reverseAccountEntry,
  setCreditLimit,
  takeRepayment,
} from '@/services/credit/credit-commands';
import { createCustomer, deleteCustomer, updateCustomer } from '@/services/customers/customer-commands';
import { createExpense, deleteExpense, updateExpense } from '@/services/expenses/expenses';
import { createProduct, deleteProduct, updateProduct } from '@/services/products/product-commands';
import { cancelDelivery, receiveDelivery } from '@/services/purchasing/deliveries';
import { createSupplier, deleteSupplier, updateSupplier } from '@/services/purchasing/suppliers';
import { confirmSale } from '@/services/sales/confirm-sale';
import { markExcessReviewed, returnGoods } from '@/services/sales/returns';
import { decideRecords } from '@/services/sales/set-aside';
import { voidSale } from '@/services/sales/void-sale';
import { validateCount } from '@/services/stock/counts';
import { saveDraftLines } from '@/services/stock/draft-lines';
import { dismissRestoreNotice, updateStore } from '@/services/store/store-settings';
import { getToday } from '@/services/store/store-time';
import { retireTill } from '@/services/store/tills';
import { assignRole, createRole, setMemberActive, updateRole } from '@/services/team/team';

const RECENT_RECORD_COUNT = 4;

/** Thrown when the phone has no record for an action to work on. */
class MissingRecordError extends Error {}

type Actor = {
  context: StoreContext;
  random: SeededRandom;
  /** One of the latest records on this phone, so that phones often work on the same one. */
  draw: <Type extends RecordType>(
    type: Type,
    isWanted?: (record: RecordMap[Type]) => boolean,
  ) => Promise<RecordMap[Type]>;
};

type ShopAction = [weight: number, perform: (actor: Actor) => Promise<unknown>];

const REVERSAL = { reason: 'Erreur', backdatedProductIds: [] };

export function createRandomProduct({ context, random }: Omit<Actor, 'draw'>): Promise<string> {
  const good = random.drawItem(SAMPLE_GOODS.slice(0, 5));
  return createProduct(context, {
    ...good,
    name: `${good.name} ${random.drawInteger(1, 4)}`,
    sku: null,
    barcode: null,
    lowStockThreshold: null,
    openingStock: random.drawItem([0, 20_000]),
  });
}

async function sell({ context, random, draw }: Actor): Promise<void> {
  let cart = random.drawBoolean(0.5) ? attachCustomer(EMPTY_CART, await draw('customer')) : EMPTY_CART;
  for (let lineCount = random.drawInteger(1, 3); lineCount > 0; lineCount -= 1) {
    const product = await draw('product');
    cart = updateLine(addProduct(cart, product, random.drawItem([undefined, ...product.packs])), product.id, {
      qty: random.drawInteger(1, 40) * 250,
    });
  }
  if (random.drawBoolean(0.3)) cart = { ...cart, cartDiscountType: 'pct', cartDiscountValue: 7 };
  const tenders: Tender[] = [
    { method: 'cash', tendered: null },
    { method: 'mobile_money', wallet: 'Wave', tendered: null, parts: [{ method: 'cash', amount: 10 }] },
  ];
  if (cart.customerId !== null)
    tenders.push(
      { method: 'account', tendered: null },
      { method: 'cash', tendered: 100_000, changeKept: 25 },
    );
  await confirmSale(
    context,
    { saleId: generateId(context), currency: 'XOF', cart },
    random.drawItem(tenders),
  );
}

async function receive({ context, random, draw }: Actor): Promise<void> {
  const supplierId = (await draw('supplier')).id;
  await saveDraftLines(context, 'delivery', [
    { productId: (await draw('product')).id, qty: 12_000, unitCost: random.drawInteger(20, 400) },
  ]);
  await receiveDelivery(context, { supplierId, receivedAt: null });
}

async function countStock({ context, random, draw }: Actor): Promise<void> {
  await saveDraftLines(context, 'count', [
    { productId: (await draw('product')).id, qty: random.drawInteger(0, 30) * ONE_UNIT },
  ]);
  await validateCount(context, null);
}

async function handleCash({ context, random }: Actor): Promise<unknown> {
  if (!(await findOpenShift(context))) return openShift(context, 5000);
  const kind = random.drawItem(['cash_in', 'cash_out', 'close'] as const);
  return kind === 'close'
    ? closeShift(context, { counted: 5000, note: null })
    : recordCashMovement(context, { kind, amount: 500, note: null });
}

const isStaff = (member: Member): boolean => member.displayName !== OWNER.displayName;
const isStaffRole = (role: Role): boolean => !isOwner(role);

const SHOP_ACTIONS: ShopAction[] = [
  [30, sell],
  [2, createRandomProduct],
  [3, receive],
  [3, countStock],
  [5, handleCash],
  [4, async ({ context, draw }) => voidSale(context, { ...REVERSAL, saleId: (await draw('sale')).id })],
  [
    5,
    async ({ context, random, draw }) =>
      returnGoods(context, {
        saleId: (await draw('sale')).id,
        lines: [{ lineIndex: 0, qty: ONE_UNIT, isRestocked: random.drawBoolean(0.7) }],
        means: null,
        note: null,
      }),
  ],
  [
    3,
    async ({ context, draw }) =>
      takeRepayment(context, await draw('customer'), { method: 'cash', amount: 300 }),
  ],
  [
    1,
    async ({ context, draw }) => carryOverDebt(context, await draw('customer'), { amount: 2000, note: null }),
  ],
  [1, async ({ context, draw }) => reverseAccountEntry(context, (await draw('accountEntry')).id, 'Erreur')],
  [
    1,
    async ({ context, random, draw }) =>
      setCreditLimit(context, (await draw('customer')).id, random.drawInteger(1, 9) * 1000),
  ],
  [
    4,
    async ({ context, random, draw }) =>
      updateProduct(context, (await draw('product')).id, {
        salePrice: random.drawInteger(10, 99) * 25,
        costPrice: random.drawInteger(10, 99),
      }),
  ],
  [1, async ({ context, draw }) => deleteProduct(context, (await draw('product')).id)],
  [
    1,
    ({ context, random }) =>
      createCustomer(context, { name: `Client ${random.drawInteger(1, 99)}`, phone: null, note: null }),
  ],
  [
    1,
    async ({ context, random, draw }) =>
      updateCustomer(context, (await draw('customer')).id, { note: `Note ${random.drawInteger(1, 99)}` }),
  ],
  [1, async ({ context, draw }) => deleteCustomer(context, (await draw('customer')).id)],
  [
    1,
    ({ context, random }) =>
      createSupplier(context, { name: `Grossiste ${random.drawInteger(1, 9)}`, contact: null, note: null }),
  ],
  [
    1,
    async ({ context, random, draw }) =>
      updateSupplier(context, (await draw('supplier')).id, { note: `Note ${random.drawInteger(1, 99)}` }),
  ],
  [1, async ({ context, draw }) => deleteSupplier(context, (await draw('supplier')).id)],
  [1, async ({ context, draw }) => cancelDelivery(context, (await draw('delivery')).id, REVERSAL)],
  [
    2,
    async ({ context }) =>
      createExpense(context, {
        category: 'Transport',
        amount: 500,
        date: await getToday(context),
        note: null,
      }),
  ],
  [
    1,
    async ({ context, random, draw }) =>
      updateExpense(context, (await draw('expense')).id, { amount: random.drawInteger(1, 9) * 100 }),
  ],
  [1, async ({ context, draw }) => deleteExpense(context, (await draw('expense')).id)],
  [
    1,
    ({ context, random }) =>
      updateStore(context, context.storeId, { vatRatePct: random.drawItem([0, 10, 19.25]) }),
  ],
  [1, ({ context }) => dismissRestoreNotice(context)],
  [1, async ({ context, draw }) => retireTill(context, (await draw('till')).id)],
  [
    1,
    ({ context }) =>
      createRole(context, {
        name: 'Magasinier',
        permissions: ['stock_count', 'manage_products'],
        maxDiscountPct: null,
      }),
  ],
  [
    1,
    async ({ context, random, draw }) =>
      updateRole(context, (await draw('role', isStaffRole)).id, {
        permissions: PERMISSIONS.filter(() => random.drawBoolean(0.7)),
      }),
  ],
  [
    4,
    async ({ context, draw }) =>
      assignRole(context, (await draw('member', isStaff)).id, (await draw('role', isStaffRole)).id),
  ],
  [
    4,
    async ({ context, random, draw }) =>
      setMemberActive(context, (await draw('member', isStaff)).id, random.drawBoolean(0.5)),
  ],
  [
    4,
    async ({ context, random, draw }) =>
      decideRecords(
        context,
        [(await draw('setAside')).id],
        random.drawItem(['accepted', 'dismissed'] as const),
      ),
  ],
  [2, async ({ context, draw }) => markExcessReviewed(context, (await draw('refundExcess')).id)],
];

export function drawWeighted<Item>(random: SeededRandom, entries: [weight: number, item: Item][]): Item {
  return random.drawItem(entries.flatMap(([weight, item]) => Array<Item>(weight).fill(item)));
}

/** An action that the app refuses, as it would on screen, does nothing. */
export async function performShopAction(context: StoreContext, random: SeededRandom): Promise<void> {
  async function draw<Type extends RecordType>(
    type: Type,
    isWanted: (record: RecordMap[Type]) => boolean = () => true,
  ): Promise<RecordMap[Type]> {
    const records = (await listLocalRecords(context, type)).filter(
      (record) => !record.deleted && isWanted(record),
    );
    if (records.length === 0) throw new MissingRecordError(`The phone has no ${type}`);
    return random.drawItem(records.slice(-RECENT_RECORD_COUNT));
  }

  try {
    await drawWeighted(random, SHOP_ACTIONS)({ context, random, draw });
  } catch (error) {
    if (!(
      error instanceof MissingRecordError ||
      error instanceof RefusalError ||
      error instanceof FieldError
    ))
      throw error;
  }
}
