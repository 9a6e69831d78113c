import { FieldError } from '@/lib/field-error';
import { createSecretHash, matchesSecretHash, type SecretHash } from '@/lib/secret-hash';
import type { DeviceContext } from '@/services/context';

export const PIN_DIGIT_COUNT = 6;
export const PIN_PATTERN = new RegExp(`^\\d{${PIN_DIGIT_COUNT}}$`);

const MAX_PIN_FAILURE_COUNT = 5;
const FREE_PASSWORD_FAILURE_COUNT = 3;
const FIRST_DELAY_MS = 5000;
const MAX_DELAY_MS = 15 * 60_000;

type UnlockSecrets = {
  password: SecretHash;
  pin: SecretHash | null;
  passwordFailureCount: number;
  pinFailureCount: number;
  lastFailureMs: number;
};

function getSecretName(userId: string): string {
  return `unlock.${userId}`;
}

async function readSecrets(device: DeviceContext, userId: string): Promise<UnlockSecrets | null> {
  const json = await device.secrets.getSecret(getSecretName(userId));
  return json === null ? null : (JSON.parse(json) as UnlockSecrets);
}

function writeSecrets(device: DeviceContext, userId: string, secrets: UnlockSecrets): Promise<void> {
  return device.secrets.setSecret(getSecretName(userId), JSON.stringify(secrets));
}

function getDelayMs(failureCount: number): number {
  if (failureCount < FREE_PASSWORD_FAILURE_COUNT) return 0;
  return Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - FREE_PASSWORD_FAILURE_COUNT));
}

export function deleteUnlockSecrets(device: DeviceContext, userId: string): Promise<void> {
  return device.secrets.deleteSecret(getSecretName(userId));
}

/** Also clears the counts of failures. */
export async function saveUnlockPassword(
  device: DeviceContext,
  userId: string,
  password: SecretHash,
): Promise<void> {
  const pin = (await readSecrets(device, userId))?.pin ?? null;
  await writeSecrets(device, userId, {
    password,
    pin,
    passwordFailureCount: 0,
    pinFailureCount: 0,
    lastFailureMs: 0,
  });
}

/** Null removes the PIN. */
export async function savePin(device: DeviceContext, userId: string, pin: string | null): Promise<void> {
  const secrets = await readSecrets(device, userId);
  if (!secrets) throw new Error(`User ${userId} is not signed in on this device`);
  await writeSecrets(device, userId, {
    ...secrets,
    pin: pin === null ? null : await createSecretHash(device, pin),
    pinFailureCount: 0,
  });
}

/** Checks the password offline. Throws `FieldError` if it is wrong, or tried too soon after wrong ones. */
export async function checkPassword(device: DeviceContext, userId: string, password: string): Promise<void> {
  const secrets = await readSecrets(device, userId);
  if (!secrets) throw new FieldError('password', 'wrong_password');
  const nowMs = device.clock.getTimeMs();
  // If the clock went backwards, the delay starts again rather than lasting until the clock catches up.
  const lastFailureMs = Math.min(secrets.lastFailureMs, nowMs);
  const remainingMs = lastFailureMs + getDelayMs(secrets.passwordFailureCount) - nowMs;
  if (remainingMs > 0) {
    await writeSecrets(device, userId, { ...secrets, lastFailureMs });
    throw new FieldError('password', 'retry_later', String(Math.ceil(remainingMs / 1000)));
  }
  // The failure is recorded before the check, so that killing the app gives no free attempt.
  await writeSecrets(device, userId, {
    ...secrets,
    passwordFailureCount: secrets.passwordFailureCount + 1,
    lastFailureMs: nowMs,
  });
  if (!(await matchesSecretHash(password, secrets.password)))
    throw new FieldError('password', 'wrong_password');
  await saveUnlockPassword(device, userId, secrets.password);
}

/** Throws `FieldError`. After five wrong PINs only the password is accepted. */
export async function checkPin(device: DeviceContext, userId: string, pin: string): Promise<void> {
  const secrets = await readSecrets(device, userId);
  if (!secrets?.pin || secrets.pinFailureCount >= MAX_PIN_FAILURE_COUNT)
    throw new FieldError('pin', 'pin_blocked');
  const pinFailureCount = secrets.pinFailureCount + 1;
  await writeSecrets(device, userId, { ...secrets, pinFailureCount });
  if (!(await matchesSecretHash(pin, secrets.pin))) {
    throw new FieldError('pin', pinFailureCount >= MAX_PIN_FAILURE_COUNT ? 'pin_blocked' : 'wrong_pin');
  }
  await writeSecrets(device, userId, { ...secrets, pinFailureCount: 0 });
}
