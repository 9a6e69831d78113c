import { z } from 'zod';

import { nameSchema, noteSchema } from '@/domain/schemas';
import { defineCreate, defineUpdate, deletionFieldsSchema } from '@/domain/sync/change-definition';
import type { EditableRecord, RecordDefinition } from '@/domain/sync/record';

export const supplierFieldsSchema = z.strictObject({
  name: nameSchema,
  contact: nameSchema.nullable(),
  note: noteSchema.nullable(),
  archived: z.boolean(),
});

export type SupplierFields = z.infer<typeof supplierFieldsSchema>;

export type Supplier = EditableRecord & SupplierFields;

export const supplierRecord: RecordDefinition<Supplier> = { group: 'purchasing' };

export const createSupplierChange = defineCreate({
  recordType: 'supplier',
  schema: supplierFieldsSchema,
  permissions: ['receive_delivery'],
  buildFields: ({ change }) => ({ ...change.data, fieldStamps: {} }),
});

export const updateSupplierChange = defineUpdate({
  recordType: 'supplier',
  fieldsSchema: supplierFieldsSchema.partial(),
  permissions: ['receive_delivery'],
});

export const deleteSupplierChange = defineUpdate({
  recordType: 'supplier',
  fieldsSchema: deletionFieldsSchema,
  permissions: ['receive_delivery'],
});
