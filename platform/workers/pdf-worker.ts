import regularFont from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import boldFont from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import { expose } from 'comlink';
import pdfMake from 'pdfmake/build/pdfmake';
import type { Content } from 'pdfmake/interfaces';

import {
  convertMmToPoints,
  FONT_SIZES_PT,
  isBold,
  ROLL_MARGIN_MM,
  type DocumentBlock,
  type PrintDocument,
} from '@/lib/documents/print-document';

// The standard PDF fonts lack ₦, ɛ and other letters of the region.
pdfMake.addVirtualFileSystem({ 'regular.ttf': regularFont, 'bold.ttf': boldFont });
pdfMake.setFonts({ Inter: { normal: 'regular.ttf', bold: 'bold.ttf' } });

function renderBlock(block: DocumentBlock, textWidth: number): Content {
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
    const width = convertMmToPoints(document.rollWidthMm);
    const margin = convertMmToPoints(ROLL_MARGIN_MM);
    return pdfMake
      .createPdf({
        info: { title: document.title, creator: 'Bitiki' },
        pageSize: { width, height: 'auto' },
        pageMargins: margin,
        defaultStyle: { font: 'Inter', lineHeight: 1.1 },
        content: document.blocks.map((block) => renderBlock(block, width - 2 * margin)),
      })
      .getBlob();
  },
};

export type PdfWorkerApi = typeof api;

expose(api);
