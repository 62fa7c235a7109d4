import { currentDeadlineMs, type PoolState } from '@crop-pool/client';
import { DAY_MS, isSold, membersInSale, payoutSheet, revealedKgOf, sheetIfAgreed } from '@crop-pool/core';
import type { PoolView, Proposal, ProposalKind, ProposalOf } from '@crop-pool/core';
import { useTexts } from '../../hooks';
import type { Texts } from '../../i18n';
import type { IconName } from '../../ui';
import { nameOf } from '../pool/names';
import { usePool } from '../pool/use-pool';

export const PROPOSAL_ICONS: Record<ProposalKind, IconName> = {
  more_time: 'clock',
  remove: 'person',
  new_round: 'tag',
  payout: 'coins',
  correction: 'scale',
};

export interface ProposalWords {
  title: string;
  /** Why it matters to this farmer. */
  text: string;
  /** What it would make of this farmer's own figure. */
  figure?: { label: string; value: string; now?: string };
}

interface Context extends Texts {
  pool: PoolState;
  view: PoolView;
}

function nameAt({ t, view }: Context, seat: number): string {
  return nameOf(t, view.members.find((member) => member.seat === seat) ?? { seat, alias: null }, view.mySeat);
}

function myPartWithout({ t, format, view }: Context, seat: number): ProposalWords['figure'] {
  const members = membersInSale(view);
  const myKg = view.myEntry?.qtyKg;
  if (!myKg || members.some(({ revealedKg }) => revealedKg === null)) return undefined;
  const partOf = (lotKg: number): string => format.percentBp(Math.round((10_000 * myKg) / lotKg));
  return {
    label: t('proposals.remove.myPart'),
    value: partOf(revealedKgOf(members.filter((member) => member.seat !== seat))),
    now: partOf(revealedKgOf(members)),
  };
}

function myAmountIfAgreed(
  { t, format, view }: Context,
  proposal: ProposalOf<'payout' | 'correction'>,
): ProposalWords['figure'] {
  const [now, ifAgreed] = [payoutSheet(view), sheetIfAgreed(view, proposal)];
  if (!now || !ifAgreed) return undefined;
  return {
    label: t('proposals.wouldKeep'),
    value: format.money(ifAgreed.mine.toPayMinor, view),
    now: format.money(now.mine.toPayMinor, view),
  };
}

const WORDS: { [Kind in ProposalKind]: (context: Context, proposal: ProposalOf<Kind>) => ProposalWords } = {
  more_time: ({ t, format, pool }, { days }) => ({
    title: t('proposals.more_time.title', { duration: t('time.days', { count: days }) }),
    text: t('proposals.more_time.text', {
      time: format.dateTime((currentDeadlineMs(pool) ?? 0) + days * DAY_MS),
    }),
  }),

  remove(context, { seat }) {
    const { t, view } = context;
    const title = t('proposals.remove.title', { alias: nameAt(context, seat) });
    if (seat === view.mySeat) return { title, text: t('proposals.remove.me') };
    const when = view.stage === 'seal' ? 'atSeal' : isSold(view) ? 'sold' : 'text';
    return { title, text: t(`proposals.remove.${when}`), figure: myPartWithout(context, seat) };
  },

  new_round({ t, format, view }) {
    const mine = payoutSheet(view)?.mine;
    return {
      title: t('proposals.new_round.title'),
      text: t(isSold(view) ? 'proposals.new_round.sold' : 'proposals.new_round.text'),
      figure: mine && { label: t('proposals.new_round.givenUp'), value: format.money(mine.toPayMinor, view) },
    };
  },

  payout(context, proposal) {
    const { t, format, view } = context;
    const { receivedMinor, transportMinor, cashUnitMinor } = proposal;
    return {
      title: t('proposals.payout.title', { amount: format.money(receivedMinor, view) }),
      text: t(cashUnitMinor > 1n ? 'proposals.payout.withCash' : 'proposals.payout.text', {
        transport: format.money(transportMinor, view),
        unit: format.money(cashUnitMinor, view),
      }),
      figure: myAmountIfAgreed(context, proposal),
    };
  },

  correction(context, proposal) {
    const { t, format } = context;
    return {
      title: t('proposals.correction.title', {
        alias: nameAt(context, proposal.seat),
        kg: format.kg(proposal.deliveredKg),
      }),
      text: t('proposals.correction.text'),
      figure: myAmountIfAgreed(context, proposal),
    };
  },
};

/** Null until the phone has read the pool. */
export function useProposalWords(proposal: Proposal): ProposalWords | null {
  const texts = useTexts();
  const { pool } = usePool();
  const wordsOf = WORDS[proposal.kind] as (context: Context, proposal: Proposal) => ProposalWords;
  return pool.view && wordsOf({ ...texts, pool, view: pool.view }, proposal);
}
