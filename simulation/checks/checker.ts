import type { HttpRequest } from '@crop-pool/client';
import { MINUTE_MS, SECOND_MS, type CommandInput } from '@crop-pool/core';
import type { SeededRandom } from '../../dev/kit';
import type { SaleContext } from '../base/context';
import type { RawReply } from '../base/server';
import { readStoredPool, type StoredPool } from './stored-pool';
import { Breach, requireSame } from './breach';
import { checkRepeat, commandAt, checkAndApply, answeredCommand, type AnsweredCommand } from './commands';
import { addMember } from './effects';
import { PoolModel } from './model';
import { shareChecker } from './shares';
import { requireForward, ServerViews } from './views';

/** Passes every request to the server, checks its answer, and then compares the database with the model. */
export class Checker {
  /** Null, like the model, until the pool is created. */
  stored: StoredPool | null = null;
  /** The first final answer to each requestId. */
  readonly answers = new Map<string, AnsweredCommand>();
  /** The requestIds that some phone has shown as refused. */
  readonly shownRefused = new Set<string>();
  /** By farmerId, the phone whose request for deletion was applied. */
  readonly erasures = new Map<string | undefined, string>();
  readonly views: ServerViews;
  private poolModel: PoolModel | null = null;
  private cancelTimer: (() => void) | undefined;
  private readonly random: SeededRandom;
  private readonly checkShares = shareChecker(() => this.context.log.count('allocations worked out again'));

  constructor(private readonly context: SaleContext) {
    this.random = context.random.fork('referee');
    this.views = new ServerViews(context.server, this.random);
  }

  /** With every deadline up to now applied. */
  get model(): PoolModel | null {
    this.poolModel?.advance(this.context.timeline.nowMs);
    return this.poolModel;
  }

  /** Sends so many copies of a request at once. The answers are in order of status, whichever copy won. */
  async deliver(
    who: string,
    request: HttpRequest,
    body: Uint8Array | undefined,
    copies: number,
  ): Promise<RawReply[]> {
    const { server, log } = this.context;
    const name = commandAt(request.url);
    const replies = await Promise.all(Array.from({ length: copies }, () => server.send(request, body)));
    for (const reply of replies.sort((a, b) => a.status - b.status)) {
      log.count('requests answered');
      log.note(who, `${request.method} ${request.url} ${reply.status}`, name && `${body} ${reply.bytes}`);
      if (server.errorLines.length)
        throw new Error(`The server logged ${server.errorLines.splice(0).join('')}`);
      const answered = name && answeredCommand(who, name, request, String(body), reply);
      if (answered) this.checkAnswer(who, answered);
      await this.views.notice(request, reply);
    }
    if (name || this.isOverdue()) await this.checkDatabase();
    return replies;
  }

  /** Stands in for the server's timed jobs. They go by PostgreSQL's clock, so in virtual time they never run. */
  async fireDeadlines(): Promise<void> {
    const { server, log } = this.context;
    if (!server.running) return log.count('server down at a deadline', 'server');
    await server.running.advanceDuePools();
    await this.checkDatabase();
    if (this.isOverdue())
      throw new Breach('ending', `the pool stays at ${this.stored?.facts.stage} past its time`);
  }

  isOverdue(): boolean {
    return (this.stored?.dueAtMs ?? Infinity) <= this.context.timeline.nowMs;
  }

  private checkAnswer(who: string, answered: AnsweredCommand): void {
    const { log, timeline } = this.context;
    const { name, requestId, label, farmerId, input, status, outcome } = answered;
    const first = this.answers.get(requestId);
    if (first) {
      checkRepeat(first, answered);
      return log.count('repeats answered alike');
    }
    this.answers.set(requestId, answered);
    log.count('refusal' in outcome ? `Refused: ${outcome.refusal}` : `Applied: ${name}`);
    if (status === 409) throw new Breach('once', `${label} is "already applied" at its first arrival`);
    if (status === 200 && this.shownRefused.has(requestId)) {
      throw new Breach('once', `${label} was applied after its phone had shown it as refused`);
    }
    if (status === 200 && name === 'erase') this.erasures.set(farmerId, who);

    const { model, stored } = this;
    if (name !== 'create') return void (model && stored && checkAndApply(model, stored, name, answered));
    if (status !== 200) return;
    if (model) throw new Breach('once', `${label} made a second pool`);
    this.poolModel = new PoolModel(input as CommandInput<'create'>, timeline.nowMs);
    addMember({ model: this.poolModel, farmerId });
  }

  private async checkDatabase(): Promise<void> {
    const { server, log, timeline } = this.context;
    const { poolModel: model, stored: before } = this;
    if (!model) return;
    const [stored] = await Promise.all([readStoredPool(server.db, model.terms.poolId), server.announced()]);
    if (!stored) throw new Breach('once', 'the pool was created, and is not in the database');
    this.stored = stored;

    const { facts, assignments, dueAtMs } = stored;
    if (facts.stage !== before?.facts.stage) log.note('server', `is at ${facts.stage}`);
    requireForward('the database', before?.facts.stage, facts.stage);
    if (dueAtMs !== before?.dueAtMs) this.setTimer(dueAtMs);
    // The server applies a deadline when it next looks at the pool. Until then the database may be behind.
    if (this.isOverdue()) return;

    model.advance(
      timeline.nowMs,
      assignments.every(({ status }) => status !== 'open'),
    );
    requireSame('time', facts.stage, model.facts.stage, 'in the database, the stage');
    requireSame('once', facts, model.facts, 'in the database, pool');
    this.checkShares(model, stored);
    log.count('database compared with the model');
  }

  /** A job runs up to a second late. If it is lost, the sweep comes within a minute. */
  private setTimer(dueAtMs: number | null): void {
    const { timeline } = this.context;
    this.cancelTimer?.();
    if (dueAtMs === null) return;
    const lateMs = this.random.int(0, this.random.pick([SECOND_MS, MINUTE_MS]));
    this.cancelTimer = timeline.after(dueAtMs + lateMs - timeline.nowMs, () => this.fireDeadlines());
  }
}
