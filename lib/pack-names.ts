import type { Language } from '@/domain/language';
import { splitIntoPacks, type Pack, type PackUnit } from '@/domain/packs';
import type { Quantity } from '@/domain/quantity';
import type { SaleLine } from '@/domain/records/sale';
import { joinDetails, type Formatter, type Localizer } from '@/lib/format';

/** The noun is the first word in French ("sacs de 50 kg"), and in English the last one before any "of". */
function pluralizePackName(name: string, language: Language): string {
  if (language === 'fr')
    return name.replace(/^[a-zà-ÿ]{3,}/i, (noun) =>
      /[sxz]$/i.test(noun) ? noun : noun + (/[ae]u$/i.test(noun) ? 'x' : 's'),
    );
  return name.replace(/[a-z]{3,}(?= of | \d|$)/i, (noun) => noun + (/(x|ch|sh|s)$/i.test(noun) ? 'es' : 's'));
}

/** Such as "3 cartons + 5". */
export function formatStock(
  qty: Quantity,
  packs: PackUnit[],
  { language, formatInteger, formatQuantity }: Formatter,
): string {
  const split = splitIntoPacks(qty, packs);
  if (!split) return formatQuantity(qty);
  const { pack, packCount, rest } = split;
  const packText = `${formatInteger(packCount)} ${packCount > 1 ? pluralizePackName(pack.name, language) : pack.name}`;
  return rest > 0 ? `${packText} + ${formatQuantity(rest)}` : packText;
}

export function appendPackName(name: string, pack: PackUnit | null | undefined): string {
  return pack ? `${name} (${pack.name})` : name;
}

export function getLineName(line: Pick<SaleLine, 'nameSnapshot' | 'pack'>): string {
  return appendPackName(line.nameSnapshot, line.pack);
}

export function describeStock(
  { stockQty, packs }: { stockQty: Quantity; packs: PackUnit[] },
  localizer: Localizer,
): string {
  return localizer.t('products.stockCount', { quantity: formatStock(stockQty, packs, localizer) });
}

export function describePack(pack: Pack, unit: string, { formatMoney, formatQuantity }: Formatter): string {
  return joinDetails([`${formatQuantity(pack.size)} × ${unit}`, formatMoney(pack.price)]);
}
