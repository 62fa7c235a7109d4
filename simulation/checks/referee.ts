import type { HttpRequest } from '@crop-pool/client';
import { MINUTE_MS, SECOND_MS, type CommandInput } from '@crop-pool/core';
import type { Dice } from '../dice';
import type { Reply } from '../world/host';
import type { World } from '../world/world';
import { readBooks, type Books } from './books';
import { Breach, requireSame } from './breach';
import { checkRepeat, commandAt, enter, verdictOf, type Verdict } from './commands';
import { admit } from './effects';
import { Ledger } from './ledger';
import { shareChecker } from './shares';
import { requireForward, TrueViews } from './views';

/** Stands at the server's door. It sees every request and answer, and reads the database after each change. */
export class Referee {
  /** Null, like the ledger, until the pool is created. */
  books: Books | null = null;
  /** The first for each requestId. */
  readonly verdicts = new Map<string, Verdict>();
  /** The requestIds that some phone has shown as refused. */
  readonly shownRefused = new Set<string>();
  /** By farmerId, the phone whose request for deletion was applied. */
  readonly erasures = new Map<string | undefined, string>();
  readonly views: TrueViews;
  private kept: Ledger | null = null;
  private cancelTimer: (() => void) | undefined;
  private readonly dice: Dice;
  private readonly checkShares = shareChecker(() => this.world.journal.count('allocations worked out again'));

  constructor(private readonly world: Pick<World, 'dice' | 'timeline' | 'journal' | 'host'>) {
    this.dice = world.dice.fork('referee');
    this.views = new TrueViews(world.host, this.dice);
  }

  /** As of now. */
  get ledger(): Ledger | null {
    this.kept?.advance(this.world.timeline.nowMs);
    return this.kept;
  }

  /** Sends so many copies of a request at once. The answers are in order of status, whichever copy won. */
  async deliver(
    who: string,
    request: HttpRequest,
    body: Uint8Array | undefined,
    copies: number,
  ): Promise<Reply[]> {
    const { host, journal } = this.world;
    const name = commandAt(request.url);
    const replies = await Promise.all(Array.from({ length: copies }, () => host.send(request, body)));
    for (const reply of replies.sort((a, b) => a.status - b.status)) {
      journal.count('requests answered');
      journal.note(who, `${request.method} ${request.url} ${reply.status}`, name && `${body} ${reply.bytes}`);
      if (host.errorLines.length) throw new Error(`The server logged ${host.errorLines.splice(0).join('')}`);
      const verdict = name && verdictOf(who, name, request, String(body), reply);
      if (verdict) this.judge(who, verdict);
      await this.views.notice(request, reply);
    }
    if (name || this.isOverdue()) await this.inspect();
    return replies;
  }

  /** Does what the server's timed jobs would, which go by the database's clock and so never come due here. */
  async fireDeadlines(): Promise<void> {
    const { host, journal } = this.world;
    if (!host.running) return journal.count('server down at a deadline', 'server');
    await host.running.advanceDuePools();
    await this.inspect();
    if (this.isOverdue())
      throw new Breach('ending', `the pool stays at ${this.books?.facts.stage} past its time`);
  }

  isOverdue(): boolean {
    return (this.books?.dueAtMs ?? Infinity) <= this.world.timeline.nowMs;
  }

  private judge(who: string, verdict: Verdict): void {
    const { journal, timeline } = this.world;
    const { name, requestId, label, farmerId, input, status, outcome } = verdict;
    const first = this.verdicts.get(requestId);
    if (first) {
      checkRepeat(first, verdict);
      return journal.count('repeats answered alike');
    }
    this.verdicts.set(requestId, verdict);
    journal.count('refusal' in outcome ? `Refused: ${outcome.refusal}` : `Applied: ${name}`);
    if (status === 409) throw new Breach('once', `${label} is "already applied" at its first arrival`);
    if (status === 200 && this.shownRefused.has(requestId)) {
      throw new Breach('once', `${label} was applied after its phone had shown it as refused`);
    }
    if (status === 200 && name === 'erase') this.erasures.set(farmerId, who);

    const { ledger, books } = this;
    if (name !== 'create') return void (ledger && books && enter(ledger, books, name, verdict));
    if (status !== 200) return;
    if (ledger) throw new Breach('once', `${label} made a second pool`);
    this.kept = new Ledger(input as CommandInput<'create'>, timeline.nowMs);
    admit({ ledger: this.kept, farmerId });
  }

  private async inspect(): Promise<void> {
    const { host, journal, timeline } = this.world;
    const { kept: ledger, books: before } = this;
    if (!ledger) return;
    const [books] = await Promise.all([readBooks(host.db, ledger.terms.poolId), host.announced()]);
    if (!books) throw new Breach('once', 'the pool was created, and is not in the database');
    this.books = books;

    const { facts, assignments, dueAtMs } = books;
    if (facts.stage !== before?.facts.stage) journal.note('server', `is at ${facts.stage}`);
    requireForward('the database', before?.facts.stage, facts.stage);
    if (dueAtMs !== before?.dueAtMs) this.setTimer(dueAtMs);
    // The server applies a deadline when it next looks at the pool. Until then its books are rightly behind.
    if (this.isOverdue()) return;

    ledger.advance(
      timeline.nowMs,
      assignments.every(({ status }) => status !== 'open'),
    );
    requireSame('time', facts.stage, ledger.facts.stage, 'in the database, the stage');
    requireSame('once', facts, ledger.facts, 'in the database, pool');
    this.checkShares(ledger, books);
    journal.count('books held against the ledger');
  }

  /** A job runs up to a second late. If it is lost, the sweep comes within a minute. */
  private setTimer(dueAtMs: number | null): void {
    const { timeline } = this.world;
    this.cancelTimer?.();
    if (dueAtMs === null) return;
    const lateMs = this.dice.int(0, this.dice.pick([SECOND_MS, MINUTE_MS]));
    this.cancelTimer = timeline.after(dueAtMs + lateMs - timeline.nowMs, () => this.fireDeadlines());
  }
}
