import { randomUUID } from 'node:crypto';
import { isOpenStage, type CommandInput, type CommandName, type Stage } from '@crop-pool/core';
import { termsFrom } from '../../dev/kit';

/** A well-formed input for every command. */
export function sampleInputs(
  pool: { poolId: string; code: string; stage: Stage; sackId?: string },
  nowMs: number,
): { [Name in CommandName]: CommandInput<Name> } {
  const { poolId, code, stage, sackId = '0'.repeat(24) } = pool;
  const [entryId, hash] = [randomUUID(), '0'.repeat(64)];
  return {
    create: { poolId: randomUUID(), ...termsFrom(nowMs) },
    join: { code },
    leave: { poolId },
    seal: { poolId, entryId, commitment: hash, photoHash: hash },
    attachPhoto: { poolId, entryId, photoHash: hash },
    setAutoReveal: { poolId, autoReveal: true },
    publishKey: { poolId, openingKey: hash },
    leaveCopies: { poolId, entryId, keepSeats: [], copies: [] },
    revealFor: { poolId, seat: 2, qtyKg: 1, grade: 'A', salt: hash },
    reveal: { poolId, entryId, qtyKg: 1, grade: 'A', salt: hash },
    grade: { poolId, sackId, scores: [3, 3, 3] },
    bid: { amountMinor: 5000n, label: 'Buyer 2', validHours: 24 },
    withdraw: { receiptToken: '0'.repeat(32) },
    phonedBid: {
      poolId,
      phonedId: randomUUID(),
      offer: { amountMinor: 5000n, label: 'Buyer 3', phone: '000 111 222', validUntilMs: nowMs, lotKg: 300 },
    },
    vote: { poolId, bidId: null },
    delivery: { poolId, deliveredKg: 1 },
    confirm: { poolId, seat: 2, deliveredKg: 2, typed: true },
    lateWeight: { poolId, deliveredKg: 1 },
    lateConfirm: { poolId, seat: 2, deliveredKg: 2, typed: true },
    allocate: { poolId },
    markReceived: { poolId, receivedMinor: null },
    withdrawEntry: { poolId, entryId },
    back: {
      poolId,
      proposal: { kind: 'more_time', days: 1 },
      backed: false,
      seen: { round: 1, stage, extensionCount: 0, payoutCount: 0 },
    },
    extend: { poolId, stage: isOpenStage(stage) ? stage : 'delivery', extensionCount: 0, wanted: false },
    report: { poolId, sackId, kind: 'unsafe', note: '' },
    block: { poolId, sackId },
    unblock: { blockId: randomUUID() },
    notify: { pushToken: 'ExpoPushToken[sample]', language: 'en', enabled: false },
    erase: {},
    rejoin: {
      poolId,
      place: {
        ...termsFrom(nowMs),
        code,
        createdAtMs: nowMs,
        round: 1,
        extensionCount: 0,
        addedDays: 0,
        seat: 9,
        alias: 'Farmer 9',
        joinedAtMs: nowMs,
      },
      placeProof: '0'.repeat(32),
      seats: [],
    },
    caughtUp: { poolId, nextStage: null },
  };
}
