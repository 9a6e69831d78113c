import { z } from 'zod';

import { idSchema, timestampSchema } from '@/domain/schemas';
import type { StockMovement } from '@/domain/sync/effects';
import type { Timestamp } from '@/domain/time';

export const backdatedMovementsSchema = z.array(z.strictObject({ productId: idSchema, at: timestampSchema }));

/** Stamps one product's reversal at the time of a stock count that already had the right quantity. */
export type BackdatedMovement = z.infer<typeof backdatedMovementsSchema>[number];

/** Stamps negated `movements` at the reversal's time, or earlier where it is backdated. */
export function stampReversal(
  movements: StockMovement[],
  reversal: { createdAt: Timestamp; backdatedMovements: BackdatedMovement[] },
): StockMovement[] {
  const backdatedTimes = new Map(
    reversal.backdatedMovements
      .filter((movement) => movement.at < reversal.createdAt)
      .map((movement) => [movement.productId, movement.at]),
  );
  return movements.map((movement) => ({
    ...movement,
    reason: 'void',
    at: backdatedTimes.get(movement.productId) ?? reversal.createdAt,
  }));
}
