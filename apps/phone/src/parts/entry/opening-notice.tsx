import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Notice } from '../../ui';
import { usePool } from '../pool/use-pool';

/** Says whether the farmer needs a signal to open their sealed entry, and what staying away costs. */
export function OpeningNotice(): ReactElement | null {
  const { t, format } = useTexts();
  const { pool, standing, nowMs } = usePool();
  const how = standing.entry?.opens;
  const { deadlinesMs, premiumRateBp } = pool.terms;
  if (!how) return null;
  if (how === 'by_neighbour') {
    const cost = t(premiumRateBp > 0 ? 'seal.opening.costsVoteAndBonus' : 'seal.opening.costsVote');
    return <Notice icon="people" title={t('seal.opening.by_neighbour')} text={cost} />;
  }
  const [from, to] = [format.dateTime(deadlinesMs.seal), format.dateTime(deadlinesMs.reveal)];
  // Seal can end early, once everyone has sealed.
  const when = standing.stage === 'seal' && nowMs < deadlinesMs.seal ? 'between' : 'before';
  const title =
    how === 'send_first'
      ? t('seal.opening.by_phone.before', { to: from })
      : t(`seal.opening.${how}.${when}`, { from, to });
  return <Notice tone="caution" icon="clock" title={title} text={t('seal.opening.costsPlace')} />;
}
