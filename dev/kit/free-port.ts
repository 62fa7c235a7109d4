import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ports that the system gives to outgoing connections, one of which could take the port before its server
// starts or restarts. Each process uses a block of its own, for the same reason.
const BLOCK = { size: 100, count: 200, firstPort: 12_000 };
const firstPort = BLOCK.firstPort + (process.pid % BLOCK.count) * BLOCK.size;
let triedCount = 0;

export async function freePort(): Promise<number> {
  for (let left = BLOCK.size; left > 0; left--) {
    const port = firstPort + (triedCount++ % BLOCK.size);
    const probe = createServer().listen(port, '127.0.0.1');
    if (!(await once(probe, 'listening').catch(() => null))) continue;
    await once(probe.close(), 'close');
    return port;
  }
  throw new Error(`No port is free from ${firstPort} on`);
}
