import type { MoneyTerms, Preview, PreviewOutcome } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat, useT } from '../../hooks';
import { Inline, makeStyles, space, Text } from '../../ui';

interface BidPreviewProps {
  preview: Preview;
  terms: MoneyTerms;
  /** Whether less than the whole lot arrives. */
  short: boolean;
}

/** What one bid would mean for this farmer. */
export function BidPreview({ preview: { fixedBid, paidByKg }, terms, short }: BidPreviewProps): ReactElement {
  const t = useT();
  const format = useFormat();
  if (!short && 'mine' in fixedBid) {
    return <Line strong label={t('bids.keepAbout')} figure={format.money(fixedBid.mine.keptMinor, terms)} />;
  }
  return (
    <>
      <Outcome title={t('bids.preview.fixedBid')} outcome={fixedBid} terms={terms} />
      <Outcome title={t('bids.preview.paidByKg')} outcome={paidByKg} terms={terms} />
    </>
  );
}

function Outcome({
  title,
  outcome,
  terms,
}: {
  title: string;
  outcome: PreviewOutcome;
  terms: MoneyTerms;
}): ReactElement {
  const t = useT();
  const { money } = useFormat();
  return (
    <View style={useStyles().outcome}>
      <Text variant="label">{title}</Text>
      {'refused' in outcome ? (
        <Text color="caution">{t(`bids.preview.${outcome.refused}`)}</Text>
      ) : (
        <>
          <Line label={t('bids.preview.paid')} figure={money(outcome.bidMinor, terms)} />
          <Line label={t('bids.preview.perKg')} figure={money(outcome.perKgMinor, terms)} />
          <Line label={t('bids.preview.total')} figure={money(outcome.mine.totalMinor, terms)} />
          <Line strong label={t('bids.preview.kept')} figure={money(outcome.mine.keptMinor, terms)} />
        </>
      )}
    </View>
  );
}

function Line({ label, figure, strong }: { label: string; figure: string; strong?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Inline style={styles.line}>
      <Text variant={strong ? 'body' : 'note'} style={styles.label}>
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'note'} color={strong ? 'action' : 'ink'} style={styles.figure}>
        {figure}
      </Text>
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  outcome: { gap: 2, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.rule },
  line: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
  figure: { flexShrink: 1 },
}));
