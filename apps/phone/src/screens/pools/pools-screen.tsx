import { poolsInOrder, type PoolState } from '@crop-pool/client';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAction, useFarmer, useFarmerState, useIsShared, useOpenPool, useTexts } from '../../hooks';
import { EntryForCodeBar } from '../../parts/entry/entry-for-code';
import { AwaitingPools } from '../../parts/pool/awaiting-pools';
import { RemindersOffer } from '../../parts/reminders-switch';
import { NewerAppBar } from '../../parts/web-pages';
import { Button, Empty, Inline, LinkBanner, List, Screen, size, space, useIsTablet } from '../../ui';
import { LostPools } from './lost-pools';
import { OutboxBar } from './outbox-bar';
import { PoolRow } from './pool-row';

/** On a tablet the list stays beside every screen, once it has something in it. */
export function useListIsAside(): boolean {
  const any = useFarmerState(({ pools }) => Object.keys(pools).length > 0);
  return useIsTablet() && any;
}

/** Speaks for the most urgent pool that cannot be read. While a pool is only being checked, its row gives its age. */
export function PoolsLinkBanner(): ReactElement {
  const pool = useFarmerState(({ pools, link }) =>
    poolsInOrder(pools).find(({ view, lastCheck }) => view && (link === 'offline' || lastCheck === 'failed')),
  );
  return <LinkBanner pool={pool} />;
}

export function PoolsScreen({ aside }: { aside?: boolean }): ReactElement {
  const { t } = useTexts();
  const alias = useFarmerState(({ profile }) => profile.alias);
  const pools = useFarmerState((state) => poolsInOrder(state.pools));
  const shared = useIsShared();
  const empty = pools.length === 0;
  const join = { label: t('pools.join'), onPress: () => router.navigate('/join') };
  const create = { label: t('pools.create'), onPress: () => router.navigate('/create') };

  return (
    <Screen
      aside={aside}
      title={t('pools.title')}
      subtitle={shared ? undefined : alias}
      onBack={null}
      tool={{ icon: 'settings', label: t('settings.title'), onPress: () => router.navigate('/settings') }}
      banner={
        <>
          {!aside && <PoolsLinkBanner />}
          <OutboxBar />
          <EntryForCodeBar />
          <NewerAppBar />
        </>
      }
      scroll={empty}
      action={
        empty ? (
          <>
            <Button {...join} icon="qr" />
            <Button {...create} icon="plus" variant="outline" />
          </>
        ) : (
          <Inline>
            <Button {...create} variant="outline" style={styles.half} />
            <Button {...join} variant="outline" style={styles.half} />
          </Inline>
        )
      }
    >
      {empty ? (
        <>
          <LostPools />
          <NoPools />
        </>
      ) : aside ? (
        <AsideList pools={pools} />
      ) : (
        <PoolList pools={pools} onOpen={pushPool} />
      )}
    </Screen>
  );
}

const pushPool = (id: string): void => router.navigate(`/pool/${id}`);

function AsideList({ pools }: { pools: PoolState[] }): ReactElement {
  const [, , id] = usePathname().split('/');
  return <PoolList pools={pools} openId={id} onOpen={useOpenPool()} />;
}

interface PoolListProps {
  pools: PoolState[];
  openId?: string;
  onOpen(poolId: string): void;
}

function PoolList({ pools, openId, onOpen }: PoolListProps): ReactElement {
  const farmer = useFarmer();
  const refresh = useAction(() => farmer.sync());
  return (
    <List
      data={pools}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PoolRow pool={item} current={item.id === openId} onOpen={onOpen} />}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      ListFooterComponent={
        <>
          <LostPools inset />
          <RemindersOffer />
        </>
      }
      contentContainerStyle={styles.edgeToEdge}
    />
  );
}

function NoPools(): ReactElement | null {
  const { t } = useTexts();
  const hasLostPools = useFarmerState(({ beforeRestore }) => Object.keys(beforeRestore).length > 0);
  if (!useFarmerState(({ poolsKnown }) => poolsKnown)) return <AwaitingPools />;
  return hasLostPools ? null : (
    <Empty icon="sack" title={t('pools.emptyTitle')} text={t('pools.emptyText')} />
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minHeight: size.row, paddingHorizontal: space.sm },
  edgeToEdge: { paddingHorizontal: 0 },
});
