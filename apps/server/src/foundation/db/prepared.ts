import type { PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Every connection keeps a plan for each name, so there is a limit. Statements past it still run. */
const MAX_NAMES = 600;
/** PostgreSQL refuses such a prepared statement once a newer release has added a column. */
const SELECTS_ALL = /(select |returning |\.)\*/;

const namesByText = new Map<string, string | undefined>();

function nameOf(text: string): string | undefined {
  if (!namesByText.has(text) && namesByText.size < MAX_NAMES) {
    namesByText.set(text, SELECTS_ALL.test(text) ? undefined : `statement_${namesByText.size}`);
  }
  return namesByText.get(text);
}

/**
 * Names each statement, which has pg prepare it once on a connection. PostgreSQL takes longer to plan most of them
 * than to run them. So a statement's text should not depend on its values: see `PoolTables.insertInto`.
 */
export function withPreparedStatements(client: pg.PoolClient): PostgresPoolClient {
  let hasFailed = false;
  async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    try {
      return await client.query(values.length > 0 ? { name: nameOf(text), text } : text, values);
    } catch (error) {
      hasFailed = true;
      throw error;
    }
  }
  // A failure can leave a prepared statement unusable for good, so that connection is closed.
  const release = (close = false): void => client.release(close || hasFailed);
  // Kysely's other form of `query` takes a cursor, and the server uses none.
  return { query, release } as unknown as PostgresPoolClient;
}
