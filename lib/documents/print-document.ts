export type TextEmphasis = 'normal' | 'small' | 'strong' | 'title';

export type DocumentBlock =
  | { type: 'text'; text: string; emphasis?: TextEmphasis; isCentered?: boolean }
  | { type: 'row'; label: string; value: string; emphasis?: TextEmphasis }
  | { type: 'rule' };

export const ROLL_WIDTHS_MM = [58, 80] as const;

export type RollWidthMm = (typeof ROLL_WIDTHS_MM)[number];

/** One description from which the screen, plain text, HTML and PDF are all rendered. */
export type PrintDocument = {
  title: string;
  rollWidthMm: RollWidthMm;
  blocks: DocumentBlock[];
};

export const FONT_SIZES_PT: Record<TextEmphasis, number> = { small: 8, normal: 9, strong: 11, title: 12 };

/** Thermal printers leave about this much of each side of the roll blank. */
export const ROLL_MARGIN_MM = 5;

export function convertMmToPoints(lengthMm: number): number {
  return Math.round((lengthMm * 72) / 25.4);
}

export function isBold(emphasis: TextEmphasis = 'normal'): boolean {
  return emphasis === 'strong' || emphasis === 'title';
}
