import { combineEffects, negateEffects, type Effects } from '@/domain/sync/effects';
import type { Timestamp } from '@/domain/time';

type Reversal = {
  createdAt: Timestamp;
  /** Products whose later count already had the right quantity. Their reversal is stamped before that count. */
  backdatedProductIds: string[];
};

export function reverseEffects(effects: Partial<Effects>, reversal: Reversal): Effects {
  const negated = negateEffects(combineEffects([effects]));
  const backdatedIds = new Set(reversal.backdatedProductIds);
  return {
    ...negated,
    movements: negated.movements.map((movement) => ({
      ...movement,
      reason: 'void',
      at: backdatedIds.has(movement.productId) ? movement.at : reversal.createdAt,
    })),
  };
}
