import { createHash, randomBytes, randomInt } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** A fast hash is enough, because every secret passed here is random and too long to enumerate. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** A code such as `K7QM-2XWD-9HRT`, without characters that look alike. The hash is of its letters and digits only. */
export function generateTypedCode(groupCount: number): { code: string; codeHash: string } {
  const groups = Array.from({ length: groupCount }, () => generateCode('23456789ABCDEFGHJKMNPQRSTVWXYZ', 4));
  return { code: groups.join('-'), codeHash: hashSecret(groups.join('')) };
}
