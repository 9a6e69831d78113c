import { beforeAll, expect, test } from 'vitest';

import { runSimulation } from '@/dev/simulation/run-simulation';
import { startSimulatedServer } from '@/dev/simulation/simulated-server';

let simulatedServer;

beforeAll(async () => {
  simulatedServer = await startSimulatedServer();
  return simulatedServer.close;
});

test.each([3, 4, 9, 22, 26, 142, 148])('no sale is lost, doubled or diverged with seed %i', async (seed) => {
  const { saleCount, failures } = await runSimulation(simulatedServer, seed);

  expect(failures).toEqual([]);
  expect(saleCount).toBeGreaterThan(10);
});

test('a seed replays its run', async () => {
  expect(await runSimulation(simulatedServer, 1)).toEqual(await runSimulation(simulatedServer, 1));
});
