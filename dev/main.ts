import { readInstance } from './instance';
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
  const instance = readInstance(process.env);
  const databaseUrl = await requireDatabase(instance.databaseName);
  await requireFreePort(instance.serverPort);
  await requireFreePort(instance.appPort);

  console.log('Starting the server, the practice neighbours and the app. A first run takes about a minute.');
  metro = startMetro(instance);
  void metro.exited.then(() => end(1, new SetupError('The bundler has stopped, so the server stops too.')));
  const bundled = metro.warm().catch((error: unknown) => end(1, error));
  const server = await startDevServer(instance, databaseUrl);
  stopServer = server.stop;
  const { code, buyerUrl } = await server.status({});
  await bundled;

  console.log(`
Open the app: ${instance.appUrl}
Practice pool code: ${code}
Buyer page: ${buyerUrl}
API: ${instance.serverUrl}/openapi.json

In the app, start as a new farmer and join with the code. Ctrl-C stops everything.`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => end(0));

// npm signals only the shell that runs this script, and Debian's shell exits without passing the signal on.
const shellPid = process.ppid;
setInterval(() => process.ppid === shellPid || end(0), ORPHAN_CHECK_MS);

main().catch((error: unknown) => end(1, error));
