import { gradeMixKg, inTieOrder, isBefore, isTakingPart, weightPerKg } from '@crop-pool/core';
import type { EntryStatus, MemberView, PoolUpdate, PoolView, Stage } from '@crop-pool/core';
import type { Row } from '../../foundation/db/tables';
import { shareView } from '../../subjects/delivery/share-view';
import type { RosterRow, Snapshot } from './snapshot';
import { buyerPagePath, joinPagePath, termsOf } from '../../foundation/pool/terms';

// This file decides what a member sees of a pool. A seller has a revealed entry; any other member is a watcher.

/** After reveal, what changes between stages is grades, bids, votes and weights. None of it is a watcher's. */
export function watchersFollow(stage: Stage): boolean {
  return isBefore(stage, 'grading');
}

/** A watcher's version stands still between stages, or it would count the bids for them. */
export function visibleVersion(
  pool: Pick<Row<'pools'>, 'stage' | 'version' | 'base_version'>,
  entryStatus: EntryStatus | null,
): number {
  return entryStatus === 'revealed' || watchersFollow(pool.stage) ? pool.version : pool.base_version;
}

function memberView(row: RosterRow, stage: Stage, forSeller: boolean): MemberView {
  return {
    seat: row.seat,
    alias: row.alias,
    joinedAtMs: row.joined_at_ms,
    entryStatus: row.status,
    commitment: watchersFollow(stage) ? row.commitment : null,
    wantsMoreTime: row.wants_more_time && (forSeller || watchersFollow(stage)),
    revealedKg: forSeller ? row.qty_kg : null,
    recordedKg: forSeller ? row.recorded_kg : null,
    confirmedKg: forSeller ? row.confirmed_kg : null,
  };
}

/** Marks are written when grading ends, so until then there is no lot to show. */
function lotView({ roster, my_seat, my_entry, lot_kg, stage }: Snapshot): PoolView['lot'] {
  if (!my_entry?.marks || stage === 'cancelled') return null;
  const sacks = inTieOrder(
    (roster ?? []).flatMap(({ seat, farmer_id: id, qty_kg: revealedKg, marks }) =>
      id && revealedKg && marks ? [{ seat, id, revealedKg, marks }] : [],
    ),
  );
  return {
    totalKg: lot_kg,
    gradeMixKg: gradeMixKg(sacks),
    rows: sacks.map(({ revealedKg, marks }) => ({ revealedKg, weightPerKg: weightPerKg(marks) })),
    myRow: sacks.findIndex(({ seat }) => seat === my_seat),
    myMarks: my_entry.marks,
  };
}

function baseView(pool: Snapshot, publicUrl: string): PoolUpdate['base'] {
  const { my_entry: entry, accepted_bid_id: bidId, handover_code: handoverCode } = pool;
  return {
    ...termsOf(pool),
    code: pool.code,
    joinUrl: publicUrl + joinPagePath(pool.code),
    buyerUrl: isTakingPart(pool.stage, entry?.status ?? null)
      ? publicUrl + buyerPagePath(pool.buyer_token)
      : null,
    createdAtMs: pool.created_at_ms,
    stage: pool.stage,
    cancelReason: pool.cancel_reason,
    graceEndsAtMs: pool.grace_ends_at_ms,
    extensionCount: pool.extension_count,
    mySeat: pool.my_seat,
    myEntry: entry && {
      id: entry.id,
      sackId: entry.sack_id,
      status: entry.status,
      commitment: entry.commitment,
      photoHash: entry.photo_hash,
      sealedAtMs: entry.sealed_at_ms,
      qtyKg: entry.qty_kg,
      grade: entry.grade,
    },
    lot: lotView(pool),
    sale: entry?.status === 'revealed' && bidId && handoverCode ? { bidId, handoverCode } : null,
  };
}

export function visibleUpdate(pool: Snapshot, publicUrl: string): PoolUpdate {
  const entryStatus = pool.my_entry?.status ?? null;
  const isSeller = entryStatus === 'revealed';
  const roster = isSeller || pool.whole || watchersFollow(pool.stage) ? (pool.roster ?? []) : [];
  const bids = isSeller ? (pool.bids ?? []) : [];
  return {
    id: pool.id,
    version: visibleVersion(pool, entryStatus),
    base: pool.whole ? baseView(pool, publicUrl) : null,
    members: roster.map((row) => memberView(row, pool.stage, isSeller)),
    bids: bids.map((bid) => ({ ...bid, amountMinor: BigInt(bid.amountMinor) })),
    mySacks: pool.my_sacks ?? [],
    myVoteBidId: pool.my_entry?.vote_bid_id ?? null,
    myConfirmations: pool.my_confirmations ?? [],
    myShare: pool.my_share && shareView(pool.my_share),
  };
}
