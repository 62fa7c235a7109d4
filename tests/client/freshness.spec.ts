import { freshnessOf } from '@crop-pool/client';
import { SECOND_MS, SERVER_TIME_HEADER } from '@crop-pool/core';
import { backBy, moreTime } from '../support/decisions';
import { httpReply } from '../support/tcp-proxy';
import { expect, test, type Phone } from './phones';

const freshness = (phone: Phone, poolId: string) =>
  freshnessOf(phone.pool(poolId), phone.state().link, phone.farmer.serverNowMs());

for (const [status, socket] of [
  [500, 'pass'],
  [503, 'cut'],
] as const) {
  test(`while reads answer ${status} a pool is not up to date, also after a restart`, async ({
    phoneAt,
    server,
  }) => {
    const sale = await phoneAt('bidding');
    const { phone, poolId } = sale;
    const { checkedAtMs } = phone.pool(poolId);
    expect(freshness(phone, poolId)).toBe('current');

    const failure = httpReply(status, '{}', { [SERVER_TIME_HEADER]: server.clock.nowMs() });
    phone.link.fateOf = (request) => (request === 'GET /v1/live' ? socket : failure);
    await backBy(sale, [2, 3], moreTime(2));
    await phone.until(() => freshness(phone, poolId) === 'failing');

    expect(phone.state().fetchFailed).toBe(true);

    await phone.restart();
    expect(freshness(phone, poolId)).not.toBe('current');
    await phone.until(() => freshness(phone, poolId) === 'failing');
    expect(phone.pool(poolId).checkedAtMs).toBeLessThanOrEqual(checkedAtMs!);

    phone.link.mend();
    await phone.farmer.sync();
    expect([freshness(phone, poolId), phone.pool(poolId).view!.addedDays]).toEqual(['current', 2]);
  });
}

test('on a link that hangs, a saved pool is there at once and is not called up to date', async ({
  phoneAt,
}) => {
  const { phone, poolId } = await phoneAt('delivery');
  phone.link.fateOf = () => 'stall';
  phone.link.stallAll();
  phone.clock.advance(61 * SECOND_MS);
  expect(freshness(phone, poolId)).toBe('unconfirmed');

  await phone.restart();
  expect([freshness(phone, poolId), phone.pool(poolId).view!.stage]).toEqual(['unconfirmed', 'delivery']);
});

test('a socket alone brings word of deadlines that downtime has moved', async ({ phoneAt, server }) => {
  const { phone, poolId, terms } = await phoneAt('bidding');
  phone.device.stop();
  await server.downUntil(terms.deadlinesMs.bidding);
  phone.link.fateOf = (request) => (request === 'GET /v1/pools' ? 'stall' : 'pass');
  await phone.restart();
  // The token has expired meanwhile, so the first socket is closed, and the next opens after a wait.
  await phone.until(({ link }) => link === 'polling' || link === 'offline');
  phone.clock.advance(3 * SECOND_MS);
  await phone.until(({ pools }) => pools[poolId]!.terms.deadlinesMs.bidding > terms.deadlinesMs.bidding);
});
