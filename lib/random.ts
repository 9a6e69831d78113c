import { bytesToHex } from '@noble/hashes/utils.js';
import { v7 as createUuidV7 } from 'uuid';

import type { ServiceCapabilities } from '@/lib/capabilities';

type RandomSource = Pick<ServiceCapabilities, 'clock' | 'getRandomBytes'>;

export function generateId(source: RandomSource): string {
  return createUuidV7({ msecs: source.clock.getTimeMs(), random: source.getRandomBytes(16) });
}

export function generateKeyHex(source: RandomSource): string {
  return bytesToHex(source.getRandomBytes(32));
}
