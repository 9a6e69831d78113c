import { drizzle } from 'drizzle-orm/node-postgres';

import { normalizeContact } from '@/domain/account/contact';
import { findUserByContact, issueRecoveryCode } from '@/server/auth/users';

/** The operator's command for someone who has lost both their password and their recovery code. */
async function main(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  const contact = normalizeContact(process.argv[2] ?? '');
  if (!databaseUrl || !contact)
    throw new Error('Usage: DATABASE_URL=… npm run recovery-code -- <e-mail or +phone>');

  const database = drizzle(databaseUrl);
  try {
    const user = await findUserByContact(database, contact);
    if (!user) throw new Error(`No account has contact ${contact}`);
    console.log(await issueRecoveryCode(database, user.id));
  } finally {
    await database.$client.end();
  }
}

main().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
