export type TextEmphasis = 'normal' | 'small' | 'strong' | 'title';

export type TableBlock = {
  type: 'table';
  title: string;
  columns: { label: string; isNumeric: boolean; canWrap: boolean }[];
  rows: string[][];
  totals: string[] | null;
};

export type DocumentBlock =
  | { type: 'text'; text: string; emphasis?: TextEmphasis; isCentered?: boolean }
  | { type: 'row'; label: string; value: string; emphasis?: TextEmphasis }
  | { type: 'rule' };

export const ROLL_WIDTHS_MM = [58, 80] as const;

export type RollWidthMm = (typeof ROLL_WIDTHS_MM)[number];

/** One description from which the screen, plain text, HTML and PDF are all rendered. */
export type PrintDocument = {
  title: string;
  paper: RollWidthMm | 'a4';
  blocks: (DocumentBlock | TableBlock)[];
};

export const FONT_SIZES_PT: Record<TextEmphasis, number> = { small: 8, normal: 9, strong: 11, title: 12 };

export const A4_SIZE_PT = { width: 595, height: 842 };

/** Thermal printers leave about 5 mm of each side of the roll blank. */
export function getMarginPoints(paper: PrintDocument['paper']): number {
  return convertMmToPoints(paper === 'a4' ? 14 : 5);
}

export function convertMmToPoints(lengthMm: number): number {
  return Math.round((lengthMm * 72) / 25.4);
}

export function isBold(emphasis: TextEmphasis = 'normal'): boolean {
  return emphasis === 'strong' || emphasis === 'title';
}
