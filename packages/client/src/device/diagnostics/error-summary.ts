// An error's message can quote anything, so none of it is logged. A summary holds only words from the lists
// here and positions in the app's code.
import { PROBLEMS } from '@crop-pool/core';
import * as z from 'zod';
import { FarmerError, LOCAL_PROBLEMS } from '../../api/farmer-error';

const ERROR_TYPES = ['Error', 'TypeError', 'RangeError', 'SyntaxError', 'ReferenceError', 'ZodError'];
const MAX_CAUSES = 4;
const MAX_POSITIONS = 5;

const listedWord = z.enum([...Object.keys(PROBLEMS), ...LOCAL_PROBLEMS, ...ERROR_TYPES]).catch('other');

export const errorSummary = z.object({
  /** The code or type of the error, then of its cause, and so on. */
  causes: z.array(listedWord),
  /** Where the last cause was thrown, and its callers, as line and column in the bundle. */
  positions: z.array(z.string().regex(/^\d+:\d+$/)),
});
type ErrorSummary = z.output<typeof errorSummary>;

function positionsOf({ stack = '', message }: Error): string[] {
  // The stack starts with the message, which could itself look like a frame.
  const messageAt = stack.indexOf(message);
  if (messageAt < 0) return [];
  const [, ...lines] = stack.slice(messageAt + message.length).split('\n');
  return lines.flatMap((line) => /^\s+at .*:(\d+:\d+)\)?$/.exec(line)?.[1] ?? []).slice(0, MAX_POSITIONS);
}

export function summariseError(error: unknown): ErrorSummary {
  const chain: Error[] = [];
  for (let link = error; link instanceof Error && chain.length < MAX_CAUSES; link = link.cause)
    chain.push(link);
  const last = chain.at(-1);
  if (!last) return { causes: ['other'], positions: [] };
  return {
    causes: chain.map((link) => listedWord.parse(link instanceof FarmerError ? link.code : link.name)),
    positions: last instanceof FarmerError ? [] : positionsOf(last),
  };
}
