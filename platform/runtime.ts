import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Capabilities } from '@/lib/capabilities';
import { createProcessLocks } from '@/lib/serial-queue';
import { createFetchTransport } from '@/platform/fetch-transport';

export type Runtime = Pick<
  Capabilities,
  'http' | 'locks' | 'defaultServerUrl' | 'deviceName' | 'scryptCost' | 'prepareBarcodeDecoder'
>;

export function createRuntime(): Runtime {
  return {
    // React Native compresses a string body itself when `Content-Encoding` is gzip.
    http: createFetchTransport((body) => body),
    locks: createProcessLocks(),
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    deviceName: Constants.deviceName ?? Platform.OS,
    // Hermes interprets JavaScript, many times slower than a browser's compiler runs it.
    scryptCost: 2 ** 10,
    // The decoder is part of the native build.
    prepareBarcodeDecoder: async () => {},
  };
}
