import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { createTemporaryDatabase } from '@/dev/postgres';
import { startControlPage } from '@/dev/stand-ins/control-page';
import { startInbox } from '@/dev/stand-ins/inbox';

/** Runs the production server, which serves the production web app, on a temporary database. */
async function main() {
  const database = await createTemporaryDatabase();
  const inbox = await startInbox();
  const controlPage = await startControlPage(0, inbox);
  const server = spawn(process.execPath, ['dist/server/main.mjs'], {
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: inbox.smtpUrl,
      SMS_URL: inbox.smsUrl,
      HOST: '127.0.0.1',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  createInterface(server.stdout).on('line', (line) => {
    const { level, msg } = JSON.parse(line);
    const url = /^Server listening at (\S+)/.exec(msg)?.[1];
    if (url) console.log(`app=${url.replace('127.0.0.1', 'localhost')} inbox=${controlPage.url}`);
    if (level >= 50) console.error(line);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));

  await once(server, 'exit');
  await Promise.all([controlPage.close(), inbox.close(), database.dropDatabase()]);
}

void main();
