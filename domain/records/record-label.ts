import type { BaseRecord } from '@/domain/sync/record';

const LABEL_FIELDS = [
  'name',
  'number',
  'supplierName',
  'customerName',
  'category',
  'reason',
  'note',
] as const;

type LabelledRecord = BaseRecord & Partial<Record<(typeof LABEL_FIELDS)[number], string | null>>;

/** The text by which a user recognizes a record of any type. */
export function getRecordLabel(record: LabelledRecord | null): string | null {
  return LABEL_FIELDS.map((field) => record?.[field]).find(Boolean) ?? null;
}
