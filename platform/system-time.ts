import type { Clock, Timers } from '@/lib/capabilities';

export const systemClock: Clock = { getTimeMs: () => Date.now() };

export const systemTimers: Timers = {
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
