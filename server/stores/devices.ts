import { and, eq } from 'drizzle-orm';
import { v5 as deriveUuid } from 'uuid';

import type { DeviceRegistration, RegisterDeviceRequest } from '@/domain/account/protocol';
import { formatTimestamp } from '@/domain/time';
import { generateCode } from '@/server/auth/secrets';
import type { Session } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import { devices, sessionDevices } from '@/server/database/schema/stores';
import { assertActive, getStoreAccess } from '@/server/stores/memberships';

const DEVICE_ID_NAMESPACE = '7d1f0c52-6b0e-4a3d-9a57-2f6f3b1c8e44';
/** Consonants only, so that a prefix neither spells a word nor looks like a digit. */
const PREFIX_ALPHABET = 'BCDFGHJKLMNPRSTVWXZ';
const MIN_PREFIX_LENGTH = 3;
const MAX_PREFIX_LENGTH = 8;

/** Returns the device's prefix, and inserts the device first if it is new. A collision retries one letter longer. */
async function assignReceiptPrefix(
  context: ServerContext,
  request: RegisterDeviceRequest,
  id: string,
): Promise<string> {
  const { storeId, name } = request;
  const createdAt = formatTimestamp(context.clock.getTimeMs());
  for (let length = MIN_PREFIX_LENGTH; length <= MAX_PREFIX_LENGTH; length += 1) {
    const receiptPrefix = generateCode(PREFIX_ALPHABET, length);
    await context.database
      .insert(devices)
      .values({ storeId, id, receiptPrefix, name, createdAt })
      .onConflictDoNothing();
    const [device] = await context.database
      .select()
      .from(devices)
      .where(and(eq(devices.storeId, storeId), eq(devices.id, id)));
    if (device) return device.receiptPrefix;
  }
  throw new Error(`No unused receipt prefix was found for store ${storeId}`);
}

export async function registerDevice(
  context: ServerContext,
  session: Session,
  request: RegisterDeviceRequest,
): Promise<DeviceRegistration> {
  assertActive(await getStoreAccess(context.database, session, request.storeId));
  // Other members see device ids. Deriving the id from a secret keeps them from registering under it.
  const deviceId = deriveUuid(request.installationKey, DEVICE_ID_NAMESPACE);
  const receiptPrefix = await assignReceiptPrefix(context, request, deviceId);
  await context.database
    .insert(sessionDevices)
    .values({ storeId: request.storeId, sessionId: session.id, deviceId, pushToken: request.pushToken })
    .onConflictDoUpdate({
      target: [sessionDevices.storeId, sessionDevices.sessionId],
      set: { deviceId, pushToken: request.pushToken },
    });
  return { deviceId, receiptPrefix };
}
