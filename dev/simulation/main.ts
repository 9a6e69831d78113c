import { parseArgs } from 'node:util';

import { z } from 'zod';

import { runSimulation, type RunResult } from '@/dev/simulation/run-simulation';
import { startSimulatedServer } from '@/dev/simulation/simulated-server';
import { groupItems } from '@/domain/collections';
import { sumValues } from '@/domain/money';

const MAX_PRINTED_FAILURE_COUNT = 3;

const optionsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  runs: z.coerce.number().int().positive().default(10),
});

async function main(): Promise<void> {
  const { seed: firstSeed, runs: runCount } = optionsSchema.parse(
    parseArgs({ options: { seed: { type: 'string' }, runs: { type: 'string' } } }).values,
  );
  const server = await startSimulatedServer();
  const results: RunResult[] = [];
  for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
    const result = await runSimulation(server, seed);
    for (const { kind, message } of result.failures.slice(0, MAX_PRINTED_FAILURE_COUNT))
      console.log(`seed ${seed}: ${kind}: ${message}`);
    results.push(result);
  }
  await server.close();

  for (const [name, events] of groupItems(
    results.flatMap((result) => result.events).sort(),
    (event) => event,
  ))
    console.log(`${String(events.length).padStart(7)}  ${name}`);
  const failures = results.flatMap((result) => result.failures);
  const failureCounts = ['lost', 'doubled', 'diverged'].map(
    (kind) => `${failures.filter((failure) => failure.kind === kind).length} ${kind}`,
  );
  console.log(
    `${runCount} runs, ${sumValues(results.map(({ saleCount }) => saleCount))} sales, ${failureCounts.join(', ')}`,
  );
  if (failures.length > 0) process.exitCode = 1;
}

void main();
