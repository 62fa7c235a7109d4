import type { FastifyBaseLogger } from 'fastify';
import { destination, pino, type DestinationStream, type LevelWithSilent } from 'pino';

export interface LogOptions {
  level: LevelWithSilent;
  /** Standard output if left out. */
  stream?: DestinationStream;
}

export function createLog({ level, stream = destination({ sync: false }) }: LogOptions): FastifyBaseLogger {
  // An error's other fields can quote a whole row or request, with its salts and tokens.
  const err = ({ name, message, code, stack }: NodeJS.ErrnoException): object => ({
    name,
    message,
    code,
    stack,
  });
  return pino({ level, serializers: { err } }, stream);
}
