import { expect, test } from 'vitest';

import { isLockDue, lockApp, setPin, unlockWithPassword, unlockWithPin } from '@/services/account/lock';

import { createOwnerDevice } from '../support/test-device';
import { advanceTime, MINUTE_MS, PASSWORD } from '../support/test-server';

const PIN = '482916';

/** An offline, locked device. Each function resolves with `unlocked` or the reason for the refusal. */
async function createLockedDevice() {
  const device = await createOwnerDevice();
  const { userId } = device.context;
  await setPin(device.deviceContext, userId, PIN);
  await lockApp(device.deviceContext);
  device.setOnline(false);
  const describeOutcome = (attempt) =>
    attempt.then(
      () => 'unlocked',
      (error) => error.reason,
    );
  return {
    device,
    tryPassword: (password) => describeOutcome(unlockWithPassword(device.deviceContext, userId, password)),
    tryPin: (pin) => describeOutcome(unlockWithPin(device.deviceContext, userId, pin)),
  };
}

test.each([
  [4.9, false],
  [5, true],
  [-0.1, true],
])('after %d minutes away, the lock is due: %s', (minuteCount, isDue) => {
  expect(isLockDue(1e12, 1e12 + minuteCount * MINUTE_MS)).toBe(isDue);
});

test('the password unlocks offline', async () => {
  const { device, tryPassword } = await createLockedDevice();

  expect([await tryPassword('wrong'), await tryPassword(PASSWORD)]).toEqual(['wrong_password', 'unlocked']);
  expect((await device.getSettings()).unlockMethod).toBe('password');
});

test('the delay after wrong passwords survives a restart and grows', async () => {
  const { device, tryPassword } = await createLockedDevice();
  for (let attempt = 0; attempt < 3; attempt += 1) await tryPassword('wrong');
  await device.restart();
  expect(await tryPassword(PASSWORD)).toBe('retry_later');

  advanceTime(5000);
  expect(await tryPassword('wrong')).toBe('wrong_password');
  advanceTime(5000);
  expect(await tryPassword(PASSWORD)).toBe('retry_later');
  advanceTime(5000);
  expect(await tryPassword(PASSWORD)).toBe('unlocked');
});

test('after five wrong PINs, the PIN works again only once the password was entered', async () => {
  const { tryPassword, tryPin } = await createLockedDevice();
  for (let attempt = 0; attempt < 5; attempt += 1) await tryPin('000000');

  expect([await tryPin(PIN), await tryPassword(PASSWORD), await tryPin(PIN)]).toEqual([
    'pin_blocked',
    'unlocked',
    'unlocked',
  ]);
});

test('secure storage holds neither the password nor the PIN', async () => {
  const { device } = await createLockedDevice();

  const stored = await device.capabilities.secrets.getSecret(`unlock.${device.context.userId}`);

  expect(stored).not.toContain(PASSWORD);
  expect(stored).not.toContain(`"${PIN}"`);
});
