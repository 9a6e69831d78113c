export type ClockState = {
  /** Added to the device's clock to get the server's time. */
  clockOffsetMs: number;
  /** The latest time that the device stamped on a change or heard from the server. */
  lastStampMs: number;
};

/** A smaller step backwards is jitter or a burst of stamps, not a clock that was reset. */
const RESET_THRESHOLD_MS = 60_000;

export function getCorrectedTimeMs(state: ClockState, deviceTimeMs: number): number {
  return Math.max(deviceTimeMs + state.clockOffsetMs, state.lastStampMs);
}

/** Advances `lastStampMs` to a new, strictly later stamp. After a reset, time runs on from the last stamp. */
export function advanceClock(state: ClockState, deviceTimeMs: number): ClockState {
  const lagMs = state.lastStampMs - (deviceTimeMs + state.clockOffsetMs);
  return {
    clockOffsetMs: state.clockOffsetMs + (lagMs > RESET_THRESHOLD_MS ? lagMs : 0),
    lastStampMs: Math.max(deviceTimeMs + state.clockOffsetMs, state.lastStampMs + 1),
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
    clockOffsetMs: isOffsetPlausible ? state.clockOffsetMs : minOffsetMs,
    lastStampMs: wasAhead ? serverTimeMs : Math.max(state.lastStampMs, serverTimeMs),
  };
}
