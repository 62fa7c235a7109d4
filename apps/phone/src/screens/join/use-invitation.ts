import type { Invitation } from '@crop-pool/core';
import { useCallback, useEffect } from 'react';
import { useFarmer, useLoad, type Loaded } from '../../hooks';

/** Looks a code up, and does so again when the signal comes back. */
export function useInvitation(code: string | null): Loaded<Invitation | null> {
  const farmer = useFarmer();
  const lookup = useLoad(useCallback(async () => (code ? farmer.invitation(code) : null), [farmer, code]));
  const { code: problem, reload } = lookup;
  useEffect(() => {
    if (problem !== 'offline') return undefined;
    return farmer.store.subscribe(
      ({ link }, before) => before.link === 'offline' && link !== 'offline' && reload(),
    );
  }, [farmer, problem, reload]);
  return lookup;
}
