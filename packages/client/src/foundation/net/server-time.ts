import { MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import * as z from 'zod';
import type { ClockPort, Unsubscribe } from '../../api/ports';
import type { Lifetime } from '../runtime/lifetime';
import { defineRecord, type Records } from '../storage/records';

const CLOCK = defineRecord('clock', z.object({ serverMs: z.number(), wallMs: z.number() }));

const SAVE_ON_DRIFT_MS = 5 * SECOND_MS;
const SAVE_EVERY_MS = 10 * MINUTE_MS;

type AnswerListener = (stampMs: number, roundTripMs: number) => void;

/** The server's clock, estimated between answers. The phone's date only measures sleep and time switched off. */
export class ServerTime {
  private readonly clock: ClockPort;
  private readonly listeners = new Set<AnswerListener>();
  private aheadOfMonotonicMs: number;
  private saved: { serverMs: number; wallMs: number } | undefined;

  constructor(
    lifetime: Lifetime,
    private readonly records: Records,
  ) {
    this.clock = lifetime.ports.clock;
    this.saved = records.read(CLOCK);
    this.aheadOfMonotonicMs = this.byDateMs() - this.clock.monotonicMs();
    lifetime.watch(lifetime.ports.foreground, (isInFront) => {
      if (isInFront) this.aheadOfMonotonicMs += Math.max(0, this.byDateMs() - this.nowMs());
      else if (this.saved) this.save();
    });
  }

  nowMs(): number {
    return Math.round(this.clock.monotonicMs() + this.aheadOfMonotonicMs);
  }

  /** The stamp was made during the round trip, so the true time is at most that much later. */
  adjust(stampMs: number, roundTripMs: number): void {
    const serverMs = Math.min(Math.max(this.nowMs(), stampMs), Math.round(stampMs + roundTripMs));
    this.aheadOfMonotonicMs = serverMs - this.clock.monotonicMs();
    const isRecent = this.saved && serverMs - this.saved.serverMs < SAVE_EVERY_MS;
    if (!isRecent || Math.abs(this.byDateMs() - serverMs) >= SAVE_ON_DRIFT_MS) this.save();
    for (const listener of this.listeners) listener(stampMs, roundTripMs);
  }

  /** For what must not rest on `nowMs`, which a change of the phone's date can move. */
  onAnswer(listener: AnswerListener): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private save(): void {
    this.saved = { serverMs: this.nowMs(), wallMs: this.clock.wallMs() };
    this.records.saveOrRetryLater(CLOCK, this.saved);
  }

  private byDateMs(): number {
    const wallMs = this.clock.wallMs();
    return this.saved ? this.saved.serverMs + Math.max(0, wallMs - this.saved.wallMs) : wallMs;
  }
}
