import type { Scores } from '@crop-pool/core';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { Actor, type ApiFarmer } from '../../../../dev/kit';
import { PICTURE_SIZE } from '../../../../dev/shared/produce-picture';
import type { BuyerPage } from '../../buyer-page';
import { gradeAll, scoreSack } from '../entry';
import { chooseLanguage, choosePin, confirmWords, readPhrase } from '../identity';
import { backToPool, openPage, unfold } from '../in-pool';
import { fillPoolForm } from '../pools';
import { bidRow, preview } from '../sale';
import { field } from '../words';
import type { Tour, Tourist } from './tour';

/** By seat. The first is the farmer who holds the phone, and the others act through the API. */
const PROMISED_KG = [450, 270, 360, 180, 240];
const DELIVERED_KG = [450, 270, 315, 180, 240];
const SCORES: Scores[] = [
  [5, 5, 4],
  [4, 3, 4],
  [4, 5, 4],
  [2, 2, 3],
  [3, 3, 4],
];
const LOT_KG = 1500;

interface Group {
  poolId: string;
  me: Tourist;
  neighbours: ApiFarmer[];
  buyer: BuyerPage;
}

/** One farmer's whole sale from first launch to payday, with the buyer's pages along the way. */
export async function wholeSale(tour: Tour) {
  const group = await gather(tour, await firstLaunch(tour));
  for (const stage of [sealAndReveal, grade, bidAndVote, deliver, payday]) await stage(tour, group);
  return group;
}

async function firstLaunch({ open, language, t, aliasOf }: Tour) {
  const me = await open();
  const { page, see, tap } = me;
  await see('language', t('onboarding.language'));
  await chooseLanguage(page, language);
  await see('welcome', t('onboarding.welcome.headline'));
  await tap(t('onboarding.welcome.start'));
  await field(page, t('onboarding.name.label')).fill(aliasOf(1));
  await see('name', t('onboarding.name.hint'));
  await tap(t('common.continue'));
  const phrase = await readPhrase(page);
  await see('words', t('onboarding.words.secret'));
  await tap(t('onboarding.words.written'));
  await see('three-words', t('onboarding.confirm.intro'));
  await confirmWords(page, phrase);
  await see('new-pin', t('lock.choose'));
  await choosePin(page, me.pin);
  await see('no-pools', t('pools.emptyTitle'));
  return me;
}

async function gather(
  { t, terms, pricePerKg, farmers, visit, openBuyer }: Tour,
  me: Tourist,
): Promise<Group> {
  const { page, see, tap } = me;
  await tap(t('pools.create'));
  await fillPoolForm(page, { ...terms, transport: String(50 * pricePerKg), expected: '5' });
  await see('create', t('create.final'));
  await tap(t('create.submit'));
  await tap(t('join.code'));
  await see('invite', t('invite.buyerNote'));

  const { id: poolId, code, buyerUrl } = Object.values((await me.state()).pools)[0]!.view!;
  const neighbours = await farmers(2, 3, 4, 5);
  for (const [at, neighbour] of neighbours.entries()) {
    await neighbour.do('join', { code });
    if (at > 0) await sealAsNeighbour(neighbour, poolId, at + 2);
  }
  await tap(t('common.back'));
  await see('pool-seal', t('pool.progress.seal', { done: 3, total: 5 }));

  const buyer = await openBuyer(buyerUrl!);
  await visit(buyer.page, 'buyer-waiting');
  return { poolId, me, neighbours, buyer };
}

async function sealAsNeighbour(neighbour: ApiFarmer, poolId: string, seat: number) {
  // Wider than a phone, to test the layout, and of one colour, which is quick to draw and to copy.
  const photo = sharp({ create: { ...PICTURE_SIZE, channels: 3, background: 'brown' } }).jpeg();
  await neighbour.seal(poolId, PROMISED_KG[seat - 1]!, 'B', await photo.toBuffer());
}

async function sealAndReveal({ t }: Tour, { poolId, me: { page, see, tap }, neighbours }: Group) {
  await tap(t('pool.go.seal'));
  await tap(t('seal.bags.open'));
  await field(page, t('seal.bags.count')).fill('5');
  await field(page, t('seal.bags.each')).fill('90');
  await see('bags', t('seal.bags.total'));
  await tap(t('seal.bags.use'));
  await page.getByRole('radio').first().check();
  await see('entry', t('seal.grade'));
  await tap(t('seal.photo.take'));
  await see('camera', t('seal.camera.guide'));
  await tap(t('seal.camera.shutter'));
  await page.getByRole('switch', { name: t('seal.autoReveal') }).uncheck();
  await see('entry-question', t('seal.autoRevealOff'));
  await tap(t('seal.action'));
  await see('sealed', t('pool.steps.sealed.title'));

  await tap(t('pool.backToPool'));
  await sealAsNeighbour(neighbours[0]!, poolId, 2);
  await tap(t('pool.go.reveal'));
  await see('reveal', t('reveal.ready'));
  await tap(t('reveal.action'));
  await see('verified', t('reveal.verified'));
  await Promise.all(neighbours.map((neighbour) => neighbour.reveal(poolId)));
}

