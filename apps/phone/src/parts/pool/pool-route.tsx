import type { Outbox, PoolState, Standing } from '@crop-pool/client';
import type { PoolView } from '@crop-pool/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import { useFarmerState, useTexts } from '../../hooks';
import { Button, Empty, LinkBanner, Screen } from '../../ui';
import { AwaitingPools } from './awaiting-pools';
import { BackToPool, PoolPage } from './pool-page';
import { stepWords } from './steps';
import { useStanding } from './use-standing';

export interface PoolProps {
  pool: PoolState;
  /** This pool's actions alone. */
  outbox: Outbox;
}

export interface StandingProps extends PoolProps {
  standing: Standing;
}

/** Available once grading has ended, to a farmer whose crop is in the sale. */
export interface LotProps extends PoolProps {
  view: PoolView;
  lot: NonNullable<PoolView['lot']>;
}

/** Makes a route that hands its screen the pool named in the address. */
export function poolRoute(Page: ComponentType<PoolProps>): () => ReactElement {
  return function PoolRoute() {
    const { t } = useTexts();
    const { id } = useLocalSearchParams<{ id: string }>();
    const pool = useFarmerState(({ pools }) => (Object.hasOwn(pools, id) ? pools[id] : undefined));
    const outbox = useFarmerState((state) => state.outbox.filter(({ poolId }) => poolId === id));
    const known = useFarmerState((state) => state.poolsKnown);
    if (pool) return <Page key={id} pool={pool} outbox={outbox} />;

    const home = <Button label={t('common.notFound.home')} onPress={() => router.dismissTo('/')} />;
    return (
      <Screen title={t('pool.title')} banner={<LinkBanner />} action={known && home}>
        {known ? (
          <Empty icon="search" title={t('pool.missing.title')} text={t('pool.missing.text')} />
        ) : (
          <AwaitingPools />
        )}
      </Screen>
    );
  };
}

interface Wording {
  title: ParseKeys;
  /** Says when the screen will have something to show. */
  notYet: ParseKeys;
}

export function lotRoute(Page: ComponentType<LotProps>, wording: Wording): () => ReactElement {
  return poolRoute(function LotRoute(props) {
    const { view } = props.pool;
    return useStanding(props.pool).sees.bids && view?.lot ? (
      <Page {...props} view={view} lot={view.lot} />
    ) : (
      <Unavailable pool={props.pool} {...wording} />
    );
  });
}

/** Why a page of the pool has nothing for this farmer. */
export function Unavailable({ pool, title, notYet }: Wording & { pool: PoolState }): ReactElement {
  const texts = useTexts();
  const { t } = texts;
  const standing = useStanding(pool);
  return (
    <PoolPage pool={pool} title={t(title)} action={<BackToPool poolId={pool.id} />}>
      {standing.isStopped ? (
        <Empty {...stepWords(texts, pool, standing)} />
      ) : (
        <Empty icon="clock" title={t('pool.notYet')} text={t(notYet)} />
      )}
    </PoolPage>
  );
}
