import type { HttpRequest } from '@crop-pool/client';
import { migrate, openDatabase, type Database } from '@crop-pool/server';
import { once } from 'node:events';
import { setImmediate as turn } from 'node:timers/promises';
import type pg from 'pg';
import { serve, type RunningServer } from '../../dev/kit';
import { createNodeHttp, type Exchange } from '../../dev/node/http';
import { PIN_DRAWS } from './pinned-draws';

export type RawReply = Awaited<Exchange['response']>;

/** The real server on loopback, in this process and on virtual time. */
export class SimulatedServer {
  /** Each sale puts its own timeline here. */
  time: { readonly nowMs: number } = { nowMs: Date.UTC(2030, 0) };
  running: RunningServer | null = null;
  readonly errorLines: string[] = [];
  /** Called in order after each `quiet`. */
  readonly onQuiet = new Set<() => void>();
  readonly db: Database;
  /** The job queue always holds a connection. It gets its own, so that `quiet` can wait for `db` to be idle. */
  private readonly jobsDb: Database;
  private readonly http = createNodeHttp();
  private listener: pg.Client | undefined;

  constructor(
    databaseUrl: string,
    private readonly photoDir: string,
  ) {
    // PostgreSQL itself is never crashed here, so waiting for its disk would show nothing.
    const url = new URL(databaseUrl);
    url.searchParams.set('options', '-c synchronous_commit=off');
    this.db = openDatabase(url.href);
    this.jobsDb = openDatabase(url.href);
  }

  async install(): Promise<void> {
    await migrate(this.db);
    await this.db.pool.query(PIN_DRAWS);
  }

  async start(): Promise<void> {
    if (this.running) return;
    this.running = await serve({
      db: { ...this.db, pool: this.jobsDb.pool, newClient: () => (this.listener = this.db.newClient()) },
      clock: { nowMs: () => this.time.nowMs },
      photoDir: this.photoDir,
      port: 0,
      publicUrl: 'http://localhost',
      logger: { level: 'error', stream: { write: (line) => void this.errorLines.push(line) } },
    });
    await this.announced();
  }

  /** Only the database and the photo directory outlast this. */
  async stop(): Promise<void> {
    const { running } = this;
    if (!running) return;
    this.running = null;
    this.http.close();
    await running.stop();
    await this.quiet();
  }

  /** The request's `url` is a path. */
  send(request: HttpRequest, body?: Uint8Array): Promise<RawReply> {
    if (!this.running) throw new Error('The server is down');
    return this.http.exchange({ ...request, url: this.running.url + request.url }, { body }).response;
  }

  /** Resolves when the server has dealt with what its sockets were sent, and its answers have been read. */
  async quiet(): Promise<void> {
    const { pool } = this.db;
    // Over loopback a frame is there at the next turn of the event loop: one turn out, one back, and one begun.
    for (let idleTurns = 0; idleTurns < 3; idleTurns++) {
      await turn();
      if (pool.idleCount === pool.totalCount) continue;
      await once(pool, 'release');
      idleTurns = 0;
    }
    for (const listener of this.onQuiet) listener();
  }

  /** Resolves when every change so far has gone through NOTIFY and out to the sockets. */
  async announced(): Promise<void> {
    await this.running?.services.announcer.drained();
    // PostgreSQL hands a connection its notifications before it reports the next query done.
    await this.listener?.query('select');
    await this.quiet();
  }
}
