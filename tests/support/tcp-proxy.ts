import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/**
 * What becomes of a request, and of its connection from then on.
 * - `cut`: it is reset before the server sees it.
 * - `stall`: nothing passes either way, and nothing says so.
 * - `lose-reply`: the server gets it, and the connection is reset as the answer comes.
 * - `reply`: these bytes come back in place of the server's.
 */
export type Fate = 'pass' | 'cut' | 'stall' | 'lose-reply' | { reply: string };

const REQUEST_LINE = /^((?:GET|HEAD|POST|PATCH|OPTIONS) \/\S*) HTTP\/1\.1\r\n/;

export function httpReply(status: number, body: string, headers: Record<string, string | number> = {}): Fate {
  const lines = Object.entries({
    ...headers,
    'content-length': Buffer.byteLength(body),
    connection: 'close',
  });
  return {
    reply: `HTTP/1.1 ${status} \r\n${lines.map((line) => `${line.join(': ')}\r\n`).join('')}\r\n${body}`,
  };
}

/** A bad link on loopback, between phones and the server on `targetPort`. Tests set its fields as they go. */
export async function startTcpProxy(targetPort: number) {
  const links = new Set<{ cut(): void; stall(): void }>();
  let bytesSinceFault = 0;

  function carry(phone: Socket) {
    const server = connect({ port: targetPort, host: '127.0.0.1', noDelay: true });
    let fate: Fate = 'pass';
    const link = {
      cut() {
        fate = 'cut';
        // Resetting a socket that is closing keeps Node from ever exiting.
        if (phone.writableEnded) phone.destroy();
        else phone.resetAndDestroy();
        // What had crossed the link before the cut still reaches the server.
        server.end();
      },
      stall: () => void (fate = 'stall'),
    };
    links.add(link);

    function forward(chunk: Buffer) {
      const room = Math.max(0, (proxy.fault?.everyBytes ?? Infinity) - bytesSinceFault);
      server.write(chunk.subarray(0, room));
      bytesSinceFault = proxy.fault && chunk.length < room ? bytesSinceFault + chunk.length : 0;
      if (!proxy.fault || chunk.length < room) return;
      link[proxy.fault.kind]();
      proxy.faultCount++;
      proxy.fault.after?.();
    }

    phone.on('data', (chunk) => {
      proxy.sentBytes += chunk.length;
      const request = REQUEST_LINE.exec(chunk.toString('latin1', 0, 512))?.[1];
      if (request && fate === 'pass') {
        proxy.requests.push(request);
        fate = proxy.fateOf(request);
        if (typeof fate === 'object') phone.end(fate.reply);
        if (fate === 'cut') link.cut();
      }
      if (fate === 'pass' || fate === 'lose-reply') forward(chunk);
    });
    server.on('data', (chunk) => {
      if (fate === 'lose-reply') link.cut();
      if (fate !== 'pass') return;
      proxy.receivedBytes += chunk.length;
      phone.write(chunk);
    });
    phone.on('close', () => {
      links.delete(link);
      server.end();
    });
    server.on('close', () => fate === 'stall' || phone.end());
    // Resets are this proxy's business, and each is followed by a close.
    for (const socket of [phone, server]) socket.on('error', () => {});
  }

  const listener = createServer({ noDelay: true }, carry).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  const proxy = {
    port,
    url: `http://127.0.0.1:${port}`,
    /** Read from phones, whether or not it got through. */
    sentBytes: 0,
    /** Passed on to phones. */
    receivedBytes: 0,
    /** Such as `POST /v1/seal`, in order. */
    requests: [] as string[],
    fateOf: (_request: string): Fate => 'pass',
    /** Strikes the connection in use each time that phones have got this many more bytes through. */
    fault: null as { kind: 'cut' | 'stall'; everyBytes: number; after?(): void } | null,
    faultCount: 0,
    cutAll: () => links.forEach((link) => link.cut()),
    stallAll: () => links.forEach((link) => link.stall()),
    /** Cuts every connection, and each new one until `mend`. */
    sever() {
      proxy.fateOf = () => 'cut';
      proxy.cutAll();
    },
    mend() {
      proxy.fateOf = () => 'pass';
      proxy.fault = null;
    },
    async close() {
      proxy.cutAll();
      await once(listener.close(), 'close');
    },
  };
  return proxy;
}

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;
