import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const PHONE_DIR = fileURLToPath(new URL('../../apps/phone', import.meta.url));

/** `.example` is reserved (RFC 2606), so a build made with this reaches nobody. */
const EXAMPLE_SERVER_URL = 'https://pool.example';

/** Runs one of Expo's tools on the phone app, offline, and resolves with what it printed. */
export async function runInPhone(command: string[], env: NodeJS.ProcessEnv = {}): Promise<string> {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...command], {
    cwd: PHONE_DIR,
    env: {
      SERVER_URL: EXAMPLE_SERVER_URL,
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
  return stdout;
}
