import { once } from 'node:events';

import { startLocalServer } from '@/dev/local-server';
import { createTemporaryDatabase } from '@/dev/postgres';
import { seedSampleShop } from '@/dev/sample-shop/seed';
import { startControlPage } from '@/dev/stand-ins/control-page';
import { startInbox } from '@/dev/stand-ins/inbox';

async function main() {
  const database = await createTemporaryDatabase();
  await seedSampleShop(database.url, 8);
  const inbox = await startInbox();
  const controlPage = await startControlPage(0, inbox);
  const server = await startLocalServer({ databaseUrl: database.url, inbox });
  process.send({ PHONE_SERVER_URL: server.url, PHONE_INBOX_URL: controlPage.url });

  await once(process, 'disconnect');
  await Promise.all([server.close(), controlPage.close(), inbox.close()]);
  await database.dropDatabase();
}

void main();
