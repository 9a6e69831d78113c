import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import getPort, { portNumbers } from 'get-port';

import { startLocalServer } from '@/dev/local-server';
import { checkConnection, ensureDatabase, SetupError } from '@/dev/postgres';
import { SAMPLE_OWNER, SAMPLE_STAFF } from '@/dev/sample-shop/accounts';
import { hasSampleShop, seedSampleShop } from '@/dev/sample-shop/seed';
import { startControlPage } from '@/dev/stand-ins/control-page';
import { startFaultProxy } from '@/dev/stand-ins/fault-proxy';
import { startInbox } from '@/dev/stand-ins/inbox';
import { startPushRelay } from '@/dev/stand-ins/push-relay';
import { buildWorkers } from '@/scripts/build-workers';
import { spawnExpo } from '@/scripts/expo-cli';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new SetupError('--lan needs this computer to be on a network with an IPv4 address.');
  return address;
}

function findFreePort(preferredPort: number, host: string): Promise<number> {
  return getPort({ port: portNumbers(preferredPort, preferredPort + 20), host });
}

async function resolveDatabaseUrl(): Promise<string> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) return ensureDatabase('bitiki_dev');
  await checkConnection(databaseUrl);
  return databaseUrl;
}

async function main(): Promise<void> {
  const { lan: isOpenToLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const listenHost = isOpenToLan ? '0.0.0.0' : '127.0.0.1';
  const publicHost = isOpenToLan ? findLanAddress() : '127.0.0.1';

  const databaseUrl = await resolveDatabaseUrl();
  const inbox = await startInbox(({ to, text }) => console.log(`Message to ${to}: ${text.trim()}`));
  const pushRelay = await startPushRelay(listenHost);
  const server = await startLocalServer({ databaseUrl, inbox, pushSender: pushRelay.sender });
  if (!(await hasSampleShop(databaseUrl))) {
    console.log('Filling the sample shop…');
    await seedSampleShop(databaseUrl);
  }

  const apiPort = await findFreePort(3000, listenHost);
  const appPort = await findFreePort(8081, listenHost);
  const apiUrl = `http://${publicHost}:${apiPort}`;
  const proxy = await startFaultProxy(server.url, { host: listenHost, port: apiPort });
  const controlPage = await startControlPage(await findFreePort(8025, '127.0.0.1'), inbox, proxy);
  await cp('public', 'dev/public', { recursive: true });
  await buildWorkers('dev/public');

  const expo = spawnExpo(['start', 'dev', '--port', String(appPort), isOpenToLan ? '--lan' : '--localhost'], {
    EXPO_PUBLIC_SERVER_URL: apiUrl,
    EXPO_PUBLIC_PUSH_RELAY_URL: `http://${publicHost}:${new URL(pushRelay.url).port}`,
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const logins = [SAMPLE_OWNER, ...SAMPLE_STAFF].map(
    ({ preset, contact, password }) => `  ${preset.padEnd(8)}${contact} / ${password}`,
  );
  console.log(`
  App     http://localhost:${appPort}   (the first load takes a minute)
  API     ${apiUrl}
  Inbox   ${controlPage.url}

${logins.join('\n')}

  Sign-in codes are printed here. Ctrl-C stops everything.
`);

  await once(expo, 'exit');
  await Promise.all([controlPage, proxy, pushRelay, server, inbox].map((service) => service.close()));
  process.exitCode = expo.exitCode ?? 0;
}

main().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
