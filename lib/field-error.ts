export type FieldErrorReason = 'name_taken' | 'barcode_taken' | 'out_of_range' | 'no_lines';

/** Input that only the store's data shows to be invalid. A form shows it at `field`. */
export class FieldError extends Error {
  constructor(
    readonly field: string,
    readonly reason: FieldErrorReason,
    /** The name of the record that the input conflicts with, if any. */
    readonly conflictingName = '',
  ) {
    super(`Field "${field}" is invalid: ${reason}`);
    this.name = 'FieldError';
  }
}
