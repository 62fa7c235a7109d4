import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

export interface LogOptions {
  level: LevelWithSilent;
  /** Standard output if left out. */
  stream?: DestinationStream;
}

const MAX_UNREAD_BYTES = 4_000_000;

/** Drops the lines that it cannot write. A full disk, or a reader that has stopped or gone, must not stop a sale. */
function standardOutput(): DestinationStream {
  const stdout = process.stdout.on('error', () => {});
  return {
    write(line) {
      if (stdout.writableLength < MAX_UNREAD_BYTES) stdout.write(line);
    },
  };
}

export function createLog({ level, stream = standardOutput() }: LogOptions): FastifyBaseLogger {
  // An error's other fields can quote a whole row or request, with its salts and tokens.
  const err = ({ name, message, code, stack }: NodeJS.ErrnoException): object => ({
    name,
    message,
    code,
    stack,
  });
  return pino({ level, serializers: { err } }, stream);
}
