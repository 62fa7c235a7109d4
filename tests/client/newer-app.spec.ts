import { SITE } from '../support/site';
import { expect, test } from './phones';

test.use({ serverOptions: { site: SITE } });

test('a phone hears of a newer app with its list of pools, until it is updated', async ({ phoneAt }) => {
  const { phone } = await phoneAt('seal');
  for (const [installed, isOffered] of [
    ['90.9.0', true],
    ['90.10.0', false],
  ] as const) {
    await phone.restart(installed);
    await phone.farmer.sync();
    expect(phone.state().isNewerAppOffered, installed).toBe(isOffered);
  }
});
