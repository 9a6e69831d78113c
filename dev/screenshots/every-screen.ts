import { readdir } from 'node:fs/promises';

import { AxeBuilder } from '@axe-core/playwright';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import { WIDE_LAYOUT_WIDTH } from '@/constants/layout';
import { openScreen, withSampleApp } from '@/dev/screenshots/sample-app';
import type { RecordType } from '@/domain/records/record-types';
import { RECORD_TABLES } from '@/server/sync/record-tables';

const OUTPUT_DIRECTORY = 'test-results/screens';
const SIGNED_OUT_ROUTE = /^(sign-|verify|join|reset-|\w+-store)/;

const VARIANTS = [
  { width: 360, height: 640, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 820, height: 700, colorScheme: 'light' },
] as const;

/** Fills a parameter such as `[saleId]` with the id of the latest record of that type. */
async function listPaths(databaseUrl: string): Promise<string[]> {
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
    paths.push(parameter ? path.replace(parameter, rows[0]?.id ?? '') : path);
  }
  await database.$client.end();
  return paths;
}

/** Saves every screen of the sample shop in each variant, and prints console errors and serious axe findings. */
void withSampleApp(process.argv[2] ?? 'fr-SN', async (page, databaseUrl) => {
  function reportProblem(problem: string): void {
    console.error(`${new URL(page.url()).pathname}: ${problem}`);
    process.exitCode = 1;
  }

  page.on('console', (message) => message.type() === 'error' && reportProblem(message.text()));
  for (const [index, path] of (await listPaths(databaseUrl)).entries()) {
    await openScreen(page, path);
    for (const { colorScheme, ...viewport } of VARIANTS) {
      await Promise.all([
        page.setViewportSize(viewport),
        page.emulateMedia({ colorScheme }),
        page.waitForTimeout(200),
      ]);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${viewport.width}-${String(index).padStart(2, '0')}.png`,
      });
      if (viewport.width >= WIDE_LAYOUT_WIDTH) continue;
      for (const { id, impact, nodes } of (await new AxeBuilder({ page }).setLegacyMode().analyze())
        .violations) {
        if (impact === 'serious' || impact === 'critical')
          reportProblem(`${colorScheme}: ${id}: ${nodes[0]?.html}`);
      }
    }
  }
});
