import * as z from 'zod';
import type { Stage } from '../../pool/stages';
import { fields } from './fields';

/**
 * - `anyone`: no credentials.
 * - `buyer`: holds the pool's buyer token.
 * - `farmer`: signed in.
 * - `member`: has joined the pool. `participant`: and is still in the sale. `seller`: and has a revealed entry.
 * - `grader`: a seller, or one who has since withdrawn or been removed, and so may have seen neighbours' photos.
 */
export type Who = 'anyone' | 'buyer' | 'farmer' | 'member' | 'participant' | 'seller' | 'grader';

export interface AccessRule {
  who: Who;
  /** Left out when any stage will do. */
  stages?: readonly Stage[];
}

export interface CommandRule extends AccessRule {
  summary: string;
  /** A phone sends it with the round that it was made in. */
  inRound?: true;
  /** Names the questions that an input answers. An unsent action is dropped once a later one answers all of them. */
  questions?(input: Record<string, unknown>): string[];
  /** The body, less the fields of `requestEnvelope`. */
  input: z.ZodObject;
  result: z.ZodObject;
}

export interface QueryRule extends AccessRule {
  summary: string;
  method: 'GET' | 'POST';
  /** Each `:name` is filled from the input. The rest of it is the query of a GET or the body of a POST. */
  path: string;
  input: z.ZodObject;
  result: z.ZodObject;
}

/**
 * One subject's part of the protocol. Give every new field of an answer a `.default()`: phones hold
 * views that were saved before the field existed, and may meet a server that does not send it.
 */
export interface WireSubject {
  commands?: Record<string, CommandRule>;
  queries?: Record<string, QueryRule>;
  /** Fields of the pool's view that change a few times in a sale. Only a whole view has them. */
  baseFields?: z.ZodRawShape;
  /** Fields of the pool's view that every update has. */
  updateFields?: z.ZodRawShape;
  /** Fields of each member's row. */
  memberFields?: z.ZodRawShape;
}

export const inPool = z.object({ poolId: fields.uuid });
export const nothing = z.object({});
