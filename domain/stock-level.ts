import { ONE_UNIT, type Quantity } from '@/domain/quantity';

/** `negative` is what the app calls "check stock". */
export type StockLevel = 'normal' | 'low' | 'negative';

export function getLowStockThreshold(
  product: { lowStockThreshold: number | null },
  store: { defaultLowStock: number },
): Quantity {
  return (product.lowStockThreshold ?? store.defaultLowStock) * ONE_UNIT;
}

export function getStockLevel(stockQty: Quantity, threshold: Quantity): StockLevel {
  if (stockQty < 0) return 'negative';
  return stockQty <= threshold ? 'low' : 'normal';
}
