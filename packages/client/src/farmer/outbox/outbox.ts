import { COMMANDS, STAGES, type CommandInput, type FarmerCommandName, type PoolView } from '@crop-pool/core';
import type { QueuedAction } from '../../api/queued-action';
import type { Context } from '../../foundation/context';
import { toJson } from '../../foundation/runtime/json';
import { newUuid } from '../../foundation/runtime/uuid';
import { validOrThrow } from '../../foundation/runtime/valid-input';
import type { ActionOf } from '../../selectors/actions';
import { deadlineOf, overruledBy, replacedRequestIds, sameAction, type Schedule } from './action-rules';
import { withKept } from './kept-actions';
import { isObsoleteRefusal } from './obsolete-refusals';
import { loadOutbox, OUTBOX, termsInUse, type OutboxRecord } from './stored-outbox';

type Progress = Partial<Pick<QueuedAction, 'attempts' | 'status' | 'lastError' | 'upload' | 'receivedAtMs'>>;

export function without<Value>(byPool: Record<string, Value>, poolId: string): Record<string, Value> {
  const { [poolId]: _, ...rest } = byPool;
  return rest;
}

/** One farmer's queued actions, and the openings and terms that are stored with them. */
export class Outbox {
  record: OutboxRecord;

  constructor(
    private readonly context: Context,
    private readonly viewOf: (poolId: string) => PoolView | undefined,
    private readonly onQueued: (poolId: string | null) => void,
  ) {
    this.record = loadOutbox(context);
  }

  get actions(): QueuedAction[] {
    return this.record.actions;
  }

  /**
   * Makes an action without queueing it. Input that the server would refuse fails with `invalid_request`.
   * `entering` is for a create or join, whose pool the phone does not hold yet.
   */
  draft<Kind extends FarmerCommandName>(
    kind: Kind,
    given: CommandInput<Kind>,
    entering?: Schedule & { poolId: string },
  ): ActionOf<Kind> {
    const input = validOrThrow<Record<string, unknown>>(COMMANDS[kind].input, JSON.parse(toJson(given)));
    const poolId = entering?.poolId ?? (input.poolId as string | undefined) ?? null;
    const requestId = newUuid(this.context.lifetime.ports);
    const view = this.viewOf(poolId ?? '');
    const round = 'inRound' in COMMANDS[kind] ? view?.round : undefined;
    const replaces = replacedRequestIds(this.actions, { kind, poolId, input });
    const request = {
      requestId,
      kind,
      input,
      poolId,
      body: toJson({ requestId, ...input, round, replaces }),
    };
    const progress = { attempts: 0, status: 'waiting', lastError: null, upload: null };
    const action = {
      ...request,
      ...progress,
      queuedAtMs: this.context.serverNowMs(),
      madeInStage: STAGES.find((stage) => stage === view?.stage),
    } as unknown as ActionOf<Kind>;
    return { ...action, deadlineMs: deadlineOf(action, entering ?? view ?? this.record.terms[poolId ?? '']) };
  }

  /**
   * Queues what the farmer did, in one write with `alongside`, and returns its requestId. The same thing done twice
   * in a row is queued once, and a new choice drops the one that it overrules. Throws `storage_full`, with nothing
   * changed, if it cannot be saved.
   */
  queueOrThrow(action: QueuedAction, alongside?: Partial<OutboxRecord>): string {
    const same = sameAction(this.actions, action);
    if (same) return same.requestId;
    const { actions: kept } = this.withoutActions(overruledBy(this.actions, action));
    const changes = { ...alongside, actions: [...kept, action] };
    this.context.records.saveOrThrow(OUTBOX, { ...this.record, ...changes });
    this.setWithoutSaving(changes);
    this.onQueued(action.poolId);
    return action.requestId;
  }

  /** For what the phone does by itself, and would queue again from the pool's view. */
  queueOrRetryLater(action: QueuedAction): void {
    this.saveOrRetryLater({ actions: [...this.actions, action] });
  }

  /** For changes that the phone can work out again, such as an answer's outcome. They apply even with storage full. */
  saveOrRetryLater(changes: Partial<OutboxRecord>): void {
    this.context.records.saveOrRetryLater(OUTBOX, { ...this.record, ...changes });
    this.setWithoutSaving(changes);
  }

  /** For what matters only while the app runs, such as an upload's progress. */
  setWithoutSaving(changes: Partial<OutboxRecord>): void {
    this.record = { ...this.record, ...changes };
    this.context.publish();
  }

  withProgress({ requestId }: QueuedAction, progress: Progress): Pick<OutboxRecord, 'actions'> {
    return {
      actions: this.actions.map((action) =>
        action.requestId === requestId ? { ...action, ...progress } : action,
      ),
    };
  }

  withoutActions(gone: readonly QueuedAction[]): Pick<OutboxRecord, 'actions' | 'terms'> {
    const goneIds = gone.map(({ requestId }) => requestId);
    const actions = this.actions.filter(({ requestId }) => !goneIds.includes(requestId));
    return { actions, terms: termsInUse(this.record.terms, actions) };
  }

  /** Moves acknowledged actions out of the outbox, to those that are kept. */
  withReceivedKept(received: readonly QueuedAction[]): Pick<OutboxRecord, 'actions' | 'terms' | 'kept'> {
    return { ...this.withoutActions(received), kept: withKept(this.record.kept, received) };
  }

  /** Changes that leave nothing of a pool but its refusals and kept actions. What was unsent shows as refused. */
  withoutPool(poolId: string): Partial<OutboxRecord> {
    const { actions, openings, replacedOpenings, autoReveal, terms } = this.record;
    const ended = actions.flatMap((action): QueuedAction[] => {
      if (action.poolId !== poolId || action.status === 'refused') return [action];
      // The phone may have queued a reveal by itself, and it holds the opening.
      return action.kind === 'reveal' ? [] : [{ ...action, status: 'refused', lastError: 'unknown_pool' }];
    });
    return {
      actions: ended,
      openings: without(openings, poolId),
      replacedOpenings: without(replacedOpenings, poolId),
      autoReveal: without(autoReveal, poolId),
      terms: without(terms, poolId),
    };
  }

  /** Drops the received and refused actions whose aim this view shows as reached, and gives the others its deadlines. */
  followView(view: PoolView, received: readonly QueuedAction[]): void {
    const obsolete = this.actions.filter((action) => isObsoleteRefusal(action, view));
    const actions = this.withoutActions([...received, ...obsolete]).actions.map((action) => {
      const deadlineMs = action.poolId === view.id ? deadlineOf(action, view) : action.deadlineMs;
      return deadlineMs === action.deadlineMs ? action : { ...action, deadlineMs };
    });
    const { terms } = this.record;
    if (view.id in terms || this.actions.some((action, at) => action !== actions[at])) {
      this.saveOrRetryLater({
        actions,
        kept: withKept(this.record.kept, received),
        terms: without(terms, view.id),
      });
    }
  }
}
