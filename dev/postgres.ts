import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

/** A problem of the machine's set-up. Its message says what to do. */
export class SetupError extends Error {}

/** The server of `DATABASE_URL`, or the local one, with `databaseName` as the database. */
function buildDatabaseUrl(databaseName: string): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url = new URL(
    process.env.DATABASE_URL ?? `postgres://${user}@127.0.0.1:${process.env.PGPORT ?? 5432}`,
  );
  url.pathname = `/${databaseName}`;
  return url.href;
}

function explainFailure(error: unknown, databaseUrl: string): SetupError {
  const { host, username } = new URL(databaseUrl);
  const alternative = 'or set DATABASE_URL to postgres://user:password@host/database.';
  if (!(error instanceof DatabaseError) && !String(error).includes('SASL')) {
    return new SetupError(`PostgreSQL does not answer at ${host}: start it, ${alternative}`);
  }
  const reason = error instanceof DatabaseError ? error.message : 'it needs a password';
  return new SetupError(
    `PostgreSQL at ${host} refused role "${username}" (${reason}): create it with ` +
      `"createuser --createdb --pwprompt ${username}" and set PGPASSWORD, ${alternative}`,
  );
}

async function runWithClient(databaseUrl: string, task: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await task(client);
  } catch (error) {
    throw explainFailure(error, databaseUrl);
  } finally {
    await client.end();
  }
}

export function checkConnection(databaseUrl: string): Promise<void> {
  return runWithClient(databaseUrl, (client) => client.query('SELECT 1'));
}

/** Creates the database if it does not exist, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  await runWithClient(buildDatabaseUrl('postgres'), async (client) => {
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0)
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
  });
  return buildDatabaseUrl(name);
}

export async function createTemporaryDatabase(): Promise<{ url: string; dropDatabase: () => Promise<void> }> {
  const name = `bitiki_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    dropDatabase: () =>
      runWithClient(buildDatabaseUrl('postgres'), (client) =>
        client.query(`DROP DATABASE ${name} WITH (FORCE)`),
      ),
  };
}
