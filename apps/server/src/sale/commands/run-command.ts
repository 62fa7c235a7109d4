import { accessProblem, COMMANDS, PROBLEMS, Refusal } from '@crop-pool/core';
import type { CommandName, CommandResult, CommandRule } from '@crop-pool/core';
import type { Caller } from '../../entry-points/http/callers';
import type { Sql } from '../../foundation/db/tables';
import { applyOverdue, withPools } from '../stages/change-pools';
import type { Services } from '../../foundation/services/services';
import type { Command } from '../../foundation/handlers/handler';
import { HANDLERS } from './handlers';
import { isOvertaken, replay, requestKey, standingOf, storingOutcome } from './outcomes';
import type { Outcome, RequestKey, Standing } from './outcomes';

type Fields = Record<string, unknown>;

/** A `Handler` seen from the wrapper, which builds each one's context from its rule in the catalogue. */
interface AnyHandler {
  seenByActorAlone?: true;
  prepare?(context: object): Promise<unknown>;
  otherPoolIds?(context: object): Promise<string[]>;
  run(context: object): Promise<Fields>;
}

interface AnyCommand {
  caller: Caller;
  input: Fields & { poolId?: string };
}

async function attempt(
  services: Services,
  name: CommandName,
  key: RequestKey,
  { caller, input }: AnyCommand,
): Promise<{ fresh: Fields } | Outcome> {
  const rule: CommandRule = COMMANDS[name];
  const handler: AnyHandler = HANDLERS[name];
  const poolId =
    caller.kind === 'buyer' ? caller.poolId : rule.who === 'farmer' ? null : (input.poolId ?? null);
  const prepared = await handler.prepare?.({ services, caller, input });
  const poolIds = async (tx: Sql): Promise<string[]> => [
    ...(poolId ? [poolId] : []),
    ...((await handler.otherPoolIds?.({ tx, caller, input, prepared })) ?? []),
  ];

  return withPools(services, { poolIds, andRead: standingOf(key, caller, poolId) }, async (work, found) => {
    const standing = found[0] as Standing;
    const { alias, seat, entry } = standing;
    if (caller.kind === 'farmer' && alias === null) throw new Refusal('unauthenticated');
    // Before the stage is looked at: a late repeat of what was applied in time is not late.
    if (standing.fingerprint) return standing;

    await applyOverdue(work);
    const pool = work.pools.find(({ id }) => id === poolId);
    const member = seat === null ? null : { entryStatus: entry?.status ?? null };
    const problem = pool ? accessProblem(rule, pool.row.stage, member) : poolId && 'unknown_pool';
    if (problem) throw new Refusal(problem);

    const fresh = await handler.run({ work, pool, caller, alias, me: { seat, entry }, input, prepared });
    if (handler.seenByActorAlone && caller.kind === 'farmer') pool?.announceTo(caller.accountId);
    else pool?.announce();
    const result = rule.result.encode(fresh);
    work.send(storingOutcome(key, { result, refusal: null }, work.nowMs));
    return { fresh };
  });
}

/** A final refusal is stored too, or a delayed copy of a request shown as refused could still take effect. */
async function outcomeOfFailure(
  { db, clock }: Services,
  key: RequestKey,
  caller: Caller,
  error: unknown,
): Promise<Outcome> {
  if (!isOvertaken(error)) {
    if (!(error instanceof Refusal) || PROBLEMS[error.code].retry) throw error;
    const storing = storingOutcome(key, { result: null, refusal: error.code }, clock.nowMs());
    const clash = await db.transaction(async (tx) => tx.send(storing)).catch((failure: unknown) => failure);
    if (!isOvertaken(clash)) throw clash ?? error;
  }
  const [stored] = await db.transaction((tx) => tx.rows(standingOf(key, caller, null)));
  if (!stored?.fingerprint) throw new Refusal('unavailable');
  return stored;
}

export interface CommandAnswer<Name extends CommandName> {
  result: CommandResult<Name>;
  /** True when the request had been applied before, and `result` is what it gave then. */
  repeated: boolean;
}

/** Runs a command exactly once for its requestId, or throws a `Refusal`. `input` comes from the command's schema. */
export async function runCommand<Name extends CommandName>(
  services: Services,
  name: Name,
  command: Command<Name> & { requestId: string },
): Promise<CommandAnswer<Name>> {
  const { caller, requestId, input } = command;
  const key = requestKey(name, caller, requestId, input);
  const outcome = await attempt(services, name, key, { caller, input: input as Fields }).catch(
    (error: unknown) => outcomeOfFailure(services, key, caller, error),
  );
  const result = 'fresh' in outcome ? outcome.fresh : COMMANDS[name].result.parse(replay(key, outcome));
  return { result: result as CommandResult<Name>, repeated: !('fresh' in outcome) };
}
