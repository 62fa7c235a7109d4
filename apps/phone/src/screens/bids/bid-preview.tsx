import { formatAmount, previewShare } from '@crop-pool/core';
import type { LotRows, PoolTerms, PreviewOutcome, Scenario } from '@crop-pool/core';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../hooks';
import { Inline, makeStyles, space, Text, useIsLargeText } from '../../ui';

interface BidPreviewProps {
  amountMinor: bigint;
  lot: LotRows;
  terms: PoolTerms;
  scenario: Scenario;
}

/** What one bid would mean for this farmer. */
export function BidPreview({ amountMinor, lot, terms, scenario }: BidPreviewProps): ReactElement {
  const { t, format } = useTexts();
  const styles = useStyles();
  const stacked = useIsLargeText();
  const { premiumRateBp, transportMinor } = terms;
  // A preview splits the whole lot, so a change in the votes must not work it out again.
  const { fixedBid, paidByKg } = useMemo(
    () => previewShare({ bidMinor: amountMinor, premiumRateBp, transportMinor }, lot, scenario),
    [amountMinor, premiumRateBp, transportMinor, lot, scenario],
  );
  if (scenario.percent === 100 && 'mine' in fixedBid) {
    return <Line strong label={t('bids.keepAbout')} figure={format.money(fixedBid.mine.keptMinor, terms)} />;
  }
  return (
    <View style={[styles.outcomes, !stacked && styles.sideBySide]}>
      <Outcome title={t('bids.preview.fixedBid')} outcome={fixedBid} terms={terms} />
      <Outcome title={t('bids.preview.paidByKg')} outcome={paidByKg} terms={terms} />
    </View>
  );
}

interface OutcomeProps {
  title: string;
  outcome: PreviewOutcome;
  terms: PoolTerms;
}

function Outcome({ title, outcome, terms }: OutcomeProps): ReactElement {
  const { t, language } = useTexts();
  const styles = useStyles();
  // The currency stands just above, and would not fit beside each figure in half a phone's width.
  const amount = (minor: bigint): string => formatAmount(minor, terms.minorDigits, language);
  return (
    <View style={!useIsLargeText() && styles.half}>
      <Text variant="label" style={'mine' in outcome && styles.title}>
        {title}
      </Text>
      {'refused' in outcome ? (
        <Text variant="note" color="caution">
          {t(`bids.preview.${outcome.refused}`)}
        </Text>
      ) : (
        <>
          <Line label={t('bids.preview.paid')} figure={amount(outcome.bidMinor)} />
          <Line label={t('bids.preview.perKg')} figure={amount(outcome.perKgMinor)} />
          <Line label={t('bids.preview.total')} figure={amount(outcome.mine.totalMinor)} />
          <Line strong label={t('bids.preview.kept')} figure={amount(outcome.mine.keptMinor)} />
        </>
      )}
    </View>
  );
}

function Line({ label, figure, strong }: { label: string; figure: string; strong?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Inline gap="xs" style={styles.line}>
      <Text variant="note" color={strong ? 'ink' : undefined} style={styles.label}>
        {label}
      </Text>
      <Text variant={strong ? 'strong' : 'note'} color={strong ? 'action' : 'ink'} style={styles.figure}>
        {figure}
      </Text>
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  outcomes: { gap: space.lg, paddingVertical: space.sm },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  title: { flexGrow: 1, marginBottom: 2, paddingBottom: 2, borderBottomWidth: 1, borderColor: colors.rule },
  line: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
  figure: { flexShrink: 1 },
}));
