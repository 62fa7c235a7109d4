import { POOL_EVENTS, type PoolEventType } from '@crop-pool/core';
import type { Row, Sql } from '../db/tables';
import type { Announcement } from '../services/announcer';
import type { Services } from '../services/services';
import { PoolTables } from './pool-tables';

/** One transaction that changes pools. */
export interface TransactionContext {
  readonly services: Services;
  readonly tx: Sql;
  /** Read after the locks are held, so that a pool never sees time run backwards. */
  readonly nowMs: number;
  readonly lockedPools: LockedPool[];
  /** Runs the effect only if the transaction commits. A crash can skip it, so use a job for what must happen. */
  afterCommit(effect: () => void): void;
}

/** A pool whose row this transaction has locked. Changes to the row are collected, and `save` writes them. */
export class LockedPool extends PoolTables {
  readonly services: Services;
  readonly nowMs: number;
  readonly row: Readonly<Row<'pools'>>;
  readonly #nextVersion: number;
  readonly #changes: Partial<Row<'pools'>> = {};
  readonly #events = new Set<PoolEventType>();
  #onlyForAccountId: number | null = null;

  constructor({ services, tx, nowMs }: TransactionContext, row: Row<'pools'>) {
    super(tx, row.id);
    this.services = services;
    this.nowMs = nowMs;
    this.row = row;
    this.#nextVersion = row.version + 1;
  }

  get changed(): boolean {
    return this.#events.size > 0 || this.#onlyForAccountId !== null || Object.keys(this.#changes).length > 0;
  }

  /** Whether `resendWholeView` has been called. */
  get resendsWholeView(): boolean {
    return this.row.base_version === this.#nextVersion;
  }

  set(columns: Partial<Row<'pools'>>): void {
    Object.assign(this.row, columns);
    Object.assign(this.#changes, columns);
  }

  /** After commit, tells members' phones to fetch the rows that changed. */
  announce(event: PoolEventType = 'pool-changed'): void {
    this.#events.add(event);
  }

  /** For a change that only one farmer can see. Telling the rest would cost them data and hint at who did what. */
  announceTo(accountId: number): void {
    this.#onlyForAccountId = accountId;
  }

  /** Makes every phone fetch the whole view. Call it after deleting a row, or changing anything in the view's `base`. */
  resendWholeView(event?: PoolEventType): void {
    this.set({ base_version: this.#nextVersion });
    this.announce(event);
  }

  /**
   * Writes the row with its next version, and returns what to announce after commit. It must be the last write to
   * this pool in the transaction, because other rows are stamped with the stored version plus one.
   */
  async save(): Promise<Announcement> {
    const version = this.#nextVersion;
    this.set({ version });
    await this.tx.updateTable('pools').set(this.#changes).where('id', '=', this.id).execute();
    const type = POOL_EVENTS.find((event) => this.#events.has(event)) ?? 'pool-changed';
    return { type, poolId: this.id, version, audience: this.#audience() };
  }

  #audience(): Announcement['audience'] {
    if (this.resendsWholeView) return 'recheck';
    return this.#events.size > 0 ? 'followers' : (this.#onlyForAccountId ?? 'followers');
  }
}
