import { randomBytes } from 'node:crypto';

import { createNodeDatabaseFiles } from '@/dev/node/database-files';
import type { ServiceCapabilities } from '@/lib/capabilities';
import { createProcessLocks } from '@/lib/serial-queue';
import { createFetchTransport, gzipBody } from '@/platform/fetch-transport';
import { systemClock, systemTimers } from '@/platform/system-time';

/** A device under Node: encrypted SQLite in `directory`, secrets in memory, always online and in the foreground. */
export function createNodeCapabilities(directory: string, serverUrl: string): ServiceCapabilities {
  const secrets = new Map<string, string>();
  const addListener = () => () => {};
  return {
    clock: systemClock,
    timers: systemTimers,
    getRandomBytes: randomBytes,
    http: createFetchTransport(gzipBody),
    connectivity: { getIsOnline: async () => true, addListener },
    lifecycle: { addListener },
    secrets: {
      getSecret: async (name) => secrets.get(name) ?? null,
      setSecret: async (name, value) => void secrets.set(name, value),
      deleteSecret: async (name) => void secrets.delete(name),
    },
    locks: createProcessLocks(),
    databaseFiles: createNodeDatabaseFiles(directory),
    defaultServerUrl: serverUrl,
    deviceName: 'Node',
    scryptCost: 2 ** 10,
  };
}
