import { hasMajority, majorityKg, PREVIEW_PERCENTS, previewShare, type Scenario } from '@crop-pool/core';
import { useMemo, type ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import { nameOf } from '../../parts/pool/names';
import type { LotProps } from '../../parts/pool/pool-route';
import { Choice, Column, Notice, Text, Toggle } from '../../ui';

const NO_MONEY = { bidMinor: 0n, premiumRateBp: 0, transportMinor: 0n };

interface BoardHeaderProps extends Pick<LotProps, 'view' | 'lot'> {
  scenario: Scenario;
  onScenario(scenario: Scenario): void;
}

/** How the vote is won, and the preview of a short delivery. */
export function BoardHeader({ view, lot, scenario, onScenario }: BoardHeaderProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const decider = view.members.find(
    ({ entryStatus, revealedKg }) => entryStatus === 'revealed' && hasMajority(revealedKg ?? 0, lot.totalKg),
  );
  const { totalKg, myKg } = useMemo(() => previewShare(NO_MONEY, lot, scenario), [lot, scenario]);
  return (
    <>
      <Text>
        {t('bids.rule', { needed: format.kg(majorityKg(lot.totalKg)), total: format.kg(lot.totalKg) })}
      </Text>
      {decider && (
        <Notice
          tone="caution"
          icon="person"
          text={
            decider.seat === view.mySeat
              ? t('bids.myMajority')
              : t('bids.oneMajority', { alias: nameOf(t, decider) })
          }
        />
      )}
      <Choice
        segmented
        label={t('bids.preview.title')}
        options={PREVIEW_PERCENTS.map((value) => ({ value, label: format.percentBp(100 * value) }))}
        value={scenario.percent}
        onChange={(percent) => onScenario({ ...scenario, percent })}
      />
      {scenario.percent < 100 && (
        <Column gap="xs">
          <Notice
            icon="scale"
            text={t('bids.preview.weights', { total: format.kg(totalKg), mine: format.kg(myKg) })}
          />
          <Toggle
            label={t('bids.preview.onlyMine')}
            value={scenario.who === 'me'}
            onChange={(onlyMine) => onScenario({ ...scenario, who: onlyMine ? 'me' : 'everyone' })}
          />
        </Column>
      )}
    </>
  );
}
