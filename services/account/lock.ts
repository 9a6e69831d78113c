import type { User } from '@/domain/account/protocol';
import type { Biometrics, BiometricPrompt, Unsubscribe } from '@/lib/capabilities';
import { appActivity } from '@/lib/database/schema/device';
import { checkPassword, checkPin, savePin } from '@/services/account/unlock-secrets';
import type { DeviceContext } from '@/services/context';
import {
  getDeviceSettings,
  updateAccount,
  updateDeviceSettings,
  type UnlockMethod,
} from '@/services/device-settings';

const LOCK_AFTER_MS = 5 * 60_000;
/** How often the time of the last activity is stored, for an app that is killed without a background event. */
const HEARTBEAT_INTERVAL_MS = 20_000;

export function isLockDue(lastActiveMs: number, nowMs: number): boolean {
  return nowMs < lastActiveMs || nowMs - lastActiveMs >= LOCK_AFTER_MS;
}

export function lockApp(device: DeviceContext): Promise<void> {
  return updateDeviceSettings(device, { unlockMethod: null });
}

/** Runs at start-up, before any screen shows. */
export async function lockIfDue(device: DeviceContext): Promise<void> {
  const [activity] = await device.settingsDatabase.orm.select().from(appActivity);
  if (isLockDue(activity?.lastActiveMs ?? 0, device.clock.getTimeMs())) await lockApp(device);
}

/** Locks the app when it returns after five minutes. `onLock` runs at once, before the lock is stored. */
export function startLockMonitor(device: DeviceContext, onLock: () => void): Unsubscribe {
  let lastActiveMs = device.clock.getTimeMs();
  let cancelHeartbeat = (): void => {};

  function recordActivity(): void {
    const nowMs = device.clock.getTimeMs();
    // This also catches a computer that slept with the app in front.
    if (isLockDue(lastActiveMs, nowMs)) {
      onLock();
      void Promise.allSettled([lockApp(device)]);
    }
    lastActiveMs = nowMs;
    void Promise.allSettled([device.settingsDatabase.orm.update(appActivity).set({ lastActiveMs })]);
  }

  function runHeartbeat(): void {
    recordActivity();
    cancelHeartbeat = device.timers.startTimer(runHeartbeat, HEARTBEAT_INTERVAL_MS);
  }

  runHeartbeat();
  const removeListener = device.lifecycle.addListener((state) => {
    cancelHeartbeat();
    if (state === 'foreground') runHeartbeat();
    else recordActivity();
  });
  return () => {
    cancelHeartbeat();
    removeListener();
  };
}

function activateUser(
  device: DeviceContext,
  activeUserId: string,
  unlockMethod: UnlockMethod,
): Promise<void> {
  return updateDeviceSettings(device, { activeUserId, unlockMethod });
}

export async function unlockWithPassword(
  device: DeviceContext,
  userId: string,
  password: string,
): Promise<void> {
  await checkPassword(device, userId, password);
  await activateUser(device, userId, 'password');
}

export async function unlockWithPin(device: DeviceContext, userId: string, pin: string): Promise<void> {
  await checkPin(device, userId, pin);
  await activateUser(device, userId, 'pin');
}

/** Resolves with whether the prompt succeeded. */
export async function unlockWithBiometrics(
  device: DeviceContext,
  biometrics: Biometrics,
  prompt: BiometricPrompt,
): Promise<boolean> {
  const { biometricEnrollment } = await getDeviceSettings(device);
  if (!biometricEnrollment || !(await biometrics.authenticate(biometricEnrollment.credential, prompt)))
    return false;
  await activateUser(device, biometricEnrollment.userId, 'biometrics');
  return true;
}

/** Does nothing unless the prompt succeeds. */
export async function enableBiometrics(
  device: DeviceContext,
  user: User,
  biometrics: Biometrics,
  prompt: BiometricPrompt,
): Promise<void> {
  const credential = await biometrics.enroll(user.contact, prompt);
  if (credential !== null)
    await updateDeviceSettings(device, { biometricEnrollment: { userId: user.id, credential } });
}

export async function setPin(device: DeviceContext, userId: string, pin: string | null): Promise<void> {
  await savePin(device, userId, pin);
  await updateAccount(device, userId, { hasPin: pin !== null });
}
