import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@crop-pool/core';
import { LOAD_LIMITS } from '../../apps/server/src/foundation/services/rate-limits';
import { newFarmer, saleAt } from '../../dev/kit';
import { junk, uploadOf } from '../photos/helpers';
import { expect, test } from '../support/server';

test('nobody can come and go in a loop, under any identity, and others still join', async ({ server }) => {
  const { code, poolId, farmers } = await saleAt(server, 'seal');
  const visitor = async () => {
    const farmer = await newFarmer(server, 'Visitor');
    await farmer.do('join', { code });
    return farmer;
  };
  for (let count = 0; count < LOAD_LIMITS.quickDeparturesByPool.max; count++) {
    await (await visitor()).do('leave', { poolId });
  }
  const last = await visitor();
  await expect(last.do('leave', { poolId })).rejects.toThrow('rate_limited');
  await expect(last.do('erase', {})).rejects.toThrow('rate_limited');
  await farmers[0]!.seal(poolId, 10);
  const { entryId } = farmers[0]!.openings.get(poolId)!;
  await expect(farmers[0]!.do('withdrawEntry', { poolId, entryId })).rejects.toThrow('rate_limited');

  server.clock.jumpTo(server.clock.nowMs() + HOUR_MS);
  for (let count = 0; count < LOAD_LIMITS.quickDeparturesByPool.max; count++)
    await (await visitor()).do('erase', {});
  await last.do('erase', {});
  await farmers[0]!.do('withdrawEntry', { poolId, entryId });
});

test('nor can a farmer change a vote without end', async ({ server }) => {
  const { poolId, farmers, bid } = await saleAt(server, 'bidding');
  const { bidId } = await bid();
  for (let count = 0; count < LOAD_LIMITS.repeatsByFarmer.max; count++) {
    await farmers[0]!.do('vote', { poolId, bidId: count % 2 ? bidId : null });
  }
  await expect(farmers[0]!.do('vote', { poolId, bidId })).rejects.toThrow('rate_limited');
  expect(await farmers[1]!.do('vote', { poolId, bidId })).toEqual({ accepted: true });
});

test.describe('a request that arrives a byte at a time', () => {
  const arrivalLimitMs = 500;
  test.use({ serverOptions: { arrivalLimitMs } });

  test('is cut off, whatever it asks for', async ({ server }) => {
    const withBody = (line: string) =>
      `${line} HTTP/1.1\r\nhost: x\r\ncontent-type: application/json\r\ncontent-length: 9999\r\n\r\n`;
    const starts = [
      ...['POST /v1/nonce', 'POST /v1/seal', 'POST /v1/uploads', 'POST /none', 'GET /healthz'].map(withBody),
      'GET /healthz HTTP/1.1\r\nhost: ',
    ];
    const sockets = starts.map((start) => {
      const socket = connect(server.port, '127.0.0.1').on('error', () => {});
      socket.resume().write(start);
      const drip = setInterval(() => socket.write('x'), 50);
      return socket.on('close', () => clearInterval(drip));
    });
    await expect.poll(() => starts.filter((_start, at) => !sockets[at]!.closed)).toEqual([]);
  });

  test("is taken if it is a member's photo", async ({ server }) => {
    const { poolId, farmers } = await saleAt(server, 'seal', { kgs: [1] });
    const upload = uploadOf(farmers[0]!, poolId, junk(2));
    await upload.create(0);
    const patch = upload.openPatch(0);
    await patch.write(junk(1));
    await sleep(2 * arrivalLimitMs);
    await patch.write(junk(1));
    expect(await patch.status).toBe(204);
  });
});
