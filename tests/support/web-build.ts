import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { spawnExpo } from '../../dev/expo';

export const WEB_BUILD_DIR = fileURLToPath(new URL('../../dev/phone/dist', import.meta.url));

/** A running Metro to test against, in place of an export. */
export const METRO_URL = process.env.PHONE_URL;

export async function exportWebBuild() {
  const args = ['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIR];
  const [exitCode] = await once(spawnExpo(args, ['ignore', 'ignore', 'inherit']), 'exit');
  if (exitCode !== 0) throw new Error('The app did not build for the browser.');
}

export async function serveWebBuild() {
  const server = createServer(sirv(WEB_BUILD_DIR, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
