import { PREVIEW_PERCENTS, previewShare, type LotRows, type Scenario } from '@crop-pool/core';
import { useMemo, type ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Choice, Column, Text, Toggle } from '../../ui';

const NO_MONEY = { bidMinor: 0n, premiumRateBp: 0, transportMinor: 0n };

interface PreviewSwitchProps {
  lot: LotRows;
  scenario: Scenario;
  onChange(scenario: Scenario): void;
}

/** Chooses a short delivery. It stands right above the bids, each of which shows the result. */
export function PreviewSwitch({ lot, scenario, onChange }: PreviewSwitchProps): ReactElement {
  const { t, format } = useTexts();
  const { totalKg, myKg } = useMemo(() => previewShare(NO_MONEY, lot, scenario), [lot, scenario]);
  return (
    <Column gap="xs">
      <Choice
        segmented
        label={t('bids.preview.title')}
        options={PREVIEW_PERCENTS.map((value) => ({ value, label: format.percentBp(100 * value) }))}
        value={scenario.percent}
        onChange={(percent) => onChange({ ...scenario, percent })}
      />
      {scenario.percent < 100 && (
        <>
          <Toggle
            label={t('bids.preview.onlyMine')}
            value={scenario.who === 'me'}
            onChange={(onlyMine) => onChange({ ...scenario, who: onlyMine ? 'me' : 'everyone' })}
          />
          <Text variant="note">
            {t('bids.preview.weights', { total: format.kg(totalKg), mine: format.kg(myKg) })}
          </Text>
        </>
      )}
    </Column>
  );
}
