import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { forgetDrafts, HOME_ROUTE, lockReason, routeToPool, useDevice, useDeviceState } from '../hooks';

/** The farmer whose routes the stack holds. */
const owner = createStore<string | null>(() => null);

export function useOwnsRoutes(farmerId: string | null): boolean {
  return useStore(owner) === farmerId;
}

/**
 * Drops the last farmer's routes and unsaved forms when the phone passes to another. The next one starts at their
 * pools, at the pool of a notification for them, or at an invitation that nobody has taken yet.
 */
export function useRoutesFollowFarmer(): void {
  const device = useDevice();
  const navigation = useNavigationContainerRef();
  const farmerId = useDeviceState(({ currentFarmerId }) => currentFarmerId);
  // An effect runs after the last farmer's screens have gone, so no form of theirs can hold the reset up.
  useEffect(() => {
    const lastId = owner.getState();
    if (lastId !== null && lastId !== farmerId) {
      const { tapped, joinCode } = lockReason(device);
      const { name, params }: { name?: string; params?: object } = navigation.getCurrentRoute() ?? {};
      const code = name === 'join' && params && 'code' in params ? params.code : joinCode;
      const invitation = code ? [{ name: 'join', params: { code } }] : [];
      const isNotified = tapped?.farmerIds.includes(farmerId ?? '');
      navigation.reset({
        routes: [HOME_ROUTE, ...(tapped && isNotified ? [routeToPool(tapped.poolId)] : invitation)],
      });
      forgetDrafts();
    }
    owner.setState(farmerId);
  }, [device, navigation, farmerId]);
}
