import { COMMANDS, isOpenStage, LIMITS, requestEnvelope, waitEndsAtMs } from '@crop-pool/core';
import type { CommandRule, PoolTerms, PoolView, RequestEnvelope } from '@crop-pool/core';
import type { QueuedAction } from '../../api/queued-action';
import { toJson } from '../../foundation/runtime/json';
import { isWaiting } from '../../selectors/actions';

export type Schedule = PoolTerms & Partial<Pick<PoolView, 'graceEndsAtMs'>>;

/** When the server stops taking the action, if ever. */
export function deadlineOf(action: QueuedAction, schedule: Schedule | undefined): number | null {
  if (!schedule) return null;
  const { deadlinesMs, graceEndsAtMs } = schedule;
  if (action.kind === 'create' || action.kind === 'join') return deadlinesMs.seal;
  if (action.kind === 'extend') return graceEndsAtMs ?? deadlinesMs[action.input.stage];
  if (action.kind === 'back') {
    const { proposal, seen } = action.input;
    const isTimed = proposal.kind === 'more_time';
    return isTimed && isOpenStage(seen.stage) ? (graceEndsAtMs ?? deadlinesMs[seen.stage]) : null;
  }
  if (action.kind === 'confirm' || action.kind === 'lateWeight') return waitEndsAtMs(schedule);
  const lastStage = ruleOf(action).stages?.at(-1);
  return lastStage && isOpenStage(lastStage) ? deadlinesMs[lastStage] : null;
}

type ActionContent = Pick<QueuedAction, 'kind' | 'poolId'> & { input: Record<string, unknown> };

const ruleOf = ({ kind }: ActionContent): CommandRule => COMMANDS[kind];

/** A command that names no questions has one of its own, so that a repeat of it is recognised. */
function questionsOf(action: ActionContent): string[] {
  const { kind, poolId, input } = action;
  const ownQuestion = `${kind === 'leave' ? 'join' : kind} ${input.sackId ?? input.blockId}`;
  return (ruleOf(action).questions?.(input) ?? [ownQuestion]).map((question) => `${poolId} ${question}`);
}

function isAnsweredAgain(earlier: ActionContent, later: ActionContent): boolean {
  return questionsOf(earlier).every((question) => questionsOf(later).includes(question));
}

/** Whether `later` is a new choice that leaves nothing of `earlier`. */
export function isReplacedBy(earlier: ActionContent, later: ActionContent): boolean {
  return !!ruleOf(later).questions && isAnsweredAgain(earlier, later);
}

export const envelopeOf = ({ body }: QueuedAction): RequestEnvelope =>
  requestEnvelope.parse(JSON.parse(body));

/** An action with other values in its envelope. */
export function withEnvelope(action: QueuedAction, envelope: Partial<RequestEnvelope>): QueuedAction {
  return { ...action, body: JSON.stringify({ ...JSON.parse(action.body), ...envelope }) };
}

/** The queued action that says the same as this one, as after a double tap. */
export function sameAction(queued: QueuedAction[], action: QueuedAction): QueuedAction | undefined {
  const questions = questionsOf(action);
  const last = queued.findLast(
    (other) => other.status !== 'refused' && questionsOf(other).some((each) => questions.includes(each)),
  );
  const content = (each: QueuedAction): string => toJson([each.input, envelopeOf(each).round]);
  return last && content(last) === content(action) ? last : undefined;
}

/** The earlier tries at the same thing: those that were refused and, where only the latest choice is sent, the unsent. */
export function overruledBy(queued: QueuedAction[], action: ActionContent): QueuedAction[] {
  return queued.filter((other) =>
    other.status === 'refused'
      ? isAnsweredAgain(other, action)
      : isWaiting(other) && isReplacedBy(other, action),
  );
}

/** The abandoned requests of which a copy may still be on its way to the server. */
export function replacedRequestIds(queued: QueuedAction[], action: ActionContent): string[] | undefined {
  const ids = overruledBy(queued, action)
    .filter(isWaiting)
    .flatMap((other) => [...(envelopeOf(other).replaces ?? []), other.requestId]);
  return ids.length ? ids.slice(-LIMITS.replacedRequests) : undefined;
}
