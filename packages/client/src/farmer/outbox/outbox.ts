import { COMMANDS, STAGES, type CommandInput, type FarmerCommandName, type PoolView } from '@crop-pool/core';
import { FarmerError } from '../../api/farmer-error';
import type { QueuedAction } from '../../api/state';
import { commandBody } from '../../foundation/net/command';
import { fromJson, toJson } from '../../foundation/runtime/json';
import type { Lifetime } from '../../foundation/runtime/lifetime';
import { newUuid } from '../../foundation/runtime/uuid';
import type { Records } from '../../foundation/storage/records';
import type { ActionOf } from '../../selectors/actions';
import { deadlineOf, overruledBy, replacedRequestIds, sameAction, type Schedule } from './action-rules';
import { withKept } from './kept-actions';
import { isOvertaken } from './overtaken';
import { loadOutbox, OUTBOX, termsInUse, type OutboxRecord } from './stored-outbox';

type Progress = Partial<Pick<QueuedAction, 'attempts' | 'status' | 'lastError' | 'upload' | 'receivedAtMs'>>;

export interface OutboxHost {
  serverNowMs(): number;
  view(poolId: string): PoolView | undefined;
  changed(): void;
  queued(poolId: string | null): void;
}

export function without<Value>(byPool: Record<string, Value>, poolId: string): Record<string, Value> {
  const { [poolId]: _, ...rest } = byPool;
  return rest;
}

/** One farmer's queued actions, and the openings and terms that are stored with them. */
export class Outbox {
  record: OutboxRecord;

  constructor(
    private readonly lifetime: Lifetime,
    private readonly records: Records,
    private readonly host: OutboxHost,
  ) {
    this.record = loadOutbox(lifetime, records);
  }

  get actions(): QueuedAction[] {
    return this.record.actions;
  }

  /** Makes an action without queueing it. Input that the server would refuse fails with `invalid_request`. */
  draft<Kind extends FarmerCommandName>(
    kind: Kind,
    given: CommandInput<Kind>,
    poolId: string | null,
    schedule: Schedule | undefined = poolId
      ? (this.host.view(poolId) ?? this.record.terms[poolId])
      : undefined,
  ): ActionOf<Kind> {
    const input = fromJson(COMMANDS[kind].input, toJson(given));
    if (!input) throw new FarmerError('invalid_request');
    const requestId = newUuid(this.lifetime.ports);
    const view = poolId ? this.host.view(poolId) : undefined;
    const round = 'inRound' in COMMANDS[kind] ? view?.round : undefined;
    const replaces = replacedRequestIds(this.actions, { kind, poolId, input });
    const body = commandBody(requestId, { ...input, round, replaces });
    const request = { requestId, kind, body, input, poolId };
    const progress = { attempts: 0, status: 'waiting', lastError: null, upload: null };
    const action = {
      ...request,
      ...progress,
      queuedAtMs: this.host.serverNowMs(),
      madeInStage: STAGES.find((stage) => stage === view?.stage),
    } as unknown as ActionOf<Kind>;
    return { ...action, deadlineMs: deadlineOf(action, schedule) };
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
    this.records.saveOrThrow(OUTBOX, { ...this.record, ...changes });
    this.setWithoutSaving(changes);
    this.host.queued(action.poolId);
    return action.requestId;
  }

  /** For changes that the phone can work out again, such as an answer's outcome. They apply even with storage full. */
  saveOrRetryLater(changes: Partial<OutboxRecord>): void {
    this.records.saveOrRetryLater(OUTBOX, { ...this.record, ...changes });
    this.setWithoutSaving(changes);
  }

  /** For what matters only while the app runs, such as an upload's progress. */
  setWithoutSaving(changes: Partial<OutboxRecord>): void {
    this.record = { ...this.record, ...changes };
    this.host.changed();
  }

  withProgress({ requestId }: QueuedAction, progress: Progress): Pick<OutboxRecord, 'actions'> {
    return {
      actions: this.actions.map((action) =>
        action.requestId === requestId ? { ...action, ...progress } : action,
      ),
    };
  }

  withoutActions(gone: readonly QueuedAction[]): Pick<OutboxRecord, 'actions' | 'terms'> {
    const actions = this.actions.filter(
      (action) => !gone.some(({ requestId }) => requestId === action.requestId),
    );
    return { actions, terms: termsInUse({ terms: this.record.terms, actions }) };
  }

  /** Moves acknowledged actions out of the outbox, to those that are kept. */
  withReceivedKept(received: readonly QueuedAction[]): Pick<OutboxRecord, 'actions' | 'terms' | 'kept'> {
    return { ...this.withoutActions(received), kept: withKept(this.record.kept, received) };
  }

  /** Changes that leave nothing of a pool but its refusals and kept actions. */
  withoutPool(poolId: string): Partial<OutboxRecord> {
    const { actions, openings, replacedOpenings, autoReveal, terms } = this.record;
    return {
      actions: actions.filter((action) => action.poolId !== poolId || action.status === 'refused'),
      openings: without(openings, poolId),
      replacedOpenings: without(replacedOpenings, poolId),
      autoReveal: without(autoReveal, poolId),
      terms: without(terms, poolId),
    };
  }

  /** Drops the received and refused actions whose aim this view shows as reached, and gives the others its deadlines. */
  catchUp(view: PoolView, received: readonly QueuedAction[]): void {
    const overtaken = this.actions.filter((action) => isOvertaken(action, view));
    const actions = this.withoutActions([...received, ...overtaken]).actions.map((action) => {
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
