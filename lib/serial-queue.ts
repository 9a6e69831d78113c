import type { Locks } from '@/lib/capabilities';

export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A rejected task does not affect the next. */
export function createSerialQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Locks for a platform on which the app is a single process. */
export function createProcessLocks(): Locks {
  const queues = new Map<string, Enqueue>();
  return {
    runExclusively(name, task) {
      const enqueue = queues.get(name) ?? createSerialQueue();
      queues.set(name, enqueue);
      return enqueue(task);
    },
  };
}
