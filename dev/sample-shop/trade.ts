import { SAMPLE_GOODS } from '@/dev/sample-shop/goods';
import type { SeededRandom } from '@/dev/seeded-random';
import { addProduct, attachCustomer, EMPTY_CART, updateLine } from '@/domain/cart';
import { ONE_UNIT } from '@/domain/quantity';
import { generateId } from '@/lib/random';
import type { StoreContext } from '@/services/context';
import { createCustomer } from '@/services/customers/customer-commands';
import { createProduct } from '@/services/products/product-commands';
import { createSupplier } from '@/services/purchasing/suppliers';
import { confirmSale } from '@/services/sales/confirm-sale';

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
const PAYMENT_METHOD_MIX = ['cash', 'cash', 'cash', 'cash', 'mobile_money'] as const;

export type Catalogue = {
  products: ((typeof SAMPLE_GOODS)[number] & { id: string; fullStock: number })[];
  supplierIds: string[];
  customers: { id: string; name: string }[];
};

export async function createCatalogue(context: StoreContext): Promise<Catalogue> {
  const catalogue: Catalogue = { products: [], customers: [], supplierIds: [] };
  for (const [index, good] of SAMPLE_GOODS.entries()) {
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
  for (const [index, name] of CUSTOMER_NAMES.entries()) {
    const id = await createCustomer(context, { name, phone: `+22177000000${index}`, note: null });
    catalogue.customers.push({ id, name });
  }
  for (const name of SUPPLIER_NAMES) {
    catalogue.supplierIds.push(await createSupplier(context, { name, contact: '33 800 00 00', note: null }));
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

  const saleId = generateId(context);
  await confirmSale(
    context,
    { saleId, currency: 'XOF', cart },
    { paymentMethod: random.drawItem(PAYMENT_METHOD_MIX), tendered: null },
  );
  return saleId;
}
