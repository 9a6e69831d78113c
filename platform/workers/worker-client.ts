import { wrap, type Remote } from 'comlink';

export type WorkerClient<Api> = {
  /** Starts the worker if needed. Rejects if its script fails to load, and the next call tries again. */
  callWorker: <Result>(call: (api: Remote<Api>) => Promise<Result>) => Promise<Result>;
  terminate: () => void;
};

export function createWorkerClient<Api>(scriptName: string): WorkerClient<Api> {
  let running: { worker: Worker; api: Remote<Api> } | null = null;

  function terminate(): void {
    running?.worker.terminate();
    running = null;
  }

  function startWorker(): { worker: Worker; api: Remote<Api> } {
    const worker = new Worker(`/generated/${scriptName}.js`, { type: 'module' });
    worker.addEventListener('error', terminate);
    return { worker, api: wrap<Api>(worker) };
  }

  return {
    terminate,
    callWorker: (call) =>
      new Promise((resolve, reject) => {
        running ??= startWorker();
        const { worker, api } = running;
        const rejectCall = (): void => reject(new Error(`Worker ${scriptName} failed to load or crashed`));
        worker.addEventListener('error', rejectCall);
        void call(api)
          .then(resolve, reject)
          .finally(() => worker.removeEventListener('error', rejectCall));
      }),
  };
}
