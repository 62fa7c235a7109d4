import { saleAt } from '../../dev/kit';
import { BuyerPage } from '../support/buyer-page';
import { board, expect, test } from './fixtures';

test('no answer tells of a farmer or a rival, and each carries the guarding headers', async ({
  sale,
  server,
}) => {
  const rival = await sale.buyer.bid(7_654_321n, { label: 'Rival depot', phone: '000 111 222' });
  const { bidId, receiptToken } = await sale.bid();
  const entries = await server.rows('select * from entries');
  const secrets = [
    ...[sale.code, sale.poolId, rival.receiptToken, 'Rival depot', '000 111 222', '76,543', '7654321'],
    ...sale.farmers.flatMap(({ alias, farmerId }) => [alias, farmerId]),
    ...entries.flatMap((entry) => [entry.id, entry.commitment, entry.photo_hash, `${entry.qty_kg}\u00a0kg`]),
  ];
  const photo = `/photos/${entries[0].sack_id}`;
  const receipt = `/r/${receiptToken}`;
  const paths = [
    '',
    '/photos',
    photo,
    `${photo}/full`,
    '/bid',
    '/review?amount=9000&label=Mill',
    '/find',
    receipt,
    `${receipt}/withdraw`,
    `${receipt}/forget`,
    `?receipt=${receiptToken}`,
    '/x',
  ];

  const search = async () => {
    for (const path of paths) {
      const answer = await fetch(sale.buyerUrl + path);
      const headers = Object.fromEntries(answer.headers);
      const received = JSON.stringify(headers) + (await answer.text());
      expect(
        secrets.filter((secret) => received.includes(secret)),
        path,
      ).toEqual([]);
      expect(headers, path).toMatchObject({
        'content-security-policy': expect.stringMatching(/^default-src 'none';.*frame-ancestors 'none'/),
        'referrer-policy': 'no-referrer',
        'x-robots-tag': 'noindex, nofollow',
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'DENY',
        'cache-control': expect.stringMatching(/^(no-store|private)/),
      });
      expect(JSON.stringify(headers), path).not.toMatch(/script-src|unsafe|secure/i);
    }
  };
  await search();
  await sale.accept(bidId);
  await search();
  expect((await fetch(`${server.url}/v1/pools`)).headers.has('content-security-policy')).toBe(false);
});

test("users' text stays text, and a mangled address changes nothing", async ({ page, server }) => {
  const crop = '</title><i>{{amount}} $t(pages.kg)';
  const label = '"><img src=x> &amp; $& #?=+';
  const sale = await saleAt(server, 'bidding', { terms: { crop } });
  const buyer = new BuyerPage(page, sale.buyerUrl);
  await buyer.openLot();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(crop);
  await buyer.review({ amount: '5 <i>{{currency}}', label });
  await expect(buyer.amountField).toHaveAccessibleDescription(/in KES.*“<i>\{\{currency\}\}”/);
  await buyer.review({ amount: '9000' });
  await buyer.confirm();
  await expect(page.getByText(label)).toBeVisible();
  await expect(page.locator('i, img')).toHaveCount(0);
  expect((await sale.view()).bids[0]!.label).toBe(label);

  const names = [
    'amount',
    'minor',
    'per',
    'label',
    'phone',
    'hours',
    'kg',
    'draft',
    'receipt',
    'page',
    'lang',
  ];
  for (const value of [
    '%00',
    '%ED%A0%80',
    '%E2%80%AE1',
    '-1',
    '9'.repeat(40),
    '1&amount=2&label=2&page=2&lang=2',
  ]) {
    const urls = [
      ...names.map(
        (name) =>
          `/review?${name}=${value}&${['amount=9000', 'label=Mill'].filter((pair) => !pair.startsWith(name)).join('&')}`,
      ),
      ...[
        `/find?receipt=${value}`,
        `/photos?page=${value}`,
        `/photos/${value}/list`,
        `?receipt=${value}`,
        `/r/${value}`,
        `/r/${value}/forget`,
        `/r/${value}/withdraw`,
      ],
    ];
    await Promise.all(
      urls.flatMap((url) =>
        [{}, { method: 'POST', body: new URLSearchParams({ requestId: value }) }].map(async (init) => {
          const answer = await fetch(sale.buyerUrl + url, init);
          expect(answer.status, url).toBeLessThan(500);
          expect(await answer.text(), url).not.toMatch(/[\0\u202e]/);
        }),
      ),
    );
  }
  expect(await board(sale)).toEqual(['900000 open']);
});
