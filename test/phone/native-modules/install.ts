import { rmSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { rootDirectory } from './expo-file-system';

jest.mock('expo-sqlite', () => jest.requireActual('./expo-sqlite'));
jest.mock('expo-file-system', () => jest.requireActual('./expo-file-system'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'fr' }],
  useCalendars: () => [{ timeZone: 'Africa/Abidjan' }],
  getLocales: () => [{ languageCode: 'fr' }],
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: jest.requireActual('@/app.json').expo,
    executionEnvironment: 'bare',
    deviceName: 'Tecno Pop',
  },
}));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.fn(() => [{ granted: true }, jest.fn(), jest.fn()]),
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: jest.fn(async ({ html }) => {
    const { File, Paths } = jest.requireActual('./expo-file-system');
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri };
  }),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (name) => items.get(name) ?? null,
    deleteItemAsync: async (name) => void items.delete(name),
    async setItemAsync(name, value) {
      if (!/^[\w.-]+$/.test(name) || value.length > 2048)
        throw new Error(`Invalid secure-store item "${name}"`);
      items.set(name, value);
    },
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 640 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 640 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 180, height: 100 }),
}));

// React Native compresses a string body when `Content-Encoding` is gzip.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options) =>
  nodeFetch(
    url,
    options?.headers['content-encoding'] === 'gzip' ? { ...options, body: gzipSync(options.body) } : options,
  );

afterAll(() => rmSync(rootDirectory, { recursive: true }));

// Beside Node's Buffer, which a phone lacks, this library takes Expo's UTF-8-only TextDecoder for a native one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});
