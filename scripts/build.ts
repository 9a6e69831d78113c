import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { brotliCompressSync, constants } from 'node:zlib';

import { build } from 'esbuild';
import { generateSW } from 'workbox-build';

import { buildWorkers } from '@/scripts/build-workers';
import { assertProductionSources } from '@/scripts/check-bundle';
import { runExpo } from '@/scripts/expo-cli';

async function buildServer(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: ['server/main.ts', 'server/issue-recovery-code.ts'],
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    sourcemap: true,
  });
  await cp('server/database/migrations', `${outputDirectory}/migrations`, { recursive: true });
}

/** Writes the `.br` file that the server sends in place of each original. */
async function precompressFiles(outputDirectory: string): Promise<void> {
  const paths = await readdir(outputDirectory, { recursive: true });
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const path of paths.filter((candidate) => /\.(js|wasm|ttf)$/.test(candidate))) {
    const filePath = `${outputDirectory}/${path}`;
    await writeFile(`${filePath}.br`, brotliCompressSync(await readFile(filePath), { params }));
  }
}

async function buildWeb(outputDirectory: string): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, '--source-maps']);
  await buildWorkers(outputDirectory);
  // Without `skipWaiting`, a new version takes over only once every window is closed, so never in mid-sale.
  await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    swDest: `${outputDirectory}/service-worker.js`,
    navigateFallback: '/index.html',
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  await precompressFiles(outputDirectory);
}

function buildPhoneBundle(platform: 'android' | 'ios', outputDirectory: string): Promise<void> {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  return runExpo([
    'export',
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    '--source-maps',
    ...bytecodeOptions,
  ]);
}

const TARGETS: Record<string, (outputDirectory: string) => Promise<void>> = {
  server: buildServer,
  web: buildWeb,
  android: (outputDirectory) => buildPhoneBundle('android', outputDirectory),
  ios: (outputDirectory) => buildPhoneBundle('ios', outputDirectory),
};

async function main(): Promise<void> {
  const requestedNames = process.argv.slice(2);
  for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(TARGETS)) {
    const buildTarget = TARGETS[name];
    if (!buildTarget)
      throw new Error(`Unknown target "${name}"; expected ${Object.keys(TARGETS).join(', ')}`);
    await rm(`dist/${name}`, { recursive: true, force: true });
    await buildTarget(`dist/${name}`);
    await assertProductionSources(`dist/${name}`);
  }
}

void main();
