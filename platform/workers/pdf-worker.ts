import regularFont from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import boldFont from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import { expose } from 'comlink';
import pdfMake from 'pdfmake/build/pdfmake';
import type { Content } from 'pdfmake/interfaces';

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
} from '@/lib/documents/print-document';

// The standard PDF fonts lack ₦, ɛ and other letters of the region.
pdfMake.addVirtualFileSystem({ 'regular.ttf': regularFont, 'bold.ttf': boldFont });
pdfMake.setFonts({ Inter: { normal: 'regular.ttf', bold: 'bold.ttf' } });

/** pdfmake widens a column to its longest word, even past the page, so longer words are given break points. */
const LONG_WORD_PART = /\S{18}(?=\S)/gu;

function renderTable({ title, columns, rows, totals }: TableBlock): Content {
  const renderRow = (cells: string[], isHeader = false): Content[] =>
    cells.map((text, index) => ({
      text: columns[index]?.canWrap ? text.replace(LONG_WORD_PART, '$&\u200b') : text,
      ...(columns[index]?.isNumeric && { alignment: 'right' }),
      ...(isHeader ? { bold: true, fillColor: PALETTES.light.inset } : { noWrap: !columns[index]?.canWrap }),
    }));
  const body = [
    renderRow(
      columns.map((column) => column.label),
      true,
    ),
    ...rows.map((row) => renderRow(row)),
  ];
  if (totals) body.push(renderRow(totals, true));
  const hasTextColumn = columns.some((column) => column.canWrap);
  const widths = columns.map((column) => (column.canWrap || !hasTextColumn ? '*' : 'auto'));
  const titleRow = [
    {
      text: title,
      colSpan: columns.length,
      bold: true,
      fontSize: FONT_SIZES_PT.strong,
      margin: [-4, 12, 0, 0],
    } as Content,
    ...columns.slice(1).map(() => ''),
  ];
  return {
    fontSize: FONT_SIZES_PT.small,
    table: { headerRows: 2, widths, body: [titleRow, ...body] },
    layout: {
      vLineWidth: () => 0,
      hLineWidth: (index) => (index > 1 ? 0.5 : 0),
      hLineColor: PALETTES.light.outline,
    },
  };
}

function renderBlock(block: DocumentBlock | TableBlock, textWidth: number): Content {
  if (block.type === 'table') return renderTable(block);
  if (block.type === 'rule') {
    const line = {
      type: 'line',
      x1: 0,
      y1: 0,
      x2: textWidth,
      y2: 0,
      lineWidth: 0.5,
      dash: { length: 2 },
    } as const;
    return { canvas: [line], margin: [0, 4] };
  }
  const style = { fontSize: FONT_SIZES_PT[block.emphasis ?? 'normal'], bold: isBold(block.emphasis) };
  if (block.type === 'text')
    return { ...style, text: block.text, alignment: block.isCentered ? 'center' : 'left' };
  return {
    ...style,
    columnGap: 4,
    columns: [block.label, { text: block.value, width: 'auto', alignment: 'right' }],
  };
}

const api = {
  renderPdf(document: PrintDocument): Promise<Blob> {
    const { paper } = document;
    const pageSize =
      paper === 'a4' ? A4_SIZE_PT : { width: convertMmToPoints(paper), height: 'auto' as const };
    const margin = getMarginPoints(paper);
    const renderFooter = (pageNumber: number, pageCount: number): Content => ({
      text: `${pageNumber} / ${pageCount}`,
      alignment: 'center',
      fontSize: FONT_SIZES_PT.small,
      margin: [0, 12],
    });
    return pdfMake
      .createPdf({
        info: { title: document.title, creator: 'Bitiki' },
        pageSize,
        footer: paper === 'a4' ? renderFooter : undefined,
        pageMargins: margin,
        defaultStyle: { font: 'Inter', lineHeight: 1.1 },
        content: document.blocks.map((block) => renderBlock(block, pageSize.width - 2 * margin)),
      })
      .getBlob();
  },
};

export type PdfWorkerApi = typeof api;

expose(api);
