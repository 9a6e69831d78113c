/** The prices rise until intermediate products pass 2^53. */
export const SALE_TERMS = [1180, 33_335, 99_999_999_937].map((unitPrice) => ({
  lines: [
    { unitPrice, qty: 2333, lineDiscount: 7, vatExempt: false },
    { unitPrice: 500, qty: 1500, lineDiscount: 0, vatExempt: true },
  ],
  vatRatePct: 19.25,
  cartDiscountType: 'pct',
  cartDiscountValue: 12.5,
  customerId: 'fatou',
  loyaltyEarnPer: 1000,
  loyaltyPointValue: 10,
  pointsRedeemed: 50,
}));
