export type SqlValue = string | number | null;

/** One keyed SQLite connection. Callers serialize access, so a driver never sees overlapping calls. */
export type SqlDriver = {
  /** Executes one statement and returns each result row as an array of column values. */
  executeStatement: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
};

/** Encrypted SQLite files, addressed by a name made of letters, digits, `.` and `-`. */
export type DatabaseFiles = {
  /**
   * Opens or creates `name` with the raw 256-bit key `keyHex`, with `synchronous=FULL`.
   * Rejects with `DatabaseKeyError`, leaving the file untouched, if the key does not decrypt it.
   */
  openFile: (name: string, keyHex: string) => Promise<SqlDriver>;
  hasFile: (name: string) => Promise<boolean>;
  /** Renames a closed database together with its journal files. */
  renameFile: (name: string, newName: string) => Promise<void>;
  /** Deletes a closed database together with its journal files. */
  deleteFile: (name: string) => Promise<void>;
};

export class DatabaseKeyError extends Error {
  constructor(name: string, options?: ErrorOptions) {
    super(`The key does not decrypt database "${name}"`, options);
    this.name = 'DatabaseKeyError';
  }
}
