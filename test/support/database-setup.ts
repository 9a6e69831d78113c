import { createTemporaryDatabase } from '@/dev/postgres';

export default async function createRunDatabase(project) {
  const { url, dropDatabase } = await createTemporaryDatabase();
  project.provide('databaseUrl', url);
  return dropDatabase;
}
