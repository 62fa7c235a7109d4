import type { QUERIES, QueryInput, QueryName, QueryResult } from '@crop-pool/core';
import type { Row } from '../db/tables';
import type { PoolTables } from '../pool/pool-tables';
import type { FarmerCaller } from '../services/callers';
import type { Services } from '../services/services';
import type { SharedTasks } from '../shared-tasks';

/** Answers one of `QUERIES`. */
export type Reader<Name extends QueryName> = (
  services: Services,
  caller: (typeof QUERIES)[Name]['who'] extends 'anyone' ? { address: string } : FarmerCaller,
  input: QueryInput<Name>,
) => Promise<QueryResult<Name>>;

/** A member who is reading a pool. */
export interface Viewer {
  /** In a read-only transaction. Every query on it sees the same moment as `pool` and `entry`. */
  tables: PoolTables;
  /**
   * For a read that depends on the pool's version alone, and not on the asker or the time. A change makes every phone
   * ask at once, and they then share one read. Filter its result for the viewer afterwards.
   */
  shared: SharedTasks;
  pool: Row<'pools'>;
  seat: number;
  farmerId: string;
  alias: string;
  joinedAtMs: number;
  removed: boolean;
  /** The join code that this member is shown. */
  code: string;
  entry: Row<'entries'> | null;
}
