import { gzipSync, strToU8 } from 'fflate';

import type { HttpTransport } from '@/lib/capabilities';

export type CompressBody = (body: string) => string | Uint8Array<ArrayBuffer>;

export const gzipBody: CompressBody = (body) => new Uint8Array(gzipSync(strToU8(body), { mtime: 0 }));

export function createFetchTransport(compressBody: CompressBody): HttpTransport {
  return {
    async sendRequest({ method, url, headers, body, shouldCompressBody, signal }) {
      const response = await fetch(url, {
        method,
        signal,
        headers: shouldCompressBody ? { ...headers, 'content-encoding': 'gzip' } : headers,
        body: body !== undefined && shouldCompressBody ? compressBody(body) : body,
      });
      return { status: response.status, body: await response.text() };
    },
  };
}
