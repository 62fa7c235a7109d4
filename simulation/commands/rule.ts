import type { CommandInput, CommandName, Stage } from '@crop-pool/core';
import type { Member } from '../model/facts';
import type { PoolModel } from '../model/pool-model';

export type PoolCommand = Exclude<CommandName, 'create'>;

/** What the server draws at random, and the model therefore has to be told. */
export interface ServerDraws {
  code: string;
  /** Each block as `Facts.blocks` has it, by its id. */
  blocksById: Map<string, string>;
}

export interface Sender {
  model: PoolModel;
  /** For someone outside the pool, a blank at seat 0. */
  me: Member;
}

export interface CommandContext<Name extends PoolCommand = PoolCommand> extends Sender {
  input: CommandInput<Name>;
  farmerId: string | undefined;
  address: string;
  /** As they were before the command. */
  draws: ServerDraws;
  result: { receiptToken?: string; problem?: string | null };
}

export interface Rule<Name extends PoolCommand> {
  /** Left out if it may take effect at any time. */
  isInTime?(context: CommandContext<Name>): boolean;
  /** What else it needs. */
  isAllowed?(context: CommandContext<Name>): boolean;
  /** Left out if it changes nothing that the model follows. */
  apply?(context: CommandContext<Name>): unknown;
}

export type Rules<Name extends PoolCommand> = { [Each in Name]: Rule<Each> };

export function during(...stages: Stage[]): (sender: Sender) => boolean {
  return ({ model }) => stages.includes(model.facts.stage);
}

export const isMember = ({ me }: Sender): boolean => me.seat > 0 && !me.isRemoved;
export const takesPart = ({ model, me }: Sender): boolean => model.takingPart().includes(me);
export const sells = ({ me }: Sender): boolean => me.status === 'revealed';
