import {
  agreement,
  CRITERIA,
  formatDecimal,
  formatPercent,
  quality,
  WEIGHT_SCALE,
  type Language,
} from '@crop-pool/core';
import type { Payout } from './payout';
import { PARTS, roundingLines, splitAmountLine, uncoveredTransportNote } from './share-lines';
import type { Line, LineSection } from './share-lines';

/** One point is one perfect kg. Four decimals keep a sum redone on a calculator close to ours. */
function points(weight: bigint, language: Language): string {
  return formatDecimal(Number(weight) / Number(WEIGHT_SCALE), 4, language);
}

/** From the buyer's money to what the farmer keeps, in the farmer's own numbers. */
export function workingLines(payout: Payout): Line[] {
  const { t, format, language, money, view, own } = payout;
  const { pots, mine, totalKg, totalWeight } = own;
  return [
    splitAmountLine(payout),
    {
      label: t('share.walk.transport'),
      note: uncoveredTransportNote(payout) ?? t('share.walk.transportNote'),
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
        mine: format.kg(mine.deliveredKg),
        all: format.kg(totalKg),
      }),
      figure: money(mine.core.amountMinor),
    },
    {
      label: t('share.walk.myPremium'),
      note: t('share.walk.pointsFraction', {
        amount: money(pots.premiumMinor),
        mine: points(mine.premiumWeight, language),
        all: points(totalWeight, language),
      }),
      figure: money(mine.premium.amountMinor),
    },
    ...roundingLines(payout),
    { label: t('share.walk.sum'), figure: money(mine.toPayMinor), total: true },
  ];
}

/** The figures that the working starts from. */
export function inputSections({ t, format, language, money, view, lot, own }: Payout): LineSection[] {
  const { myMarks, rows } = lot;
  const { mine } = own;
  const revealedKg = view.myEntry?.qtyKg ?? 0;
  const percents = {
    quality: formatPercent(quality(myMarks), language),
    agreement: formatPercent(agreement(myMarks), language),
  };
  const unit = money(1n);
  const inputs: Line[] = [
    { label: t('share.inputs.promised'), figure: format.kg(revealedKg) },
    { label: t('share.inputs.counted'), figure: format.kg(mine.deliveredKg) },
    ...CRITERIA.map((criterion, at) => ({
      label: t(`grading.criteria.${criterion}.name`),
      note: t(myMarks.graded ? 'share.inputs.scoreNote' : 'share.inputs.ungradedNote'),
      figure: t('grading.score', { score: formatDecimal((myMarks.medianHalves[at] ?? 0) / 2, 1, language) }),
    })),
    { label: t('share.inputs.quality'), note: t('share.inputs.qualityNote'), figure: percents.quality },
    { label: t('share.inputs.agreement'), note: t('share.inputs.agreementNote'), figure: percents.agreement },
    {
      label: t('share.inputs.points'),
      note: t('share.inputs.pointsNote', {
        ...percents,
        kg: format.kg(Math.min(mine.deliveredKg, revealedKg)),
      }),
      figure: points(mine.premiumWeight, language),
    },
  ];
  const ranks = PARTS.map((part) => ({
    label: t(`share.ranks.${part}`),
    note: mine[part].roundedUp ? t('share.ranks.roundedUp', { unit }) : undefined,
    figure: t('share.ranks.place', { rank: mine[part].remainderRank, total: rows.length }),
  }));
  return [
    { title: t('share.inputs.title'), lines: inputs },
    { title: t('share.ranks.title'), lines: ranks, footnote: t('share.ranks.note', { unit }) },
  ];
}
