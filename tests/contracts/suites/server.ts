import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import { SAMPLE } from './contract';

/** The far end of the contracts: it echoes, or fails in the way that the path names. */
export async function startContractServer() {
  const server = createServer((request, response) => {
    const chunks: Buffer[] = [];
    request.on('data', (chunk) => chunks.push(chunk));
    request.on('end', () => {
      const body = Buffer.concat(chunks);
      const [, route, status] = request.url!.split('/');
      const sample = () =>
        response.writeHead(200, { 'Content-Length': SAMPLE.length, 'Content-Type': 'image/webp' });
      const half = SAMPLE.slice(0, SAMPLE.length / 2);
      switch (route) {
        case 'echo':
          response.writeHead(Number(status), {
            'Upload-Offset': body.length,
            'Content-Type': 'application/json',
          });
          return response.end(
            JSON.stringify({
              method: request.method,
              contentType: request.headers['content-type'],
              hex: body.toString('hex'),
            }),
          );
        case 'sample':
          return sample().end(SAMPLE);
        case 'stall':
          return sample().write(half);
        case 'cut':
          return sample().write(half, () => response.destroy());
        case 'cut-json':
          return response
            .writeHead(200, { 'Content-Type': 'application/json' })
            .write('{"pools":[', () => response.destroy());
        case 'drop':
          return response.destroy();
        case 'silent':
          return;
        default:
          return response
            .writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' })
            .end('<!doctype html>');
      }
    });
  });
  new WebSocketServer({ server, path: '/live' }).on('connection', (socket) =>
    socket.on('message', (data) =>
      String(data) === 'close' ? socket.close(4401) : socket.send(String(data)),
    ),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

export type ContractServer = Awaited<ReturnType<typeof startContractServer>>;
