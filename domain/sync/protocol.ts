import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { RECORD_TYPES, type RecordMap, type RecordType } from '@/domain/records/record-types';
import { idSchema, timestampSchema } from '@/domain/schemas';
import { LEDGERS } from '@/domain/sync/balances';
import { REFUSAL_REASONS } from '@/domain/sync/refusal';

/** Incremented when an older app could misread a pull. The server then answers it with 426. */
export const PROTOCOL_VERSION = 1;

export const DEFAULT_PAGE_SIZE = 500;

export const syncQuerySchema = z.object({
  storeId: idSchema,
  deviceId: idSchema,
  /** The latest `checkpoint` of a push and of a pull that the device received, separated by a dot. */
  seen: z
    .string()
    .regex(/^([0-9a-z]{1,10}-[0-9a-z]{1,10})?(\.([0-9a-z]{1,10}-[0-9a-z]{1,10})?)?$/)
    .default(''),
  protocol: z.coerce.number().int().default(PROTOCOL_VERSION),
});

/** Only `id` is validated here, so that one malformed change is refused without the rest of its batch. */
export const pushRequestSchema = z.object({
  changes: z.array(z.looseObject({ id: idSchema })).max(LIMITS.pushChangeCount),
});

export const APPLIED_STATUS = 200;

/** The server stored the sale outside every figure, for an owner to accept or dismiss. */
export const SET_ASIDE_STATUS = 202;

const acknowledgementSchema = z.object({
  id: z.string(),
  status: z.literal([APPLIED_STATUS, SET_ASIDE_STATUS]),
  /** Every balance and record whose version is at least this one includes the change. */
  version: z.int(),
});

const refusalSchema = z.object({
  id: z.string(),
  status: z.int().min(400).max(499),
  reason: z.enum(REFUSAL_REASONS),
  message: z.string(),
});

export const pushResponseSchema = z.object({
  outcomes: z.array(z.union([acknowledgementSchema, refusalSchema])),
  checkpoint: z.string(),
  serverTime: timestampSchema,
});

export const pullQuerySchema = syncQuerySchema.extend({
  since: z.string().max(1000).default(''),
  limit: z.coerce.number().int().min(1).max(LIMITS.pullRecordCount).default(DEFAULT_PAGE_SIZE),
  /** Comma-separated groups that the device has dropped, and whose position in `since` no longer counts. */
  dropped: z.string().max(200).default(''),
  /** Also returns the sales that this device pushed, which are otherwise left out. */
  echo: z.stringbool().default(false),
  /** Seconds to hold an empty pull. */
  wait: z.coerce.number().int().min(0).max(LIMITS.pullWaitSeconds).default(0),
});

const versionedBalanceSchema = z.object({
  ledger: z.enum(LEDGERS),
  subjectId: z.string(),
  amount: z.number(),
  countedAt: timestampSchema.nullable(),
  version: z.int(),
});

export const pullResponseSchema = z.object({
  cursor: z.string(),
  /** Record fields are checked by the device's STRICT tables. */
  records: z.partialRecord(z.enum(RECORD_TYPES), z.array(z.custom<RecordMap[RecordType]>())),
  balances: z.array(versionedBalanceSchema),
  /** The pulling device's own changes that this page includes. */
  acknowledgements: z.array(acknowledgementSchema),
  /** The store's counter once every catalogue record and balance has been delivered, otherwise null. */
  catalogueVersion: z.int().nullable(),
  hasMore: z.boolean(),
  /** An estimate of the share of history delivered so far. */
  historyPct: z.int().min(0).max(100),
  checkpoint: z.string(),
  serverTime: timestampSchema,
});

export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
export type Refusal = z.infer<typeof refusalSchema>;
export type SyncQuery = z.infer<typeof syncQuerySchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
