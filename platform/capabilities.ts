import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { Capabilities } from '@/lib/capabilities';
import { biometrics } from '@/platform/biometrics';
import { createDatabaseFiles } from '@/platform/database-files';
import { connectivity, lifecycle } from '@/platform/device-events';
import { createDocuments } from '@/platform/documents';
import { createNotifications } from '@/platform/notifications';
import { createRuntime } from '@/platform/runtime';
import { secretStorage } from '@/platform/secrets';
import { systemClock, systemTimers } from '@/platform/system-time';

export function createCapabilities(): Capabilities {
  return {
    ...createRuntime(),
    clock: systemClock,
    timers: systemTimers,
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    listLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
    biometrics,
    connectivity,
    lifecycle,
    secrets: secretStorage,
    databaseFiles: createDatabaseFiles(),
    documents: createDocuments(),
    notifications: createNotifications(),
  };
}
