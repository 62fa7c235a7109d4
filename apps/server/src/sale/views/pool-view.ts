/**
 * Puts together a pool as one member sees it. Each subject reads its own part, in its `view.ts`, and all of them
 * read the same snapshot, so the parts agree. `visibilityOf` says which parts the member may see, and the others
 * are sent empty.
 *
 * To save data, a phone says which version it holds. If it can be brought up to date from there, it gets no `base`,
 * and only the members and bids that changed since. Otherwise it gets the whole view. The small `my…` fields
 * outside `base` are sent either way.
 */
import { joinPagePath, QUERIES, type Place, type PoolUpdate } from '@crop-pool/core';
import type { Reader, Viewer } from '../../foundation/handlers/reader';
import { buyerPagePath, termsOf } from '../../foundation/pool/terms';
import type { Services } from '../../foundation/services/services';
import { acceptedBidView, bidsView, EMPTY_BIDS_VIEW } from '../../subjects/bids/view';
import { decidedView } from '../../subjects/decisions/view';
import { deliveryView, EMPTY_DELIVERY_VIEW } from '../../subjects/delivery/view';
import { entriesToOpenView } from '../../subjects/entries/held-copies';
import { copySeatsView } from '../../subjects/entries/leave-copies';
import { lotView, ownEntryView } from '../../subjects/entries/view';
import { assignedSackIds, EMPTY_GRADING_VIEW, gradingView } from '../../subjects/grading/view';
import { seatsInTieOrder } from '../../subjects/payout/view';
import { placeProof } from '../../subjects/resending/place-proof';
import { awaitsResendView } from '../../subjects/resending/wait';
import { EMPTY_PROPOSALS_VIEW, proposalsView } from './proposals-view';
import { rosterView } from './roster';
import { readAsMember } from './viewer';
import { visibilityOf, type Visibility } from './visibility';

function needsWholeView({ pool, entry }: Viewer, visible: Visibility, heldVersion: number): boolean {
  // Compared with the visible version, or a watcher could find the real one by trying each number in turn.
  if (heldVersion < pool.base_version || heldVersion > visible.version) return true;
  // The member's own entry is part of `base`, and its status decides what else they see.
  return entry !== null && entry.version > heldVersion;
}

function placeOf({ pool, code, seat, alias, joinedAtMs }: Viewer): Place {
  const { round, created_at_ms: createdAtMs, extension_count: extensionCount, added_days: addedDays } = pool;
  return { ...termsOf(pool), code, createdAtMs, round, extensionCount, addedDays, seat, alias, joinedAtMs };
}

async function baseView(
  viewer: Viewer,
  visible: Visibility,
  { publicUrl, restores }: Services,
): Promise<PoolUpdate['base']> {
  const { tables, pool, code } = viewer;
  return {
    ...termsOf(pool),
    code,
    joinUrl: publicUrl + joinPagePath(code),
    buyerUrl: visible.buyerLink ? publicUrl + buyerPagePath(pool.buyer_token) : null,
    createdAtMs: pool.created_at_ms,
    stage: pool.stage,
    round: pool.round,
    cancelReason: pool.cancel_reason,
    graceEndsAtMs: pool.grace_ends_at_ms,
    endedAtMs: pool.ended_at_ms,
    downtimeDeadlineMs: pool.downtime_deadline_ms,
    ...(await decidedView(tables, pool)),
    ...(!visible.proposals && { decisions: [] }),
    mySeat: viewer.seat,
    placeProof: placeProof(restores.secret, pool.id, viewer.farmerId, placeOf(viewer)),
    resendUntilMs: pool.resend_until_ms ?? undefined,
    myEntry: ownEntryView(viewer),
    assignedSackIds: visible.figures ? await assignedSackIds(viewer) : [],
    lot: visible.figures ? await lotView(viewer) : null,
    seatsInTieOrder: visible.figures ? await seatsInTieOrder(viewer) : [],
    sale: visible.figures ? acceptedBidView(viewer) : null,
  };
}

export async function poolUpdate(
  viewer: Viewer,
  heldVersion: number,
  services: Services,
): Promise<PoolUpdate> {
  const visible = visibilityOf(viewer.pool, {
    entryStatus: viewer.entry?.status ?? null,
    removed: viewer.removed,
  });
  const since = needsWholeView(viewer, visible, heldVersion) ? null : heldVersion;
  const proposed = visible.proposals
    ? await proposalsView(viewer, services.clock.nowMs())
    : EMPTY_PROPOSALS_VIEW;
  const wantsMoreTime = proposed.proposals.some(
    ({ proposal, mine }) => mine && proposal.kind === 'more_time',
  );
  return {
    id: viewer.pool.id,
    version: visible.version,
    base: since === null ? await baseView(viewer, visible, services) : null,
    members: await rosterView(viewer, visible, since, wantsMoreTime),
    myCopySeats: await copySeatsView(viewer),
    entriesToOpen: await entriesToOpenView(viewer),
    awaitsMyResend: await awaitsResendView(viewer),
    ...proposed,
    ...(visible.figures ? await gradingView(viewer) : EMPTY_GRADING_VIEW),
    ...(visible.figures ? await bidsView(viewer, since) : EMPTY_BIDS_VIEW),
    ...(visible.figures ? await deliveryView(viewer) : EMPTY_DELIVERY_VIEW),
  };
}

export const pool: Reader<'pool'> = (services, caller, { poolId, since = 0 }) =>
  readAsMember(services, { caller, poolId, rule: QUERIES.pool }, (viewer) =>
    poolUpdate(viewer, since, services),
  );
