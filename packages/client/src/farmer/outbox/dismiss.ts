import { without, type Outbox } from './outbox';

/** Drops a refused or unreadable action, and what was stored for it alone. Any other action stays. */
export function dismiss(outbox: Outbox, id: string): void {
  const { actions, openings, setAside } = outbox.record;
  if (setAside.some((action) => action.id === id)) {
    return outbox.saveOrRetryLater({ setAside: setAside.filter((action) => action.id !== id) });
  }
  const action = actions.find(({ requestId }) => requestId === id);
  if (action?.status !== 'refused') return;
  const ownsOpening =
    action.kind === 'seal' && openings[action.input.poolId]?.entryId === action.input.entryId;
  outbox.saveOrRetryLater({
    ...outbox.withoutActions([action]),
    openings: ownsOpening ? without(openings, action.input.poolId) : openings,
  });
}
