import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import { test } from 'vitest';

const output = execSync('npx expo config --type introspect --json', {
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const config = JSON.parse(output.slice(output.indexOf('{')));
const { android, ios } = config._internal.modResults;

test('the app has its own identifiers and icons', () => {
  expect([config.android.package, config.ios.bundleIdentifier]).toEqual([
    'app.bitiki.shop',
    'app.bitiki.shop',
  ]);
  expect([config.icon, config.android.adaptiveIcon.foregroundImage].map((path) => existsSync(path))).toEqual([
    true,
    true,
  ]);
});

test('SQLCipher is on for both platforms', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'expo.sqlite.useSQLCipher',
    value: 'true',
  });
  expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
});

test('Android backups are off', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("the app's Android manifest asks only for permissions that it uses", () => {
  const names = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));

  expect(names.sort()).toEqual(['CAMERA', 'INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
});

test.each(['fr', 'en'])('each iOS permission has a text in %s', (language) => {
  // The development client adds the local network, and removes it from a release build.
  const keys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(Object.keys(JSON.parse(readFileSync(config.locales[language], 'utf8')).ios).sort()).toEqual(
    keys.sort(),
  );
});
