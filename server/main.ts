import { fileURLToPath } from 'node:url';

import { ConfigError, readServerConfig } from '@/server/config';
import { createHttpSmsSender } from '@/server/messaging/sms-sender';
import { createSmtpSender } from '@/server/messaging/smtp-sender';
import { startServer } from '@/server/start-server';

async function main(): Promise<void> {
  const config = readServerConfig(process.env);
  const server = await startServer({
    config,
    clock: { getTimeMs: Date.now },
    smsSender: createHttpSmsSender(config),
    mailSender: createSmtpSender(config),
    webDirectory: fileURLToPath(new URL('../web', import.meta.url).href),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exitCode = 1;
});
