import type { Catalogue } from '@/dev/sample-shop/trade';
import type { SeededRandom } from '@/dev/seeded-random';
import { indexById } from '@/domain/collections';
import { ONE_UNIT } from '@/domain/quantity';
import { ALL_ROWS } from '@/lib/database/search';
import type { StoreContext } from '@/services/context';
import { createExpense } from '@/services/expenses/expenses';
import { listProducts } from '@/services/products/product-queries';
import { receiveDelivery } from '@/services/purchasing/deliveries';
import { validateCount } from '@/services/stock/counts';
import { saveDraftLines } from '@/services/stock/draft-lines';
import { getToday } from '@/services/store/store-time';

async function restockShelves(
  context: StoreContext,
  catalogue: Catalogue,
  random: SeededRandom,
): Promise<void> {
  const stocked = indexById(await listProducts(context, { search: '' }, ALL_ROWS));
  const lines = catalogue.products.map(({ id, fullStock, costPrice }) => {
    const missingQty = fullStock - (stocked.get(id)?.stockQty ?? 0);
    return { productId: id, qty: Math.ceil(missingQty / ONE_UNIT) * ONE_UNIT, unitCost: costPrice };
  });
  await saveDraftLines(
    context,
    'delivery',
    lines.filter((line) => line.qty >= 5 * ONE_UNIT),
  );
  await receiveDelivery(context, { supplierId: random.drawItem(catalogue.supplierIds), receivedAt: null });
}

async function countOneCategory(
  context: StoreContext,
  catalogue: Catalogue,
  random: SeededRandom,
): Promise<void> {
  const { category } = random.drawItem(catalogue.products);
  const products = await listProducts(context, { search: '', category }, ALL_ROWS);
  const lines = products.map(({ id, stockQty }) => ({
    productId: id,
    qty: stockQty - (random.drawBoolean(0.2) ? ONE_UNIT : 0),
  }));
  await saveDraftLines(context, 'count', lines);
  await validateCount(context, category);
}

async function payBills(context: StoreContext, random: SeededRandom): Promise<void> {
  const date = await getToday(context);
  for (const category of ['Transport', random.drawItem(['Loyer', 'Électricité', 'Salaires'])]) {
    const amount = random.drawInteger(2, category === 'Transport' ? 6 : 40) * 500;
    await createExpense(context, { category, amount, date, note: null });
  }
}

export async function runWeeklyTasks(
  context: StoreContext,
  catalogue: Catalogue,
  random: SeededRandom,
): Promise<void> {
  await restockShelves(context, catalogue, random);
  await countOneCategory(context, catalogue, random);
  await payBills(context, random);
}
