import {
  COMMANDS,
  isOpenStage,
  type CommandInput,
  type CommandRule,
  type FarmerCommandName,
  type PoolTerms,
  type PoolView,
} from '@crop-pool/core';
import { FarmerError } from '../farmer-error';
import { fromJson, toJson } from '../runtime/json';
import type { ActionOf } from '../selectors/actions';
import type { QueuedAction } from '../state';
import type { Records } from '../storage/records';
import { SLOTS, type OutboxRecord } from '../storage/slots';

type Progress = Partial<Pick<QueuedAction, 'attempts' | 'status' | 'lastError' | 'upload'>>;
type Schedule = PoolTerms & Partial<Pick<PoolView, 'graceEndsAtMs'>>;

function deadlineOf(action: QueuedAction, schedule: Schedule | undefined): number | null {
  if (!schedule) return null;
  const { deadlinesMs, graceEndsAtMs } = schedule;
  if (action.kind === 'create' || action.kind === 'join') return deadlinesMs.seal;
  if (action.kind === 'extend') return deadlinesMs[action.input.stage];
  if (action.kind === 'confirm' && graceEndsAtMs) return graceEndsAtMs;
  const lastStage = (COMMANDS[action.kind] as CommandRule).stages?.at(-1);
  return lastStage && isOpenStage(lastStage) ? deadlinesMs[lastStage] : null;
}

export function without<Value>(byPool: Record<string, Value>, poolId: string): Record<string, Value> {
  const { [poolId]: _, ...rest } = byPool;
  return rest;
}

/** The queued actions, and the openings and terms that are stored with them. */
export class Outbox {
  record: OutboxRecord;

  constructor(
    private readonly records: Records,
    private readonly stamp: () => Pick<QueuedAction, 'requestId' | 'queuedAtMs'>,
    private readonly onChange: () => void,
  ) {
    const empty = { actions: [], openings: {}, autoReveal: {}, terms: {}, push: null };
    this.record = records.readIntact(SLOTS.outbox) ?? empty;
  }

  get actions(): QueuedAction[] {
    return this.record.actions;
  }

  /** Makes an action without queueing it. Input that the server would refuse fails with `invalid_request`. */
  draft<Kind extends FarmerCommandName>(
    kind: Kind,
    given: CommandInput<Kind>,
    poolId: string | null,
    schedule?: Schedule,
  ): ActionOf<Kind> {
    const input = fromJson(COMMANDS[kind].input, toJson(given));
    if (!input) throw new FarmerError('invalid_request');
    const progress = { attempts: 0, status: 'waiting', lastError: null, upload: null };
    const action = { ...this.stamp(), kind, input, poolId, ...progress } as unknown as ActionOf<Kind>;
    return { ...action, deadlineMs: deadlineOf(action, schedule) };
  }

  /** For what the farmer does: it counts only once it is stored. */
  commit(changes: Partial<OutboxRecord>): void {
    this.records.save(SLOTS.outbox, { ...this.record, ...changes });
    this.show(changes);
  }

  /** For what follows from the server's word. If it is never stored, asking again leads to the same. */
  note(changes: Partial<OutboxRecord>): void {
    this.records.saveWhenPossible(SLOTS.outbox, { ...this.record, ...changes });
    this.show(changes);
  }

  /** For what matters only while the app runs. */
  show(changes: Partial<OutboxRecord>): void {
    this.record = { ...this.record, ...changes };
    this.onChange();
  }

  withProgress({ requestId }: QueuedAction, progress: Progress): Pick<OutboxRecord, 'actions'> {
    return {
      actions: this.actions.map((action) =>
        action.requestId === requestId ? { ...action, ...progress } : action,
      ),
    };
  }

  withoutActions(gone: readonly QueuedAction[]): Pick<OutboxRecord, 'actions'> {
    return {
      actions: this.actions.filter((action) => !gone.some(({ requestId }) => requestId === action.requestId)),
    };
  }

  /** Drops the actions that a view has caught up with, and follows its deadlines. */
  catchUp(view: PoolView, shown: readonly QueuedAction[]): void {
    const actions = this.withoutActions(shown).actions.map((action) => {
      const deadlineMs = action.poolId === view.id ? deadlineOf(action, view) : action.deadlineMs;
      return deadlineMs === action.deadlineMs ? action : { ...action, deadlineMs };
    });
    const { terms } = this.record;
    if (view.id in terms || this.actions.some((action, at) => action !== actions[at])) {
      this.note({ actions, terms: without(terms, view.id) });
    }
  }

  /** Changes that leave nothing of a pool but its refusals. */
  withoutPool(poolId: string): Partial<OutboxRecord> {
    const { actions, openings, autoReveal, terms } = this.record;
    return {
      actions: actions.filter((action) => action.poolId !== poolId || action.status === 'refused'),
      openings: without(openings, poolId),
      autoReveal: without(autoReveal, poolId),
      terms: without(terms, poolId),
    };
  }
}
