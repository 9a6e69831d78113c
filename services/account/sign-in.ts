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

export function requestSignUp(device: DeviceContext, body: SignUpRequest): Promise<Challenge> {
  return callApi(device, { method: 'POST', path: '/auth/sign-up', body, responseSchema: challengeSchema });
}

export function requestSignIn(device: DeviceContext, body: LoginRequest): Promise<Challenge> {
  return callApi(device, { method: 'POST', path: '/auth/login', body, responseSchema: challengeSchema });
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
    lastContact: session.user.contact,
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
