import type { IncomingMessage } from 'node:http';
import { SECOND_MS } from '@crop-pool/core';

export const PIECE_BYTES = 2 * 1024 * 1024;
const PIECE_MS = SECOND_MS;

export interface Intake {
  pieces: ReadableStream<Uint8Array>;
  /** Ends the pieces with what has arrived so far. */
  stop(): void;
}

/**
 * Takes a request's body from this moment on, in pieces worth a write each. When a connection is cut, Node throws
 * away what nobody has read yet. Here a cut is an early end, and every byte that the farmer paid for is kept.
 */
export function takeIn(request: IncomingMessage): Intake {
  let output: ReadableStreamDefaultController<Uint8Array>;
  let chunks: Buffer[] = [];
  let heldBytes = 0;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  function flush(): void {
    clearTimeout(timer);
    for (const chunk of chunks) output.enqueue(chunk);
    chunks = [];
    heldBytes = 0;
  }

  function take(chunk: Buffer): void {
    if (heldBytes === 0) timer = setTimeout(flush, PIECE_MS);
    chunks.push(chunk);
    heldBytes += chunk.length;
    if (heldBytes >= PIECE_BYTES) flush();
    if ((output.desiredSize ?? 0) <= 0) request.pause();
  }

  function letGo(): void {
    stopped = true;
    clearTimeout(timer);
    // The rest is read and dropped, since a phone hears a refusal only once it has sent its whole slice.
    request.off('data', take).resume();
  }

  function stop(): void {
    if (stopped) return;
    letGo();
    flush();
    output.close();
  }

  const pieces = new ReadableStream<Uint8Array>(
    { start: (controller) => void (output = controller), pull: () => void request.resume(), cancel: letGo },
    new ByteLengthQueuingStrategy({ highWaterMark: PIECE_BYTES }),
  );
  request.on('data', take).on('end', stop).on('close', stop);
  if (request.destroyed) stop();
  return { pieces, stop };
}
