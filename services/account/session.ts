import { tokenPairSchema, type TokenPair } from '@/domain/account/protocol';
import { ApiError, hasApiErrorCode } from '@/domain/api-error';
import { callApi, type ApiRequest } from '@/lib/http/api-client';
import type { DeviceContext } from '@/services/context';

function getSecretName(userId: string): string {
  return `session.${userId}`;
}

export function saveTokens(device: DeviceContext, userId: string, tokens: TokenPair): Promise<void> {
  return device.secrets.setSecret(getSecretName(userId), JSON.stringify(tokenPairSchema.parse(tokens)));
}

export function deleteTokens(device: DeviceContext, userId: string): Promise<void> {
  return device.secrets.deleteSecret(getSecretName(userId));
}

export async function hasSession(device: DeviceContext, userId: string): Promise<boolean> {
  return (await device.secrets.getSecret(getSecretName(userId))) !== null;
}

async function readTokens(device: DeviceContext, userId: string): Promise<TokenPair> {
  const secret = await device.secrets.getSecret(getSecretName(userId));
  if (secret === null) throw new ApiError('unauthenticated', `No session is stored for user ${userId}`);
  return tokenPairSchema.parse(JSON.parse(secret));
}

function refreshTokens(device: DeviceContext, userId: string, rejectedTokens: TokenPair): Promise<TokenPair> {
  return device.locks.runExclusively(getSecretName(userId), async () => {
    const storedTokens = await readTokens(device, userId);
    const wasRefreshedMeanwhile = storedTokens.sessionToken !== rejectedTokens.sessionToken;
    if (wasRefreshedMeanwhile) return storedTokens;

    try {
      const tokens = await callApi(device, {
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: storedTokens.refreshToken },
        responseSchema: tokenPairSchema,
      });
      await saveTokens(device, userId, tokens);
      return tokens;
    } catch (error) {
      if (hasApiErrorCode(error, 'unauthenticated')) await deleteTokens(device, userId);
      throw error;
    }
  });
}

/** Calls the API with the session of `userId`. A 401 triggers one refresh and one retry. */
export async function callApiAsUser<Response>(
  device: DeviceContext,
  userId: string,
  request: ApiRequest<Response>,
): Promise<Response> {
  const tokens = await readTokens(device, userId);
  try {
    return await callApi(device, { ...request, bearerToken: tokens.sessionToken });
  } catch (error) {
    if (!hasApiErrorCode(error, 'unauthenticated')) throw error;
    const { sessionToken } = await refreshTokens(device, userId, tokens);
    return callApi(device, { ...request, bearerToken: sessionToken });
  }
}
