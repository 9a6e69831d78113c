import { createFetchTransport, gzipBody } from '@/platform/fetch-transport';
import type { Runtime } from '@/platform/runtime';

/** expo-camera would fetch the decoder from a public CDN. This points it at the app's own copy. */
const DECODER_OVERRIDES = { locateFile: (fileName: string) => `/generated/${fileName}` };

export function createRuntime(): Runtime {
  return {
    http: createFetchTransport(gzipBody),
    locks: { runExclusively: async (name, task) => await navigator.locks.request(name, task) },
    defaultServerUrl: window.location.origin,
    deviceName: `Web (${navigator.platform})`,
    scryptCost: 2 ** 15,
    async prepareBarcodeDecoder() {
      const { prepareZXingModule } = await import('barcode-detector');
      await prepareZXingModule({ overrides: DECODER_OVERRIDES, fireImmediately: true });
    },
  };
}
