import * as z from 'zod';
import { OPEN_STAGES } from '../pool/stages';
import type { AccessRule } from './access';
import { fields } from './fields';
import { poolTerms } from './pool-view';
import { shareView } from './share-view';

export interface CommandRule extends AccessRule {
  summary: string;
  /** The body, less its `requestId`. */
  input: z.ZodObject;
  result: z.ZodObject;
}

export const REPORT_KINDS = ['unsafe', 'child_safety'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

const { deliveredKg, hash, sackId, serial, token, uuid } = fields;
const inPool = z.object({ poolId: uuid });
const nothing = z.object({});
const weighed = z.object({ confirmed: z.boolean() });

/** Every write. The server's routes, the OpenAPI file and the phone's queue all come from here. */
export const COMMANDS = {
  create: {
    summary: 'Create a pool and become its first member',
    who: 'farmer',
    input: inPool.extend(poolTerms.shape),
    result: inPool.extend({ code: fields.joinCode }),
  },
  join: {
    summary: 'Join a pool by its code. An alias that is taken there gets a number',
    who: 'farmer',
    input: z.object({ code: fields.joinCode }),
    result: inPool.extend({ alias: z.string() }),
  },
  leave: {
    summary: 'Leave a pool in which the farmer has not sealed',
    who: 'member',
    input: inPool,
    result: nothing,
  },
  seal: {
    summary: 'Seal an entry whose photo has been uploaded',
    who: 'member',
    stages: ['seal'],
    input: inPool.extend({ entryId: uuid, commitment: hash, photoHash: hash }),
    result: z.object({ sealedAtMs: fields.timeMs }),
  },
  reveal: {
    summary: 'Open the entry. An opening that does not match rejects it',
    who: 'member',
    stages: ['reveal'],
    input: inPool.extend({ entryId: uuid, qtyKg: fields.qtyKg, grade: fields.grade, salt: hash }),
    result: z.object({ status: z.enum(['revealed', 'rejected']) }),
  },
  grade: {
    summary: 'Score an assigned sack on size, damage and moisture',
    who: 'seller',
    stages: ['grading'],
    input: inPool.extend({ sackId, scores: fields.scores }),
    result: nothing,
  },
  bid: {
    summary: 'Bid for the whole lot, or with a receipt token replace that bid',
    who: 'buyer',
    stages: ['bidding'],
    input: z.object({
      amountMinor: fields.bidMinor,
      label: fields.buyerLabel,
      validHours: fields.validHours,
      receiptToken: token.optional(),
      /** The weight that the buyer was shown. */
      lotKg: fields.count.optional(),
    }),
    // The bid's number would tell a buyer how many rivals came first.
    result: z.object({ receiptToken: token }),
  },
  withdraw: {
    summary: 'Withdraw an open bid',
    who: 'buyer',
    stages: ['bidding'],
    input: z.object({ receiptToken: token }),
    result: nothing,
  },
  vote: {
    summary: "Give the farmer's one vote to a bid, or with null take it back",
    who: 'seller',
    stages: ['bidding'],
    input: inPool.extend({ bidId: serial.nullable() }),
    result: z.object({ accepted: z.boolean() }),
  },
  delivery: {
    summary: "Record or correct the farmer's own delivered weight",
    who: 'seller',
    stages: ['delivery'],
    input: inPool.extend({ deliveredKg }),
    result: weighed,
  },
  confirm: {
    summary: "Confirm a neighbour's weight, before or after it is recorded",
    who: 'seller',
    stages: ['delivery'],
    input: inPool.extend({ seat: serial, deliveredKg, typed: z.boolean() }),
    result: weighed,
  },
  allocate: {
    summary: "Bring the pool up to date and return the farmer's stored share. It takes no figures",
    who: 'seller',
    stages: ['delivery', 'settled'],
    input: inPool,
    result: z.object({ share: shareView }),
  },
  extend: {
    summary: 'Ask for one more day in this stage, or stop asking',
    who: 'participant',
    stages: OPEN_STAGES,
    // The stage and count name the deadline meant, so that a request queued offline moves no other.
    input: inPool.extend({ stage: z.enum(OPEN_STAGES), extensionCount: fields.count, wanted: z.boolean() }),
    result: nothing,
  },
  report: {
    summary: 'Report the photo of a sack that was assigned to the farmer',
    who: 'seller',
    input: inPool.extend({ sackId, kind: z.enum(REPORT_KINDS), note: fields.note }),
    result: nothing,
  },
  block: {
    summary: 'Never again be assigned the sacks of the farmer who owns this one',
    who: 'seller',
    input: inPool.extend({ sackId }),
    result: nothing,
  },
  unblock: {
    summary: 'Undo a block',
    who: 'farmer',
    input: z.object({ blockId: uuid }),
    result: nothing,
  },
  notify: {
    summary: 'Turn notifications of stage changes on or off for one phone',
    who: 'farmer',
    input: z.object({
      pushToken: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/),
      language: fields.language,
      enabled: z.boolean(),
    }),
    result: nothing,
  },
  erase: {
    summary: "Delete the farmer's data. Afterwards sign-in answers unknown_farmer",
    who: 'farmer',
    input: nothing,
    result: nothing,
  },
} as const satisfies Record<string, CommandRule>;

export type CommandName = keyof typeof COMMANDS;
export type BuyerCommandName = {
  [N in CommandName]: (typeof COMMANDS)[N]['who'] extends 'buyer' ? N : never;
}[CommandName];
export type FarmerCommandName = Exclude<CommandName, BuyerCommandName>;
export type CommandInput<N extends CommandName> = z.output<(typeof COMMANDS)[N]['input']>;
export type CommandResult<N extends CommandName> = z.output<(typeof COMMANDS)[N]['result']>;

export const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];

/** POST `{requestId, ...input}`. The answer is 200 `{result}`, 409 `{code: ALREADY_APPLIED, result}` or a problem. */
export function commandPath(name: CommandName): string {
  return `/v1/${name}`;
}

export const ALREADY_APPLIED = 'already_applied';
