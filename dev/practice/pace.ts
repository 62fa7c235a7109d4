import { placePracticeBid, practiceBidCount } from './bids';
import { nextMoves, peopleIn } from './moves';
import type { Village, VillageTable } from './village';

const OPENING_BIDS = 2;

/** Has the neighbours, and the practice buyers, answer every change. Returns the way to stop them. */
export function keepPace(village: Village, serverUrl: string): () => Promise<void> {
  const offered = new Set<string>();
  let turns = Promise.resolve();
  let isDue = false;

  async function act(table: VillageTable): Promise<void> {
    const { view, hands } = table;
    await Promise.all(
      hands.flatMap((hand) => nextMoves(hand, table).map((move) => hand.make(move, hand.view))),
    );

    const awaitsBids =
      view.stage === 'bidding' && peopleIn(view, table).length > 0 && practiceBidCount(view) === 0;
    if (!awaitsBids || offered.has(view.id)) return;
    offered.add(view.id);
    for (let buyer = 1; buyer <= OPENING_BIDS; buyer++) await placePracticeBid(serverUrl, view, buyer);
  }

  // One turn at a time, so that a move is in the outbox before it can be thought of again.
  function takeTurn(): void {
    if (isDue) return;
    isDue = true;
    turns = turns.then(async () => {
      isDue = false;
      await Promise.all(village.tables().map((table) => act(table).catch(console.error)));
    });
  }

  village.on('change', takeTurn);
  takeTurn();
  return () => {
    village.off('change', takeTurn);
    return turns;
  };
}
