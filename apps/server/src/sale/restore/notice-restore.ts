/**
 * Notices at start that the database has been restored from a backup, and makes its pools wait for the phones.
 *
 * The one row of `not_restored` holds the ids of its table and of the transaction that wrote it. Loading a dump makes
 * both anew, and a crash changes neither. A snapshot of the disk cannot be told from a crash, so a host who goes back
 * to one deletes the row.
 */
import { DECISIONS_AFTER_END_MS } from '@crop-pool/core';
import { sql } from 'kysely';
import { sqlOn, type Database } from '../../foundation/db/database';
import type { Sql } from '../../foundation/db/tables';
import { skippedSeats } from '../../subjects/membership/members';
import { RESEND_WAIT_MS } from '../../subjects/resending/wait';

/** A program that keeps no actions, such as the app of release 0.1.0, is never waited for. */
const SEATS_THAT_RESEND = sql`
  select pool_id, seat from members join accounts on accounts.id = account_id where resends and not removed`;

async function awaitPhones(tx: Sql, backupAtMs: number, nowMs: number): Promise<void> {
  const statements = [
    sql`update pools set last_seat = last_seat + ${skippedSeats()} where stage = 'seal'`,
    sql`delete from awaited_resends`,
    sql`insert into awaited_resends (pool_id, seat)
      ${SEATS_THAT_RESEND} and pool_id in (
        select id from pools where ended_at_ms is null or ended_at_ms > ${backupAtMs - DECISIONS_AFTER_END_MS})`,
    // Being due makes each set its timer again, which must now also go off at the end of the wait.
    sql`update pools set resend_until_ms = ${nowMs + RESEND_WAIT_MS}, due_at_ms = ${nowMs}
      where ended_at_ms is null and id in (select pool_id from awaited_resends)`,
    // A farmer may have changed their mind since the backup. Their phone sends the choices that still stood.
    sql`delete from votes
      where (pool_id, seat) in (${SEATS_THAT_RESEND}) and pool_id in (select id from pools where stage = 'bidding')`,
    sql`delete from backings where (pool_id, seat) in (${SEATS_THAT_RESEND})`,
  ];
  for (const statement of statements) await statement.execute(tx);
}

async function recordIfRestored(tx: Sql, nowMs: number): Promise<number | null> {
  await tx.selectFrom('installation').select('id').forUpdate().execute();
  const intact = await sql`select from not_restored where xmin = written_by and tableoid = table_id`.execute(
    tx,
  );
  if (intact.rows.length > 0) return null;

  // Release 0.1.0 kept no record of uptime.
  const backupAtMs = sql<number>`coalesce(
      (select served_at_ms from installation), (select max(received_at_ms) from requests), 0)`;
  const restore = await tx
    .insertInto('restores')
    .values({ backup_at_ms: backupAtMs, restored_at_ms: nowMs })
    .returningAll()
    .executeTakeFirstOrThrow();
  await awaitPhones(tx, restore.backup_at_ms, nowMs);
  await sql`delete from not_restored`.execute(tx);
  await sql`insert into not_restored default values`.execute(tx);
  return restore.backup_at_ms;
}

/** Returns the time of the backup, to the one process that notices. Otherwise null. */
export function noticeRestore(db: Database, nowMs: number): Promise<number | null> {
  // Connections of its own, since a large database needs longer than a request's queries are allowed.
  const connections = db.newPool();
  return sqlOn(connections)
    .transaction()
    .execute((tx) => recordIfRestored(tx, nowMs))
    .finally(() => connections.end());
}
