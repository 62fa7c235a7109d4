import { sql } from 'kysely';
import type { Sql } from './tables';

/**
 * If data may have been lost, moves versions, account ids and bid ids past any that it may have used.
 * Otherwise a vote that a phone queued for a lost bid could go to a new bid with the same id.
 *
 * That is detected by `restore_marker`, whose one row holds the id of the transaction that wrote it. Loading a
 * dump writes the row in another transaction. A physical copy or a replica lacks it, since the table is unlogged.
 * So does a database that has crashed. Renumbering it is harmless, and phones are told only by `noticeRestore`.
 */
export async function renumberIfRestored(db: Sql): Promise<void> {
  await sql`
    do $$ declare now_ms bigint := extract(epoch from now()) * 1000; begin
      if exists (select from restore_marker where xmin = written_by) then return; end if;
      update pools set version = greatest(version + 1, now_ms), base_version = greatest(version + 1, now_ms);
      update pools set last_bid_id = last_bid_id + 100000 + floor(random() * 100000);
      perform setval(pg_get_serial_sequence('accounts', 'id'), greatest(max(id), now_ms)) from accounts having count(*) > 0;
      delete from restore_marker;
      insert into restore_marker default values;
    end $$`.execute(db);
}
