import { CANCEL_REASONS, DAY_MS } from '@crop-pool/core';
import { createHash } from 'node:crypto';
import type { Timeline } from './timeline';

/** All that is counted. Each is printed even at 0, so that a fault that has stopped happening is noticed. */
export const EVENTS = {
  Network: [
    'request dropped',
    'request delayed',
    'request held until the deadline',
    'request duplicated later',
    'request raced by its twin',
    'upload cut',
    'reply dropped',
    'reply delayed',
    'old reply repeated',
    'captive portal',
    'socket cut',
    'socket gone silent',
    'event dropped',
    'event delayed',
    'event duplicated',
  ],
  Machines: [
    'phone killed at a write',
    'phone out of signal',
    'phone clock skewed',
    'phone lost',
    'restored on another phone',
    'background task',
    'server restarted',
    'server down for over 2 minutes',
    'server down at a deadline',
  ],
  People: [
    'shared a phone',
    'had a signal only twice',
    'vanished',
    'sealed again',
    'stranger sealed',
    'tampered with an opening',
    'swapped a photo',
    'tried a forbidden move',
    'acted at the last second',
    'changed a choice that was still queued',
    'delivered short',
    'weighed with no signal',
    "confirmed on the owner's phone",
    'disputed a weight',
    'corrected a weight',
    'bid replaced',
    'filled the bid board',
  ],
  Outcomes: [
    'settled',
    ...CANCEL_REASONS,
    'entry rejected',
    'time added for downtime',
    'paid with a signal only twice',
    'paid for a weight sent after the deadline',
  ],
  Agreed: ['more_time', 'remove', 'new_round', 'payout', 'correction'],
  Checks: [
    'requests answered',
    'repeats answered alike',
    'database compared with the model',
    'allocations worked out again',
    'views compared with the server',
    'actions followed on phones',
    'messages searched for secrets',
    'witnessed weights paid',
    'farmers checked on a phone at the end',
    '"Check this pool" passed',
  ],
} as const;

export type CountedEvent =
  (typeof EVENTS)[keyof typeof EVENTS][number] | `${'Applied' | 'Refused'}: ${string}`;
export type Counts = Partial<Record<CountedEvent, number>>;

/** What happened in one pool. */
export class EventLog {
  readonly counts: Counts = {};
  private readonly digest = createHash('sha256');
  private readonly startMs: number;

  constructor(
    private readonly timeline: Timeline,
    private readonly isPrinted: boolean,
  ) {
    this.startMs = timeline.nowMs;
  }

  /** With `who`, it is also a line of the trace. */
  count(event: CountedEvent, who?: string): void {
    this.counts[event] = (this.counts[event] ?? 0) + 1;
    if (who) this.note(who, event);
  }

  /** `detail` stays out of the fingerprint, since it can hold codes and tokens that the server drew. */
  note(who: string, what: string, detail = ''): void {
    const elapsedMs = this.timeline.nowMs - this.startMs;
    this.digest.update(`${elapsedMs} ${who} ${what}\n`);
    if (!this.isPrinted) return;
    const time = `${Math.floor(elapsedMs / DAY_MS)}d ${new Date(elapsedMs).toISOString().slice(11, -1)}`;
    console.log(`${time}  ${who.padEnd(10)}  ${what} ${detail}`.trimEnd());
  }

  /** Equal for two runs in which the same things happened at the same times. */
  fingerprint(): string {
    return this.digest.copy().digest('hex').slice(0, 12);
  }
}
