import type { BidView, PoolTerms, Scenario } from '@crop-pool/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../hooks';
import type { BoardLine } from '../../parts/pool/board';
import { useBuyerLabel } from '../../parts/pool/buyer-name';
import type { LotProps } from '../../parts/pool/use-pool';
import {
  Bar,
  Icon,
  Inline,
  makeStyles,
  Pressable,
  sideBySide,
  space,
  Stamp,
  Text,
  TEXT_INSIDE,
} from '../../ui';
import { BidPreview } from './bid-preview';
import { useUnitPrices } from './unit-prices';

interface BidRowProps extends BoardLine, Pick<LotProps, 'lot'> {
  terms: PoolTerms;
  scenario: Scenario;
  /** Whether this bid has the farmer's vote, and whether the pool knows. */
  vote: 'saved' | 'received' | null;
  /** For a phoned bid, the name of the farmer who entered it. */
  passedOnBy: string | undefined;
  onOpen(bidId: number): void;
}

export const BidRow = memo(function BidRow(props: BidRowProps): ReactElement {
  const { bid, status, lot, terms, scenario, vote, passedOnBy, onOpen } = props;
  const { t, format } = useTexts();
  const styles = useStyles();
  const label = useBuyerLabel(bid.label);
  const unitPrices = useUnitPrices(terms);
  const isLive = status === 'open' || status === 'accepted';
  return (
    <Pressable
      role="button"
      label={TEXT_INSIDE}
      onPress={() => onOpen(bid.id)}
      style={[styles.row, vote && styles.tinted]}
    >
      <View style={styles.head}>
        <Inline style={[styles.line, styles.rest]}>
          <Text variant="heading" color={isLive ? 'ink' : 'inkSoft'} style={styles.words}>
            {format.money(bid.amountMinor, terms)}
          </Text>
          {status === 'accepted' && <Stamp label={t('bids.status.accepted')} />}
          {vote === 'received' && <Stamp icon="vote" label={t('bids.myVote')} />}
          {vote === 'saved' && <Stamp kind="pencil" label={t('bids.myVoteSaved')} />}
          {status === 'open' && !vote && (
            <Text variant="strong" color="action" spoken={null}>
              {t('bids.choose')}
            </Text>
          )}
        </Inline>
        <Icon name="next" size={18} />
      </View>
      <Text variant="note" color={isLive ? 'ink' : 'inkSoft'}>
        {unitPrices(bid.amountMinor, bid.lotKg ?? lot.totalKg)}
      </Text>
      <Inline style={styles.line}>
        <Text variant="label" style={styles.words}>
          {label}
        </Text>
        <Text variant="note" style={styles.words}>
          {format.dateTime(bid.createdAtMs)}
        </Text>
      </Inline>
      {passedOnBy ? <Text variant="note">{t('bids.phoned.by', { alias: passedOnBy })}</Text> : null}
      {status === 'open' && (
        <BidPreview amountMinor={bid.amountMinor} lot={lot} terms={terms} scenario={scenario} />
      )}
      {isLive ? (
        <Votes bid={bid} totalKg={lot.totalKg} />
      ) : (
        <Text variant="note" color={status === 'too_low' ? 'caution' : 'inkSoft'}>
          {t(`bids.status.${status}`)}
        </Text>
      )}
    </Pressable>
  );
});

function Votes({ bid: { votedKg, votedHeads }, totalKg }: { bid: BidView; totalKg: number }): ReactElement {
  const { t, format } = useTexts();
  const styles = useStyles();
  return (
    <Inline style={styles.line}>
      <View style={styles.bar}>
        <Bar halfway height={10} whole={totalKg} parts={[{ value: votedKg, color: 'stamp' }]} />
      </View>
      <Text variant={votedHeads > 0 ? 'label' : 'note'} style={styles.words}>
        {votedHeads > 0 ? t('bids.votes', { kg: format.kg(votedKg), count: votedHeads }) : t('bids.noVotes')}
      </Text>
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    marginHorizontal: -space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.inkSoft,
  },
  tinted: { backgroundColor: colors.tint },
  head: sideBySide(space.xs),
  line: { justifyContent: 'space-between', rowGap: 0 },
  rest: { flex: 1 },
  bar: { width: '36%', paddingVertical: 6 },
  words: { flexShrink: 1, minWidth: 0 },
}));
