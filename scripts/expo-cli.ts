import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** The Expo CLI then contacts no other host. */
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function spawnExpo(
  cliArguments: string[],
  environment: Record<string, string> = {},
  stdio: SpawnOptions['stdio'] = ['ignore', 'inherit', 'inherit'],
): ChildProcess {
  const env = { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment };
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], { env, stdio });
}

export async function runExpo(cliArguments: string[]): Promise<void> {
  const child = spawnExpo(cliArguments);
  await once(child, 'exit');
  if (child.exitCode !== 0)
    throw new Error(`expo ${cliArguments.join(' ')} exited with code ${child.exitCode}`);
}
