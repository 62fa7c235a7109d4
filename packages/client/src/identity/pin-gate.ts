import { MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { FarmerError } from '../farmer-error';
import type { Unsubscribe } from '../ports';
import type { Scope } from '../runtime/scope';
import type { Records } from '../storage/records';
import { SLOTS } from '../storage/slots';

export const PIN_TRIES = 5;
const FIRST_WAIT_MS = MINUTE_MS;
/** A kill forgets at most this much of a wait already served. */
const SAVE_EVERY_MS = 5 * SECOND_MS;

/** Counts wrong PINs. It stores the wait that is left, not an end date, so no change of clock shortens it. */
export class PinGate {
  private failures = 0;
  private opensAtMonotonicMs = 0;
  private cancelSave: Unsubscribe | undefined;

  constructor(
    private readonly scope: Scope,
    private readonly records: Records,
  ) {
    const stored = records.readIntact(SLOTS.lockout);
    if (stored) this.hold(stored);
  }

  status(): { triesLeft: number; waitMs: number } {
    const waitMs = this.waitMs();
    return { triesLeft: waitMs ? 0 : Math.max(1, PIN_TRIES - this.failures), waitMs };
  }

  /** The try is stored as wrong before it is looked at, so killing the app cannot win a free guess. */
  check(isRight: () => boolean): void {
    if (this.waitMs()) throw new FarmerError('locked_out');
    const failures = this.failures + 1;
    const counted = {
      failures,
      waitMs: failures < PIN_TRIES ? 0 : FIRST_WAIT_MS * 2 ** (failures - PIN_TRIES),
    };
    this.records.save(SLOTS.lockout, counted);
    if (isRight()) return this.reset();
    this.hold(counted);
    throw new FarmerError('wrong_pin');
  }

  reset(): void {
    this.hold({ failures: 0, waitMs: 0 });
    this.records.saveWhenPossible(SLOTS.lockout, undefined);
  }

  private waitMs(): number {
    return Math.max(0, Math.round(this.opensAtMonotonicMs - this.scope.ports.clock.monotonicMs()));
  }

  private hold({ failures, waitMs }: { failures: number; waitMs: number }): void {
    this.failures = failures;
    this.opensAtMonotonicMs = this.scope.ports.clock.monotonicMs() + waitMs;
    this.cancelSave?.();
    if (!waitMs) return;
    this.cancelSave = this.scope.after(Math.min(waitMs, SAVE_EVERY_MS), () => {
      const left = { failures, waitMs: this.waitMs() };
      this.records.saveWhenPossible(SLOTS.lockout, left);
      this.hold(left);
    });
  }
}
