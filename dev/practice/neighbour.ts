import { createFarmer, type Farmer } from '@crop-pool/client';
import { PHRASE_ENTROPY_BYTES, phraseFromEntropy, type PoolView } from '@crop-pool/core';
import { createHmac } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { createNodePorts } from '../node/ports';
import { harvestOf, sackPhoto, type Harvest } from './harvests';
import type { Move } from './moves';

export const NEIGHBOUR_ALIAS = 'Practice neighbour';

export interface PracticeSettings {
  serverUrl: string;
  /** The neighbours' phrases follow from it, so after a restart they carry on in their pools. */
  secret: string;
}

export interface Neighbour {
  farmer: Farmer;
  harvest: Harvest;
  make(move: Move, view: PoolView): Promise<void>;
}

export async function startNeighbour(
  number: number,
  { serverUrl, secret }: PracticeSettings,
): Promise<Neighbour> {
  const alias = `${NEIGHBOUR_ALIAS} ${number}`;
  const entropy = createHmac('sha256', secret).update(alias).digest().subarray(0, PHRASE_ENTROPY_BYTES);
  const harvest = harvestOf(number);
  const ports = createNodePorts({ serverUrl });
  const farmer = createFarmer(ports);
  await farmer.start();
  await farmer.createIdentity({ phrase: phraseFromEntropy(entropy), alias, pin: '2468' });
  await farmer.sync();

  const wasTried = (move: Move, poolId: string): boolean =>
    farmer.store
      .getState()
      .outbox.some(
        (action) =>
          action.poolId === poolId &&
          action.kind === move.kind &&
          (!('input' in move) || isDeepStrictEqual(action.input, move.input)),
      );

  return {
    farmer,
    harvest,
    async make(move, { id: poolId, crop }) {
      // A refusal stays in the outbox, which keeps it from being asked for again and again.
      if (wasTried(move, poolId)) return;
      if (move.kind === 'seal') {
        const photoUri = ports.files.capture(await sackPhoto(number, crop));
        await farmer.seal({
          poolId,
          qtyKg: harvest.qtyKg,
          grade: harvest.grade,
          photoUri,
          autoReveal: false,
        });
      } else if (move.kind !== 'reveal') {
        await farmer.queue(move.kind, move.input);
      } else if (farmer.store.getState().pools[poolId]?.opening?.status === 'stored') {
        await farmer.reveal(poolId);
      }
    },
  };
}
