import type { HttpRequest } from '@crop-pool/client';
import { MINUTE_MS, SECOND_MS, type CommandInput } from '@crop-pool/core';
import type { SeededRandom } from '../../dev/kit';
import type { SaleContext } from '../base/context';
import type { RawReply } from '../base/server';
import { advance } from '../model/advance';
import { PoolModel } from '../model/pool-model';
import { Answers } from './answers';
import { Breach, requireSame } from './breach';
import { answeredCommand, applyCommand, checkAnswer, commandAt, type AnsweredCommand } from './commands';
import { Secrecy } from './secrecy';
import { shareChecker } from './shares';
import { readStoredPool, type StoredPool } from './stored-pool';
import { ServerViews } from './views';
import { Weighings } from './weighings';

/** Passes every request to the server, checks its answer, and then compares the database with the model. */
export class Checker {
  /** Null, like `stored`, until the pool is created. It applies a deadline when the server does, a little late. */
  model: PoolModel | null = null;
  stored: StoredPool | null = null;
  /** Each weight that has counted at some time, as "<seat> <kg>". */
  readonly everConfirmed = new Set<string>();
  readonly answers: Answers;
  readonly views: ServerViews;
  readonly secrecy: Secrecy;
  readonly weighings: Weighings;
  private cancelTimer: (() => void) | undefined;
  private readonly random: SeededRandom;
  private readonly checkShares = shareChecker(() => this.context.log.count('allocations worked out again'));

  constructor(private readonly context: SaleContext) {
    const { random, log, server, timeline } = context;
    this.random = random.fork('checker');
    this.answers = new Answers(log);
    this.views = new ServerViews(server, this.random);
    this.secrecy = new Secrecy(log);
    this.weighings = new Weighings(log, () => ({
      atMs: timeline.nowMs,
      isInDelivery: this.model?.facts.stage === 'delivery',
    }));
  }

  /** Sends so many copies of a request at once. The answers are in order of status, whichever copy won. */
  async deliver(
    who: string,
    request: HttpRequest,
    body: Uint8Array | undefined,
    copies: number,
  ): Promise<RawReply[]> {
    const { replies, firstAnswers } = await this.send(who, request, body, copies);
    if (commandAt(request.url) || this.isOverdue()) await this.checkDatabase(firstAnswers);
    const { model } = this;
    if (model) model.nowMs = this.context.timeline.nowMs;
    for (const reply of replies) {
      if (model) this.secrecy.checkReply(who, request, reply, model);
      await this.views.notice(request, reply, model);
    }
    return replies;
  }

  /** Sends commands one after another, and looks at the database only after the last. */
  async deliverInBulk(who: string, request: HttpRequest, bodies: Uint8Array[]): Promise<void> {
    const firstAnswers = [];
    for (const body of bodies) firstAnswers.push(...(await this.send(who, request, body, 1)).firstAnswers);
    await this.checkDatabase(firstAnswers);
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

  /** Call as soon as the server has started again. */
  async noticeRestart(downSinceMs: number): Promise<void> {
    const { timeline, log } = this.context;
    if (!this.model || timeline.nowMs - downSinceMs <= 2 * MINUTE_MS) return;
    log.count('server down for over 2 minutes');
    this.model.downSinceMs ??= downSinceMs;
    await this.checkDatabase();
  }

  isOverdue(): boolean {
    return (this.stored?.dueAtMs ?? Infinity) <= this.context.timeline.nowMs;
  }

  private async send(
    who: string,
    request: HttpRequest,
    body: Uint8Array | undefined,
    copies: number,
  ): Promise<{ replies: RawReply[]; firstAnswers: AnsweredCommand[] }> {
    const { server, log } = this.context;
    const name = commandAt(request.url);
    if (this.model) this.secrecy.checkRequest(who, request, String(body), this.model);
    const replies = await Promise.all(Array.from({ length: copies }, () => server.send(request, body)));
    const firstAnswers = [];
    for (const reply of replies.sort((a, b) => a.status - b.status)) {
      log.count('requests answered');
      log.note(who, `${request.method} ${request.url} ${reply.status}`, name && `${body} ${reply.bytes}`);
      if (server.errorLines.length)
        throw new Error(`The server logged ${server.errorLines.splice(0).join('')}`);
      const answered = name && answeredCommand(who, name, request, String(body), reply);
      if (!answered || !this.answers.add(answered)) continue;
      if (name === 'create' && reply.status === 200) this.createModel(answered);
      firstAnswers.push(answered);
    }
    return { replies, firstAnswers };
  }

  private createModel({ label, input, farmerId }: AnsweredCommand): void {
    if (this.model) throw new Breach('once', `${label} made a second pool`);
    this.model = new PoolModel(input as CommandInput<'create'>, this.context.timeline.nowMs);
    this.model.addMember(farmerId);
  }

  private async checkDatabase(firstAnswers: AnsweredCommand[] = []): Promise<void> {
    const { server, log, timeline } = this.context;
    const { model, stored: before } = this;
    if (!model) return;
    const [stored] = await Promise.all([readStoredPool(server.db, model.terms.poolId), server.announced()]);
    if (!stored) throw new Breach('once', 'the pool was created, and is not in the database');
    this.stored = stored;
    const { facts, dueAtMs } = stored;
    if (facts.stage !== before?.facts.stage) log.note('server', `is at ${facts.stage}`);
    if (dueAtMs !== before?.dueAtMs) this.setTimer(dueAtMs);

    const { codeCount } = model;
    for (const answered of firstAnswers) {
      // The server goes by a deadline that has passed, but does not store it for a request that changes nothing.
      const current = this.isOverdue() ? model.copy() : model;
      advance(current, timeline.nowMs);
      checkAnswer(current, before ?? stored, answered);
      applyCommand(model, before ?? stored, answered);
    }
    if (this.isOverdue()) return;

    advance(model, timeline.nowMs);
    requireSame('time', facts.stage, model.facts.stage, 'in the database, the stage');
    requireSame('once', facts, model.facts, 'in the database, pool');
    requireSame(
      'once',
      stored.code !== (before ?? stored).code,
      model.codeCount > codeCount,
      'a new join code',
    );
    this.checkShares(model, stored);
    for (const { seat, confirmedKg } of model.sellers()) this.everConfirmed.add(`${seat} ${confirmedKg}`);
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
