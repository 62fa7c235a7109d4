import { isBefore, waitEndsAtMs, type Stage } from '@crop-pool/core';
import { Actor, newFarmer, saleAt } from '../../dev/kit';
import type { TestServer } from '../support/server';

export const CROP = 'Pigeon peas';

/** A pool at a stage with one of every kind of viewer, in the order of the columns on the security page. */
export async function sceneAt(server: TestServer, stage: Stage) {
  const sale = await saleAt(server, 'seal', { terms: { crop: CROP } });
  const watcher = await newFarmer(server, 'Watcher');
  await watcher.do('join', { code: sale.code });
  let receiptToken = '0'.repeat(32);
  if (isBefore('seal', stage)) await sale.sealAll().then(() => server.jumpTo(sale.terms.deadlinesMs.seal));
  if (isBefore('reveal', stage)) await sale.revealAll();
  if (isBefore('grading', stage)) ({ receiptToken } = await sale.gradeAll().then(() => sale.bid()));
  if (isBefore('bidding', stage)) await sale.accept(1);
  if (stage === 'settled') for (const at of sale.farmers.keys()) await sale.deliver(at);
  if (stage === 'cancelled') await server.jumpTo(waitEndsAtMs(sale.terms));

  const farmers = [await newFarmer(server, 'Outsider'), watcher, sale.farmers[1]!, sale.farmers[0]!];
  for (const farmer of farmers) await farmer.signIn();
  const otherBuyer = (await saleAt(server, 'bidding')).buyer;
  const sackId = (await sale.farmers[2]!.view(sale.poolId)).myEntry?.sackId ?? '0'.repeat(24);
  return {
    ...sale,
    stage,
    receiptToken,
    sackId,
    viewers: [new Actor(server.url), sale.buyer, otherBuyer, ...farmers],
  };
}

export type Scene = Awaited<ReturnType<typeof sceneAt>>;
