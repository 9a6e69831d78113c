import type { Migration } from '@/lib/database/migrate';
import { STORE_VERSION_1 } from '@/lib/database/migrations/store-version-1';

export const STORE_MIGRATIONS: Migration[] = [STORE_VERSION_1];
