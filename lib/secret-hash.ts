import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { ServiceCapabilities } from '@/lib/capabilities';
import { generateKeyHex } from '@/lib/random';

export type SecretHash = { salt: string; cost: number; hash: string };

async function deriveHash(secret: string, salt: string, cost: number): Promise<string> {
  return bytesToHex(await scryptAsync(secret, salt, { N: cost, r: 8, p: 1, dkLen: 32 }));
}

export async function createSecretHash(
  capabilities: ServiceCapabilities,
  secret: string,
): Promise<SecretHash> {
  const salt = generateKeyHex(capabilities);
  return {
    salt,
    cost: capabilities.scryptCost,
    hash: await deriveHash(secret, salt, capabilities.scryptCost),
  };
}

export async function matchesSecretHash(secret: string, { salt, cost, hash }: SecretHash): Promise<boolean> {
  return (await deriveHash(secret, salt, cost)) === hash;
}
