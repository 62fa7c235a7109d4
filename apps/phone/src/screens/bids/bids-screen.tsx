import { myVote } from '@crop-pool/client';
import { majorityKg, type BidView, type Scenario } from '@crop-pool/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { boardLines } from '../../parts/pool/board';
import { nameOf } from '../../parts/pool/names';
import { BackToPool, PoolPage } from '../../parts/pool/pool-page';
import { lotRoute } from '../../parts/pool/pool-route';
import { SendToBuyer } from '../../parts/pool/share-buttons';
import type { LotProps } from '../../parts/pool/use-pool';
import { Button, Column, Empty, List, makeStyles, space, Text } from '../../ui';
import { BidDialog } from './bid-dialog';
import { BidRow } from './bid-row';
import { BoardNotices } from './board-notices';
import { openPhonedBid } from './phoned-bids';
import { PreviewSwitch } from './preview-switch';

function BidBoard(props: LotProps): ReactElement {
  const { pool, outbox, view, lot, nowMs } = props;
  const { t, format } = useTexts();
  const styles = useStyles();
  const [scenario, setScenario] = useState<Scenario>({ percent: 100, who: 'everyone' });
  const [openedId, setOpenedId] = useState<number | null>(null);
  const lines = useMemo(() => boardLines(pool, nowMs), [pool, nowMs]);
  const mine = myVote(pool, outbox);
  const voted = lines.find(({ bid, status }) => status === 'open' && bid.id === mine.bidId);
  const opened = lines.find(({ bid }) => bid.id === openedId);
  const bidding = view.stage === 'bidding';
  const takesVotes = lines.some(({ status }) => status === 'open');

  function passedOnBy({ passedOnBySeat }: BidView): string | undefined {
    const member = passedOnBySeat && view.members.find(({ seat }) => seat === passedOnBySeat);
    return member ? nameOf(t, member, view.mySeat) : undefined;
  }
  const addBid = {
    icon: 'plus',
    label: t('bids.phoned.add'),
    onPress: () => openPhonedBid(pool.id),
  } as const;
  const findBuyers = (
    <>
      <SendToBuyer view={view} />
      <Button variant="outline" {...addBid} />
    </>
  );
  const onwards =
    view.stage === 'delivery' ? (
      <Button
        icon="truck"
        label={t('pool.go.delivery')}
        onPress={() => router.replace(`/pool/${pool.id}/delivery`)}
      />
    ) : (
      <BackToPool />
    );

  return (
    <PoolPage
      title={t('bids.title')}
      tool={bidding && addBid}
      scroll={false}
      action={bidding ? !takesVotes && findBuyers : onwards}
    >
      <List
        data={lines}
        keyExtractor={({ bid }) => String(bid.id)}
        getItemType={({ status }) => status}
        renderItem={({ item }) => (
          <BidRow
            {...item}
            lot={lot}
            terms={pool.terms}
            scenario={scenario}
            vote={item !== voted ? null : mine.waiting ? 'saved' : 'received'}
            passedOnBy={passedOnBy(item.bid)}
            onOpen={setOpenedId}
          />
        )}
        ListHeaderComponent={
          <Column style={styles.header}>
            <BoardNotices {...props} hasVoted={Boolean(voted)} />
            {takesVotes ? (
              <PreviewSwitch lot={lot} scenario={scenario} onChange={setScenario} />
            ) : bidding ? (
              <Empty icon="tag" title={t('pool.steps.await_bids.title')} text={t('bids.emptyText')} />
            ) : (
              <Empty icon={view.sale ? 'vote' : 'tag'} title={t(view.sale ? 'bids.sold' : 'bids.unsold')} />
            )}
          </Column>
        }
        ListFooterComponent={
          takesVotes ? (
            <Column style={styles.footer}>
              <Text variant="note">
                {t('bids.rule', {
                  needed: format.kg(majorityKg(lot.totalKg)),
                  total: format.kg(lot.totalKg),
                })}
              </Text>
              {findBuyers}
            </Column>
          ) : null
        }
      />
      {opened && (
        <BidDialog {...props} {...opened} hasMyVote={opened === voted} onClose={() => setOpenedId(null)} />
      )}
    </PoolPage>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { paddingVertical: space.md },
  footer: {
    marginHorizontal: -space.lg,
    padding: space.lg,
    borderTopWidth: 1,
    borderColor: colors.inkSoft,
  },
}));

export const BidsScreen = lotRoute(BidBoard, { title: 'bids.title', notYet: 'bids.notOpen' });
