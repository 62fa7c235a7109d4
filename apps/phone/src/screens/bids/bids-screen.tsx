import { myVote } from '@crop-pool/client';
import type { Scenario } from '@crop-pool/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useServerNow, useT } from '../../hooks';
import { Refusals, UnreceivedActions } from '../../parts/outbox/action-status';
import { boardLines } from '../../parts/pool/board';
import { BackToPool, PoolPage } from '../../parts/pool/pool-page';
import { lotRoute, type LotProps } from '../../parts/pool/pool-route';
import { SendToBuyer } from '../../parts/pool/share-buttons';
import { Button, Column, Empty, List, space } from '../../ui';
import { BidRow } from './bid-row';
import { BoardHeader } from './board-header';
import { VoteAction } from './vote-action';

function BidBoard({ pool, outbox, view, lot }: LotProps): ReactElement {
  const t = useT();
  const nowMs = useServerNow();
  const [scenario, setScenario] = useState<Scenario>({ percent: 100, who: 'everyone' });
  const [tappedId, setTappedId] = useState<number>();
  const lines = useMemo(() => boardLines(pool, nowMs), [pool, nowMs]);
  const open = lines.filter(({ status }) => status === 'open').map(({ bid }) => bid);
  const mine = myVote(pool, outbox);
  const voted = open.find(({ id }) => id === mine.bidId);
  const chosen = open.find(({ id }) => id === (tappedId ?? mine.bidId));
  const bidding = view.stage === 'bidding';

  const action =
    view.stage === 'delivery' ? (
      <Button
        icon="truck"
        label={t('pool.go.delivery')}
        onPress={() => router.replace(`/pool/${pool.id}/delivery`)}
      />
    ) : !bidding ? (
      <BackToPool poolId={pool.id} />
    ) : open.length > 0 ? (
      <VoteAction view={view} lot={lot} chosen={chosen} voted={voted} />
    ) : (
      <SendToBuyer view={view} variant="solid" />
    );
  return (
    <PoolPage pool={pool} title={t('bids.title')} scroll={false} action={action}>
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
            chosen={item.bid === chosen}
            vote={item.bid !== voted ? null : mine.waiting ? 'saved' : 'received'}
            onChoose={setTappedId}
          />
        )}
        ListHeaderComponent={
          <Column style={{ paddingVertical: space.lg }}>
            {voted ? (
              <Refusals outbox={outbox} kinds={['vote']} />
            ) : (
              // A vote that is being taken back has no row to show it.
              <UnreceivedActions outbox={outbox.filter(({ kind }) => kind === 'vote')} />
            )}
            {open.length > 0 && (
              <BoardHeader view={view} lot={lot} scenario={scenario} onScenario={setScenario} />
            )}
            {bidding && open.length === 0 && (
              <Empty icon="tag" title={t('pool.steps.await_bids.title')} text={t('bids.emptyText')} />
            )}
            {!bidding && (
              <Empty icon={view.sale ? 'vote' : 'tag'} title={t(view.sale ? 'bids.sold' : 'bids.unsold')} />
            )}
          </Column>
        }
      />
    </PoolPage>
  );
}

export const BidsScreen = lotRoute(BidBoard, { title: 'bids.title', notYet: 'bids.notOpen' });
