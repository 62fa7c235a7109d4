import { readFile } from 'node:fs/promises';
import { saleAt, smallPhoto } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { atPool } from '../support/screens/at-pool';
import { seal } from '../support/screens/entry';
import { unlock } from '../support/screens/identity';
import { expectStage } from '../support/screens/in-pool';
import { title } from '../support/screens/words';
import { startTcpProxy } from '../support/tcp-proxy';

test('an entry sealed offline survives a restart and three cuts, and arrives exactly once', async ({
  server,
  openPhone,
}) => {
  const sale = await saleAt(server, 'seal');
  const link = await startTcpProxy(server.port);
  const { page, setOffline } = await openPhone({ ...atPool(sale), serverUrl: link.url });
  const buffer = await smallPhoto(1600, 1200);
  await expectStage(page, 'seal');

  await setOffline(true);
  await seal(page, { kg: 120, photo: { name: 'sack.jpg', mimeType: 'image/jpeg', buffer } });
  await page.reload();
  await unlock(page);
  await expect(title(page, 'Your entry is not sent yet')).toBeVisible();

  link.fault = { kind: 'cut', everyBytes: 256 * 1024, after: () => link.faultCount === 3 && link.mend() };
  await setOffline(false);

  await expect(title(page, 'Your entry is sealed')).toBeVisible({ timeout: 60_000 });
  const entries = await server.rows('select id from entries');
  expect([link.faultCount, entries.length]).toEqual([3, 1]);
  expect(buffer.equals(await readFile(`${server.photoDir}/pools/${sale.poolId}/${entries[0].id}.jpg`))).toBe(
    true,
  );
  await link.close();
});
