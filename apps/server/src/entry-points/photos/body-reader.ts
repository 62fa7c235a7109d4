import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { SECOND_MS } from '@crop-pool/core';

const PIECE_BYTES = 4 * 1024 * 1024;
const PIECE_MS = SECOND_MS;

export interface BodyReader {
  pieces: AsyncIterable<Buffer[]>;
  /** Ends the pieces with what has arrived so far. */
  stop(): void;
}

/**
 * Starts reading a request's body at once, and groups it into pieces large enough for one disk write each. When a
 * connection is cut, Node discards unread bytes. Reading early keeps every byte that the farmer has paid to send.
 */
export function readBody(request: IncomingMessage): BodyReader {
  const pieces = new Readable({ objectMode: true, highWaterMark: 1, read: () => request.resume() });
  let chunks: Buffer[] = [];
  let heldBytes = 0;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  function flush(): void {
    clearTimeout(timer);
    if (heldBytes > 0 && !pieces.push(chunks)) request.pause();
    chunks = [];
    heldBytes = 0;
  }

  function take(chunk: Buffer): void {
    if (heldBytes === 0) timer = setTimeout(flush, PIECE_MS);
    chunks.push(chunk);
    heldBytes += chunk.length;
    if (heldBytes >= PIECE_BYTES) flush();
  }

  function stop(): void {
    if (stopped) return;
    stopped = true;
    flush();
    pieces.push(null);
    // The rest is read and dropped, since a phone hears a refusal only once it has sent its whole slice.
    request.off('data', take).resume();
  }

  request.on('data', take).on('end', stop).on('close', stop);
  if (request.destroyed) stop();
  return { pieces, stop };
}
