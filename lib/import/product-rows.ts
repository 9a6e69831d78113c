import { omitUndefined } from '@/domain/collections';
import type { CurrencyCode } from '@/domain/currencies';
import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { packsSchema, type Pack } from '@/domain/packs';
import { ONE_UNIT, type Quantity } from '@/domain/quantity';
import type { ProductFields } from '@/domain/records/product';
import { sanitizeText } from '@/domain/text';
import { RowError, type RowProblem } from '@/lib/import/row-problem';
import { readRows, type ReadOptions, type RowReader } from '@/lib/import/row-reader';
import type { SheetLayout } from '@/lib/import/sheet-layout';

/** A field that is absent leaves an existing product's value as it is. */
export type ImportedProduct = {
  row: number;
  fields: Partial<Omit<ProductFields, 'priceCurrency'>> & { name: string };
  costPrice?: Money;
  stock?: Quantity;
};

/** What Shopify and Square call the only variant of a product. */
const DEFAULT_VARIANT_NAMES = ['default title', 'regular', 'article de base'];

function readVariantName(reader: RowReader): string {
  const values: string[] = [];
  for (let position = 0; position < reader.countColumns('variant'); position += 1) {
    const value = reader.readText('variant', LIMITS.nameLength, position);
    const isKnown =
      value &&
      [...DEFAULT_VARIANT_NAMES, ...values.flatMap((other) => other.toLowerCase().split(/, | \/ /))].includes(
        value.toLowerCase(),
      );
    if (value && !isKnown) values.push(value);
  }
  return values.join(' / ');
}

function readPacks(reader: RowReader, priceCurrency: CurrencyCode): Pack[] | undefined {
  const packs: Pack[] = [];
  for (let position = 0; position < reader.countColumns('packName'); position += 1) {
    const name = reader.readText('packName', LIMITS.codeLength, position);
    if (name === undefined) continue;
    const size = reader.readNumber('packSize', { position });
    const price = reader.readNumber('packPrice', { position });
    if (!size || price === undefined) throw new RowError('missing', size ? 'packPrice' : 'packSize');
    packs.push({
      name,
      size,
      price,
      priceCurrency,
      barcode: reader.readCode('packBarcode', position) ?? null,
    });
    if (!packsSchema.safeParse(packs).success) throw new RowError('out_of_range', 'packName', name);
  }
  return packs.length > 0 ? packs : undefined;
}

function readSalePrice(reader: RowReader): Money | undefined {
  if (reader.readText('salePrice', Infinity)?.toLowerCase() !== 'variable')
    return reader.readNumber('salePrice');
  reader.addWarning('variable_price', 'salePrice');
  return 0;
}

export function readProductRows(
  layout: SheetLayout,
  options: ReadOptions,
): { results: ImportedProduct[]; problems: RowProblem[] } {
  // The later variants of a product have only its handle.
  const parentsByHandle = new Map<string | undefined, { title: string; category?: string }>();

  return readRows(layout, options, (reader) => {
    const { readText, readCode, readNumber, readBoolean } = reader;
    const handle = readText('handle', Infinity);
    const parent = parentsByHandle.get(handle);
    const title = readText('name', LIMITS.nameLength) ?? parent?.title;
    if (title === undefined) throw new RowError('missing', 'name');
    // Shopify and Odoo give a category as a path, whose last part is enough.
    const category =
      readText('category', Infinity)
        ?.split(' > ')
        .at(-1)
        ?.replace(/^(All|Tous) \/ /, '')
        .slice(0, LIMITS.codeLength) ?? parent?.category;
    if (handle !== undefined) parentsByHandle.set(handle, { title, category });

    const variantName = readVariantName(reader);
    const name = variantName ? `${title} - ${variantName}` : title;
    if (name.length > LIMITS.nameLength) throw new RowError('too_long', 'name', LIMITS.nameLength);
    const threshold = readNumber('lowStockThreshold');
    const isTaxable = readBoolean('isTaxable');
    const fields = omitUndefined({
      salePrice: readSalePrice(reader),
      category: category && sanitizeText(category),
      sku: readCode('sku'),
      barcode: readCode('barcode'),
      unit: readText('unit', LIMITS.codeLength) ?? (readBoolean('isSoldByWeight') ? 'kg' : undefined),
      lowStockThreshold: threshold && Math.ceil(threshold / ONE_UNIT),
      vatExempt: readBoolean('vatExempt') ?? (isTaxable === undefined ? undefined : !isTaxable),
      tracksStock: readBoolean('tracksStock'),
      archived: readBoolean('archived'),
      packs: readPacks(reader, options.currency),
    });
    return {
      row: reader.row,
      fields: { ...fields, name },
      costPrice: readNumber('costPrice', { canRound: true }),
      stock: readNumber('stock', { isSigned: true }),
    };
  });
}
