import type { CommandInput, CommandName, CommandResult, COMMANDS } from '@crop-pool/core';
import type { Row, Sql } from '../db/tables';
import type { LockedPool, TransactionContext } from '../pool/locked-pool';
import type { BuyerCaller, FarmerCaller } from '../services/callers';
import type { Services } from '../services/services';

interface MemberContext<Entry = Row<'entries'> | null> {
  pool: LockedPool;
  me: { seat: number; entry: Entry };
}

/** What `runCommand` has looked up and checked before a handler runs, for each `who` of the catalogue. */
interface CallerContext {
  buyer: { pool: LockedPool };
  farmer: { alias: string };
  member: MemberContext;
  participant: MemberContext;
  grader: MemberContext<Row<'entries'>>;
  seller: MemberContext<Row<'entries'> & { qty_kg: number }>;
}

type WhoMay<Name extends CommandName> = (typeof COMMANDS)[Name]['who'];

export interface Command<Name extends CommandName> {
  caller: WhoMay<Name> extends 'buyer' ? BuyerCaller : FarmerCaller;
  input: CommandInput<Name>;
}

/** Carries out one of `COMMANDS`. */
export interface Handler<Name extends CommandName, Prepared = undefined> {
  /** Unless the handler announces more, only the caller's own phones are told of the change. */
  seenByActorAlone?: true;
  /** For slow checks. Runs before the transaction, and for repeats too, so it must change nothing that a farmer sees. */
  prepare?(context: Command<Name> & { services: Services }): Promise<Prepared>;
  /** Pools to lock besides the one that the command names. */
  otherPoolIds?(context: Command<Name> & { tx: Sql; prepared: Prepared }): Promise<string[]>;
  /** Throwing a `Refusal` rolls back whatever it has written. */
  run(
    context: Command<Name> & CallerContext[WhoMay<Name>] & TransactionContext & { prepared: Prepared },
  ): Promise<CommandResult<Name>>;
}
