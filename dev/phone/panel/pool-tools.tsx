import {
  currentDeadlineMs,
  currentFarmerState,
  poolsInOrder,
  type Device,
  type PoolState,
} from '@crop-pool/client';
import type { PoolView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { placePracticeBid } from '../../practice/bids';
import { serverUrl } from '../stand-ins/this-phone';
import { control } from './control';
import { usePolled } from './use-polled';
import { useTask } from './use-task';

// The panel is outside the app's router, so it watches the address.
const askPath = async (): Promise<string> => location.pathname;

/** The pool on screen, or else the first in the phone's list. */
function useMyPool(client: Device): PoolState | undefined {
  const pools = poolsInOrder(useStore(client.store, currentFarmerState)?.pools ?? {});
  const path = usePolled(askPath);
  return pools.find(({ id }) => path?.includes(id)) ?? pools[0];
}

async function addNeighbours({ code }: PoolView): Promise<string> {
  const { addedCount } = await control('addNeighbours', { code });
  return `Practice neighbours added: ${addedCount}.`;
}

async function placeBid(view: PoolView): Promise<string> {
  await placePracticeBid(serverUrl, view);
  return 'A practice buyer has bid.';
}

async function jumpClock(client: Device, toMs: number): Promise<string> {
  await control('jumpClock', { toMs });
  await client.sync();
  return `The server's clock moved to ${new Date(toMs).toLocaleString('en', { dateStyle: 'medium', timeStyle: 'short' })}.`;
}

export function PoolTools({ client }: { client: Device }): ReactElement {
  const pool = useMyPool(client);
  const { busy, outcome, run } = useTask();
  const view = pool?.view;
  const deadlineMs = pool && view ? currentDeadlineMs(pool) : null;

  return (
    <section>
      <h2>My pool</h2>
      <p>{view ? `${view.code}, stage: ${view.stage}` : 'These work once this phone is in a pool.'}</p>
      <button
        disabled={busy || view?.stage !== 'seal'}
        title="While the pool is at the seal stage"
        onClick={() => view && run(() => addNeighbours(view))}
      >
        Add neighbours to my pool
      </button>
      <button
        disabled={busy || view?.stage !== 'bidding'}
        title="While the pool is at the bidding stage"
        onClick={() => view && run(() => placeBid(view))}
      >
        Place a practice bid
      </button>
      <button
        disabled={busy || !deadlineMs}
        onClick={() => deadlineMs && run(() => jumpClock(client, deadlineMs))}
      >
        Jump the clock to the next deadline
      </button>
      {view?.buyerUrl && (
        <a href={view.buyerUrl} target="_blank" rel="noreferrer">
          See my pool as a buyer
        </a>
      )}
      <p role="status">{outcome}</p>
    </section>
  );
}
