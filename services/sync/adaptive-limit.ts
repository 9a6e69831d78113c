import { ApiError } from '@/domain/api-error';
import { TransportError } from '@/lib/http/api-client';

/** The size of the next batch or page. It shrinks after a failure, so that a slow link still makes progress. */
export type AdaptiveLimit = {
  getValue: () => number;
  recordSuccess: () => void;
  recordFailure: (failedSize: number) => void;
};

export function createAdaptiveLimit(minimum: number, maximum: number): AdaptiveLimit {
  let value = maximum;
  return {
    getValue: () => value,
    recordSuccess() {
      value = Math.min(maximum, Math.ceil(value * 1.5));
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
