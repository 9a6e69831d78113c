import { DAY_MS } from '@/domain/time';

export type ClockState = {
  /** Added to the device's clock to get the server's time. */
  clockOffsetMs: number;
  /** The latest time that the device stamped on a change or heard from the server. */
  lastStampMs: number;
  /** Where `clockOffsetMs` comes from. It is `assumed` after a reset, until the user or the server gives the time. */
  clockSource: 'server' | 'assumed' | 'user';
};

/** A smaller step backwards is jitter or a burst of stamps, not a clock that was reset. */
const RESET_THRESHOLD_MS = 2 * 60_000;

/** A phone that loses its clock falls back by years. */
const LOST_CLOCK_OFFSET_MS = 90 * DAY_MS;

/** The offset that made up for a lost clock ends when someone sets the phone's clock right again. */
function dropObsoleteOffset(state: ClockState, deviceTimeMs: number): ClockState {
  const wasLost = state.clockOffsetMs > LOST_CLOCK_OFFSET_MS;
  return wasLost && deviceTimeMs > state.lastStampMs - DAY_MS
    ? { ...state, clockOffsetMs: 0, clockSource: 'user' }
    : state;
}

export function getCorrectedTimeMs(state: ClockState, deviceTimeMs: number): number {
  return Math.max(deviceTimeMs + dropObsoleteOffset(state, deviceTimeMs).clockOffsetMs, state.lastStampMs);
}

/** Advances `lastStampMs` to a new, strictly later stamp. After a reset, time runs on from the last stamp. */
export function advanceClock(state: ClockState, deviceTimeMs: number): ClockState {
  const { clockOffsetMs, lastStampMs, clockSource } = dropObsoleteOffset(state, deviceTimeMs);
  const lagMs = lastStampMs - (deviceTimeMs + clockOffsetMs);
  if (lagMs > RESET_THRESHOLD_MS)
    return { clockOffsetMs: clockOffsetMs + lagMs, lastStampMs: lastStampMs + 1, clockSource: 'assumed' };
  return { clockOffsetMs, clockSource, lastStampMs: Math.max(deviceTimeMs + clockOffsetMs, lastStampMs + 1) };
}

/** Takes the time from the user. It cannot go back before the last stamp, because stock counts rely on the order. */
export function setClock({ lastStampMs }: ClockState, deviceTimeMs: number, trueTimeMs: number): ClockState {
  return {
    lastStampMs,
    clockOffsetMs: Math.max(trueTimeMs, lastStampMs) - deviceTimeMs,
    clockSource: 'user',
  };
}

/** Learns the offset from a reply. The server read its clock between `sentAtMs` and `receivedAtMs`. */
export function synchronizeClock(
  state: ClockState,
  exchange: { sentAtMs: number; serverTimeMs: number; receivedAtMs: number },
): ClockState {
  const { sentAtMs, serverTimeMs, receivedAtMs } = exchange;
  // The lower bound keeps stamps out of the server's future, where the server would rewrite them.
  const minOffsetMs = serverTimeMs - receivedAtMs;
  const maxOffsetMs = serverTimeMs - sentAtMs;
  const isOffsetPlausible = state.clockOffsetMs >= minOffsetMs && state.clockOffsetMs <= maxOffsetMs;
  const latestServerTimeMs = receivedAtMs + maxOffsetMs;
  const wasAhead = state.lastStampMs > latestServerTimeMs + RESET_THRESHOLD_MS;
  return {
    clockSource: 'server',
    clockOffsetMs: isOffsetPlausible ? state.clockOffsetMs : minOffsetMs,
    lastStampMs: wasAhead ? serverTimeMs : Math.max(state.lastStampMs, serverTimeMs),
  };
}
