import type { PoolState, QueuedAction } from '@crop-pool/client';
import { HOUR_MS, isBefore, STAGES, type PoolView } from '@crop-pool/core';
import { action, bid, day, entry, member, pool } from '../../../../packages/client/src/testing/samples';

type Stage = PoolView['stage'];

interface EntryCase {
  status: Parameters<typeof entry>[0] | null;
  /** The first and last stage in which it can arise. Any of them can end in a cancellation. */
  from?: Stage;
  to?: Stage;
  changes?: Partial<NonNullable<PoolView['myEntry']>>;
  outbox?: QueuedAction[];
}

const lateSeal = { ...action('seal', {}, 'refused'), lastError: 'stage_closed' };
const withdrawn = (withdrawnReason: string): EntryCase => ({
  status: 'withdrawn',
  changes: { withdrawnReason },
});

const ENTRIES = {
  none: { status: null },
  unsent: { status: null, outbox: [action('seal')] },
  late: { status: null, from: 'reveal', outbox: [lateSeal] },
  no_photo: { status: 'sealed', to: 'reveal', changes: { photoStored: false } },
  sealed: { status: 'sealed', to: 'reveal' },
  revealed: { status: 'revealed', from: 'reveal' },
  withdrawing: { status: 'revealed', from: 'reveal', to: 'bidding', outbox: [action('withdrawEntry')] },
  rejected: { status: 'rejected', from: 'reveal' },
  unrevealed: { status: 'unrevealed', from: 'grading' },
  by_owner: withdrawn('by_owner'),
  removed: withdrawn('removed'),
  photo_refused: withdrawn('photo_refused'),
  newer_reason: withdrawn('newer_reason'),
  unknown: { status: 'unknown' },
} satisfies Record<string, EntryCase>;

const HOURS_AGO = day(0) - 3 * HOUR_MS;
export const LINKS = {
  live: { link: 'live', lastCheck: 'succeeded', checkedAtMs: day(0) },
  hanging: { link: 'polling', lastCheck: 'succeeded', checkedAtMs: HOURS_AGO },
  failing: { link: 'live', lastCheck: 'failed', checkedAtMs: HOURS_AGO },
  offline: { link: 'offline', lastCheck: 'failed', checkedAtMs: HOURS_AGO },
} as const;

/** What the server adds for a farmer whose entry is revealed. A cancelled pool got as far as bidding. */
function sellersPart(stage: Stage): Partial<PoolView> {
  if (isBefore(stage, 'grading')) return {};
  const assignedSackIds = ['a', 'b'];
  if (stage === 'grading')
    return { assignedSackIds, mySacks: assignedSackIds.map((sackId) => ({ sackId, graded: true })) };
  const lot: PoolView['lot'] = {
    totalKg: 300,
    gradeMixKg: { A: 300, B: 0, C: 0, ungraded: 0 },
    rows: Array(3).fill({ revealedKg: 100, weightPerKg: 1n }),
    myRow: 0,
    myMarks: { medianHalves: [8, 8, 8], graded: true, deviationHalves: 0, assignmentCount: 2 },
  };
  if (stage !== 'delivery' && stage !== 'settled')
    return {
      assignedSackIds,
      lot,
      bids: [bid(1, { status: stage === 'cancelled' ? 'passed_over' : 'open' })],
    };
  return {
    assignedSackIds,
    lot,
    bids: [bid(1, { status: 'accepted' })],
    seatsInTieOrder: [1, 2, 3],
    sale: { bidId: 1, handoverCode: 'ABC234' } as PoolView['sale'],
    // The phone works the amounts out from the lot.
    myShare: { version: 1 } as PoolView['myShare'],
  };
}

export interface Scene {
  stage: Stage;
  entry: keyof typeof ENTRIES;
  pool: PoolState;
  outbox: QueuedAction[];
}

function sceneOf(stage: Stage, name: Scene['entry']): Scene[] {
  const { status, from = 'seal', to = 'settled', changes, outbox = [] }: EntryCase = ENTRIES[name];
  if (stage !== 'cancelled' && (isBefore(stage, from) || isBefore(to, stage))) return [];
  const confirmedKg = stage === 'settled' ? 100 : null;
  const weight = { recordedKg: confirmedKg, confirmedKg };
  const view = {
    stage,
    cancelReason: stage === 'cancelled' ? 'no_bid_accepted' : null,
    endedAtMs: stage === 'settled' || stage === 'cancelled' ? day(-1) : null,
    buyerUrl: 'https://pool.example/b/1',
    myEntry: status && { ...entry(status)!, ...changes },
    members: [
      member(1, { ...weight, entryStatus: status, removed: name === 'removed' || undefined }),
      member(2, weight),
      member(3, weight),
    ],
    ...(status === 'revealed' && sellersPart(stage)),
  };
  const opening = {
    status: 'stored',
    qtyKg: 100,
    grade: 'A',
    autoReveal: false,
    neighbourCanOpen: false,
  } as const;
  return [{ stage, entry: name, outbox, pool: pool(view, name === 'none' ? null : opening) }];
}

/** Every stage with every state of the farmer's entry that it can have. */
export const SCENES = [...STAGES, 'unknown' as const].flatMap((stage) =>
  (Object.keys(ENTRIES) as Scene['entry'][]).flatMap((name) => sceneOf(stage, name)),
);
