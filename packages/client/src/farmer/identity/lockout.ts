import { fields, MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import * as z from 'zod';
import { FarmerError } from '../../api/farmer-error';
import type { Unsubscribe } from '../../api/ports';
import type { Lifetime } from '../../foundation/runtime/lifetime';
import { defineRecord, type Records } from '../../foundation/storage/records';

export const LOCKOUT = defineRecord('lockout', z.object({ failures: fields.count, waitMs: z.number() }));

const PIN_TRIES = 5;
const FIRST_WAIT_MS = MINUTE_MS;
/** A kill forgets at most this much of a wait already served. */
const SAVE_EVERY_MS = 5 * SECOND_MS;

/** Counts wrong PINs. It stores the wait that is left, not an end date, so no change of clock shortens it. */
export class Lockout {
  private failures = 0;
  private opensAtMonotonicMs = 0;
  private cancelSave: Unsubscribe | undefined;

  constructor(
    private readonly lifetime: Lifetime,
    private readonly records: Records,
  ) {
    const stored = records.read(LOCKOUT);
    if (stored) this.countDown(stored);
    // A damaged count must neither give free tries nor shut the farmer out.
    else if (records.text(LOCKOUT)) this.countDown({ failures: PIN_TRIES, waitMs: FIRST_WAIT_MS });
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
    this.records.saveOrThrow(LOCKOUT, counted);
    if (isRight()) return this.reset();
    this.countDown(counted);
    throw new FarmerError('wrong_pin');
  }

  reset(): void {
    this.countDown({ failures: 0, waitMs: 0 });
    this.records.saveOrRetryLater(LOCKOUT, undefined);
  }

  private waitMs(): number {
    return Math.max(0, Math.round(this.opensAtMonotonicMs - this.lifetime.ports.clock.monotonicMs()));
  }

  private countDown({ failures, waitMs }: { failures: number; waitMs: number }): void {
    this.failures = failures;
    this.opensAtMonotonicMs = this.lifetime.ports.clock.monotonicMs() + waitMs;
    this.cancelSave?.();
    if (!waitMs) return;
    this.cancelSave = this.lifetime.after(Math.min(waitMs, SAVE_EVERY_MS), () => {
      const left = { failures, waitMs: this.waitMs() };
      this.records.saveOrRetryLater(LOCKOUT, left);
      this.countDown(left);
    });
  }
}
