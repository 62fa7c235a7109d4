import { backBy, NEW_ROUND, removal } from '../../support/decisions';
import { addFarmers, chooseLanguage, unlock } from '../../support/screens/identity';
import { openPage } from '../../support/screens/in-pool';
import { fillPoolForm, openPool } from '../../support/screens/pools';
import { recordDelivery } from '../../support/screens/sale';
import type { Tour } from '../../support/screens/tours/tour';
import { button, field, row } from '../../support/screens/words';
import { BAG_KG, COLLECTION_PLACE, KGS, poolAt } from './pool';

export async function firstLaunch({ t, aliasOf, open }: Tour) {
  const { page, see, tap } = await open();
  await see('language', t('onboarding.language'));
  await chooseLanguage(page);
  await see('welcome', t('onboarding.welcome.headline'));
  await tap(t('onboarding.welcome.start'));
  await field(page, t('onboarding.name.label')).fill(aliasOf(1));
  await tap(t('common.continue'));
  await see('words', t('onboarding.words.secret'));
}

export async function creatingAPool({ t, terms, pricePerKg, farmers, open }: Tour) {
  const [creator, neighbour] = await farmers(1, 2);
  const { page, see, tap, state } = await open(creator);
  await tap(t('pools.create'));
  await fillPoolForm(page, { ...terms, transport: String(50 * pricePerKg), expected: String(KGS.length) });
  await row(page, t('create.bonusAndTransport')).click();
  await row(page, t('create.bagsAndCollection')).click();
  await field(page, t('terms.bagKg')).fill(String(BAG_KG));
  await field(page, t('terms.place')).fill(COLLECTION_PLACE);
  await row(page, t('create.bagsAndCollection')).click();
  await see('create', t('create.dates'));
  await tap(t('create.submit'));
  await tap(t('join.code'));
  await see('invite', t('invite.buyerNote'));

  const { code } = Object.values((await state()).pools)[0]!.view!;
  const invited = await open(neighbour, { path: `/join?code=${code}` });
  await invited.see('join-terms', t('terms.premium'));
}

export async function sharingAPhone(tour: Tour) {
  const { t, terms, aliasOf, open } = tour;
  const { farmers } = await poolAt(tour, 'delivery');
  const { page, see, tap } = await open(farmers[0]);
  await addFarmers(page, farmers.slice(1, 4));
  await page.evaluate(() => devPhone.device.sync());
  await tap(t('lock.handOver'));
  await see('who', t('lock.hasStep'));
  await row(page, aliasOf(1)).click();
  await unlock(page);
  await openPool(page, terms.crop);
  await see('shared-pool', t('pool.steps.record.text'));
  await recordDelivery(page, KGS[0]!);
  await button(page, t('delivery.samePhone.title')).click();
  await tap(aliasOf(2));
  await tap(t('delivery.neighbours.tapYes'));
  await see('confirm-pin', t('delivery.samePhone.handBack'));
}

export async function puttingItRight(tour: Tour) {
  const { t, open } = tour;
  const sale = await poolAt(tour, 'bidding', [...KGS, 9000]);
  const stranger = removal(KGS.length + 1);
  await backBy(sale, [2, 3], stranger);
  const { page, see, tap } = await open(sale.farmers[0], { path: `/pool/${sale.poolId}` });
  await see('removal', t('proposals.remove.text'));
  await backBy(sale, [4, 5], stranger);
  sale.sellers.pop();

  await sale.advanceTo('delivery');
  await backBy(sale, [2, 3], NEW_ROUND);
  await see('another-buyer', t('proposals.new_round.sold'));
  await backBy(sale, [5], NEW_ROUND);

  await sale.advanceTo('settled');
  await button(page, t('pool.go.share')).waitFor();
  await openPage(page, 'payday');
  await tap(t('payday.agree.title'));
  await field(page, t('payday.agree.paid')).fill('200,000');
  await field(page, t('payday.agree.cashUnit')).fill('10');
  await see('agree-payout', t('payday.agree.kept'));
}

export async function duringDelivery(tour: Tour, screenPath: string) {
  const sale = await poolAt(tour, 'delivery');
  await sale.deliver(0);
  const { see } = await tour.open(sale.farmers[0], { path: `/pool/${sale.poolId}${screenPath}` });
  await see(tour.language, tour.terms.crop);
}
