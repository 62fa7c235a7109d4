import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type NetConnectOpts, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import pg from 'pg';

/** Hands each new connection to the next target in turn, as a load balancer does. */
export async function startRelay(targets: NetConnectOpts[]) {
  const sockets = new Set<Socket>();
  let turn = 0;
  let isCut = false;
  let stalled: (() => void)[] | null = null;
  const valve = () =>
    new Transform({
      transform(chunk, _encoding, done) {
        if (stalled) stalled.push(() => done(null, chunk));
        else done(null, chunk);
      },
    });
  const firstChunks: Buffer[] = [];
  const listener = createServer({ noDelay: true }, (near) => {
    if (isCut) return void near.destroy();
    const far = connect({ ...targets[turn++ % targets.length]!, noDelay: true });
    sockets.add(near);
    near.once('data', (chunk) => firstChunks.push(chunk));
    pipeline(near, valve(), far, valve(), near, () => sockets.delete(near.destroy()) && far.destroy());
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const cut = () => {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  };
  return {
    port: (listener.address() as AddressInfo).port,
    cut,
    /** The first bytes that each caller sent. */
    firstChunks,
    /** Connections stay open and new ones are taken, but nothing passes. */
    stall: () => void (stalled ??= []),
    mend() {
      const held = stalled ?? [];
      [isCut, stalled] = [false, null];
      for (const pass of held) pass();
    },
    close() {
      cut();
      listener.close();
    },
  };
}

/** A link to the test's own database that can be cut or stalled. */
export async function relayDatabase(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const relay = await startRelay([
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  ]);
  const urlFor = (applicationName: string) => {
    const url = new URL(databaseUrl);
    const settings = { host: '127.0.0.1', port: String(relay.port), application_name: applicationName };
    for (const [name, value] of Object.entries(settings)) url.searchParams.set(name, value);
    return url.href;
  };
  return { ...relay, urlFor };
}
