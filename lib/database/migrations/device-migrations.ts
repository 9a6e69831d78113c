import type { Migration } from '@/lib/database/migrate';

export const DEVICE_MIGRATIONS: Migration[] = [
  ['CREATE TABLE settings (name TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT'],
];
