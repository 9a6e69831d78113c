import type { Money } from '@/domain/money';

/** The age in days up to which a debt belongs to each band. */
export const DEBT_AGE_BANDS = { week: 7, month: 30, quarter: 90, older: Infinity };

export type DebtAgeBand = keyof typeof DEBT_AGE_BANDS;

export const DEBT_AGE_BAND_NAMES = Object.keys(DEBT_AGE_BANDS) as DebtAgeBand[];

export function getDebtAgeBand(ageDays: number): DebtAgeBand {
  return DEBT_AGE_BAND_NAMES.find((band) => ageDays <= DEBT_AGE_BANDS[band]) ?? 'older';
}

export function exceedsCreditLimit(
  customer: { debt: Money; creditLimit: Money | null },
  newCredit: Money = 0,
): boolean {
  return customer.creditLimit !== null && customer.debt + newCredit > customer.creditLimit;
}
