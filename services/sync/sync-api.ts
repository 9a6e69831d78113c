import type { RequestBody } from '@/domain/account/protocol';
import { hasApiErrorCode } from '@/domain/api-error';
import { synchronizeClock } from '@/domain/sync/device-clock';
import { PROTOCOL_VERSION } from '@/domain/sync/protocol';
import type { Timestamp } from '@/domain/time';
import type { ApiRequest } from '@/lib/http/api-client';
import { generateKeyHex } from '@/lib/random';
import { callSessionRoute } from '@/services/account/api';
import { callApiAsUser } from '@/services/account/session';
import { runInTransaction, type StoreContext } from '@/services/context';
import { getDeviceState, updateDeviceState } from '@/services/sync/device-state';

function getOrCreateInstallationKey(context: StoreContext): Promise<string> {
  return context.database.runTransaction(async (database) => {
    const installationKey = (await getDeviceState(database)).installationKey ?? generateKeyHex(context);
    await updateDeviceState(database, { installationKey });
    return installationKey;
  });
}

/** Binds the session of `userId` to this installation and returns the device id. */
export async function registerDevice(
  context: StoreContext,
  userId: string,
  fields: Pick<RequestBody<'/devices'>, 'pushToken' | 'state'> = {},
): Promise<string> {
  const installationKey = await getOrCreateInstallationKey(context);
  const body = { storeId: context.storeId, installationKey, name: context.deviceName, ...fields };
  const registration = await callSessionRoute({ ...context, userId }, '/devices', body);
  await updateDeviceState(context.database, registration);
  return registration.deviceId;
}

/**
 * Calls a sync route with the session of `userId`, then runs `applyResponse` in a transaction that also
 * corrects the device's clock.
 */
export async function callSyncRoute<Response extends { serverTime: Timestamp }, Result>(
  context: StoreContext,
  userId: string,
  request: ApiRequest<Response>,
  applyResponse: (context: StoreContext, response: Response) => Promise<Result>,
): Promise<Result> {
  async function callAsDevice(deviceId: string): Promise<Result> {
    const query = { storeId: context.storeId, deviceId, protocol: PROTOCOL_VERSION, ...request.query };
    const sentAtMs = context.clock.getTimeMs();
    const response = await callApiAsUser(context, userId, { ...request, query });
    const exchange = {
      sentAtMs,
      serverTimeMs: Date.parse(response.serverTime),
      receivedAtMs: context.clock.getTimeMs(),
    };
    return runInTransaction(context, async (transaction) => {
      const state = await getDeviceState(transaction.database);
      await updateDeviceState(transaction.database, synchronizeClock(state, exchange));
      return applyResponse(transaction, response);
    });
  }

  const { deviceId } = await getDeviceState(context.database);
  try {
    return await callAsDevice(deviceId ?? (await registerDevice(context, userId)));
  } catch (error) {
    if (!hasApiErrorCode(error, 'device_not_registered')) throw error;
    return callAsDevice(await registerDevice(context, userId));
  }
}
