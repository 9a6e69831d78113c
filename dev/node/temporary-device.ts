import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeCapabilities } from '@/dev/node/capabilities';
import type { ServiceCapabilities } from '@/lib/capabilities';
import type { DeviceContext } from '@/services/context';
import { closeDevice, openDevice } from '@/services/device';

export type TemporaryDevice = DeviceContext & { directory: string; dispose: () => Promise<void> };

export async function openTemporaryDevice(
  serverUrl: string,
  overrides: Partial<ServiceCapabilities> = {},
): Promise<TemporaryDevice> {
  const directory = await mkdtemp(join(tmpdir(), 'bitiki-device-'));
  const device = await openDevice({ ...createNodeCapabilities(directory, serverUrl), ...overrides });
  return {
    ...device,
    directory,
    async dispose() {
      await closeDevice(device);
      await rm(directory, { recursive: true });
    },
  };
}
