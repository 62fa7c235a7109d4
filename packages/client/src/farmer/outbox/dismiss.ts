import type { Outbox } from './outbox';

/** Drops a refused or unreadable action. Any other action stays. */
export function dismiss(outbox: Outbox, id: string): void {
  const { actions, setAside } = outbox.record;
  if (setAside.some((action) => action.id === id)) {
    return outbox.saveOrRetryLater({ setAside: setAside.filter((action) => action.id !== id) });
  }
  const action = actions.find(({ requestId }) => requestId === id);
  if (action?.status !== 'refused') return;
  const { poolId } = action;
  const changes = outbox.withoutActions([action]);
  const wasEntering = poolId && poolId in outbox.record.terms && !(poolId in changes.terms);
  if (!wasEntering) return outbox.saveOrRetryLater(changes);
  // With its refused create or join gone, nothing more is shown of the pool, so an entry made for it goes too.
  const others = actions.filter((other) => other.poolId !== poolId);
  outbox.saveOrRetryLater({ ...outbox.withoutPool(poolId), actions: others });
}
