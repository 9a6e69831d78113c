import escapeHtml from 'escape-html';

import { PALETTES } from '@/constants/colors';
import {
  convertMmToPoints,
  FONT_SIZES_PT,
  isBold,
  getMarginPoints,
  A4_SIZE_PT,
  type TableBlock,
  type DocumentBlock,
  type PrintDocument,
  type TextEmphasis,
} from '@/lib/documents/print-document';

const LINE_HEIGHT = 1.35;
const RULE_HEIGHT_PT = 10;
/** A little above the average of the system fonts, so that the estimated page is never too short. */
const CHARACTER_WIDTH_EM = 0.68;

export type PageSize = { width: number; height: number };

function estimateBlockHeight(block: DocumentBlock | TableBlock, textWidthPt: number): number {
  if (block.type === 'table') throw new Error('A table needs A4 paper');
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
  if (document.paper === 'a4') return A4_SIZE_PT;
  const width = convertMmToPoints(document.paper);
  const margins = 2 * getMarginPoints(document.paper);
  const contentHeight = document.blocks.reduce(
    (sum, block) => sum + estimateBlockHeight(block, width - margins),
    0,
  );
  return { width, height: Math.ceil(Math.max(width, contentHeight + margins)) };
}

function buildFontStyle(emphasis: TextEmphasis = 'normal'): string {
  return `font-size:${FONT_SIZES_PT[emphasis]}pt;font-weight:${isBold(emphasis) ? 700 : 400}`;
}

function renderTable({ title, columns, rows, totals }: TableBlock): string {
  const attributes = columns.map(({ isNumeric, canWrap }) =>
    isNumeric ? ' class="number"' : canWrap ? '' : ' class="date"',
  );
  const renderRow = (cells: string[], tag: 'td' | 'th'): string =>
    `<tr>${cells.map((cell, index) => `<${tag}${attributes[index]}>${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;
  // A `thead` repeats on every page. The totals are not in a `tfoot`, which would repeat too.
  return `<h2>${escapeHtml(title)}</h2><table><thead>${renderRow(
    columns.map((column) => column.label),
    'th',
  )}</thead>
    <tbody>${rows.map((row) => renderRow(row, 'td')).join('')}${totals ? renderRow(totals, 'th') : ''}</tbody></table>`;
}

function renderBlock(block: DocumentBlock | TableBlock): string {
  if (block.type === 'table') return renderTable(block);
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
  @page { size: ${width}pt ${height}pt; margin: ${getMarginPoints(document.paper)}pt; }
  body { margin: 0; font-family: Inter, Roboto, Helvetica, Arial, sans-serif; line-height: ${LINE_HEIGHT}; }
  p { margin: 0; white-space: pre-line; overflow-wrap: anywhere; }
  hr { margin: 4pt 0; border: 0; border-top: 1px dashed; }
  h2 { margin: 14pt 0 4pt; font-size: ${FONT_SIZES_PT.strong}pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; font-size: ${FONT_SIZES_PT.small}pt; }
  tr { break-inside: avoid; }
  td, th { padding: 2pt 4pt; border-bottom: 0.5pt solid ${PALETTES.light.outline}; text-align: left; }
  td { overflow-wrap: anywhere; }
  th { background: ${PALETTES.light.inset}; }
  .number { text-align: right; }
  tbody .number, tbody .date { white-space: nowrap; }
  .centered { text-align: center; }
  .row { display: flex; justify-content: space-between; gap: 4pt; }
  .row span:last-child { flex: none; max-width: 70%; text-align: right; }
</style></head><body>${document.blocks.map(renderBlock).join('')}</body></html>`;
}
