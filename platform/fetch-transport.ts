import type { HttpTransport } from '@/lib/capabilities';

export type CompressBody = (body: string) => string | Promise<ArrayBuffer>;

export const gzipBody: CompressBody = (body) =>
  new Response(new Blob([body]).stream().pipeThrough(new CompressionStream('gzip'))).arrayBuffer();

export function createFetchTransport(compressBody: CompressBody): HttpTransport {
  return {
    async sendRequest({ method, url, headers, body, shouldCompressBody, signal }) {
      const response = await fetch(url, {
        method,
        signal,
        headers: shouldCompressBody ? { ...headers, 'content-encoding': 'gzip' } : headers,
        body: body !== undefined && shouldCompressBody ? await compressBody(body) : body,
      });
      return { status: response.status, body: await response.text() };
    },
  };
}
