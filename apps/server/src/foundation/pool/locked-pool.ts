import { isOpenStage, POOL_EVENTS, type PoolEventType } from '@crop-pool/core';
import type { Updateable } from 'kysely';
import { updateRow } from '../db/statements';
import type { Row, Sql, Tables } from '../db/tables';
import { enqueue } from '../jobs/enqueue';
import type { Announcement } from '../services/announcer';
import { deadlinesOf } from './terms';
import { watchersFollow } from '../../sale/views/visibility';
import type { Work } from '../../sale/stages/change-pools';

function dueAtMs(pool: Row<'pools'>): number | null {
  if (!isOpenStage(pool.stage)) return null;
  return pool.grace_ends_at_ms ?? Math.min(deadlinesOf(pool)[pool.stage], pool.next_expiry_ms ?? Infinity);
}

/** A pool whose row this transaction holds. Changes to the row are gathered, and written once by `save`. */
export class LockedPool {
  readonly work: Work;
  readonly tx: Sql;
  readonly id: string;
  readonly row: Readonly<Row<'pools'>>;
  /** The version that this transaction's changes carry. */
  readonly version: number;
  #changes: Partial<Row<'pools'>> = {};
  #events = new Set<PoolEventType>();
  #onlyForAccountId: number | null = null;

  constructor(work: Work, row: Row<'pools'>) {
    this.work = work;
    this.tx = work.tx;
    this.id = row.id;
    this.row = row;
    this.version = row.version + 1;
  }

  get changed(): boolean {
    return this.#events.size > 0 || this.#onlyForAccountId !== null;
  }

  set(columns: Partial<Row<'pools'>>): void {
    Object.assign(this.row, columns);
    Object.assign(this.#changes, columns);
  }

  announce(event: PoolEventType = 'pool-changed'): void {
    this.#events.add(event);
  }

  /** For a change that only one farmer can see. Telling the rest would cost them data and hint at who did what. */
  announceTo(accountId: number): void {
    this.#onlyForAccountId = accountId;
  }

  /** For a change that is more than some rows: every phone fetches the whole view. */
  rebase(event?: PoolEventType): void {
    this.set({ base_version: this.version, steps_left: 0 });
    this.announce(event);
  }

  /** For each seal, reveal, grade or confirmed weight that the stage no longer waits for. */
  stepsDone(count = 1): void {
    this.set({ steps_left: Math.max(0, this.row.steps_left - count) });
  }

  updateMember(seat: number, columns: Updateable<Tables['members']>): void {
    this.work.send(updateRow('members', { pool_id: this.id, seat }, columns));
  }

  updateEntry(seat: number, columns: Updateable<Tables['entries']>): void {
    this.work.send(updateRow('entries', { pool_id: this.id, seat }, columns));
  }

  /** Has a job look at the pool when it is next due, in place of any job set before. */
  async setTimer(): Promise<void> {
    const atMs = dueAtMs(this.row);
    if (atMs === null) return;
    await enqueue(
      this.tx,
      'pool_due',
      { poolId: this.id },
      { delayMs: atMs - this.work.nowMs, key: `due:${this.id}` },
    );
  }

  /** Raises the version, sets the timer for the next deadline, and returns what to announce after commit. */
  async save(): Promise<Announcement> {
    const { id: poolId, row, version } = this;
    const due_at_ms = dueAtMs(row);
    if (due_at_ms !== row.due_at_ms) await this.setTimer();
    this.set({ due_at_ms, version });
    this.work.send(updateRow('pools', { id: poolId }, this.#changes));

    const type = POOL_EVENTS.find((event) => this.#events.has(event));
    if (!type)
      return { type: 'pool-changed', poolId, version, audience: this.#onlyForAccountId ?? 'sellers' };
    if (row.base_version === version) return { type, poolId, version, audience: 'recheck' };
    return { type, poolId, version, audience: watchersFollow(row.stage) ? 'members' : 'sellers' };
  }
}
