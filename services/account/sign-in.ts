import {
  challengeSchema,
  membershipSchema,
  sessionResponseSchema,
  successSchema,
  type Challenge,
  type CreateStoreRequest,
  type LoginRequest,
  type SessionResponse,
  type SignUpRequest,
  type VerifyRequest,
} from '@/domain/account/protocol';
import { callApi } from '@/lib/http/api-client';
import { callApiAsUser, saveTokens } from '@/services/account/session';
import type { DeviceContext } from '@/services/context';
import { getDeviceSettings, updateDeviceSettings } from '@/services/device-settings';

async function requestCode(device: DeviceContext, path: string, body: LoginRequest): Promise<Challenge> {
  const { contact } = body;
  const challenge = await callApi(device, { method: 'POST', path, body, responseSchema: challengeSchema });
  await updateDeviceSettings(device, { pendingChallenge: { ...challenge, contact }, lastContact: contact });
  return challenge;
}

export function requestSignUp(device: DeviceContext, body: SignUpRequest): Promise<Challenge> {
  return requestCode(device, '/auth/sign-up', body);
}

export function requestSignIn(device: DeviceContext, body: LoginRequest): Promise<Challenge> {
  return requestCode(device, '/auth/login', body);
}

export async function resendCode(device: DeviceContext, body: Challenge): Promise<void> {
  await callApi(device, { method: 'POST', path: '/auth/resend', body, responseSchema: successSchema });
}

/** Stores the new session and makes its user the active one, in the store last used if they belong to it. */
export async function verifyCode(device: DeviceContext, body: VerifyRequest): Promise<SessionResponse> {
  const session = await callApi(device, {
    method: 'POST',
    path: '/auth/verify',
    body,
    responseSchema: sessionResponseSchema,
  });
  await saveTokens(device, session.user.id, session);
  const { activeStoreId } = await getDeviceSettings(device);
  const membership = session.memberships.find(({ storeId }) => storeId === activeStoreId) ?? session.member;
  await updateDeviceSettings(device, {
    activeUser: session.user,
    activeStoreId: membership?.storeId ?? null,
    pendingChallenge: null,
    signInNotice: null,
  });
  return session;
}

export async function createStore(
  device: DeviceContext,
  userId: string,
  body: CreateStoreRequest,
): Promise<void> {
  await callApiAsUser(device, userId, {
    method: 'POST',
    path: '/stores',
    body,
    responseSchema: membershipSchema,
  });
  await updateDeviceSettings(device, { activeStoreId: body.id });
}
