import type { ReactElement } from 'react';
import { control } from './control';
import { useTask } from './use-task';

async function acceptBestBid(): Promise<string> {
  const { label } = await control('acceptBestBid', {});
  return `The farmers accepted the bid from ${label}: reload its receipt. The link above leads to a new lot.`;
}

export function BuyerTools({ buyerUrl }: { buyerUrl: string }): ReactElement {
  const { busy, outcome, run } = useTask();
  return (
    <section>
      <h2>Be the buyer</h2>
      <p>A second pool is taking bids. Its farmers vote only when you say so.</p>
      <a href={buyerUrl} target="_blank" rel="noreferrer">
        Open the buyer page
      </a>
      <button disabled={busy} onClick={() => run(acceptBestBid)}>
        Have them accept the best bid
      </button>
      <p role="status">{outcome}</p>
    </section>
  );
}
