import {
  agreement,
  CRITERIA,
  formatDecimal,
  formatPercent,
  quality,
  WEIGHT_SCALE,
  type Language,
} from '@crop-pool/core';
import { formatFor, translator } from '../../i18n';
import type { SaleProps } from './pool-route';

export const PARTS = ['core', 'premium', 'transport'] as const;
export type Part = (typeof PARTS)[number];

export type Sale = Pick<SaleProps, 'view' | 'lot' | 'share'>;

export interface Line {
  label: string;
  note?: string;
  figure: string;
  /** A sum of the lines above it. */
  total?: boolean;
}

export interface ShareSection {
  title: string;
  lines: Line[];
  footnote?: string;
}

/** How a share comes about, in the farmer's own numbers. The screen and the statement both show it. */
export function shareSections({ view, lot, share }: Sale, language: Language): ShareSection[] {
  const { t } = translator(language);
  const format = formatFor(language);
  const money = (amountMinor: bigint): string => format.money(amountMinor, view);
  // One point is one perfect kg. Four decimals keep a sum redone on a calculator close to ours.
  const points = (weight: bigint): string =>
    formatDecimal(Number(weight) / Number(WEIGHT_SCALE), 4, language);
  const { pots, deliveredKg } = share;
  const { myMarks } = lot;
  const revealedKg = view.myEntry?.qtyKg ?? 0;
  const percents = {
    quality: formatPercent(quality(myMarks), language),
    agreement: formatPercent(agreement(myMarks), language),
  };
  const unit = money(1n);

  const walk: Line[] = [
    {
      label: t('share.walk.bid'),
      note: t('share.walk.bidNote', { kg: format.kg(share.totalKg) }),
      figure: money(share.bidMinor),
    },
    {
      label: t('share.walk.transport'),
      note: t('share.walk.transportNote'),
      figure: t('share.walk.less', { amount: money(pots.transportMinor) }),
    },
    {
      label: t('share.walk.premium'),
      note: t('share.walk.premiumNote', { rate: format.percentBp(view.premiumRateBp) }),
      figure: t('share.walk.less', { amount: money(pots.premiumMinor) }),
    },
    { label: t('share.walk.core'), figure: money(pots.coreMinor), total: true },
    {
      label: t('share.walk.myCore'),
      note: t('share.walk.fraction', {
        amount: money(pots.coreMinor),
        mine: format.kg(deliveredKg),
        all: format.kg(share.totalKg),
      }),
      figure: money(share.core.amountMinor),
    },
    {
      label: t('share.walk.myPremium'),
      note: t('share.walk.pointsFraction', {
        amount: money(pots.premiumMinor),
        mine: points(share.premiumWeight),
        all: points(share.totalWeight),
      }),
      figure: money(share.premium.amountMinor),
    },
    { label: t('share.walk.sum'), figure: money(share.keptMinor), total: true },
  ];
  const inputs: Line[] = [
    { label: t('share.inputs.promised'), figure: format.kg(revealedKg) },
    { label: t('share.inputs.counted'), figure: format.kg(deliveredKg) },
    ...CRITERIA.map((criterion, at) => ({
      label: t(`grading.criteria.${criterion}.name`),
      note: t(myMarks.graded ? 'share.inputs.scoreNote' : 'share.inputs.ungradedNote'),
      figure: t('grading.score', { score: formatDecimal((myMarks.medianHalves[at] ?? 0) / 2, 1, language) }),
    })),
    { label: t('share.inputs.quality'), note: t('share.inputs.qualityNote'), figure: percents.quality },
    { label: t('share.inputs.agreement'), note: t('share.inputs.agreementNote'), figure: percents.agreement },
    {
      label: t('share.inputs.points'),
      note: t('share.inputs.pointsNote', { ...percents, kg: format.kg(Math.min(deliveredKg, revealedKg)) }),
      figure: points(share.premiumWeight),
    },
  ];
  const ranks = PARTS.map((part) => ({
    label: t(`share.ranks.${part}`),
    note: share[part].roundedUp ? t('share.ranks.roundedUp', { unit }) : undefined,
    figure: t('share.ranks.place', { rank: share[part].remainderRank, total: lot.rows.length }),
  }));
  return [
    { title: t('share.walk.title'), lines: walk },
    { title: t('share.inputs.title'), lines: inputs },
    { title: t('share.ranks.title'), lines: ranks, footnote: t('share.ranks.note', { unit }) },
  ];
}

/** The share's amounts, formatted. The keys match the placeholders in the texts. */
export function shareAmounts(
  { view, share }: Sale,
  language: Language,
): Record<Part | 'kept' | 'total' | 'bid', string> {
  const money = (amountMinor: bigint): string => formatFor(language).money(amountMinor, view);
  return {
    core: money(share.core.amountMinor),
    premium: money(share.premium.amountMinor),
    transport: money(share.transport.amountMinor),
    kept: money(share.keptMinor),
    total: money(share.totalMinor),
    bid: money(share.bidMinor),
  };
}
