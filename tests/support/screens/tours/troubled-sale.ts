import { saleAt } from '../../../../dev/kit';
import { openPage } from '../in-pool';
import { bidRow, confirmByTyping, recordDelivery } from '../sale';
import { field, title } from '../words';
import type { Tour } from './tour';

export async function aTroubledSale(tour: Tour) {
  const { server, t, format, terms, pricePerKg, priceMinor, aliasOf, farmers, open } = tour;
  const kgs = [100_000, 100_000, 450, 300];
  const sale = await saleAt(server, 'reveal', { terms, kgs, farmers: await farmers(1, 2, 3, 4) });
  const { poolId } = sale;
  const { page, see, tap, setOffline } = await open(sale.farmers[0], { path: `/pool/${poolId}` });
  await tap(t('pool.go.reveal'));
  await see('finding-entry', t('reveal.restoring.text'));
  await sale.revealAll();

  await openPage(page, 'grade');
  await tap(t('grading.safety.open'));
  await see('safety', t('grading.safety.private'));
  await tap(t('grading.safety.child_safety.title'));
  await see('child-safety', t('grading.safety.danger'));
  await tap(t('grading.safety.child_safety.confirm'));
  await see('reported', t('common.receivedByPool'));
  await tap(t('common.close'));
  await see('photo-hidden', t('grading.notNeeded'));
  await sale.farmers[0]!.gradeAll(poolId);
  await page.evaluate(() => devPhone.farmer.sync());
  await tap(t('common.continue'));
  await title(page, t('pool.steps.graded.title')).waitFor();
  await tap(t('grading.safety.open'));
  await see('graded-sacks', t('grading.photoHidden'));
  await sale.gradeAll();

  const bidMinor = priceMinor(200_750);
  await sale.bid(500n, 'Buyer 2');
  const { bidId } = await sale.bid(bidMinor);
  await openPage(page, 'bids');
  await bidRow(page, 'Buyer 1').click();
  await setOffline(true);
  await see('offline-vote', t('bids.mayDecide.text'));
  await tap(t('bids.vote', { amount: format.money(bidMinor, terms) }));
  await see('vote-saved', t('bids.myVoteSaved'));
  await setOffline(false);
  await sale.accept(bidId);

  await recordDelivery(page, 90_000);
  await sale.farmers[2]!.do('delivery', { poolId, deliveredKg: 4500 });
  await confirmByTyping(page, aliasOf(3), 4600);
  await see('heavy-weight', t('delivery.neighbours.heavy'));
  await tap(t('common.cancel'));
  await server.jumpTo(sale.terms.deadlinesMs.delivery);
  await page.getByRole('main').getByText(t('proposals.new_round.title')).waitFor();
  await see('late-confirmations', t('delivery.mine.waiting'));
  await openPage(page, 'share');
  await see('provisional-share', t('share.heldBackNote'));

  await openPage(page, 'payday');
  await tap(t('payday.agree.title'));
  await field(page, t('payday.agree.paid')).fill(String(150_000 * pricePerKg));
  await see('amount-paid', t('payday.agree.cashUnit'));
  await tap(t('proposals.propose'));
  await see('payout-proposed', t('proposals.youAgree'));

  await setOffline(true);
  await openPage(page, 'check');
  await see('check-offline', t('problems.offline'));
  await server.rows('update bids set amount_minor = amount_minor - 100');
  await setOffline(false);
  await see('check-failed', t('check.verdict.failed.title'));
}
