import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

import { server } from './test-server';

/** Runs `server/main.ts` as a process of its own on the test database. `stop` resolves with all that it printed. */
export async function spawnServer(environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: server.inbox.smtpUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    await closed;
    return output;
  }

  onTestFinished(() => stop());
  const url = await vi.waitUntil(() => /Server listening at ([^"]+)/.exec(output)?.[1], { timeout: 30_000 });
  return { url, stop };
}
