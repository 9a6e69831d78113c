import { proxy } from 'comlink';
import { getDocumentAsync } from 'expo-document-picker';

import type { Documents } from '@/lib/capabilities';
import { buildFileName, WORKBOOK_MIME_TYPE } from '@/lib/documents/file-name';
import { renderHtml } from '@/lib/documents/render-html';
import type { ExcelWorkerApi } from '@/platform/workers/excel-worker';
import type { PdfWorkerApi } from '@/platform/workers/pdf-worker';
import { createWorkerClient } from '@/platform/workers/worker-client';

const OBJECT_URL_LIFETIME_MS = 60_000;
const PRINT_FRAME_ID = 'print-frame';

/** Resolves with false if the browser has no share sheet for `data`, or refuses it because the tap is too long ago. */
async function openShareSheet(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

async function shareOrDownload(file: File): Promise<void> {
  if (await openShareSheet({ files: [file] })) return;
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

function printHtml(html: string): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    srcdoc: html,
    hidden: true,
  });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

export function createDocuments(): Documents {
  const pdfWorker = createWorkerClient<PdfWorkerApi>('pdf-worker');
  const excelWorker = createWorkerClient<ExcelWorkerApi>('excel-worker');
  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        size: file.size,
        readSpreadsheet: () =>
          excelWorker.callWorker(async (api) =>
            api.readSpreadsheet(new Uint8Array(await file.arrayBuffer())),
          ),
      };
    },
    printDocument: async (printDocument) => printHtml(renderHtml(printDocument)),
    async sharePdf(printDocument) {
      const blob = await pdfWorker.callWorker((api) => api.renderPdf(printDocument));
      await shareOrDownload(new File([blob], buildFileName(printDocument.title, 'pdf'), { type: blob.type }));
    },
    async shareWorkbook(report, reportProgress) {
      const bytes = await excelWorker.callWorker((api) => api.renderWorkbook(report, proxy(reportProgress)));
      await shareOrDownload(
        new File([bytes], buildFileName(report.fileTitle, 'xlsx'), { type: WORKBOOK_MIME_TYPE }),
      );
    },
    async shareText(text) {
      if (await openShareSheet({ text })) return 'shared';
      await navigator.clipboard.writeText(text);
      return 'copied';
    },
    async preloadWriters() {
      await Promise.all([pdfWorker, excelWorker].map((worker) => worker.callWorker(async () => {})));
    },
  };
}
