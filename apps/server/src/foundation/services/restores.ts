import type { Sql } from '../db/tables';

/** What this database knows of having been restored from backups. It is read once, at start. */
export interface Restores {
  /** Null if it never was. */
  latestAtMs: number | null;
  /** Whether a restore has lost what the server took at this time. */
  isLost(atMs: number): boolean;
  /** Every backup holds it, so what is derived from it or signed with it stays the same after a restore. */
  secret: string;
}

export async function loadRestores(db: Sql): Promise<Restores> {
  const { secret } = await db.selectFrom('installation').select('secret').executeTakeFirstOrThrow();
  const rows = await db.selectFrom('restores').selectAll().orderBy('restored_at_ms').execute();
  return {
    secret,
    latestAtMs: rows.at(-1)?.restored_at_ms ?? null,
    isLost: (atMs) => rows.some((row) => row.backup_at_ms <= atMs && atMs < row.restored_at_ms),
  };
}
