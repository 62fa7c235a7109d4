import type { HttpPort, HttpRequest, HttpResponse, OnProgress } from '@crop-pool/client';
import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import { gunzipSync } from 'node:zlib';

export interface Exchange {
  response: Promise<Omit<HttpResponse, 'body'> & { bytes: Buffer }>;
  cancel(): void;
}

export interface NodeHttp extends HttpPort {
  exchange(
    request: HttpRequest,
    options: { body?: Uint8Array; onSent?: OnProgress; onReceived?: OnProgress },
  ): Exchange;
  /** Closes the connections that are kept alive. */
  close(): void;
}

const WRITE_BYTES = 256 * 1024;
/** Under the five seconds after which Node's servers close an idle connection by default. */
const IDLE_MS = 4000;

function writeBody(request: http.ClientRequest, body: Uint8Array, onSent: OnProgress): void {
  for (let startByte = 0; startByte < body.length; startByte += WRITE_BYTES) {
    const piece = body.subarray(startByte, startByte + WRITE_BYTES);
    request.write(piece, (error) => error || onSent(startByte + piece.length));
  }
  request.end();
}

/** One phone's connections. Like a phone's own stack, it keeps them alive and accepts gzip. */
export function createNodeHttp(): NodeHttp {
  const agent = new http.Agent({ keepAlive: true, timeout: IDLE_MS });

  const exchange: NodeHttp['exchange'] = ({ method, url, headers }, { body, onSent, onReceived }) => {
    const length = body && { 'content-length': body.length };
    const request = http.request(url, {
      agent,
      method,
      headers: { ...headers, ...length, 'accept-encoding': 'gzip' },
    });
    if (body && onSent) writeBody(request, body, onSent);
    else request.end(body);

    const read = async (message: IncomingMessage): Exchange['response'] => {
      const chunks: Buffer[] = [];
      let doneBytes = 0;
      message.on('data', (chunk: Buffer) => {
        chunks.push(chunk);
        onReceived?.((doneBytes += chunk.length));
      });
      await once(message, 'end');
      const bytes = Buffer.concat(chunks);
      const isZipped = message.headers['content-encoding'] === 'gzip' && bytes.length > 0;
      return {
        status: message.statusCode ?? 0,
        headers: message.headers as HttpResponse['headers'],
        bytes: isZipped ? gunzipSync(bytes) : bytes,
      };
    };
    return {
      response: new Promise((resolve, reject) => {
        request.on('response', (message) => resolve(read(message))).on('error', reject);
      }),
      cancel: () => request.destroy(new Error('The request was cancelled')),
    };
  };

  return { ...httpOver(exchange), exchange, close: () => agent.destroy() };
}

export function httpOver(exchange: NodeHttp['exchange']): HttpPort {
  return {
    send({ body, ...request }) {
      const { response, cancel } = exchange(request, { body: body ? Buffer.from(body) : undefined });
      return { response: response.then(asText), cancel };
    },
  };
}

export function asText({ bytes, ...head }: Awaited<Exchange['response']>): HttpResponse {
  return { ...head, body: bytes.toString() };
}
