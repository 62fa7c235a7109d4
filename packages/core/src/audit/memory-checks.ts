import { isBefore, type Stage } from '../pool/stages';
import { finding, findingOfAll, type AuditInput, type Finding } from './finding';
import type { Witness } from './witness';

const sawBefore = ({ stagesSeen }: Witness, stage: Stage): boolean =>
  stagesSeen.some((seen) => isBefore(seen, stage));
const sawAny = ({ stagesSeen }: Witness, ...stages: Stage[]): boolean =>
  stages.some((stage) => stagesSeen.includes(stage));

/** A change since first sight always fails. A match passes only if that sight came before the sale was made. */
export const MEMORY_CHECKS = {
  premium_rate({ witness, audit }: AuditInput): Finding {
    return finding(audit.premiumRateBp === witness.premiumRateBp, sawBefore(witness, 'delivery'));
  },

  transport({ witness, audit }: AuditInput): Finding {
    return finding(audit.transportMinor === witness.transportMinor, sawBefore(witness, 'delivery'));
  },

  my_entry({ farmerId, mySeat, opening, witness, audit }: AuditInput): Finding {
    const mine = audit.openings.find(({ seat }) => seat === mySeat);
    if (mine?.farmerId !== farmerId) return finding(false);
    const { qtyKg, grade } = opening ?? mine;
    const commitment = witness.myCommitment ?? mine.commitment;
    return finding(
      mine.qtyKg === qtyKg && mine.grade === grade && mine.commitment === commitment,
      opening !== null || mySeat in witness.commitmentBySeat,
    );
  },

  seals({ witness: { commitmentBySeat, entrySeats }, audit: { openings } }: AuditInput): Finding {
    // Openings come in the order of their seats, so one that is counted twice breaks that order.
    const matches = openings.map(
      ({ seat, commitment }, at) =>
        seat > (openings[at - 1]?.seat ?? 0) &&
        (entrySeats?.includes(seat) ?? true) &&
        commitment === (commitmentBySeat[seat] ?? commitment),
    );
    return findingOfAll(
      matches,
      openings.every(({ seat }) => seat in commitmentBySeat),
    );
  },

  quantities({ witness, audit }: AuditInput): Finding {
    const kgBySeat = new Map(audit.openings.map(({ seat, qtyKg }) => [String(seat), qtyKg]));
    // Until it has seen the sale, a phone cannot know who withdrew before it.
    const seen = Object.entries(witness.revealedKgBySeat).filter(
      ([seat]) => witness.acceptedBidId || kgBySeat.has(seat),
    );
    return findingOfAll(
      seen.map(([seat, qtyKg]) => kgBySeat.get(seat) === qtyKg),
      sawAny(witness, 'reveal', 'grading', 'bidding'),
    );
  },

  bid({ witness, audit }: AuditInput): Finding {
    const bidId = witness.acceptedBidId ?? audit.bidId;
    const seenMinor = witness.amountMinorByBid[bidId];
    return finding(
      audit.bidId === bidId && audit.bidMinor === (seenMinor ?? audit.bidMinor),
      seenMinor !== undefined && sawAny(witness, 'bidding'),
    );
  },

  my_weight({ witness, audit: { share } }: AuditInput): Finding {
    const seen = witness.myWeight;
    const isComparable = seen && (seen.shareVersion === share.version || (seen.final && !share.provisional));
    if (!isComparable) return { outcome: 'not_seen' };
    return finding(share.deliveredKg === seen.countedKg, sawAny(witness, 'delivery'));
  },
};
