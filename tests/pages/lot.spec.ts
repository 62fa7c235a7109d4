import { LANGUAGES, LIMITS } from '@crop-pool/core';
import { saleAt } from '../../dev/kit';
import { expect, test } from './fixtures';

test('before bidding the link shows only the crop and when to come back; then the lot', async ({
  page,
  server,
}) => {
  const sale = await saleAt(server, 'grading', { kgs: [437, 349, 210, 4] });
  const { poolId, farmers, buyerUrl, terms } = sale;
  const sackIds = await Promise.all(
    farmers.map(async (farmer) => (await farmer.view(poolId)).myEntry!.sackId),
  );

  await page.goto(buyerUrl);
  await expect(page.getByRole('heading')).toHaveText(['Beans', 'Bidding has not opened yet']);
  await expect(page.locator('time').first()).toHaveAttribute(
    'datetime',
    new Date(terms.deadlinesMs.grading).toISOString(),
  );
  await expect(page.locator('dl')).toContainText(/2 days and 23 hours left.*East Africa Time/);
  await expect(page.getByRole('main')).not.toContainText('kg');
  await expect(page.locator('img, form')).toHaveCount(0);
  for (const path of ['/photos', `/photos/${sackIds[0]}`, `/photos/${sackIds[0]}/list`, '/bid', '/review']) {
    expect((await fetch(buyerUrl + path)).status, path).toBe(422);
  }

  for (const [at, score] of [5, 3, 1].entries()) {
    await farmers[3]!.do('grade', { poolId, sackId: sackIds[at]!, scores: [score, score, score] });
  }
  await server.jumpTo(terms.deadlinesMs.grading);
  await page.getByRole('link', { name: 'Check again' }).click();
  await expect(page.locator('.lead')).toHaveText('1,000 kg');
  await expect(page.locator('dd').first()).toHaveText('4');
  await expect(page.locator('.chart li')).toHaveText([/A.* 44%/, /B.* 35%/, /C.* 21%/, /Not graded.* <1%/]);
  await expect(page.getByText('their estimate, not an inspection')).toBeVisible();
  await expect(page.getByText('This estimate is weak')).toBeHidden();

  await farmers[3]!.do('erase', {});
  await page.reload();
  await expect(page.getByText('This estimate is weak')).toBeVisible();
  await expect(page.getByRole('img')).toHaveCount(3);
});

test('photos open larger on request, and a hidden one is gone', async ({ page, sale, server }) => {
  const fetched: string[] = [];
  page.on('response', (response) => {
    if (response.headers()['content-type'] === 'image/webp') fetched.push(response.url().split('/').at(-1)!);
  });
  const sackIds = (await server.rows('select sack_id from entries')).map((row) => row.sack_id).sort();

  await page.goto(sale.buyerUrl);
  await page.getByRole('link', { name: 'Photo 1 of 3' }).click();
  await expect(page).toHaveURL(`${sale.buyerUrl}/photos/${sackIds[0]}`);
  await expect.poll(() => fetched).toEqual(['list', 'list', 'list', 'screen']);
  await page.getByRole('link', { name: 'Next' }).click();
  await expect(page).toHaveURL(`${sale.buyerUrl}/photos/${sackIds[1]}`);
  await page.getByRole('link', { name: 'Open at full size' }).click();
  await expect.poll(() => fetched.at(-1)).toBe('full');

  await server.rows("update entries set photo_state = 'hidden_from_buyers' where sack_id = $1", sackIds[1]);
  expect((await fetch(`${sale.buyerUrl}/photos/${sackIds[1]}/list`)).status).toBe(404);
  await page.goto(`${sale.buyerUrl}/photos/${sackIds[1]}`);
  await expect(page.getByRole('heading')).toHaveText('This photo is not shown');
  await page.getByRole('link', { name: 'Back to the lot' }).click();
  await expect(page.getByRole('img')).toHaveCount(2);
  await expect(page.locator('.lead')).toHaveText('1,000 kg');

  const other = await saleAt(server, 'bidding', { farmers: sale.farmers });
  expect((await fetch(`${other.buyerUrl}/photos/${sackIds[0]}/list`)).status).toBe(404);
  expect((await fetch(`${other.buyerUrl}/r/${(await sale.bid()).receiptToken}`)).status).toBe(404);
});

test('a pool of 500 stays within 15 KB a page, and every photo can be reached', async ({
  page,
  sale,
  server,
}) => {
  await server.rows(
    `with seats as (
       insert into members (pool_id, seat, joined_at_ms, version)
       select $1, seat, 0, 1 from generate_series(4, $2::int) seat returning seat)
     insert into entries (pool_id, seat, id, sack_id, commitment, photo_hash, sealed_at_ms, status, qty_kg, grade, salt, marks, version)
     select pool_id, seats.seat, gen_random_uuid(), left(md5(seats.seat::text), 24), commitment, photo_hash, 0, status, qty_kg, grade, salt, marks, 1
     from seats, entries where entries.seat = 1`,
    sale.poolId,
    LIMITS.members,
  );
  const { receiptToken } = await sale.buyer.bid(9_000_000n);
  await server.rows(
    "update pools set bag_kg = 90, collection = 'buyer_collects', collection_place = $1",
    'ग'.repeat(80),
  );
  for (const path of [
    ...LANGUAGES.map((language) => `?lang=${language}&receipt=${receiptToken}`),
    '/photos?page=2&lang=hi',
  ]) {
    const sizes = await (await page.goto(sale.buyerUrl + path))!.request().sizes();
    expect(sizes.responseHeadersSize + sizes.responseBodySize, path).toBeLessThan(15_000);
  }

  const seen = new Set<string>();
  for (let path: string | undefined = new URL(`${sale.buyerUrl}/photos`).pathname; path;) {
    const html: string = await (await fetch(server.url + path)).text();
    for (const [source] of html.matchAll(/\w+\/list"/g)) seen.add(source);
    path = /href="([^"]+)">Next/.exec(html)?.[1];
  }
  expect(seen.size).toBe(LIMITS.members);
});

test('a link survives being cut from a message, and a broken one says so', async ({ sale, server }) => {
  for (const end of ['/', '.', ').', '?fbclid=1']) {
    expect(await (await fetch(sale.buyerUrl + end)).text(), end).toContain('Review bid');
  }
  for (const url of [
    sale.buyerUrl.slice(0, -1),
    `${sale.buyerUrl}/x`,
    `${server.url}/b/`,
    `${server.url}/j/ABC`,
  ]) {
    const answer = await fetch(url);
    expect(answer.status, url).toBe(404);
    expect(await answer.text(), url).toContain('This link does not work');
  }
});

test('an invitation link shows its code without telling whether a pool has it', async ({ page, server }) => {
  const sale = await saleAt(server, 'seal');
  const shown = async (url: string, code: string) => {
    const html = await (await page.goto(url))!.text();
    await expect(page.locator('code')).toHaveText(code);
    await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
      'href',
      `croppool://join?code=${code}`,
    );
    return html.replace(/<code.*<\/code>/, '').replace(new RegExp(code, 'gi'), '');
  };
  expect(await shown((await sale.view()).joinUrl, sale.code)).toBe(
    await shown(`${server.url}/j/zz9zz9`, 'ZZ9ZZ9'),
  );
});
