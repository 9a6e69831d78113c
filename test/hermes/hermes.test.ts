import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { computeSaleTotals } from '@/domain/sale-totals';
import { runExpo } from '@/scripts/expo-cli';

import { SALE_TERMS } from './sale-terms';

const HERMES_DIRECTORY = {
  linux: process.arch === 'x64' && 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
}[process.platform];

test.runIf(HERMES_DIRECTORY)(
  "the sale's arithmetic, the Excel export and the import run under Hermes",
  async () => {
    const directory = await mkdtemp(join(tmpdir(), 'bitiki-hermes-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const bundlePath = join(directory, 'bundle.js');
    vi.stubEnv('NODE_ENV', 'production');
    await runExpo([
      'export:embed',
      '--platform',
      'android',
      '--dev',
      'false',
      '--minify',
      'false',
      '--entry-file',
      'test/hermes/entry.ts',
      '--bundle-output',
      bundlePath,
    ]);

    const output = execFileSync(
      `node_modules/hermes-engine-cli/${HERMES_DIRECTORY}/hermes`,
      ['-w', bundlePath],
      { encoding: 'utf8' },
    );

    const products = [{ salePrice: 1500, name: 'Pâte d’arachide' }];
    expect(output.trim()).toBe(
      JSON.stringify({ totals: SALE_TERMS.map(computeSaleTotals), imports: [products, products] }),
    );
  },
);
