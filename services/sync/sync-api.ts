import type { RequestBody } from '@/domain/account/protocol';
import { ApiError, hasApiErrorCode } from '@/domain/api-error';
import { synchronizeClock } from '@/domain/sync/device-clock';
import { PROTOCOL_VERSION } from '@/domain/sync/protocol';
import type { Timestamp } from '@/domain/time';
import type { ApiRequest } from '@/lib/http/api-client';
import { generateKeyHex } from '@/lib/random';
import { callSessionRoute } from '@/services/account/api';
import { callApiAsUser } from '@/services/account/session';
import { runInTransaction, type StoreContext } from '@/services/context';
import { getDeviceState, updateDeviceState } from '@/services/sync/device-state';
import { startRecovery } from '@/services/sync/restore-recovery';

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

type SyncResponse = { serverTime: Timestamp; checkpoint: string };

/** A response that has arrived, and is not stored yet. */
export type SyncReply<Response> = {
  response: Response;
  /** Runs `applyResponse` in a transaction that also stores the checkpoint and corrects the device's clock. */
  commit: <Result>(
    applyResponse: (context: StoreContext, response: Response) => Promise<Result>,
  ) => Promise<Result>;
};

/** Calls a sync route with the session of `userId`. `pullCheckpoint` is that of a page that is not stored yet. */
export async function callSyncRoute<Response extends SyncResponse>(
  context: StoreContext,
  userId: string,
  request: ApiRequest<Response>,
  pullCheckpoint?: string,
): Promise<SyncReply<Response>> {
  const sentState = await getDeviceState(context.database);
  const checkpointName = request.method === 'POST' ? 'pushCheckpoint' : 'pullCheckpoint';

  async function callAsDevice(deviceId: string): Promise<SyncReply<Response>> {
    const query = {
      storeId: context.storeId,
      deviceId,
      protocol: PROTOCOL_VERSION,
      seen: `${sentState.pushCheckpoint}.${pullCheckpoint ?? sentState.pullCheckpoint}`,
      ...request.query,
    };
    const sentAtMs = context.clock.getTimeMs();
    const response = await callApiAsUser(context, userId, { ...request, query });
    const exchange = {
      sentAtMs,
      serverTimeMs: Date.parse(response.serverTime),
      receivedAtMs: context.clock.getTimeMs(),
    };
    return {
      response,
      commit: (applyResponse) =>
        runInTransaction(context, async (transaction) => {
          const state = await getDeviceState(transaction.database);
          if (state.recoveryCount !== sentState.recoveryCount)
            throw new ApiError('server_restored', 'The reply may predate the restore');
          await updateDeviceState(transaction.database, {
            ...synchronizeClock(state, exchange),
            [checkpointName]: response.checkpoint,
          });
          return applyResponse(transaction, response);
        }),
    };
  }

  async function callAsRegisteredDevice(): Promise<SyncReply<Response>> {
    try {
      return await callAsDevice(sentState.deviceId ?? (await registerDevice(context, userId)));
    } catch (error) {
      if (!hasApiErrorCode(error, 'device_not_registered')) throw error;
      return callAsDevice(await registerDevice(context, userId));
    }
  }

  try {
    return await callAsRegisteredDevice();
  } catch (error) {
    if (hasApiErrorCode(error, 'server_restored')) await startRecovery(context, sentState.recoveryCount);
    throw error;
  }
}
