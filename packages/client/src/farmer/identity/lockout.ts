import { MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { FarmerError } from '../../api/farmer-error';
import type { Unsubscribe } from '../../api/ports';
import type { ServerTime } from '../../foundation/net/server-time';
import type { Lifetime } from '../../foundation/runtime/lifetime';
import { NO_WRONG_TRIES, type WrongTries, type WrongTriesRecord } from './wrong-tries';

const PIN_TRIES = 5;
const FIRST_WAIT_MS = MINUTE_MS;
/** A kill forgets at most this much of a wait already served. */
const SAVE_EVERY_MS = 5 * SECOND_MS;

function afterFailures(failures: number): WrongTries {
  const waitMs = failures < PIN_TRIES ? 0 : FIRST_WAIT_MS * 2 ** (failures - PIN_TRIES);
  return { failures, waitMs, endsAtServerMs: null };
}

/**
 * Counts wrong PINs. A wait runs down by the two clocks that nobody holding the phone can set: the monotonic one
 * while the app runs, and the server's between two of its answers.
 */
export class Lockout {
  private tries = NO_WRONG_TRIES;
  private opensAtMonotonicMs = 0;
  private cancelSave: Unsubscribe | undefined;

  constructor(
    private readonly lifetime: Lifetime,
    private readonly stored: WrongTriesRecord,
    time: ServerTime,
    private readonly askServer: () => void,
  ) {
    // A damaged count must neither give free tries nor shut the farmer out.
    this.countDown(stored.read() ?? afterFailures(PIN_TRIES));
    lifetime.onEnd(time.onAnswer((stampMs, roundTripMs) => this.followServer(stampMs, roundTripMs)));
  }

  get isTimedByServer(): boolean {
    return this.tries.endsAtServerMs !== null;
  }

  status(): { triesLeft: number; waitMs: number } {
    const waitMs = this.waitMs();
    return { triesLeft: waitMs ? 0 : Math.max(1, PIN_TRIES - this.tries.failures), waitMs };
  }

  /** The try is stored as wrong before it is looked at, so killing the app cannot win a free guess. */
  check(isRight: () => boolean): void {
    if (this.waitMs()) throw new FarmerError('locked_out');
    const counted = afterFailures(this.tries.failures + 1);
    if (!this.stored.save(counted)) throw new FarmerError('storage_full');
    if (isRight()) return this.reset();
    this.countDown(counted);
    if (counted.waitMs) this.askServer();
    throw new FarmerError('wrong_pin');
  }

  reset(): void {
    this.update(NO_WRONG_TRIES);
  }

  private waitMs(): number {
    return Math.max(0, Math.round(this.opensAtMonotonicMs - this.lifetime.ports.clock.monotonicMs()));
  }

  /** The server's time now is between the stamp and a round trip later. Both doubts go against the guesser. */
  private followServer(stampMs: number, roundTripMs: number): void {
    const waitMs = this.waitMs();
    const { endsAtServerMs } = this.tries;
    if (!waitMs) return;
    if (endsAtServerMs === null) this.update({ waitMs, endsAtServerMs: stampMs + roundTripMs + waitMs });
    else if (endsAtServerMs - stampMs < waitMs)
      this.update({ waitMs: Math.max(0, endsAtServerMs - stampMs) });
  }

  /** For changes that only ease the lock, and so may go unsaved. */
  private update(changes: Partial<WrongTries>): void {
    this.countDown({ ...this.tries, ...changes });
    this.stored.save(this.tries);
  }

  private countDown(tries: WrongTries): void {
    this.tries = tries;
    this.opensAtMonotonicMs = this.lifetime.ports.clock.monotonicMs() + tries.waitMs;
    this.cancelSave?.();
    if (!tries.waitMs) return;
    const delayMs = Math.min(tries.waitMs, SAVE_EVERY_MS);
    this.cancelSave = this.lifetime.after(delayMs, () => this.update({ waitMs: this.waitMs() }));
  }
}
