import { randomUUID } from 'node:crypto';
import { HOUR_MS, queryRequest } from '@crop-pool/core';
import { saleAt } from '../../../../dev/kit';
import { submitEntry, takePhoto } from '../entry';
import { restore, unlock } from '../identity';
import { createPool } from '../pools';
import { field } from '../words';
import type { Tour } from './tour';

export async function mistakesInAForm({ t, farmers, open }: Tour) {
  const { page, see, tap } = await open((await farmers(1))[0], { path: `/pool/${randomUUID()}` });
  await see('unknown-pool', t('pool.missing.title'));
  await tap(t('common.notFound.home'));
  await tap(t('pools.create'));
  await tap(t('create.bonusAndTransport'));
  await field(page, t('terms.premium')).fill('31');
  await tap(t('create.submit'));
  await see('create-faults', t('create.mend'));
  await tap(t('create.currency'));
  await see('currencies', 'AED');
  await field(page, t('create.currencySearch')).fill('qqq');
  await see('no-currency', t('create.noCurrency'));
  await tap(t('common.back'));
  await tap(t('create.dates'));
  await tap(t('stages.grading'));
  await see('deadline', t('create.setTime'));
  await tap(t('common.cancel'));
  await tap(t('common.back'));
  await see('unsaved', t('common.unsaved.text'));
}

export async function aPoorSignal({ server, language, t, terms, farmers, open }: Tour) {
  const sale = await saleAt(server, 'grading', { terms, farmers: await farmers(1, 2, 3) });
  const { page, see, tap, setOffline } = await open(undefined, { path: `/pool/${sale.poolId}/bids` });
  const listUrl = `${server.url}${queryRequest('pools', {}).path}`;
  await page.route(listUrl, () => undefined);
  await restore(page, { phrase: sale.farmers[0]!.phrase, language });
  await see('loading', t('pools.loading'));
  await setOffline(true);
  await see('pools-unknown', t('pools.unknown'));
  await tap(t('common.back'));
  await createPool(page, { ...terms, crop: `${terms.crop} 2` });
  await see('pool-unsent', t('pool.unread'));

  await page.unroute(listUrl);
  await page.route('**/screen', (route) => route.abort());
  await setOffline(false);
  await tap(t('common.back'));
  await tap(terms.crop);
  await tap(t('pool.go.grade'));
  await see('no-photo', t('common.tryAgain'));
  await page.goto(`/pool/${sale.poolId}/bids`);
  await unlock(page);
  await see('not-yet', t('bids.notOpen'));
  await tap(t('pool.backToPool'));
  await tap(t('pool.share'));
  await see('find-buyers', t('invite.findBuyers'));
}

export async function sealingTooLate({ server, t, terms, priceMinor, farmers, open }: Tour) {
  const [me, ...others] = await farmers(9, 1, 2, 3, 4, 5, 6, 7, 8);
  const sale = await saleAt(server, 'seal', {
    terms: { ...terms, transportMinor: priceMinor(50), expectedFarmers: 10 },
    farmers: others,
  });
  await server.jumpTo(sale.terms.deadlinesMs.seal - 2 * HOUR_MS);
  const { page, see, tap, setOffline, setDevice } = await open(me, { camera: 'denied' });
  await tap(t('pools.join'));
  await field(page, t('join.code')).fill('K7MQ22');
  await tap(t('join.find'));
  await see('join', t('problems.unknown_code'));
  await field(page, t('join.code')).fill(sale.code);
  await tap(t('join.find'));
  await see('join-terms', t('terms.premium'));
  await tap(t('join.submit'));
  await page.waitForURL('**/seal');
  await tap(t('common.back'));
  await tap(t('pool.roster.title'));
  await tap(t('pool.roster.all'));
  await see('farmers', t('pool.roster.note'));
  await tap(t('common.back'));
  await tap(t('pool.trouble'));
  await tap(t('pool.leave.action'));
  await see('leave', t('pool.leave.text'));
  await tap(t('common.cancel'));
  await others[0]!.do('extend', { poolId: sale.poolId, stage: 'seal', extensionCount: 0, wanted: true });
  await tap(t('proposals.more_time.ask'));
  await see('propose', t('proposals.secret'));
  await tap(t('proposals.propose'));
  await see('more-time', t('proposals.tally', { heads: 2, needed: 5 }));

  await setOffline(true);
  await tap(t('pool.go.seal'));
  await tap(t('seal.photo.take'));
  await see('entry-faults', t('seal.gradeMissing'));
  await field(page, t('seal.quantity')).fill('120');
  await page.getByRole('radio').first().check();
  await tap(t('seal.photo.take'));
  await see('camera-denied', t('seal.camera.deniedTitle'));
  await tap(t('common.back'));
  await setDevice({ cameraAllowed: true });
  await takePhoto(page);
  await submitEntry(page);
  await see('entry-saved', t('pool.steps.seal_saved.title'));
  await tap(t('pool.backToPool'));
  await tap(t('common.back'));
  await page.getByText(t('outbox.urgent')).waitFor();
  await see('pools-offline', '');
  await tap(t('outbox.title'));
  await tap(t('outbox.tryNow'));
  await see('outbox', t('outbox.stillOffline'));

  await server.jumpTo(sale.terms.deadlinesMs.seal);
  await setOffline(false);
  await see('outbox-refused', t('problems.stage_closed'));
  await tap(t('common.done'));
  await tap(terms.crop);
  await see('pool-cancelled', t('pool.cancelled.no_entries'));
}
