import { currentDeadlineMs, type PoolState } from '@crop-pool/client';
import { DAY_MS, isSold, membersInSale, revealedKgOf } from '@crop-pool/core';
import type { PoolView, Proposal, ProposalKind, ProposalOf } from '@crop-pool/core';
import type { TFunction } from 'i18next';
import type { Format } from '../../i18n';
import type { IconName } from '../../ui';
import { nameOf } from '../pool/names';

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

interface Context {
  t: TFunction;
  format: Format;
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

  new_round: ({ t, format, view }) => ({
    title: t('proposals.new_round.title'),
    text: t(isSold(view) ? 'proposals.new_round.sold' : 'proposals.new_round.text'),
    ...(view.myShare && {
      figure: { label: t('proposals.new_round.givenUp'), value: format.money(view.myShare.keptMinor, view) },
    }),
  }),

  payout: ({ t, format, view }, { receivedMinor, transportMinor, cashUnitMinor }) => ({
    title: t('proposals.payout.title', { amount: format.money(receivedMinor, view) }),
    text: t(cashUnitMinor > 1n ? 'proposals.payout.withCash' : 'proposals.payout.text', {
      transport: format.money(transportMinor, view),
      unit: format.money(cashUnitMinor, view),
    }),
  }),

  correction: (context, { seat, deliveredKg }) => ({
    title: context.t('proposals.correction.title', {
      alias: nameAt(context, seat),
      kg: context.format.kg(deliveredKg),
    }),
    text: context.t('proposals.correction.text'),
  }),
};

export function proposalWords(context: Context, proposal: Proposal): ProposalWords {
  return (WORDS[proposal.kind] as (context: Context, proposal: Proposal) => ProposalWords)(context, proposal);
}
