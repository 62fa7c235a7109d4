import {
  currentFarmerState,
  isWaiting,
  type DeviceState,
  type FarmerState,
  type QueuedAction,
} from '@crop-pool/client';
import type { PoolView, Stage } from '@crop-pool/core';
import type { SaleContext } from '../base/context';
import { Breach, requireSame } from './breach';
import type { Checker } from './checker';
import { requireForward } from './views';

export function viewIn({ pools }: FarmerState): PoolView | null {
  return Object.values(pools).find(({ view }) => view)?.view ?? null;
}

/** Checks every state that one phone shows its farmer, across kills and restarts. */
export class PhoneChecker {
  farmerId: string | undefined;
  /** The refusals that the farmer has tapped away. */
  readonly dismissed = new Set<string>();
  private actions: QueuedAction[] = [];
  private stage: Stage | undefined;

  constructor(
    private readonly context: SaleContext & { checker: Checker },
    private readonly name: string,
  ) {}

  hasUnsent(): boolean {
    return this.actions.some(isWaiting);
  }

  check(device: DeviceState, deviceBefore: DeviceState): void {
    try {
      this.checkIdentity(device);
      const [state, before] = [device, deviceBefore].map(currentFarmerState);
      if (!state) return;
      if (state.outbox !== this.actions) this.checkOutbox(state.outbox);
      this.checkView(state.profile.farmerId, viewIn(state), before ? viewIn(before) : null);
    } catch (error) {
      // Thrown from here, it would land in the client, which would take it for a failed request.
      this.context.timeline.fail(error);
    }
  }

  private checkIdentity({ phase, currentFarmerId }: DeviceState): void {
    const isWiped = phase === 'new' && this.farmerId && !this.context.checker.erasures.has(this.farmerId);
    if (isWiped || phase === 'key_lost' || phase === 'unreadable') {
      throw new Breach('once', `${this.name} has lost what it had stored, and is in phase ${phase}`);
    }
    this.farmerId ??= currentFarmerId ?? undefined;
  }

  private checkOutbox(actions: QueuedAction[]): void {
    const { checker, log } = this.context;
    const gone = new Map(this.actions.map((action) => [action.requestId, action]));
    this.actions = actions;
    for (const action of actions) {
      const { requestId, status } = action;
      if (!gone.delete(requestId)) log.count('actions followed on phones');
      if (status === 'refused') checker.shownRefused.add(requestId);
      if (status === 'refused' && this.isApplied(action))
        this.fail(action, 'is shown as refused, and was applied');
      if (status === 'received' && !this.isApplied(action))
        this.fail(action, 'is shown as received, and was not applied');
    }
    for (const action of gone.values()) {
      if (this.isApplied(action) || this.dismissed.has(action.requestId) || this.isNeedless(action)) continue;
      this.fail(action, 'left the outbox, neither applied nor dismissed');
    }
  }

  private isApplied({ requestId }: QueuedAction): boolean {
    return this.context.checker.answers.get(requestId)?.status === 200;
  }

  /** A reveal has nothing left to do if the farmer's other phone has opened the entry, or sealed the one that stands. */
  private isNeedless({ kind, input }: QueuedAction): boolean {
    const me = this.context.checker.model?.member(this.farmerId);
    if (kind !== 'reveal') return false;
    return me?.sealed?.entryId !== input.entryId || me.status === 'revealed' || me.status === 'rejected';
  }

  private fail({ kind, requestId }: QueuedAction, finding: string): never {
    throw new Breach('once', `${this.name}'s ${kind} ${requestId.slice(0, 8)} ${finding}`);
  }

  private checkView(farmerId: string, view: PoolView | null, before: PoolView | null): void {
    if (!view || view === before) return;
    if (view.stage === 'unknown') throw new Error(`${this.name} was sent a stage that does not exist`);
    requireForward(this.name, this.stage, view.stage);
    this.stage = view.stage;
    if (before && view.version < before.version) {
      throw new Breach('time', `${this.name} went from version ${before.version} back to ${view.version}`);
    }
    const sample = this.context.checker.views.sample(farmerId, view.version);
    if (!sample) return;
    requireSame('ending', view, sample, `at version ${view.version} on ${this.name}, view`);
    this.context.log.count('views compared with the server');
  }
}
