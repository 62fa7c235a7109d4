/**
 * Every command, from the API or a buyer page, runs through `runCommand`, in one transaction. It locks the pool's
 * row, so that the commands of one pool run one at a time, and applies any deadline that has passed. If the requestId
 * has been seen before, it answers from the stored outcome and changes nothing. Otherwise it checks the caller and the
 * stage against the command's rule in `COMMANDS`, runs the handler and stores the result. `changePools` then moves
 * the pool on if its stage is complete, commits, and tells the phones.
 *
 * A handler refuses by throwing a `Refusal`, which rolls the transaction back. A final refusal is then stored by
 * itself, so that a delayed copy of a request that was shown as refused cannot take effect later.
 */
import { accessProblem, COMMANDS, PROBLEMS, Refusal } from '@crop-pool/core';
import type { CommandName, CommandResult, CommandRule, RequestEnvelope } from '@crop-pool/core';
import type { Sql } from '../../foundation/db/tables';
import type { Command } from '../../foundation/handlers/handler';
import { matchesFingerprint } from '../../foundation/requests/fingerprint';
import { findOutcomes, storeOutcome, type CommandRequest } from '../../foundation/requests/outcomes';
import type { Services } from '../../foundation/services/services';
import { applyOverdue } from '../stages/advance';
import { changePools } from '../stages/change-pools';
import { HANDLERS } from './handlers';
import { loadSender } from './load-sender';

/** `Handler` without its command's types. The context that each one gets follows from its rule in the catalogue. */
interface AnyHandler {
  seenByActorAlone?: true;
  prepare?(context: object): Promise<unknown>;
  otherPoolIds?(context: object): Promise<string[]>;
  run(context: object): Promise<Record<string, unknown>>;
}

/** Thrown to roll back a request whose requestId already has a stored outcome. */
class AlreadyAnswered extends Error {}

function namedPoolId({ name, caller, input }: CommandRequest): string | null {
  if (caller.kind === 'buyer') return caller.poolId;
  return COMMANDS[name].who === 'farmer' ? null : (input.poolId as string);
}

async function apply(services: Services, request: CommandRequest): Promise<unknown> {
  const { name, caller, round, input } = request;
  const rule: CommandRule = COMMANDS[name];
  const handler: AnyHandler = HANDLERS[name];
  const poolId = namedPoolId(request);
  const prepared = await handler.prepare?.({ services, caller, input });
  const poolIdsToLock = async (tx: Sql): Promise<string[]> => [
    ...(poolId ? [poolId] : []),
    ...((await handler.otherPoolIds?.({ tx, caller, input, prepared })) ?? []),
  ];

  return changePools(services, poolIdsToLock, async (context) => {
    const { tx, nowMs, lockedPools } = context;
    // First, since a deadline can put the sender out of the sale.
    for (const locked of lockedPools) await applyOverdue(locked);
    const { isRepeat, farmer } = await loadSender(tx, request, poolId);
    // Checked before the stage, so that a late repeat of a request that arrived in time is not "stage closed".
    if (isRepeat) throw new AlreadyAnswered();

    const pool = lockedPools.find(({ id }) => id === poolId);
    if (farmer?.removed && rule.who !== 'grader') throw new Refusal('removed_from_pool');
    const member = farmer?.seat ? { entryStatus: farmer.entry?.status ?? null } : null;
    if (pool && member && round && round !== pool.row.round) throw new Refusal('round_over');
    const problem = pool ? accessProblem(rule, pool.row.stage, member) : poolId && 'unknown_pool';
    if (problem) throw new Refusal(problem);

    // Each change costs the other phones data, so nobody may send one command without end.
    if (pool && farmer)
      services.limiter.take('repeatsByFarmer', [poolId, farmer.seat, name, input.seat].join());

    const result = await handler.run({
      ...context,
      pool,
      caller,
      alias: farmer?.alias,
      me: farmer,
      input,
      prepared,
    });
    if (handler.seenByActorAlone && caller.kind === 'farmer') pool?.announceTo(caller.accountId);
    else pool?.announce();
    // A command that locks no pool can run at the same time as a copy of itself. The first to store its outcome wins.
    if (!(await storeOutcome(tx, request, { result: rule.result.encode(result) }, nowMs)))
      throw new AlreadyAnswered();
    return result;
  });
}

/** Returns the stored result of a request, or throws its stored refusal. */
async function firstAnswer(db: Sql, request: CommandRequest): Promise<unknown> {
  const [outcome] = await findOutcomes(db, request.caller, [request.requestId]);
  // The farmer has just deleted their data, and their outcomes with it.
  if (!outcome) throw new Refusal('unavailable');
  // A replaced request is refused before it arrives, so its content is not known.
  if (outcome.refusal !== 'request_replaced' && !matchesFingerprint(request, outcome.fingerprint))
    throw new Refusal('request_id_reused');
  if (outcome.refusal) throw new Refusal(outcome.refusal);
  return COMMANDS[request.name].result.parse(outcome.result);
}

export interface CommandCall<Name extends CommandName> extends Command<Name>, RequestEnvelope {
  /** The fields that `input` was parsed from. Left out by a caller that builds `input` itself. */
  sent?: object;
}

export interface CommandAnswer<Name extends CommandName> {
  result: CommandResult<Name>;
  /** True when the request had been applied before, and `result` is what it gave then. */
  repeated: boolean;
}

/** Runs a command exactly once for its requestId, or throws a `Refusal`. */
export async function runCommand<Name extends CommandName>(
  services: Services,
  name: Name,
  call: CommandCall<Name>,
): Promise<CommandAnswer<Name>> {
  const { db, clock } = services;
  const request = { name, sent: call.input, ...call } as CommandRequest;
  try {
    return { result: (await apply(services, request)) as CommandResult<Name>, repeated: false };
  } catch (error) {
    const isFinalRefusal = error instanceof Refusal && !PROBLEMS[error.code].retry;
    if (isFinalRefusal) await storeOutcome(db.sql, request, { refusal: error.code }, clock.nowMs());
    else if (!(error instanceof AlreadyAnswered)) throw error;
    // Read back after a refusal too, because a copy of this request may have been applied in the meantime.
    return { result: (await firstAnswer(db.sql, request)) as CommandResult<Name>, repeated: true };
  }
}
