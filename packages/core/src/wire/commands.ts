import * as z from 'zod';
import { LIMITS } from '../constants/limits';
import { fields } from './basics/fields';
import { ACCOUNTS } from './subjects/accounts';
import { BIDS } from './subjects/bids';
import { DECISIONS } from './subjects/decisions';
import { DELIVERY } from './subjects/delivery';
import { ENTRIES } from './subjects/entries';
import { GRADING } from './subjects/grading';
import { MEMBERSHIP } from './subjects/membership';
import { OPENING_COPIES } from './subjects/opening-copies';
import { RESENDING } from './subjects/resending';
import { SAFETY } from './subjects/safety';
import { SHARES } from './subjects/shares';

/** Every write. The server's routes, the OpenAPI file and the phone's queue all come from here. */
export const COMMANDS = {
  ...MEMBERSHIP.commands,
  ...ENTRIES.commands,
  ...OPENING_COPIES.commands,
  ...GRADING.commands,
  ...BIDS.commands,
  ...DELIVERY.commands,
  ...SHARES.commands,
  ...DECISIONS.commands,
  ...SAFETY.commands,
  ...ACCOUNTS.commands,
  ...RESENDING.commands,
};

export type CommandName = keyof typeof COMMANDS;
export type BuyerCommandName = {
  [N in CommandName]: (typeof COMMANDS)[N]['who'] extends 'buyer' ? N : never;
}[CommandName];
/** What a phone sends by itself, and never shows as the farmer's action. */
export type UnpromptedCommandName = keyof typeof OPENING_COPIES.commands;
export type FarmerCommandName = Exclude<CommandName, BuyerCommandName | UnpromptedCommandName>;
export type CommandInput<N extends CommandName> = z.output<(typeof COMMANDS)[N]['input']>;
export type CommandResult<N extends CommandName> = z.output<(typeof COMMANDS)[N]['result']>;

export const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];

/** The fields that every command takes beside its input. */
export const requestEnvelope = z.object({
  requestId: fields.uuid,
  /** The round that the request was made in. In any other round it is refused. */
  round: fields.serial.optional(),
  /** Requests that the sender has abandoned for this one. Any that has not arrived yet is refused when it does. */
  replaces: z.array(fields.uuid).max(LIMITS.replacedRequests).optional(),
});
export type RequestEnvelope = z.output<typeof requestEnvelope>;

/** POST `{...envelope, ...input}`. The answer is 200 `{result}`, 409 `{code: ALREADY_APPLIED, result}` or a problem. */
export function commandPath(name: CommandName): string {
  return `/v1/${name}`;
}

export const ALREADY_APPLIED = 'already_applied';
