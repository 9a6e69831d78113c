import { ApiError } from '@/domain/api-error';
import { TransportError } from '@/lib/http/api-client';

/** The size of the next batch or page. It shrinks after a failure, so that a slow link still makes progress. */
export type AdaptiveLimit = {
  getValue: () => number;
  /** Grows the size, but not beyond `ceiling`. */
  recordSuccess: (ceiling?: number) => void;
  recordFailure: (failedSize: number) => void;
};

export function createAdaptiveLimit(minimum: number, maximum: number, initial = maximum): AdaptiveLimit {
  let value = initial;
  return {
    getValue: () => value,
    recordSuccess(ceiling = Infinity) {
      value = Math.max(minimum, Math.ceil(Math.min(maximum, ceiling, value * 1.5)));
    },
    recordFailure(failedSize) {
      value = Math.max(minimum, Math.floor(Math.min(value, failedSize) / 4));
    },
  };
}

/** True if a request with less or other content might succeed. */
export function isContentFailure(error: unknown): boolean {
  if (error instanceof TransportError) return error.kind !== 'unreachable';
  return error instanceof ApiError && (error.status >= 500 || error.status === 413 || error.status === 400);
}
