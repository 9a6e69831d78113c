/** The first read of the file, so it fails with SQLITE_NOTADB if the key is wrong. */
export const DURABILITY_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY; ' +
  // A checkpoint decrypts and encrypts every page again, so it should be rare.
  'PRAGMA wal_autocheckpoint = 4000';

/** The main file is last, so that an interrupted rename or delete leaves no journal without its database. */
export const WAL_FILE_SUFFIXES = ['-shm', '-wal', ''];
