import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Documents } from '@/lib/capabilities';
import { buildFileName, WORKBOOK_MIME_TYPE } from '@/lib/documents/file-name';
import { getPageSize, renderHtml } from '@/lib/documents/render-html';

/** Exports are not encrypted, so only the latest is kept. The receiving app may still be reading that one. */
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

export function createDocuments(): Documents {
  return {
    async pickFile() {
      // Any type is offered, because Android gives CSV files half a dozen different ones.
      const asset = (await getDocumentAsync()).assets?.[0];
      if (!asset) return null;
      const cachedCopy = new File(asset.uri);
      return {
        name: asset.name,
        size: cachedCopy.size,
        async readSpreadsheet() {
          const bytes = await cachedCopy.bytes();
          cachedCopy.delete();
          return (await import('@/lib/import/read-spreadsheet')).readSpreadsheet(bytes);
        },
      };
    },
    async printDocument(document) {
      try {
        await printAsync({ html: renderHtml(document), ...getPageSize(document) });
      } catch (error) {
        // iOS rejects when the user closes the print dialog.
        const wasCancelled =
          error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
        if (!wasCancelled) throw error;
      }
    },
    async sharePdf(document) {
      const { uri } = await printToFileAsync({ html: renderHtml(document), ...getPageSize(document) });
      const file = prepareExportFile(buildFileName(document.title, 'pdf'));
      new File(uri).move(file);
      await shareAsync(file.uri, {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
        dialogTitle: document.title,
      });
    },
    async shareWorkbook(report, reportProgress) {
      const { renderWorkbook } = await import('@/lib/reports/render-workbook');
      const bytes = await renderWorkbook(report, reportProgress);
      const file = prepareExportFile(buildFileName(report.fileTitle, 'xlsx'));
      file.write(bytes);
      await shareAsync(file.uri, {
        mimeType: WORKBOOK_MIME_TYPE,
        UTI: 'org.openxmlformats.spreadsheetml.sheet',
        dialogTitle: report.title,
      });
    },
    async shareText(message) {
      await Share.share({ message });
      return 'shared';
    },
    preloadWriters: async () => void (await import('@/lib/reports/render-workbook')),
  };
}
