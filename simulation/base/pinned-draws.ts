// The server draws a pool's shuffle and its sacks' ids for itself. They decide who grades what and in which order, so
// a replay needs them fixed. The model then knows them too, without asking the database.
import { hash } from 'node:crypto';

export const PIN_DRAWS = `
  create function pin_shuffle() returns trigger language plpgsql as
    'begin new.shuffle_seed = sha256(uuid_send(new.id)); return new; end';
  create function pin_sack_id() returns trigger language plpgsql as
    'begin new.sack_id = left(md5(new.id::text), 24); return new; end';
  create trigger pinned before insert on pools for each row execute function pin_shuffle();
  create trigger pinned before insert on entries for each row execute function pin_sack_id()`;

export function pinnedShuffleSeed(poolId: string): Buffer {
  return hash('sha256', Buffer.from(poolId.replaceAll('-', ''), 'hex'), 'buffer');
}

export function pinnedSackId(entryId: string): string {
  return hash('md5', entryId).slice(0, 24);
}
