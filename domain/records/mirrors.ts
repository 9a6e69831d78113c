import type { CostEntry, StockMovement } from '@/domain/sync/effects';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';

/** A delivery's quantities without its supplier or costs. Only the server writes mirrors. */
export type MovementMirror = BaseRecord & { movements: StockMovement[] };

/** A delivery's costs without its supplier. */
export type CostMirror = BaseRecord & { costs: CostEntry[] };

export const movementMirrorRecord: RecordDefinition<MovementMirror> = {
  group: 'history',
  isMirror: true,
  deriveEffects: ({ movements }) => ({ movements }),
};

export const costMirrorRecord: RecordDefinition<CostMirror> = {
  group: 'costs',
  isMirror: true,
  deriveEffects: ({ costs }) => ({ costs }),
};
