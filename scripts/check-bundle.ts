import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const DEVELOPMENT_SOURCE = /^[./]*(dev|test|bench)\//;

/** Fails if the source maps in `outputDirectory` name a file of dev/, test/ or bench/. */
export async function assertProductionSources(outputDirectory: string): Promise<void> {
  const paths = await readdir(outputDirectory, { recursive: true });
  const sources: string[] = [];
  for (const path of paths.filter((candidate) => candidate.endsWith('.map'))) {
    const sourceMap = sourceMapSchema.parse(JSON.parse(await readFile(join(outputDirectory, path), 'utf8')));
    sources.push(...sourceMap.sources.map((source) => source.replace(process.cwd(), '')));
  }
  if (!sources.some((source) => /^[./]*domain\//.test(source))) {
    throw new Error(`The source maps in ${outputDirectory} name no file of domain/, so they prove nothing`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`${outputDirectory} bundles ${developmentSources.join(', ')}`);
}
