import { useNavigationContainerRef } from 'expo-router';
import { useCallback } from 'react';

export const HOME_ROUTE = { name: 'index' };

export function routeToPool(id: string): { name: string; params: { id: string } } {
  return { name: 'pool/[id]/index', params: { id } };
}

/** Shows a pool with only the list behind it. It is one navigation action, so a form with unsaved text can ask first. */
export function useOpenPool(): (poolId: string) => void {
  const navigation = useNavigationContainerRef();
  return useCallback(
    (id) => navigation.reset({ index: 1, routes: [HOME_ROUTE, routeToPool(id)] }),
    [navigation],
  );
}
