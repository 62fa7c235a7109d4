import {
  majorityKg,
  previewShare,
  pricePerKgMinor,
  type BidView,
  type PoolTerms,
  type Scenario,
} from '@crop-pool/core';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat, useT } from '../../hooks';
import type { BoardLine } from '../../parts/pool/board';
import { BuyerName } from '../../parts/pool/buyer-name';
import type { LotProps } from '../../parts/pool/pool-route';
import { Bar, Column, Icon, Inline, makeStyles, Pressable, space, Stamp, Text, TEXT_INSIDE } from '../../ui';
import { BidPreview } from './bid-preview';

interface BidRowProps extends BoardLine, Pick<LotProps, 'lot'> {
  terms: PoolTerms;
  scenario: Scenario;
  chosen: boolean;
  /** Whether this bid has the farmer's vote, and whether the pool knows. */
  vote: 'saved' | 'received' | null;
  onChoose(bidId: number): void;
}

export const BidRow = memo(function BidRow(props: BidRowProps): ReactElement {
  const { bid, status, lot, terms, chosen, vote, onChoose } = props;
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const live = status === 'open' || status === 'accepted';
  const offer = (
    <View>
      <View style={styles.head}>
        <Text variant={live ? 'title' : 'heading'} color={live ? 'ink' : 'inkSoft'} style={styles.words}>
          {format.money(bid.amountMinor, terms)}
        </Text>
        {status === 'open' && (
          <View style={[styles.dot, chosen && styles.filled]}>
            {chosen && <Icon name="check" size={18} color="onAction" />}
          </View>
        )}
      </View>
      <Text variant={live ? 'strong' : 'note'} maxFontSizeMultiplier={1.5}>
        {t('bids.perKg', { amount: format.money(pricePerKgMinor(bid.amountMinor, lot.totalKg), terms) })}
      </Text>
      <BuyerName label={bid.label} />
    </View>
  );
  const times = (
    <View>
      <Text variant="note">{t('bids.placed', { time: format.dateTime(bid.createdAtMs) })}</Text>
      {status === 'open' && (
        <Text variant="note">{t('bids.validUntil', { time: format.dateTime(bid.validUntilMs) })}</Text>
      )}
    </View>
  );

  if (!live) {
    return (
      <View style={styles.row}>
        {offer}
        <Text variant="label" color={status === 'too_low' ? 'caution' : 'inkSoft'}>
          {t(`bids.status.${status}`)}
        </Text>
        {times}
      </View>
    );
  }
  if (status === 'accepted') {
    return (
      <View style={styles.row}>
        <Stamp label={t('bids.status.accepted')} />
        {offer}
        <Votes bid={bid} totalKg={lot.totalKg} />
        {times}
      </View>
    );
  }
  return (
    <Pressable
      role="radio"
      label={TEXT_INSIDE}
      aria-checked={chosen}
      onPress={() => onChoose(bid.id)}
      style={({ pressed }) => [styles.row, (chosen || pressed) && styles.chosen]}
    >
      {offer}
      {vote === 'received' && <Stamp icon="vote" label={t('bids.myVote')} />}
      {vote === 'saved' && <Stamp kind="pencil" label={t('bids.myVoteSaved')} />}
      <MyPart {...props} />
      <Votes bid={bid} totalKg={lot.totalKg} />
      {times}
    </Pressable>
  );
});

function MyPart({ bid: { amountMinor }, lot, terms, scenario }: BidRowProps): ReactElement {
  const { premiumRateBp, transportMinor } = terms;
  // A preview splits the whole lot, so a change in the votes must not work it out again.
  const preview = useMemo(
    () => previewShare({ bidMinor: amountMinor, premiumRateBp, transportMinor }, lot, scenario),
    [amountMinor, premiumRateBp, transportMinor, lot, scenario],
  );
  return <BidPreview preview={preview} terms={terms} short={scenario.percent < 100} />;
}

function Votes({ bid: { votedKg, votedHeads }, totalKg }: { bid: BidView; totalKg: number }): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.votes}>
      <Bar halfway whole={totalKg} parts={[{ value: votedKg, color: 'stamp' }]} />
      <Inline style={styles.tally}>
        <Text variant="label" style={styles.words}>
          {votedHeads > 0
            ? t('bids.votes', { kg: format.kg(votedKg), count: votedHeads })
            : t('bids.noVotes')}
        </Text>
        <Text variant="note" style={styles.words}>
          {t('bids.needed', { kg: format.kg(majorityKg(totalKg)) })}
        </Text>
      </Inline>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    gap: space.sm,
    marginHorizontal: -space.lg,
    padding: space.lg,
    borderTopWidth: 1,
    borderColor: colors.inkSoft,
  },
  chosen: { backgroundColor: colors.tint },
  head: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  dot: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.action,
    borderRadius: 16,
  },
  filled: { backgroundColor: colors.action },
  votes: { paddingTop: space.xs },
  tally: { justifyContent: 'space-between', rowGap: 0 },
  words: { flexShrink: 1, minWidth: 0 },
}));
