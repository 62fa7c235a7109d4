import { expect, test, type Phone } from './phones';

/** Has the server seem to use a word that this app does not know. */
function rename(phone: Phone, known: string, unknown: string) {
  phone.rewrite((response) => ({ ...response, body: response.body.replaceAll(known, unknown) }));
}

async function upgrade(phone: Phone) {
  phone.rewrite((response) => response);
  await phone.restart('next');
  await phone.farmer.sync();
}

test('in an unknown stage an opening waits, and is sent once the app is updated', async ({ phoneAt }) => {
  const { phone, poolId, others } = await phoneAt('seal', { kgs: [100, 100] });
  rename(phone, '"stage":"reveal"', '"stage":"opening"');
  await phone.seal(poolId, { autoReveal: false });
  await phone.farmer.reveal(poolId);
  await others[0]!.seal(poolId, 100);
  await phone.farmer.sync();
  expect([phone.step(poolId), phone.requests(/reveal/)]).toEqual(['update_app', []]);
  expect(phone.state().outbox).toMatchObject([{ kind: 'reveal', status: 'waiting' }]);

  await upgrade(phone);
  expect(phone.step(poolId)).toBe('revealed');
});

test('entries with an unknown status raise no false alarm, before or after the update', async ({
  phoneAt,
}) => {
  const { phone, poolId, bid, accept } = await phoneAt('bidding');
  rename(phone, '"entryStatus":"revealed"', '"entryStatus":"pledged"');
  await accept((await bid()).bidId);
  await phone.farmer.sync();
  expect(phone.step(poolId)).toBe('record');
  await expect(phone.farmer.checkPool(poolId)).rejects.toThrow('update_app');

  await upgrade(phone);
  expect((await phone.farmer.checkPool(poolId)).ok).toBe(true);
});
