import { and, eq, not } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';
import type { Product } from '@/domain/records/product';
import { foldText, sanitizeText } from '@/domain/text';
import { products } from '@/server/database/schema/stock';
import { archiveIfReferenced, restoreReferencedRecords } from '@/server/sync/archiving';
import type { RecordRules } from '@/server/sync/record-rules';
import type { StoreWriter } from '@/server/sync/store-writer';

async function selectFoldedNames(writer: StoreWriter): Promise<Set<string>> {
  const rows = await writer.transaction
    .select({ foldedName: products.foldedName })
    .from(products)
    .where(and(eq(products.storeId, writer.storeId), not(products.deleted)));
  return new Set(rows.map((row) => row.foldedName));
}

function findUnusedName(name: string, usedFoldedNames: Set<string>): string {
  let candidate = name;
  for (let suffixNumber = 2; usedFoldedNames.has(foldText(candidate)); suffixNumber += 1) {
    const suffix = ` (${suffixNumber})`;
    candidate = sanitizeText(name.slice(0, LIMITS.nameLength - suffix.length)) + suffix;
  }
  return candidate;
}

export function createProductRules(writer: StoreWriter): RecordRules<'product'> {
  let usedFoldedNames: Set<string> | undefined;

  /** Two offline devices can choose one name. Both products stand, the later as "Name (2)". */
  async function assignUniqueName(product: Product, previous: Product | null): Promise<Product> {
    if (previous?.name === product.name && previous.deleted === product.deleted) return product;

    usedFoldedNames ??= await selectFoldedNames(writer);
    if (previous && !previous.deleted) {
      // The unique index is checked row by row, so renames are written in the order in which they happened.
      await writer.flushRecords();
      usedFoldedNames.delete(foldText(previous.name));
    }
    if (product.deleted) return product;

    const name = findUnusedName(product.name, usedFoldedNames);
    usedFoldedNames.add(foldText(name));
    return { ...product, name };
  }

  return {
    resolveRecord: async ({ record, previous }) =>
      assignUniqueName(await archiveIfReferenced(writer, record), previous),
    async finishPush() {
      for (const product of await restoreReferencedRecords(writer, 'product', 'stock')) {
        writer.saveRecord('product', await assignUniqueName(product, null));
      }
    },
  };
}