async function grade({ t }: Tour, { poolId, me: { page, see, tap }, neighbours }: Group) {
  await openPage(page, 'grade');
  await page.getByRole('img', { name: t('grading.photo') }).waitFor();
  await see('grading', t('grading.criteria.size.best'));
  await scoreSack(page);
  await see('scored', t('grading.save'));
  await tap(t('grading.save'));
  await gradeAll(page);
  await see('graded', t('pool.stamps.graded'));

  const views = await Promise.all(neighbours.map((neighbour) => neighbour.view(poolId)));
  for (const [at, neighbour] of neighbours.entries()) {
    for (const { sackId } of views[at]!.mySacks) {
      const owner = 1 + views.findIndex(({ myEntry }) => myEntry!.sackId === sackId);
      await neighbour.do('grade', { poolId, sackId, scores: SCORES[owner]! });
    }
  }
}

async function bidAndVote(tour: Tour, { poolId, me: { page, see, tap }, neighbours, buyer }: Group) {
  const { server, t, format, terms, pricePerKg, priceMinor, visit } = tour;
  await openPage(page, 'bids');
  await see('no-bids', t('bids.emptyText'));

  await buyer.openLot();
  await visit(buyer.page, 'buyer-lot');
  await buyer.review({ amount: format.count(LOT_KG * pricePerKg), label: 'Buyer 1', validDays: 30 });
  await visit(buyer.page, 'buyer-review');
  await buyer.confirm();
  await visit(buyer.page, 'buyer-receipt');
  const rival = new Actor(server.url, buyer.lotUrl.split('/').at(-1)!);
  await rival.do('bid', { amountMinor: priceMinor(0.9 * LOT_KG), label: 'Buyer 2', validHours: 7 * 24 });

  const bidId = (await neighbours[0]!.view(poolId)).bids.find(({ label }) => label === 'Buyer 1')!.id;
  for (const neighbour of neighbours.slice(0, 2)) await neighbour.do('vote', { poolId, bidId });
  await see('bids', t('bids.votes', { kg: format.kg(630), count: 2 }));
  await preview(page, 75);
  await see('preview', t('bids.preview.paidByKg'));
  await backToPool(page);
  await unfold(page, t('pool.pages'));
  await see('pool-bidding', t('pool.mix.note'));
  await openPage(page, 'bids');
  await bidRow(page, 'Buyer 1').click();
  await see('deciding-vote', t('bids.deciding.text'));
  await tap(t('bids.vote', { amount: format.money(priceMinor(LOT_KG), terms) }));
  await see('sold', t('bids.sold'));
}

async function deliver(
  { t, aliasOf, visit }: Tour,
  { poolId, me: { page, see, tap }, neighbours, buyer }: Group,
) {
  await tap(t('pool.go.delivery'));
  await tap(t('delivery.mine.record'));
  await field(page, t('delivery.mine.field')).fill(String(DELIVERED_KG[0]));
  await see('my-weight', t('delivery.mine.hint'));
  await tap(t('delivery.mine.save'));
  for (const [at, neighbour] of neighbours.entries())
    await neighbour.do('delivery', { poolId, deliveredKg: DELIVERED_KG[at + 1]! });
  for (const seat of [3, 4, 5, 1])
    await neighbours[0]!.do('confirm', { poolId, seat, deliveredKg: DELIVERED_KG[seat - 1]!, typed: true });
  await see('delivery', t('delivery.mine.confirmed'));

  await buyer.openReceipt();
  await visit(buyer.page, 'buyer-accepted');
  await expect(page.getByRole('main')).toContainText(
    (await buyer.handoverCode.locator('span').allInnerTexts()).join(' '),
  );
  await tap(t('delivery.neighbours.next', { alias: aliasOf(2) }));
  await see('confirm-weight', t('delivery.neighbours.other'));
  await tap(t('delivery.neighbours.tapYes'));
}

async function payday({ t }: Tour, { me: { page, see, tap } }: Group) {
  await backToPool(page);
  await see('pool-settled', t('pool.steps.settled.title'));
  await tap(t('pool.go.share'));
  await see('share', t('share.walk.title'));
  await openPage(page, 'check');
  await see('check', t('check.verdict.passed.title'));
  await openPage(page, 'payday');
  await see('payday', t('payday.noMoney'));
}
