export const STORE_SETUP = {
  name: 'Boutique Awa',
  country: 'SN',
  currency: 'XOF',
  vatRatePct: 18,
  timeZone: 'Africa/Dakar',
  phonePrefix: '+221',
  defaultLowStock: 5,
};

export const PRODUCT_INPUT = {
  name: 'Huile 1 L',
  sku: null,
  barcode: null,
  category: null,
  unit: 'pièce',
  salePrice: 1180,
  lowStockThreshold: null,
  vatExempt: false,
};

export function convertToThousandths(unitCount) {
  return Math.round(unitCount * 1000);
}
