import type { HttpRequest } from '@crop-pool/client';
import { buildServer, migrate, openDatabase, type Database, type Server } from '@crop-pool/server';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setImmediate as turn } from 'node:timers/promises';
import type pg from 'pg';
import { createNodeHttp, type Exchange } from '../../dev/node/http';

export type Reply = Awaited<Exchange['response']>;

// The server draws these two for itself. They decide who grades what and in which order, so a replay needs them fixed.
const PIN_DRAWS = `
  create function pin_shuffle() returns trigger language plpgsql as
    'begin new.shuffle_seed = sha256(uuid_send(new.id)); return new; end';
  create function pin_sack_id() returns trigger language plpgsql as
    'begin new.sack_id = left(md5(new.id::text), 24); return new; end';
  create trigger pinned before insert on pools for each row execute function pin_shuffle();
  create trigger pinned before insert on entries for each row execute function pin_sack_id()`;

/** The real server on loopback, in this process and on virtual time. */
export class Host {
  /** Each sale puts its own timeline here. */
  time: { readonly nowMs: number } = { nowMs: Date.UTC(2030, 0) };
  running: (Server & { origin: string }) | null = null;
  readonly errorLines: string[] = [];
  /** Called in order after each `quiet`. */
  readonly onQuiet = new Set<() => void>();
  readonly db: Database;
  /** Apart, because the job queue always holds a connection, and `quiet` waits until none of `db`'s is in use. */
  private readonly jobsDb: Database;
  private readonly http = createNodeHttp();
  private readonly jwtSecret = randomBytes(32).toString('hex');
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
    const server = await buildServer({
      db: { ...this.db, pool: this.jobsDb.pool, newClient: () => (this.listener = this.db.newClient()) },
      clock: { nowMs: () => this.time.nowMs },
      photoDir: this.photoDir,
      push: null,
      jwtSecret: this.jwtSecret,
      publicUrl: 'http://localhost',
      logger: { level: 'error', stream: { write: (line) => void this.errorLines.push(line) } },
    });
    this.running = { ...server, origin: await server.app.listen({ port: 0, host: '127.0.0.1' }) };
    await this.announced();
  }

  /** Only the database and the photo directory outlast this. */
  async stop(): Promise<void> {
    const { app } = this.running ?? {};
    if (!app) return;
    this.running = null;
    this.http.close();
    for (const socket of app.websocketServer.clients) socket.terminate();
    await app.close();
    await this.quiet();
  }

  /** The request's `url` is a path. */
  send(request: HttpRequest, body?: Uint8Array): Promise<Reply> {
    if (!this.running) throw new Error('The server is down');
    return this.http.exchange({ ...request, url: this.running.origin + request.url }, { body }).response;
  }

  /** Resolves when the server has dealt with what its sockets were sent, and its answers have been read. */
  async quiet(): Promise<void> {
    const { pool } = this.db;
    // Over loopback a frame is there at the next turn of the event loop: one turn out, one back, and one begun.
    for (let calmTurns = 0; calmTurns < 3; calmTurns++) {
      await turn();
      if (pool.idleCount === pool.totalCount) continue;
      await once(pool, 'release');
      calmTurns = 0;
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
