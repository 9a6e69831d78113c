import { z } from 'zod';

import { CURRENCIES, convertToMinorUnits, type CurrencyCode } from '@/domain/currencies';
import type { Money } from '@/domain/money';
import { moneySchema, wholeUnitCountSchema } from '@/domain/schemas';

export const loyaltyRulesSchema = z.object({
  loyaltyEarnPer: moneySchema.positive(),
  loyaltyPointValue: moneySchema.positive(),
  loyaltyMinRedeem: wholeUnitCountSchema,
});

export type LoyaltyRules = z.infer<typeof loyaltyRulesSchema>;

/** The defaults give back 1% of the amount spent, in every currency. */
export function getDefaultLoyaltyRules(currency: CurrencyCode): LoyaltyRules {
  const loyaltyEarnPer = convertToMinorUnits(CURRENCIES[currency].smallPurchase, currency);
  return { loyaltyEarnPer, loyaltyPointValue: loyaltyEarnPer / 100, loyaltyMinRedeem: 50 };
}

/** What a customer spends to reach the first redemption, and what that redemption is worth. */
export function computeLoyaltyExample(rules: LoyaltyRules): {
  spent: Money;
  points: number;
  reward: Money;
  rewardPct: number;
} {
  const points = Math.max(rules.loyaltyMinRedeem, 1);
  const spent = points * rules.loyaltyEarnPer;
  const reward = points * rules.loyaltyPointValue;
  return { spent, points, reward, rewardPct: (100 * reward) / spent };
}
