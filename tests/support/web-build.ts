import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

export const WEB_BUILD_DIR = fileURLToPath(new URL('../../dev/phone/dist', import.meta.url));

/** A running Metro to test against, in place of an export. */
export const METRO_URL = process.env.PHONE_URL;

export async function serveWebBuild() {
  const server = createServer(sirv(WEB_BUILD_DIR, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
