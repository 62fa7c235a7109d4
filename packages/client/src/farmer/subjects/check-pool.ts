import { checkPool, entrySalt, payoutSheet, witnessView } from '@crop-pool/core';
import type { AuditReport, AuditView, PoolView } from '@crop-pool/core';
import { FarmerError } from '../../api/farmer-error';
import { query } from '../../foundation/net/answers';
import type { Lifetime } from '../../foundation/runtime/lifetime';
import { isUnderstood } from '../../selectors/pool';
import { isRejoining } from '../../selectors/restore';
import type { FarmerParts } from './parts';

const SLICE_MS = 12;

/** Gives a function that lets the screen draw, once the work since the last time has filled a slice. */
function pauseAfterSlices(lifetime: Lifetime): () => Promise<void> {
  const { clock } = lifetime.ports;
  let startedAtMs = clock.monotonicMs();
  return async () => {
    if (clock.monotonicMs() - startedAtMs < SLICE_MS) return;
    await lifetime.yieldToScreen();
    startedAtMs = clock.monotonicMs();
  };
}

const splitVersionOf = (view: PoolView | undefined): string =>
  `${view?.sale?.bidId} ${view?.myShare?.version}`;

/** Fetches the server's records, and brings the view up to them, so that a pool that has just changed raises no alarm. */
async function readAudit({ channel, cache, reader }: FarmerParts, poolId: string): Promise<AuditView> {
  const { result: audit } = await query(channel, 'audit', { poolId });
  const isCurrent = splitVersionOf(cache.view(poolId)) === `${audit.bidId} ${audit.share.version}`;
  if (!isCurrent || cache.usableVersion(poolId) === undefined) await reader.readNow(poolId);
  return audit;
}

/** The records are large, so they are not fetched again for each weight that is confirmed meanwhile. */
function isOutdated({ bidId, rows, share }: AuditView, view: PoolView | undefined): boolean {
  if (view?.sale?.bidId !== bidId || view.lot?.rows.length !== rows.length) return true;
  return view.stage === 'settled' && view.myShare?.version !== share.version;
}

export async function auditPool(parts: FarmerParts, poolId: string): Promise<AuditReport> {
  const { cache, outbox, vault, lifetime } = parts;
  const pause = pauseAfterSlices(lifetime);
  const first = await readAudit(parts, poolId);
  const audit = isOutdated(first, cache.view(poolId)) ? await readAudit(parts, poolId) : first;
  const [view, seen] = [cache.view(poolId), cache.witness(poolId)];
  if (!view?.myEntry) throw new FarmerError('unknown_pool');
  if (isRejoining(outbox.actions, poolId)) throw new FarmerError('unavailable');
  if (!isUnderstood(view)) throw new FarmerError('update_app');
  await pause();
  const sheet = payoutSheet(view);
  if (!sheet?.rows.length) throw new FarmerError('unavailable');
  await pause();
  return checkPool({
    farmerId: vault.record.farmerId,
    salt: entrySalt(vault.seed, poolId, view.myEntry.id),
    opening: outbox.record.openings[poolId] ?? null,
    view,
    sheet,
    witness: witnessView(seen, view),
    audit,
    pause,
  });
}
