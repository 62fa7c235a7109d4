import type { Outbox } from './outbox';

/** Drops a refused or unreadable action. Any other action stays. */
export function dismiss(outbox: Outbox, id: string): void {
  const { actions, setAside } = outbox.record;
  if (setAside.some((action) => action.id === id)) {
    return outbox.saveOrRetryLater({ setAside: setAside.filter((action) => action.id !== id) });
  }
  const action = actions.find(({ requestId }) => requestId === id);
  if (action?.status === 'refused') outbox.saveOrRetryLater(outbox.withoutActions([action]));
}
