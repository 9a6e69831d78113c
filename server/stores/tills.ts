import { eq } from 'drizzle-orm';
import { v5 as deriveUuid } from 'uuid';

import type { RequestBody, ResponseBody } from '@/domain/account/protocol';
import type { Till } from '@/domain/records/till';
import { requireRecord } from '@/domain/sync/change-definition';
import { pickChangedFields } from '@/domain/sync/field-merge';
import { createBaseRecord } from '@/domain/sync/record';
import { getBusinessDay } from '@/domain/time';
import { generateCode } from '@/server/auth/secrets';
import type { Session } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import { sessionDevices, tills } from '@/server/database/schema/stores';
import { assertActive, getStoreAccess } from '@/server/stores/memberships';
import { writeToStore, type StoreWriter } from '@/server/sync/store-writer';

const DEVICE_ID_NAMESPACE = '7d1f0c52-6b0e-4a3d-9a57-2f6f3b1c8e44';
/** Consonants only, so that a prefix neither spells a word nor looks like a digit. */
const PREFIX_ALPHABET = 'BCDFGHJKLMNPRSTVWXZ';
const MIN_PREFIX_LENGTH = 3;

/** A collision is retried one letter longer. */
async function generateReceiptPrefix(writer: StoreWriter): Promise<string> {
  const rows = await writer.transaction
    .select({ prefix: tills.receiptPrefix })
    .from(tills)
    .where(eq(tills.storeId, writer.storeId));
  const usedPrefixes = new Set(rows.map((row) => row.prefix));
  let prefix = generateCode(PREFIX_ALPHABET, MIN_PREFIX_LENGTH);
  while (usedPrefixes.has(prefix)) prefix = generateCode(PREFIX_ALPHABET, prefix.length + 1);
  return prefix;
}

/** Creates or updates the session's till. A device calls this at sign-in, once a day and at sign-out. */
export function registerDevice(
  context: ServerContext,
  session: Session,
  request: RequestBody<'/devices'>,
): Promise<ResponseBody<'/devices'>> {
  const { storeId, name, pushToken, state } = request;
  // Other members see device ids. Deriving the id from a secret keeps them from registering under it.
  const deviceId = deriveUuid(request.installationKey, DEVICE_ID_NAMESPACE);
  const tillKey = { type: 'till', id: deviceId } as const;

  return writeToStore(context, storeId, async (writer) => {
    assertActive(await getStoreAccess(writer.transaction, session, storeId));
    await writer.preloadRecords([tillKey, { type: 'store', id: storeId }]);
    const now = writer.issueTimestamp();
    const today = getBusinessDay(now, requireRecord(writer, { type: 'store', id: storeId }).timeZone);
    const previous = writer.findRecord(tillKey);
    const till: Till = {
      ...(previous ?? {
        ...createBaseRecord(deviceId, storeId, session.userId, now),
        receiptPrefix: await generateReceiptPrefix(writer),
        lastSyncedDay: today,
        fieldStamps: {},
      }),
      ...(state && { lastSyncedDay: today }),
      name,
      userId: session.userId,
      retired: state === 'retired',
    };
    if (!previous || Object.keys(pickChangedFields(previous, till)).length > 0)
      writer.saveRecord('till', till);

    await writer.transaction
      .insert(sessionDevices)
      .values({ storeId, sessionId: session.id, deviceId, pushToken })
      .onConflictDoUpdate({
        target: [sessionDevices.storeId, sessionDevices.sessionId],
        set: { deviceId, pushToken },
      });
    return { deviceId, receiptPrefix: till.receiptPrefix };
  });
}
