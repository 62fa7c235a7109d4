import type { FarmerState, QueuedAction } from '@crop-pool/client';
import { STAGES, type PoolView } from '@crop-pool/core';
import type { SaleContext } from '../base/context';
import { Breach } from './breach';
import { requireSameView } from './views';
import type { Checker } from './checker';

export function viewIn({ pools }: FarmerState): PoolView | null {
  return Object.values(pools).find(({ view }) => view)?.view ?? null;
}

/** Undefined for an action that no later one replaces. */
function questionOf({ kind, input }: QueuedAction): string | undefined {
  if ('deliveredKg' in input) return `weight of ${'seat' in input ? input.seat : 'mine'}`;
  if (kind === 'back') return `${input.proposal.kind} ${'seat' in input.proposal ? input.proposal.seat : ''}`;
  if (kind === 'extend') return 'more_time ';
  if (kind === 'phonedBid') return input.phonedId;
  return ['seal', 'setAutoReveal', 'vote', 'markReceived'].find((name) => name === kind);
}

/** Rises as a sale goes on. A pool that is cancelled for want of deliveries can still settle. */
function progressOf({ round, stage }: PoolView): number {
  const stages = [...STAGES.filter((each) => each !== 'settled'), 'settled'];
  return round * stages.length + stages.indexOf(stage);
}

/** Checks every state that one phone holds for one farmer, across kills and restarts. */
export class FarmerChecker {
  actions: QueuedAction[] = [];
  /** The refusals that the farmer has tapped away. */
  readonly dismissed = new Set<string>();
  /** The choices that the farmer changed between two tries, and that must therefore never be sent again. */
  readonly abandoned = new Set<string>();
  private view: PoolView | undefined;

  constructor(
    private readonly context: SaleContext & { checker: Checker },
    private readonly phoneName: string,
    private readonly farmerId: string,
  ) {}

  /** `before` is undefined at a launch. */
  check(state: FarmerState, before: FarmerState | undefined): void {
    if (state.outbox !== this.actions) this.checkOutbox(state.outbox);
    const view = viewIn(state);
    if (view && view !== this.view) this.checkView(view, before ? viewIn(before) : null);
  }

  private checkOutbox(actions: QueuedAction[]): void {
    const { checker, log } = this.context;
    const { answers } = checker;
    const before = this.actions;
    const gone = new Map(before.map((action) => [action.requestId, action]));
    const added = actions.filter(({ requestId }) => !gone.delete(requestId));
    this.actions = actions;
    checker.weighings.noticeOutbox(this.phoneName, this.farmerId, actions);
    for (const action of added) {
      log.count('actions followed on phones');
      this.noticeChangedChoices(before, action);
    }
    for (const action of actions) {
      const { requestId, status } = action;
      if (status === 'refused') answers.shownRefused.add(requestId);
      if (status === 'refused' && answers.isApplied(requestId))
        this.fail(action, 'is shown as refused, and was applied');
      if (status === 'received' && !answers.isApplied(requestId))
        this.fail(action, 'is shown as received, and was not applied');
    }
    // A refused join is shown in place of all that was queued behind it, so tapping it away clears those too.
    const isJoinDismissed = [...gone].some(([id, { kind }]) => kind === 'join' && this.dismissed.has(id));
    for (const [requestId, action] of isJoinDismissed ? [] : gone) {
      const isDone =
        answers.isApplied(requestId) || answers.changedTo.has(requestId) || this.dismissed.has(requestId);
      const isTriedAgain = added.some(({ kind }) => kind === action.kind);
      const isOldRefusal = action.status === 'refused' && (isTriedAgain || this.isSo(action));
      if (!isDone && !isOldRefusal && !this.isNeedless(action))
        this.fail(action, 'left the outbox, neither applied nor dismissed');
    }
  }

  private noticeChangedChoices(before: QueuedAction[], choice: QueuedAction): void {
    const { checker, log } = this.context;
    const question = questionOf(choice);
    const isChanged = (other: QueuedAction): boolean =>
      (!!question && questionOf(other) === question) ||
      (question === 'seal' && other.kind === 'setAutoReveal');
    for (const { requestId, status } of before.filter(isChanged)) {
      checker.answers.changedTo.set(requestId, choice.requestId);
      if (status !== 'waiting') continue;
      this.abandoned.add(requestId);
      log.count('changed a choice that was still queued', this.phoneName);
    }
  }

  /** Whether what a refused action asked for has come about in another way. */
  private isSo({ kind, input }: QueuedAction): boolean {
    const { model, everConfirmed } = this.context.checker;
    const me = model?.member(this.farmerId);
    if (!model || !me) return true;
    // The phone goes by its last view, and the pool may have moved on since.
    if ('deliveredKg' in input)
      return everConfirmed.has(`${'seat' in input ? input.seat : me.seat} ${input.deliveredKg}`);
    if (kind === 'vote')
      return model.facts.bids.some(({ id, status }) => id === input.bidId && status === 'accepted');
    return kind === 'join' || (kind === 'setAutoReveal' && me.status !== 'sealed');
  }

  /** An action about an entry has nothing left to do once that entry has gone, or another phone has done it. */
  private isNeedless({ kind, input }: QueuedAction): boolean {
    if (kind !== 'reveal' && kind !== 'attachPhoto' && kind !== 'withdrawEntry') return false;
    const me = this.context.checker.model?.member(this.farmerId);
    const isBeingChanged = this.actions.some(
      (other) => (other.kind === 'seal' || other.kind === 'withdrawEntry') && other.status !== 'refused',
    );
    if (isBeingChanged || me?.sealed?.entryId !== input.entryId || me.status === 'withdrawn') return true;
    if (kind === 'attachPhoto') return me.sealed.hasPhoto;
    return kind === 'reveal' && (me.status === 'revealed' || me.status === 'rejected');
  }

  private fail({ kind, requestId }: QueuedAction, finding: string): never {
    throw new Breach('once', `${this.phoneName}'s ${kind} ${requestId.slice(0, 8)} ${finding}`);
  }

  private checkView(view: PoolView, before: PoolView | null): void {
    const { phoneName: name, view: last } = this;
    if (view.stage === 'unknown') throw new Error(`${name} was sent a stage that does not exist`);
    if (last && progressOf(view) < progressOf(last))
      throw new Breach('time', `${name} went from ${last.stage} back to ${view.stage}`);
    this.view = view;
    if (before && view.version < before.version)
      throw new Breach('time', `${name} went from version ${before.version} back to ${view.version}`);
    const sample = this.context.checker.views.sample(this.farmerId, view.version);
    if (!sample) return;
    // A whole view leaves out closed bids before the latest 50, which a phone that saw them close still holds.
    const sampledIds = new Set(sample.bids.map(({ id }) => id));
    const firstRecentId = (sample.bids.at(-1)?.id ?? 0) - 49;
    const bids = view.bids.filter(
      ({ id, status }) => sampledIds.has(id) || status === 'open' || id >= firstRecentId,
    );
    requireSameView(
      { ...view, bids },
      sample,
      this.context.checker.model,
      `at version ${view.version} on ${name}, view`,
    );
    this.context.log.count('views compared with the server');
  }
}
