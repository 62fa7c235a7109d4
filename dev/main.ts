import { APP_PORT, APP_URL, SERVER_PORT, SERVER_URL } from './addresses';
import { startMetro, type Metro } from './metro';
import { requireDatabase, requireFreePort, SetupError } from './preflight';
import { startDevServer } from './server';

const STOP_WITHIN_MS = 3000;
const ORPHAN_CHECK_MS = 100;

let metro: Metro | undefined;
let stopServer: (() => Promise<void>) | undefined;
let ending = false;

async function end(exitCode: number, error?: unknown): Promise<void> {
  // Ctrl-C reaches this process twice, from the terminal and from npm, and also ends Metro.
  if (ending) return;
  ending = true;
  if (error) console.error(error instanceof SetupError ? error.message : error);
  setTimeout(() => process.exit(exitCode), STOP_WITHIN_MS);
  await Promise.allSettled([metro?.stop(), stopServer?.()]);
  process.exit(exitCode);
}

async function main(): Promise<void> {
  const databaseUrl = await requireDatabase();
  await requireFreePort(SERVER_PORT);
  await requireFreePort(APP_PORT);

  console.log('Starting the server, the practice neighbours and the app. A first run takes about a minute.');
  metro = startMetro();
  void metro.exited.then(() => end(1, new SetupError('The bundler has stopped, so the server stops too.')));
  const bundled = metro.warm().catch((error: unknown) => end(1, error));
  const server = await startDevServer(databaseUrl);
  stopServer = server.stop;
  const { code, buyerUrl } = await server.status({});
  await bundled;

  console.log(`
Open the app: ${APP_URL}
Practice pool code: ${code}
Buyer page: ${buyerUrl}
API: ${SERVER_URL}/openapi.json

In the app, start as a new farmer and join with the code. Ctrl-C stops everything.`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => end(0));

// npm hands a signal to the shell that it runs scripts in, and Debian's dies without passing it on.
const shellPid = process.ppid;
setInterval(() => process.ppid === shellPid || end(0), ORPHAN_CHECK_MS);

main().catch((error: unknown) => end(1, error));
