export const REFUSAL_STATUSES = {
  invalid_change: 422,
  permission_denied: 403,
  author_mismatch: 403,
  member_deactivated: 403,
  record_not_found: 404,
  currency_locked: 409,
  last_owner: 409,
  totals_mismatch: 422,
  currency_mismatch: 409,
} as const;

export type RefusalReason = keyof typeof REFUSAL_STATUSES;

export const REFUSAL_REASONS = Object.keys(REFUSAL_STATUSES) as RefusalReason[];

/** A change that must not be applied. Thrown on the device and on the server. */
export class RefusalError extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string,
  ) {
    super(message);
    this.name = 'RefusalError';
  }
}
