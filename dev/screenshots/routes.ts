import { readdir } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import type { RecordType } from '@/domain/records/record-types';
import { RECORD_TABLES } from '@/server/sync/record-tables';

const SIGNED_OUT_ROUTE = /^(sign-|verify|join|reset-|\w+-store)/;

export const SIGNED_OUT_PATHS = ['/sign-in', '/sign-up', '/join', '/reset-password'];

/** Fills a parameter such as `[saleId]` with the id of the latest record of that type, if there is one. */
export async function listStorePaths(databaseUrl: string): Promise<string[]> {
  const database = drizzle(databaseUrl);
  const files = (await readdir('app', { recursive: true })).filter(
    (file) => /^[^_+]+\.tsx$/.test(file) && !SIGNED_OUT_ROUTE.test(file),
  );
  const paths: string[] = [];
  for (const file of files.sort()) {
    const path = `/${file}`.replace(/\(tabs\)\/|(index)?\.tsx$/g, '');
    const [parameter = '', type = 'store'] = /\[(\w+)Id\]/.exec(path) ?? [];
    const { rows } = await database.execute<{ id: string }>(
      sql`SELECT id FROM ${RECORD_TABLES[type as RecordType].table} ORDER BY version DESC LIMIT 1`,
    );
    if (rows[0]) paths.push(parameter ? path.replace(parameter, rows[0].id) : path);
  }
  await database.$client.end();
  return paths;
}
