import { z } from 'zod';

import type { Money } from '@/domain/money';
import { createActivity } from '@/domain/records/activity';
import { codeSchema, moneySchema, nameSchema, noteSchema } from '@/domain/schemas';
import { defineCreate, defineUpdate, deletionFieldsSchema } from '@/domain/sync/change-definition';
import type { EditableRecord, RecordDefinition } from '@/domain/sync/record';

export const customerFieldsSchema = z.strictObject({
  name: nameSchema,
  /** In E.164 format. */
  phone: codeSchema.nullable(),
  note: noteSchema.nullable(),
});

export type CustomerFields = z.infer<typeof customerFieldsSchema>;

/** `points`, `totalSpent` and `debt` are balances, not fields. */
export type Customer = EditableRecord & CustomerFields & { archived: boolean; creditLimit: Money | null };

export const customerRecord: RecordDefinition<Customer> = { group: 'catalogue' };

export const createCustomerChange = defineCreate({
  recordType: 'customer',
  schema: customerFieldsSchema,
  permissions: ['manage_customers'],
  buildFields: ({ change }) => ({ ...change.data, archived: false, creditLimit: null, fieldStamps: {} }),
});

export const updateCustomerChange = defineUpdate({
  recordType: 'customer',
  fieldsSchema: customerFieldsSchema.partial(),
  permissions: ['manage_customers'],
});

export const archiveCustomerChange = defineUpdate({
  recordType: 'customer',
  fieldsSchema: z.strictObject({ archived: z.boolean() }),
  permissions: ['void_sale'],
});

export const deleteCustomerChange = defineUpdate({
  recordType: 'customer',
  fieldsSchema: deletionFieldsSchema,
  permissions: ['void_sale'],
});

export const setCreditLimitChange = defineUpdate({
  recordType: 'customer',
  fieldsSchema: z.strictObject({ creditLimit: moneySchema.nullable() }),
  permissions: ['void_sale'],
  describeActivity: ({ id, name, creditLimit }, previous) =>
    createActivity(
      'credit_limit_changed',
      { type: 'customer', id, summary: name },
      { oldValue: previous.creditLimit, newValue: creditLimit },
    ),
});
