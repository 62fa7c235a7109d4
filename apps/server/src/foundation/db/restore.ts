import { sql } from 'kysely';
import type { Sql } from './tables';

/**
 * A restored database would hand out numbers that phones already hold with other meanings: a vote queued for a lost
 * bid could go to a new one. So versions, account ids and bid ids all jump past any that were used.
 *
 * The `lineage` row names the transaction that wrote it. A dump brings the row back under another transaction,
 * and a physical copy or a replica does not bring it back at all, since the table is unlogged.
 */
export async function renumberIfRestored(db: Sql): Promise<void> {
  await sql`
    do $$ declare now_ms bigint := extract(epoch from now()) * 1000; begin
      if exists (select from lineage where xmin = written_by) then return; end if;
      update pools set version = greatest(version + 1, now_ms), base_version = greatest(version + 1, now_ms);
      update pools set last_bid_id = last_bid_id + 100000 + floor(random() * 100000)
        where due_at_ms is not null and accepted_bid_id is null;
      perform setval(pg_get_serial_sequence('accounts', 'id'), greatest(max(id), now_ms)) from accounts having count(*) > 0;
      delete from lineage;
      insert into lineage default values;
    end $$`.execute(db);
}
