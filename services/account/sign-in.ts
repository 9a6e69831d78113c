import type { Challenge, Client, SessionResponse } from '@/domain/account/protocol';
import type { Language } from '@/domain/language';
import { generateKeyHex } from '@/lib/random';
import { createSecretHash, type SecretHash } from '@/lib/secret-hash';
import { callPublicRoute } from '@/services/account/api';
import { saveTokens } from '@/services/account/session';
import { saveUnlockPassword } from '@/services/account/unlock-secrets';
import type { DeviceContext } from '@/services/context';
import { getDeviceSettings, updateDeviceSettings, type DeviceSettings } from '@/services/device-settings';

type Credentials = { contact: string; password: string; language: Language };

async function describeClient(device: DeviceContext, language: Language): Promise<Client> {
  const deviceKey = (await getDeviceSettings(device)).deviceKey ?? generateKeyHex(device);
  await updateDeviceSettings(device, { deviceKey });
  return { language, deviceName: device.deviceName, deviceKey };
}

/** Makes the session's user the active one. With several stores and no `storeId`, they choose one next. */
async function adoptSession(
  device: DeviceContext,
  session: SessionResponse,
  passwordHash: SecretHash,
  storeId?: string,
): Promise<void> {
  const { user, memberships } = session;
  await saveTokens(device, user.id, session);
  await saveUnlockPassword(device, user.id, passwordHash);
  const stores = memberships.map((membership) => ({
    storeId: membership.storeId,
    storeName: membership.storeName,
  }));
  const activeStoreId = storeId ?? (stores.length === 1 ? stores[0]?.storeId : null) ?? null;
  await updateDeviceSettings(device, ({ accounts }) => {
    const hasPin = accounts.some((account) => account.user.id === user.id && account.hasPin);
    return {
      accounts: [
        ...accounts.filter((account) => account.user.id !== user.id),
        { user, stores, activeStoreId, hasPin, unsavedRecoveryCode: session.recoveryCode },
      ],
      activeUserId: user.id,
      unlockMethod: 'password',
      lastContact: user.contact,
      pendingChallenge: null,
      signInNotice: null,
    };
  });
}

async function handleAnswer(
  device: DeviceContext,
  answer: Challenge | SessionResponse,
  { contact, password }: Credentials,
): Promise<void> {
  const passwordHash = await createSecretHash(device, password);
  if ('user' in answer) await adoptSession(device, answer, passwordHash);
  else
    await updateDeviceSettings(device, {
      pendingChallenge: { ...answer, contact, passwordHash },
      lastContact: contact,
    });
}

async function getPendingChallenge(
  device: DeviceContext,
): Promise<NonNullable<DeviceSettings['pendingChallenge']>> {
  const { pendingChallenge } = await getDeviceSettings(device);
  if (!pendingChallenge) throw new Error('No challenge is pending');
  return pendingChallenge;
}

export async function requestSignUp(
  device: DeviceContext,
  request: Credentials & { displayName: string },
): Promise<void> {
  const body = { ...request, ...(await describeClient(device, request.language)) };
  await handleAnswer(device, await callPublicRoute(device, '/auth/sign-up', body), request);
}

export async function requestSignIn(device: DeviceContext, request: Credentials): Promise<void> {
  const body = { ...request, ...(await describeClient(device, request.language)) };
  await handleAnswer(device, await callPublicRoute(device, '/auth/login', body), request);
}

export async function requestPasswordReset(
  device: DeviceContext,
  request: Credentials & { recoveryCode: string },
): Promise<void> {
  const body = { ...request, ...(await describeClient(device, request.language)) };
  await handleAnswer(device, await callPublicRoute(device, '/auth/reset', body), request);
}

export async function resendCode(device: DeviceContext): Promise<void> {
  const { challenge } = await getPendingChallenge(device);
  await callPublicRoute(device, '/auth/resend', { challenge });
}

export async function verifyCode(device: DeviceContext, code: string, language: Language): Promise<void> {
  const { challenge, passwordHash } = await getPendingChallenge(device);
  const session = await callPublicRoute(device, '/auth/verify', {
    challenge,
    code,
    ...(await describeClient(device, language)),
  });
  await adoptSession(device, session, passwordHash);
}

export async function acceptInvitation(
  device: DeviceContext,
  request: { code: string; password: string; language: Language },
): Promise<void> {
  const session = await callPublicRoute(device, '/invitations/accept', {
    ...request,
    ...(await describeClient(device, request.language)),
  });
  await adoptSession(
    device,
    session,
    await createSecretHash(device, request.password),
    session.member?.storeId,
  );
}
