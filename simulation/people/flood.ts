import type { HttpRequest } from '@crop-pool/client';
import { commandPath, MINUTE_MS } from '@crop-pool/core';
import { commandBody } from '../../dev/kit';
import { FULL_BOARD } from '../model/bids';
import type { World } from '../world/world';

/** As fast as the server lets one address bid. */
const PACE = { bidCount: 60, everyMs: 10 * MINUTE_MS };

/** Fills the board with bids of a few minor units, and goes on until they push each other out. */
export async function floodBoard({ checker, server, timeline, log, random }: World): Promise<void> {
  const { model, stored } = checker;
  const request: HttpRequest = {
    method: 'POST',
    url: commandPath('bid'),
    headers: {
      authorization: `Bearer ${stored?.buyerToken}`,
      'content-type': 'application/json',
      // From the range kept for examples. It tells this sender from the real buyers.
      'x-forwarded-for': '192.0.2.1',
    },
  };
  while (model?.facts.stage === 'bidding') {
    if (model.openBids().length >= FULL_BOARD) return log.count('filled the bid board', 'flood');
    const bodies = Array.from({ length: PACE.bidCount }, () => {
      const bid = {
        amountMinor: BigInt(random.int(1, 3)),
        label: 'Flood',
        validHours: 240,
        lotKg: model.lotKg(),
      };
      return Buffer.from(commandBody(bid, random.uuid()));
    });
    await timeline.withTimeStopped(
      async () => server.running && checker.deliverInBulk('flood', request, bodies),
    );
    await timeline.sleep(PACE.everyMs);
  }
}
