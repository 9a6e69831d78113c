import escapeHtml from 'escape-html';

import {
  convertMmToPoints,
  FONT_SIZES_PT,
  isBold,
  ROLL_MARGIN_MM,
  type DocumentBlock,
  type PrintDocument,
  type TextEmphasis,
} from '@/lib/documents/print-document';

const LINE_HEIGHT = 1.35;
const RULE_HEIGHT_PT = 10;
/** A little above the average of the system fonts, so that the estimated page is never too short. */
const CHARACTER_WIDTH_EM = 0.68;

export type PageSize = { width: number; height: number };

function estimateBlockHeight(block: DocumentBlock, textWidthPt: number): number {
  if (block.type === 'rule') return RULE_HEIGHT_PT;
  const fontSize = FONT_SIZES_PT[block.emphasis ?? 'normal'];
  const text = block.type === 'row' ? `${block.label} ${block.value}` : block.text;
  const lineCount = text
    .split('\n')
    .reduce(
      (sum, line) =>
        sum + Math.max(1, Math.ceil((line.length * fontSize * CHARACTER_WIDTH_EM) / textWidthPt)),
      0,
    );
  return lineCount * fontSize * LINE_HEIGHT;
}

/** In points. A roll has no fixed length, but a print job needs one. */
export function getPageSize(document: PrintDocument): PageSize {
  const width = convertMmToPoints(document.rollWidthMm);
  const margins = convertMmToPoints(2 * ROLL_MARGIN_MM);
  const contentHeight = document.blocks.reduce(
    (sum, block) => sum + estimateBlockHeight(block, width - margins),
    0,
  );
  return { width, height: Math.ceil(Math.max(width, contentHeight + margins)) };
}

function buildFontStyle(emphasis: TextEmphasis = 'normal'): string {
  return `font-size:${FONT_SIZES_PT[emphasis]}pt;font-weight:${isBold(emphasis) ? 700 : 400}`;
}

function renderBlock(block: DocumentBlock): string {
  if (block.type === 'rule') return '<hr>';
  const style = buildFontStyle(block.emphasis);
  if (block.type === 'text') {
    return `<p class="${block.isCentered ? 'centered' : ''}" style="${style}">${escapeHtml(block.text)}</p>`;
  }
  return `<p class="row" style="${style}"><span>${escapeHtml(block.label)}</span><span>${escapeHtml(block.value)}</span></p>`;
}

export function renderHtml(document: PrintDocument): string {
  const { width, height } = getPageSize(document);
  return `<!DOCTYPE html>
<html><head><meta charset="utf-8"><title>${escapeHtml(document.title)}</title><style>
  @page { size: ${width}pt ${height}pt; margin: ${ROLL_MARGIN_MM}mm; }
  body { margin: 0; font-family: Inter, Roboto, Helvetica, Arial, sans-serif; line-height: ${LINE_HEIGHT}; }
  p { margin: 0; white-space: pre-line; overflow-wrap: anywhere; }
  hr { margin: 4pt 0; border: 0; border-top: 1px dashed; }
  .centered { text-align: center; }
  .row { display: flex; justify-content: space-between; gap: 4pt; }
  .row span:last-child { flex: none; max-width: 70%; text-align: right; }
</style></head><body>${document.blocks.map(renderBlock).join('')}</body></html>`;
}
