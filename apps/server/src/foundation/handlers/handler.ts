import type { CommandInput, CommandName, CommandResult, COMMANDS } from '@crop-pool/core';
import type { BuyerCaller, FarmerCaller } from '../../entry-points/http/callers';
import type { Row, Sql } from '../db/tables';
import type { LockedPool } from '../pool/locked-pool';
import type { Work } from '../../sale/stages/change-pools';
import type { Services } from '../services/services';

export type OwnEntry = Pick<
  Row<'entries'>,
  'id' | 'status' | 'commitment' | 'photo_hash' | 'qty_kg' | 'vote_bid_id' | 'confirmed_kg'
>;

interface AsMember<Entry> {
  pool: LockedPool;
  me: { seat: number; entry: Entry };
}

/** What the wrapper has established by the time a handler runs, for each `who` of the catalogue. */
interface Established {
  buyer: { pool: LockedPool };
  farmer: { alias: string };
  member: AsMember<OwnEntry | null>;
  participant: AsMember<OwnEntry | null>;
  seller: AsMember<OwnEntry & { qty_kg: number }>;
}

type WhoMay<Name extends CommandName> = (typeof COMMANDS)[Name]['who'];

export interface Command<Name extends CommandName> {
  caller: WhoMay<Name> extends 'buyer' ? BuyerCaller : FarmerCaller;
  input: CommandInput<Name>;
}

export interface Handler<Name extends CommandName, Prepared = undefined> {
  /** Unless the handler announces more, only the actor's own phones hear of the change. */
  seenByActorAlone?: true;
  /** Runs before the transaction, for repeats too, so it must change nothing that a farmer can see. */
  prepare?(context: Command<Name> & { services: Services }): Promise<Prepared>;
  /** Pools to lock besides the one that the command names. */
  otherPoolIds?(context: Command<Name> & { tx: Sql; prepared: Prepared }): Promise<string[]>;
  /** A thrown `Refusal` undoes whatever it had written. */
  run(
    context: Command<Name> & Established[WhoMay<Name>] & { work: Work; prepared: Prepared },
  ): Promise<CommandResult<Name>>;
}
