import { DatabaseKeyError, type DatabaseFiles, type SqlDriver } from '@/lib/database/driver';
import type { SqliteWorkerApi } from '@/platform/workers/sqlite-worker';
import { createWorkerClient } from '@/platform/workers/worker-client';

const FILE_SUFFIXES = ['-journal', '-wal', ''];

async function findFile(name: string): Promise<FileSystemFileHandle | null> {
  const directory = await navigator.storage.getDirectory();
  try {
    return await directory.getFileHandle(name);
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

async function openFile(name: string, keyHex: string): Promise<SqlDriver> {
  // Without persistence the browser may evict the database, unsynced sales included, when the disk fills up.
  void navigator.storage.persist();
  const { callWorker, terminate } = createWorkerClient<SqliteWorkerApi>('sqlite-worker');
  const close = (): Promise<void> => callWorker((api) => api.closeFile()).finally(terminate);
  if (!(await callWorker((api) => api.openFile(name, keyHex)))) {
    await close();
    throw new DatabaseKeyError(name);
  }
  return {
    close,
    executeStatement: (sql, parameters) => callWorker((api) => api.executeStatement(sql, parameters)),
  };
}

/** SQLite with encryption in the origin's private file system. expo-sqlite's web build ignores the key. */
export function createDatabaseFiles(): DatabaseFiles {
  return {
    openFile,
    hasFile: async (name) => (await findFile(name)) !== null,
    async renameFile(name, newName) {
      for (const suffix of FILE_SUFFIXES) await (await findFile(name + suffix))?.move(newName + suffix);
    },
    async deleteFile(name) {
      const directory = await navigator.storage.getDirectory();
      for (const suffix of FILE_SUFFIXES) {
        if (await findFile(name + suffix)) await directory.removeEntry(name + suffix);
      }
    },
  };
}
