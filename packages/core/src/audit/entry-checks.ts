import { commit } from '../identity/commitment';
import { isBefore } from '../pool/stages';
import { finding, findingOfAll, hasFigures, sawAny, type AuditInput, type Finding } from './finding';
import type { Witness } from './witness';
import { isResealed } from './witness-view';

function sawBeforeSale({ stagesSeen }: Witness): boolean {
  return stagesSeen.some((stage) => isBefore(stage, 'delivery'));
}

/**
 * The terms, the members and their entries. A change since first sight always fails. A match passes only if that sight
 * came before the sale was made.
 */
export const ENTRY_CHECKS = {
  units({ witness, view }: AuditInput): Finding {
    return finding(hasFigures(view, { ...witness.units, bagKg: witness.bagKg }), sawBeforeSale(witness));
  },

  premium_rate({ witness, view, audit }: AuditInput): Finding {
    const matches = [view, audit].every(({ premiumRateBp }) => premiumRateBp === witness.premiumRateBp);
    return finding(matches, sawBeforeSale(witness));
  },

  transport({ witness, view, audit }: AuditInput): Finding {
    const matches = [view, audit].every(({ transportMinor }) => transportMinor === witness.transportMinor);
    return finding(matches, sawBeforeSale(witness));
  },

  names({ witness, sheet }: AuditInput): Finding {
    const matches = sheet.rows.map(({ seat, alias }) => {
      const seen = witness.aliasBySeat[seat];
      // The upgrade from release 0.1.0 adds the seat to a name that looks like another member's.
      return alias === seen || alias === `${seen} (${seat})`;
    });
    return findingOfAll(matches, sawBeforeSale(witness));
  },

  my_entry({ farmerId, salt, opening, witness, view: { mySeat, myEntry }, audit }: AuditInput): Finding {
    const mine = audit.openings.find(({ seat }) => seat === mySeat);
    if (!mine) return finding(false);
    const { qtyKg, grade } = opening ?? mine;
    // Only this farmer's words give the salt, so nobody else can have sealed the entry again.
    const commitment = (isResealed(witness, mine) ? null : witness.myCommitment) ?? mine.commitment;
    const sealed = { qtyKg, grade, commitment };
    return finding(
      hasFigures(mine, { ...sealed, farmerId, salt }) && hasFigures(myEntry, sealed),
      opening !== null || witness.commitmentBySeat[mySeat] === commitment,
    );
  },

  seals({ witness, audit: { openings } }: AuditInput): Finding {
    const { commitmentBySeat, entrySeats } = witness;
    // Openings come in the order of their seats, so one that is counted twice breaks that order.
    const matches = openings.map(
      ({ seat, commitment, sealCount }, at) =>
        seat > (openings[at - 1]?.seat ?? 0) &&
        (entrySeats?.includes(seat) ?? true) &&
        (commitment === (commitmentBySeat[seat] ?? commitment) || isResealed(witness, { seat, sealCount })),
    );
    const sawAll = openings.every(({ seat, commitment }) => commitmentBySeat[seat] === commitment);
    return findingOfAll(matches, sawAll);
  },

  async openings({ view, audit, pause }: AuditInput): Promise<Finding> {
    const matches: boolean[] = [];
    for (const entry of audit.openings) {
      await pause();
      matches.push(commit({ ...entry, poolId: view.id }, entry) === entry.commitment);
    }
    return findingOfAll(matches);
  },

  quantities({ witness, audit }: AuditInput): Finding {
    const kgBySeat = new Map(audit.openings.map(({ seat, qtyKg }) => [String(seat), qtyKg]));
    return findingOfAll(
      Object.entries(witness.revealedKgBySeat).map(([seat, qtyKg]) => kgBySeat.get(seat) === qtyKg),
      sawAny(witness, 'reveal', 'grading', 'bidding'),
    );
  },
};
