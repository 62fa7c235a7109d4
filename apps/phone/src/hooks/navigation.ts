import { useNavigationContainerRef, usePathname } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useDevice } from './use-ports';

const HOME = { name: 'index' };

/** Shows a pool with only the list behind it. It is one navigation action, so a form with unsaved text can ask first. */
export function useOpenPool(): (poolId: string) => void {
  const navigation = useNavigationContainerRef();
  return useCallback(
    (id) => navigation.reset({ index: 1, routes: [HOME, { name: 'pool/[id]/index', params: { id } }] }),
    [navigation],
  );
}

/** The next farmer on a wiped phone must not start on the last one's screen. An invitation is kept. */
export function useHomeAfterWipe(): void {
  const { store } = useDevice();
  const invited = usePathname() === '/join';
  const navigation = useNavigationContainerRef();
  useEffect(
    () =>
      store.subscribe(({ phase }, before) => {
        const wiped = phase === 'new' && before.phase !== 'new' && before.phase !== 'starting';
        if (wiped && !invited) navigation.reset({ routes: [HOME] });
      }),
    [store, navigation, invited],
  );
}
