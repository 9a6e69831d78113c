import type { Migration } from '@/lib/database/migrate';

export const DEVICE_MIGRATIONS: Migration[] = [
  [
    'CREATE TABLE settings (name TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT',
    'CREATE TABLE app_activity (lastActiveMs INTEGER NOT NULL) STRICT',
    'INSERT INTO app_activity VALUES (0)',
  ],
];
