import pg from 'pg';
import { forgetIfOutdated, kyselyOver, prepared, type Statement } from './statements';
import type { Sql } from './tables';

/**
 * A connection inside a transaction. Most of a short command's cost is its round trips, so `send` and `rows` do not
 * wait for the statement before: those sent in one turn of the event loop travel together, and run in order.
 */
export class Transaction {
  readonly sql: Sql;
  readonly #client: pg.PoolClient;
  #failure: Error | null = null;

  constructor(client: pg.PoolClient) {
    this.#client = client;
    const connection = { query: this.#query.bind(this), release() {} };
    this.sql = kyselyOver(async () => connection);
  }

  /** For a write whose result nobody needs. If it fails, so does everything after it. */
  send(statement: Statement): void {
    const { sql, parameters } = statement.compile(this.sql);
    this.#submit(sql, parameters);
  }

  async rows<Row>(statement: Statement<Row>): Promise<Row[]> {
    const { sql, parameters } = statement.compile(this.sql);
    return (await this.#query(sql, parameters)).rows as Row[];
  }

  async run<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    this.#failure = null;
    this.#submit('begin', []);
    try {
      const result = await work(this);
      await this.#query('commit', []);
      this.#client.release();
      return result;
    } catch (error) {
      await this.#rollBack();
      throw error;
    }
  }

  async #rollBack(): Promise<void> {
    const { release } = this.#client;
    // After a value that it cannot send, pg loses track of the connection's prepared statements.
    const isSpoilt = !!this.#failure && !(this.#failure instanceof pg.DatabaseError);
    await this.#client.query('rollback').then(() => release(isSpoilt), release);
  }

  #submit(text: string, values: readonly unknown[], done?: (result: pg.QueryResult) => void): void {
    const { stream } = this.#client.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    this.#client.query(prepared(text, values) as string, values as unknown[], (error, result) => {
      forgetIfOutdated(error);
      this.#failure ??= error;
      done?.(result);
    });
  }

  /** PostgreSQL turns a commit that follows a failure into a rollback, without an error. So the failure is kept. */
  #query(text: string, values: readonly unknown[]): Promise<pg.QueryResult> {
    return new Promise((resolve, reject) => {
      if (this.#failure) return reject(this.#failure);
      this.#submit(text, values, (result) => (this.#failure ? reject(this.#failure) : resolve(result)));
    });
  }
}

const transactions = new WeakMap<pg.PoolClient, Transaction>();

export async function inTransaction<Result>(
  pool: pg.Pool,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const transaction = transactions.get(client) ?? new Transaction(client);
  transactions.set(client, transaction);
  return transaction.run(work);
}
