import type { DocumentBlock } from '@/lib/documents/print-document';

/** No column is aligned with spaces, because messaging apps use proportional fonts. */
function renderBlock(block: DocumentBlock): string {
  if (block.type === 'rule') return '';
  return block.type === 'row' ? `${block.label} : ${block.value}` : block.text;
}

/** No-break spaces, `×` and `−` become ASCII, which basic phones can show. */
export function renderText(blocks: DocumentBlock[]): string {
  return blocks
    .map(renderBlock)
    .join('\n')
    .replace(/\u00a0/g, ' ')
    .replace(/×/g, 'x')
    .replace(/−/g, '-');
}
