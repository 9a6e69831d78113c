import { forEachInChunks, type ReportProgress } from '@/lib/chunks';
import type { DocumentBlock, PrintDocument } from '@/lib/documents/print-document';
import { joinDetails, type Formatter } from '@/lib/format';
import { formatCell, formatRow, formatTotals, isNumericColumn, type Report } from '@/lib/reports/report';

export async function convertToPrintDocument(
  report: Report,
  formatter: Formatter,
  reportProgress: ReportProgress,
): Promise<PrintDocument> {
  const blocks: PrintDocument['blocks'] = [
    { type: 'text', text: report.storeName, emphasis: 'title' },
    { type: 'text', text: joinDetails([report.title, report.period]), emphasis: 'strong' },
    { type: 'rule' },
    ...report.highlights.map(({ label, type, value }): DocumentBlock => ({
      type: 'row',
      label,
      value: formatCell(value, type, formatter),
    })),
    { type: 'rule' },
    ...report.notes.map((text): DocumentBlock => ({ type: 'text', text, emphasis: 'small' })),
  ];
  for (const table of report.tables) {
    const rows: string[][] = [];
    await forEachInChunks(
      table.rows,
      (row) => rows.push(formatRow(row, table.columns, formatter)),
      reportProgress,
    );
    const columns = table.columns.map((column) => ({
      label: column.label,
      isNumeric: isNumericColumn(column),
      canWrap: column.type === 'text',
    }));
    blocks.push({
      type: 'table',
      title: table.title,
      columns,
      rows,
      totals: formatTotals(table, report.totalLabel, formatter),
    });
  }
  return { title: report.fileTitle, paper: 'a4', blocks };
}
