import type { FastifyBaseLogger } from 'fastify';
import { destination, pino, type DestinationStream, type LevelWithSilent } from 'pino';

export interface LogOptions {
  level: LevelWithSilent;
  /** Standard output if left out. */
  stream?: DestinationStream;
}

const IN_BATCHES = { sync: false, minLength: 8192, periodicFlush: 100 };

export function createLog({ level, stream = destination(IN_BATCHES) }: LogOptions): FastifyBaseLogger {
  // An error's other fields can quote a whole row or request, with its salts and tokens.
  const err = ({ name, message, code, stack }: NodeJS.ErrnoException): object => ({
    name,
    message,
    code,
    stack,
  });
  return pino({ level, serializers: { err } }, stream);
}
