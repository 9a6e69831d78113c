import { fork } from 'node:child_process';

export default async function startServer() {
  const child = fork('test/phone/support/serve-sample-shop.ts', { execArgv: ['--import', 'tsx'] });
  const environment = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });
  Object.assign(process.env, environment);
  globalThis.serverProcess = child;
}
