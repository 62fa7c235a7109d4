import type { Channel } from '../net/answers';
import { command } from '../net/command';
import type { PoolCache } from '../pools/cache';
import { codeOf, FinalFailure } from '../runtime/failure';
import { Jobs } from '../runtime/job';
import type { Scope } from '../runtime/scope';
import { isWaiting, waitingActions } from '../selectors/actions';
import type { QueuedAction } from '../state';
import { without, type Outbox } from './outbox';
import { SealSender } from './seal-sender';

/** Empties the outbox: in order within a pool, and each pool without regard to the others. */
export class Sender {
  private readonly lanes: Jobs<string | null>;
  readonly seals: SealSender;

  constructor(
    scope: Scope,
    private readonly channel: Channel,
    private readonly outbox: Outbox,
    private readonly cache: PoolCache,
    private readonly onOutcome: (poolId: string) => void,
  ) {
    this.seals = new SealSender(scope, channel);
    this.lanes = new Jobs(scope, async (poolId) => {
      for (let action; (action = this.next(poolId));) await this.attempt(action);
    });
  }

  nudge(poolId: string | null): void {
    if (this.next(poolId)) this.lanes.of(poolId).nudge();
  }

  all(how: 'nudge' | 'force'): void {
    for (const { poolId } of waitingActions(this.outbox.actions)) this.lanes.of(poolId)[how]();
  }

  private next(poolId: string | null): QueuedAction | undefined {
    return this.outbox.actions.find(
      (action) => action.poolId === poolId && isWaiting(action) && !this.isHeld(action),
    );
  }

  /** An opening sent early would tell the server a quantity that is still meant to be secret. */
  private isHeld({ kind, input }: QueuedAction): boolean {
    return kind === 'reveal' && this.cache.view(input.poolId)?.stage !== 'reveal';
  }

  private async attempt(action: QueuedAction): Promise<void> {
    const { outbox } = this;
    const { poolId } = action;
    outbox.show(outbox.withProgress(action, { status: 'sending', attempts: action.attempts + 1 }));
    try {
      await this.send(action);
      const received = outbox.withProgress(action, { status: 'received', lastError: null });
      outbox.note(poolId ? received : outbox.withoutActions([action]));
    } catch (error) {
      const lastError = codeOf(error);
      if (!(error instanceof FinalFailure)) {
        outbox.note(outbox.withProgress(action, { status: 'waiting', lastError }));
        throw error;
      }
      const { openings } = outbox.record;
      outbox.note({
        ...outbox.withProgress(action, { status: 'refused', lastError, upload: null }),
        openings: this.lostToAnotherPhone(action, lastError)
          ? without(openings, action.input.poolId)
          : openings,
      });
    }
    if (poolId) this.onOutcome(poolId);
  }

  private lostToAnotherPhone(action: QueuedAction, code: string): action is QueuedAction & { kind: 'seal' } {
    if (action.kind !== 'seal' || code !== 'already_sealed') return false;
    return this.outbox.record.openings[action.input.poolId]?.entryId === action.input.entryId;
  }

  private send(action: QueuedAction): Promise<void> {
    if (action.kind !== 'seal') return command(this.channel, action);
    return this.seals.send(action, this.cache.view(action.input.poolId), {
      progress: (upload) => this.outbox.show(this.outbox.withProgress(action, { upload })),
      advanced: () => this.lanes.of(action.poolId).resetBackoff(),
    });
  }
}
