export type FieldErrorReason =
  | 'name_taken'
  | 'barcode_taken'
  | 'out_of_range'
  | 'no_lines'
  | 'already_returned'
  | 'wrong_password'
  | 'retry_later'
  | 'wrong_pin'
  | 'pin_blocked';

/** Input that only stored data shows to be invalid. A form shows it at `field`. */
export class FieldError extends Error {
  constructor(
    readonly field: string,
    readonly reason: FieldErrorReason,
    /** What the message needs: the name of a conflicting record, or a number of seconds. */
    readonly detail = '',
  ) {
    super(`Field "${field}" is invalid: ${reason}`);
    this.name = 'FieldError';
  }
}
