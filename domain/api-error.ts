import { z } from 'zod';

const API_ERROR_STATUSES = {
  invalid_request: 400,
  weak_password: 400,
  sms_unavailable: 400,
  invalid_credentials: 401,
  invalid_recovery_code: 401,
  invalid_code: 401,
  unauthenticated: 401,
  not_a_member: 403,
  member_deactivated: 403,
  permission_denied: 403,
  not_found: 404,
  invalid_invitation: 404,
  already_member: 409,
  owns_store: 409,
  member_of_other_store: 409,
  device_not_registered: 409,
  server_restored: 409,
  token_superseded: 409,
  challenge_expired: 410,
  store_deleted: 410,
  payload_too_large: 413,
  update_required: 426,
  rate_limited: 429,
  internal_error: 500,
  delivery_failed: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const apiErrorBodySchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
  message: z.string(),
});

/** An error response of the API. The server throws it, and the client rethrows it. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
    this.status = API_ERROR_STATUSES[code];
  }
}

export function hasApiErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
