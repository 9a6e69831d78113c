import { SAMPLE_GOODS } from '@/dev/sample-shop/goods';
import type { SeededRandom } from '@/dev/seeded-random';
import { addProduct, attachCustomer, EMPTY_CART, updateLine } from '@/domain/cart';
import type { PaymentMeans } from '@/domain/payments';
import { ONE_UNIT } from '@/domain/quantity';
import { computeExpectedCash } from '@/domain/records/cash-up';
import { generateId } from '@/lib/random';
import { closeShift } from '@/services/cash/cash-up';
import type { StoreContext } from '@/services/context';
import { takeRepayment } from '@/services/credit/credit-commands';
import { getCreditBook } from '@/services/credit/debtors';
import { createCustomer } from '@/services/customers/customer-commands';
import { createProduct } from '@/services/products/product-commands';
import { createSupplier } from '@/services/purchasing/suppliers';
import { confirmSale } from '@/services/sales/confirm-sale';
import { returnGoods } from '@/services/sales/returns';
import { findSale } from '@/services/sales/sale-queries';
import { getDeviceState } from '@/services/sync/device-state';

const CUSTOMER_NAMES = [
  'Fatou Sow',
  'Ibrahima Ba',
  'Mariama Diallo',
  'Ousmane Ndiaye',
  'Aminata Cissé',
  'Cheikh Fall',
  'Khady Sarr',
  'Kofi Mensah',
];
const SUPPLIER_NAMES = ['Grossiste Tilène', 'Ndiaye & Frères', 'Dépôt du Port'];
const MEANS_MIX: PaymentMeans[] = [
  ...Array<PaymentMeans>(7).fill({ method: 'cash' }),
  { method: 'mobile_money', wallet: 'Wave' },
  { method: 'mobile_money', wallet: 'Orange Money' },
];

export type Catalogue = {
  products: ((typeof SAMPLE_GOODS)[number] & { id: string; fullStock: number })[];
  supplierIds: string[];
  customers: { id: string; name: string }[];
};

/** Lengthens every name and raises every price, to try the layout. */
export type Exaggeration = { nameSuffix: string; priceFactor: number };

export async function createCatalogue(
  context: StoreContext,
  { nameSuffix, priceFactor }: Exaggeration,
): Promise<Catalogue> {
  const catalogue: Catalogue = { products: [], customers: [], supplierIds: [] };
  for (const [index, sampleGood] of SAMPLE_GOODS.entries()) {
    const good = {
      ...sampleGood,
      name: sampleGood.name + nameSuffix,
      salePrice: sampleGood.salePrice * priceFactor,
      costPrice: sampleGood.costPrice * priceFactor,
      packs: sampleGood.packs.map((pack) => ({ ...pack, price: pack.price * priceFactor })),
    };
    const openingStock = Math.round(200 / (index + 1) ** 0.6) * ONE_UNIT;
    const sku = `A${String(index + 1).padStart(3, '0')}`;
    const id = await createProduct(context, {
      ...good,
      sku,
      barcode: null,
      lowStockThreshold: null,
      openingStock,
    });
    catalogue.products.push({ ...good, id, fullStock: openingStock });
  }
  for (const [index, name] of CUSTOMER_NAMES.map((shortName) => shortName + nameSuffix).entries()) {
    const id = await createCustomer(context, { name, phone: `+22177000000${index}`, note: null });
    catalogue.customers.push({ id, name });
  }
  for (const name of SUPPLIER_NAMES) {
    catalogue.supplierIds.push(
      await createSupplier(context, { name: name + nameSuffix, contact: '33 800 00 00', note: null }),
    );
  }
  return catalogue;
}

export async function sellRandomCart(
  context: StoreContext,
  catalogue: Catalogue,
  random: SeededRandom,
): Promise<string> {
  let cart = random.drawBoolean(0.3)
    ? attachCustomer(EMPTY_CART, random.drawPopularItem(catalogue.customers))
    : EMPTY_CART;
  for (let lineCount = random.drawInteger(1, 4); lineCount > 0; lineCount -= 1) {
    const product = random.drawPopularItem(catalogue.products);
    const qty = product.unit === 'kg' ? random.drawInteger(1, 8) * 250 : random.drawInteger(1, 3) * ONE_UNIT;
    cart = updateLine(addProduct(cart, product), product.id, { qty });
  }
  if (random.drawBoolean(0.03)) cart = { ...cart, cartDiscountType: 'pct', cartDiscountValue: 10 };

  const means: PaymentMeans =
    cart.customerId !== null && random.drawBoolean(0.15) ? { method: 'account' } : random.drawItem(MEANS_MIX);
  const saleId = generateId(context);
  await confirmSale(context, { saleId, currency: 'XOF', cart }, { ...means, tendered: null });
  return saleId;
}

export async function returnFirstLine(context: StoreContext, saleId: string): Promise<void> {
  const qty = (await findSale(context, saleId))?.lines[0]?.qty ?? 0;
  await returnGoods(context, {
    saleId,
    lines: [{ lineIndex: 0, qty, isRestocked: true }],
    means: null,
    note: null,
  });
}

/** Takes a repayment from the largest debtor, then counts the drawer, which is sometimes short. */
export async function closeDay(context: StoreContext, random: SeededRandom): Promise<void> {
  const [debtor] = (await getCreditBook(context)).debtors;
  if (debtor) await takeRepayment(context, debtor, { method: 'cash', amount: Math.min(debtor.debt, 2000) });
  const flows = (await getDeviceState(context.database)).shift?.flows ?? [];
  await closeShift(context, {
    counted: computeExpectedCash({ flows }) - random.drawItem([0, 0, 0, 100]),
    note: null,
  });
}
