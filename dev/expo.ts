import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const PROJECT_DIR = fileURLToPath(new URL('phone', import.meta.url));
const EXPO_BIN = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line on the browser project, with no npx in between to swallow signals. */
export function spawnExpo(args: string[], stdio: StdioOptions, env: NodeJS.ProcessEnv = {}): ChildProcess {
  // Without these it calls Expo's hosts, and waits for them where there is no internet.
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  return spawn(process.execPath, [EXPO_BIN, ...args], {
    cwd: PROJECT_DIR,
    stdio,
    env: { ...process.env, ...offline, ...env },
  });
}
