import { proposalKey } from '../decisions/proposal';
import type { AuditView } from '../wire/subjects/shares';
import { finding, findingOfAll, hasFigures, sawAny, type AuditInput, type Finding } from './finding';
import { moneyProposalKeys, payoutKeyOf } from './witness-view';

function correctedKg({ corrections }: AuditView, seat: number): number | undefined {
  return corrections.findLast((correction) => correction.seat === seat)?.deliveredKg;
}

/** This round's bid, weights and decisions, against what the phone saw of them. */
export const SALE_CHECKS = {
  bid({ witness, sheet, audit }: AuditInput): Finding {
    const { acceptedBidId: id, buyerLabel: label } = witness;
    const amountMinor = witness.amountMinorByBid[audit.bidId];
    return finding(
      hasFigures(sheet.bid, { id, label, amountMinor }) &&
        hasFigures(audit, { bidId: id, bidMinor: amountMinor }),
      sawAny(witness, 'bidding'),
    );
  },

  my_weight({ witness, view, audit }: AuditInput): Finding {
    const { share } = audit;
    const seen = witness.myWeight;
    const isComparable = seen && (seen.final ? !share.provisional : seen.shareVersion === share.version);
    if (!isComparable) return { outcome: 'not_seen' };
    return finding(
      share.deliveredKg === (correctedKg(audit, view.mySeat) ?? seen.countedKg),
      sawAny(witness, 'delivery'),
    );
  },

  final_weights({ witness, sheet, audit }: AuditInput): Finding | null {
    if (!witness.finalKgBySeat) return null;
    const kgBySeat = new Map(sheet.rows.map(({ seat, deliveredKg }) => [seat, deliveredKg]));
    const matches = Object.entries(witness.finalKgBySeat).map(
      ([seat, seenKg]) => kgBySeat.get(Number(seat)) === (correctedKg(audit, Number(seat)) ?? seenKg),
    );
    return findingOfAll(matches, sawAny(witness, 'delivery'));
  },

  /** Backing is secret, so a phone can vouch only that it saw each decision put to the group. */
  decisions({ witness, view, audit }: AuditInput): Finding | null {
    const decided = [
      ...moneyProposalKeys(view.decisions),
      ...view.members
        .filter(({ removed }) => removed)
        .map(({ seat }) => proposalKey({ kind: 'remove', seat })),
      ...audit.corrections.map((correction) => proposalKey({ kind: 'correction', ...correction })),
    ];
    if (decided.length === 0 && witness.payoutKey === null && witness.round === 1) return null;
    return finding(
      view.round === witness.round && payoutKeyOf(view) === witness.payoutKey,
      decided.length > 0 && decided.every((key) => witness.proposalsSeen.includes(key)),
    );
  },
};
