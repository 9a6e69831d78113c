import { copyFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { build } from 'esbuild';

const WASM_MODULES = ['@journeyapps/wa-sqlite/dist/mc-wa-sqlite.wasm', 'zxing-wasm/reader/zxing_reader.wasm'];

/** Writes the browser's workers and WebAssembly modules to `generated/` in `outputDirectory`. */
export async function buildWorkers(outputDirectory: string): Promise<void> {
  const outdir = join(outputDirectory, 'generated');
  await build({
    entryPoints: ['platform/workers/*-worker.ts'],
    outdir,
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
    loader: { '.ttf': 'base64' },
  });
  for (const module of WASM_MODULES) await copyFile(require.resolve(module), join(outdir, basename(module)));
}
