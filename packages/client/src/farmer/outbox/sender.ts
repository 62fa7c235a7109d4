import type { FarmerCommandName } from '@crop-pool/core';
import type { QueuedAction } from '../../api/queued-action';
import type { Context } from '../../foundation/context';
import { command } from '../../foundation/net/command';
import { codeOf, FinalFailure } from '../../foundation/runtime/failure';
import { JobsByKey, type Job, type RunMethod } from '../../foundation/runtime/job';
import { isWaiting, waitingActions, type ActionOf } from '../../selectors/actions';
import type { Outbox } from './outbox';
import type { OutboxRecord } from './stored-outbox';

/** How one kind of action differs from a plain command. */
export interface SendRule<Action> {
  /** While true, the action stays on the phone and later ones go ahead of it. */
  isHeld?(action: Action): boolean;
  /** It is sent beside the pool's other actions, and holds none of them up. */
  isSlow?: true;
  /** Sends it in place of `command`. `resetBackoff` is for a try that fails after making progress. */
  send?(action: Action, resetBackoff: () => void): Promise<unknown>;
  /** Changes to save in one write with the refusal. */
  changesOnRefusal?(action: Action, code: string): Partial<OutboxRecord>;
}

export type SendRules = { [Kind in FarmerCommandName]?: SendRule<ActionOf<Kind>> };

/** Empties the outbox: in order within a pool, and each pool without regard to the others. */
export class Sender {
  private readonly jobsByQueue: JobsByKey;

  constructor(
    private readonly context: Context,
    private readonly outbox: Outbox,
    private readonly rules: SendRules,
    /** As a rule's `isHeld`, for actions of every kind. */
    private readonly isAnyKindHeld: (action: QueuedAction) => boolean,
    private readonly onOutcome: (poolId: string) => void,
  ) {
    this.jobsByQueue = new JobsByKey(context.lifetime, 'send', async (queue) => {
      for (let action; (action = this.sendable().find((each) => this.queueOf(each) === queue));)
        await this.attempt(action);
    });
  }

  sendIfAllowed(poolId: string | null): void {
    for (const action of this.sendable()) if (action.poolId === poolId) this.jobOf(action).runIfAllowed();
  }

  retry(run: RunMethod): void {
    for (const action of waitingActions(this.outbox.actions)) this.jobOf(action)[run]();
  }

  /** Whether a waiting action must stay on the phone for now. */
  isHeld(action: QueuedAction): boolean {
    return isWaiting(action) && (this.isAnyKindHeld(action) || !!this.ruleOf(action).isHeld?.(action));
  }

  private ruleOf({ kind }: QueuedAction): SendRule<QueuedAction> {
    return this.rules[kind] ?? {};
  }

  private queueOf(action: QueuedAction): string {
    return `${action.poolId} ${this.ruleOf(action).isSlow ? 'slow' : 'quick'}`;
  }

  private jobOf(action: QueuedAction): Job {
    return this.jobsByQueue.of(this.queueOf(action));
  }

  private sendable(): QueuedAction[] {
    return this.outbox.actions.filter((action) => isWaiting(action) && !this.isHeld(action));
  }

  private async attempt(action: QueuedAction): Promise<void> {
    const { outbox } = this;
    const { poolId } = action;
    const rule = this.ruleOf(action);
    outbox.setWithoutSaving(
      outbox.withProgress(action, { status: 'sending', attempts: action.attempts + 1 }),
    );
    try {
      let receivedAtMs: number | undefined;
      if (rule.send) await rule.send(action, () => this.jobOf(action).resetBackoff());
      else receivedAtMs = await command(this.context.channel, action);
      const received = outbox.withProgress(action, { status: 'received', lastError: null, receivedAtMs });
      outbox.saveOrRetryLater(poolId ? received : outbox.withReceivedKept([action]));
    } catch (error) {
      const lastError = codeOf(error);
      if (!(error instanceof FinalFailure)) {
        outbox.saveOrRetryLater(outbox.withProgress(action, { status: 'waiting', lastError }));
        throw error;
      }
      outbox.saveOrRetryLater({
        ...outbox.withProgress(action, { status: 'refused', lastError, upload: null }),
        ...rule.changesOnRefusal?.(action, lastError),
      });
      this.context.lifetime.report('send', error);
    }
    if (poolId) this.onOutcome(poolId);
  }
}
