import { advanceClock, getCorrectedTimeMs, setClock } from '@/domain/sync/device-clock';
import { formatTimestamp, getBusinessDay, type BusinessDay, type Timestamp } from '@/domain/time';
import type { StoreContext } from '@/services/context';
import { getStore } from '@/services/store/workspace';
import { getDeviceState, updateDeviceState } from '@/services/sync/device-state';

/** The device's time, corrected by what it has learned from the server. */
export async function getCurrentTime(context: StoreContext): Promise<Timestamp> {
  const state = await getDeviceState(context.database);
  return formatTimestamp(getCorrectedTimeMs(state, context.clock.getTimeMs()));
}

export async function getToday(context: StoreContext): Promise<BusinessDay> {
  const store = await getStore(context);
  return getBusinessDay(await getCurrentTime(context), store.timeZone);
}

/** A timestamp that is later than every change made so far on this device, and earlier than the next. */
export function issueTimestamp(context: StoreContext): Promise<Timestamp> {
  return context.database.runTransaction(async (database) => {
    const clock = advanceClock(await getDeviceState(database), context.clock.getTimeMs());
    await updateDeviceState(database, clock);
    return formatTimestamp(clock.lastStampMs);
  });
}

/** The time that the device assumes after its clock went backwards, or null if the clock is not in doubt. */
export async function findAssumedTime(context: StoreContext): Promise<Timestamp | null> {
  const clock = advanceClock(await getDeviceState(context.database), context.clock.getTimeMs());
  return clock.clockSource === 'assumed' ? formatTimestamp(clock.lastStampMs) : null;
}

export function setCurrentTime(context: StoreContext, at: Timestamp): Promise<void> {
  return context.database.runTransaction(async (database) => {
    await updateDeviceState(
      database,
      setClock(await getDeviceState(database), context.clock.getTimeMs(), Date.parse(at)),
    );
  });
}
