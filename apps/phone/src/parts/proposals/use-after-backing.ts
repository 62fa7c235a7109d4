import type { ActionOf } from '@crop-pool/client';
import { useEffect, useRef } from 'react';
import { usePool } from '../pool/use-pool';

/** Runs `show` each time the farmer queues a backing, so that a screen can bring the proposal's card into view. */
export function useAfterBacking(show: (backing: ActionOf<'back'>) => void): void {
  const { outbox } = usePool();
  const before = useRef(outbox);
  useEffect(() => {
    const isNew = (id: string): boolean => before.current.every(({ requestId }) => requestId !== id);
    for (const action of outbox) if (action.kind === 'back' && isNew(action.requestId)) show(action);
    before.current = outbox;
  });
}
