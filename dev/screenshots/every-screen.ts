import { parseArgs } from 'node:util';

import type { Page } from '@playwright/test';
import { z } from 'zod';

import { WIDE_LAYOUT_WIDTH } from '@/constants/layout';
import { listAccessibilityProblems, listLayoutProblems } from '@/dev/screenshots/page-checks';
import { listStorePaths, SIGNED_OUT_PATHS } from '@/dev/screenshots/routes';
import { openScreen, SHOP_NAMES, withSampleApp } from '@/dev/screenshots/sample-app';

const VARIANTS = [
  { width: 360, height: 640, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 820, height: 700, colorScheme: 'light' },
] as const;

const options = z
  .object({ locale: z.string().default('fr-SN'), shop: z.enum(SHOP_NAMES).default('sample') })
  .parse(parseArgs({ options: { locale: { type: 'string' }, shop: { type: 'string' } } }).values);

const outputDirectory = `test-results/screens/${options.shop}-${options.locale}`;

function reportProblem(page: Page, problem: string): void {
  console.error(`${new URL(page.url()).pathname}: ${problem}`);
  process.exitCode = 1;
}

async function captureVariants(page: Page, path: string, index: number): Promise<void> {
  await openScreen(page, path);
  for (const { colorScheme, ...viewport } of VARIANTS) {
    await Promise.all([page.setViewportSize(viewport), page.emulateMedia({ colorScheme })]);
    await page.waitForTimeout(300);
    await page.screenshot({
      path: `${outputDirectory}/${viewport.width}-${String(index).padStart(2, '0')}.png`,
    });
    const problems = await listLayoutProblems(page);
    if (viewport.width < WIDE_LAYOUT_WIDTH) problems.push(...(await listAccessibilityProblems(page)));
    for (const problem of problems) reportProblem(page, `${viewport.width} ${colorScheme}: ${problem}`);
  }
}

/** Saves every screen in each variant, and prints console errors, layout problems and serious axe findings. */
void withSampleApp(options, async ({ page, databaseUrl, signIn }) => {
  page.on('console', (message) => message.type() === 'error' && reportProblem(page, message.text()));
  for (const [index, path] of SIGNED_OUT_PATHS.entries()) await captureVariants(page, path, index);
  await signIn();
  if (options.shop !== 'empty') {
    await openScreen(page, '/sales/create');
    await page.getByRole('button', { name: /^Pain baguette/ }).click();
  }
  for (const [index, path] of (await listStorePaths(databaseUrl)).entries())
    await captureVariants(page, path, SIGNED_OUT_PATHS.length + index);
});
