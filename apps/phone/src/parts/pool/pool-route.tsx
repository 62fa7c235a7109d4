import type { PoolState } from '@crop-pool/client';
import { router, useLocalSearchParams } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import { useFarmerState, useTexts } from '../../hooks';
import { Button, Empty, LinkBanner, Screen } from '../../ui';
import { AwaitingPools } from './awaiting-pools';
import { BackToPool, PoolPage } from './pool-page';
import { stepWords } from './steps';
import { PoolContext, usePool, usePoolProps, type LotProps, type PoolProps } from './use-pool';

/** Makes a route that hands its screen the pool named in the address. The screen's parts get it from `usePool`. */
export function poolRoute(Page: ComponentType<PoolProps>): () => ReactElement {
  function WithPool({ pool }: { pool: PoolState }): ReactElement {
    const props = usePoolProps(pool);
    return (
      <PoolContext value={props}>
        <Page {...props} />
      </PoolContext>
    );
  }

  return function PoolRoute() {
    const { t } = useTexts();
    const { id } = useLocalSearchParams<{ id: string }>();
    const pool = useFarmerState(({ pools }) => (Object.hasOwn(pools, id) ? pools[id] : undefined));
    const known = useFarmerState((state) => state.poolsKnown);
    if (pool) return <WithPool key={id} pool={pool} />;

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
    if (!props.standing.sees.bids || !view?.lot) return <Unavailable {...wording} />;
    return <Page {...props} view={view} lot={view.lot} />;
  });
}

/** Why a page of the pool has nothing for this farmer. */
export function Unavailable({ title, notYet }: Wording): ReactElement {
  const texts = useTexts();
  const { t } = texts;
  const { pool, standing } = usePool();
  return (
    <PoolPage title={t(title)} action={<BackToPool />}>
      {standing.isStopped ? (
        <Empty {...stepWords(texts, pool, standing)} />
      ) : (
        <Empty icon="clock" title={t('pool.notYet')} text={t(notYet)} />
      )}
    </PoolPage>
  );
}
