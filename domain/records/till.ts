import { z } from 'zod';

import { defineUpdate } from '@/domain/sync/change-definition';
import type { EditableRecord, RecordDefinition } from '@/domain/sync/record';
import type { BusinessDay } from '@/domain/time';

/** An installation of the app that has opened the store. Its id is the device id. */
export type Till = EditableRecord & {
  name: string;
  receiptPrefix: string;
  userId: string;
  /** The latest day on which it pulled with nothing left to push. */
  lastSyncedDay: BusinessDay;
  /** It was signed out with nothing unsynced, or is known to be gone. Its next pull clears this. */
  retired: boolean;
};

export const tillRecord: RecordDefinition<Till> = { group: 'catalogue' };

export const retireTillChange = defineUpdate({
  recordType: 'till',
  fieldsSchema: z.strictObject({ retired: z.literal(true) }),
  permissions: ['manage_team'],
});
