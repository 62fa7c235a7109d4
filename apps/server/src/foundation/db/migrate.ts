import { Logger, runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type pg from 'pg';
import { sqlOn, type Database } from './database';
import * as restores from './migrations/012-restores';
import { renumberIfRestored } from './restore';
import * as firstSchema from './migrations/001-first-schema';
import * as factsStoredOnce from './migrations/002-facts-stored-once';
import * as rounds from './migrations/003-rounds';
import * as terms from './migrations/004-terms';
import * as entries from './migrations/005-entries';
import * as bids from './migrations/006-bids';
import * as weights from './migrations/007-weights';
import * as payout from './migrations/008-payout';
import * as namesAndBlocks from './migrations/009-names-and-blocks';
import * as sharedPhones from './migrations/010-shared-phones';
import * as hosting from './migrations/011-hosting';

/** Append only: a released migration never changes. */
const MIGRATIONS = {
  '001-first-schema': firstSchema,
  '002-facts-stored-once': factsStoredOnce,
  '003-rounds': rounds,
  '004-terms': terms,
  '005-entries': entries,
  '006-bids': bids,
  '007-weights': weights,
  '008-payout': payout,
  '009-names-and-blocks': namesAndBlocks,
  '010-shared-phones': sharedPhones,
  '011-hosting': hosting,
  '012-restores': restores,
};

const MIGRATION_LOCK = 7_274_001;

/** Any other encoding refuses names in most scripts, or counts their bytes as characters. */
async function requireUtf8(client: pg.Client): Promise<void> {
  const [{ server_encoding: encoding }] = (await client.query('show server_encoding')).rows;
  if (encoding === 'UTF8') return;
  throw new Error(
    `its encoding is ${encoding}. Make one with "createdb --template=template0 --encoding=UTF8 --locale=C"`,
  );
}

/** Brings the schema and the job queue up to date. Processes that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const lockHolder = db.newClient();
  await lockHolder.connect();
  const pool = db.newPool();
  try {
    await requireUtf8(lockHolder);
    await lockHolder.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    const sql = sqlOn(pool);
    const migrator = new Migrator({ db: sql, provider: { getMigrations: async () => MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
    await renumberIfRestored(sql);
  } finally {
    await Promise.all([pool.end(), lockHolder.end()]);
  }
}
