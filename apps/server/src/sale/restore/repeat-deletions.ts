import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { wasDeletedSince } from '../../foundation/photos/deletion-marks';
import { namesIn } from '../../foundation/photos/disk';
import type { Services } from '../../foundation/services/services';
import { runCommand } from '../commands/run-command';

/** Deletes again the farmers whom a restore has brought back. It runs at every start, as marks can be recovered later. */
export async function repeatDeletions(services: Services): Promise<void> {
  const { db, photos, restores, log } = services;
  if (restores.latestAtMs === null) return;
  const names = await namesIn(photos.paths.deletions);
  const marked = await db.sql
    .selectFrom('accounts')
    .select(['id as accountId', 'farmer_id as farmerId', 'created_at_ms'])
    .where(
      sql<boolean>`encode(sha256(convert_to(farmer_id, 'UTF8')), 'hex') in (select unnest(${names}::text[]))`,
    )
    .execute();
  for (const { created_at_ms, ...session } of marked) {
    if (!(await wasDeletedSince(photos.paths, session.farmerId, created_at_ms))) continue;
    const caller = { kind: 'farmer', address: '', ...session } as const;
    await runCommand(services, 'erase', { caller, requestId: randomUUID(), input: {} }).catch(
      (err: unknown) => log.warn({ err }, 'a deletion was not repeated. The next start tries again'),
    );
  }
}
