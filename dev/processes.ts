import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createBundleOptions } from '../server/rolldown.config';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');

export const DEV_SERVER_BUNDLE_OPTIONS = createBundleOptions(
  join(ROOT_DIRECTORY, 'dev/server/main.ts'),
  '.build/dev',
);

const runningProcesses = new Set<ChildProcess>();
process.on('exit', () => runningProcesses.forEach((child) => child.kill()));
process.on('SIGINT', () => process.exit(130));
process.on('SIGTERM', () => process.exit(143));

/** Starts a Node process that ends when this one does. `options.env` extends the environment. */
export function startNodeProcess(args: string[], options: SpawnOptions = {}): ChildProcess {
  const child = spawn(process.execPath, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...process.env, ...options.env },
  });
  runningProcesses.add(child);
  child.on('exit', () => runningProcesses.delete(child));
  return child;
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  if (!runningProcesses.has(child)) return;
  child.kill(signal);
  await once(child, 'exit');
}

/** Runs the bundle that `DEV_SERVER_BUNDLE_OPTIONS` builds. */
export function startDevServer(env: NodeJS.ProcessEnv): ChildProcess {
  return startNodeProcess(
    ['--enable-source-maps', join(ROOT_DIRECTORY, 'server/.build/dev/main.js')],
    { env },
  );
}

/** Starts Metro for `dev/phone` or `dev/browser`, without Expo's online services. */
export function startMetro(
  project: 'phone' | 'browser',
  ports: { metro: number; api: number },
  stdout: 'inherit' | 'ignore' = 'inherit',
): ChildProcess {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const clientArgs = project === 'phone' ? ['--dev-client'] : [];
  return startNodeProcess([expoCli, 'start', '--port', String(ports.metro), ...clientArgs], {
    cwd: join(ROOT_DIRECTORY, 'dev', project),
    stdio: ['ignore', stdout, 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_PORT: String(ports.api),
    },
  });
}

/** Waits until `server` answers at `url`, and fails as soon as the process exits. */
export async function waitUntilReachable(server: ChildProcess, url: string): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    if (!runningProcesses.has(server)) throw new Error(`The process that serves ${url} exited`);
    const isReachable = await fetch(url).then(
      (response) => response.ok,
      () => false,
    );
    if (isReachable) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms`);
}
