import { saleAt } from '../../../../dev/kit';
import { addFarmers, choosePin, enterPin, tapOneTwoThree, typePhrase } from '../identity';
import { field } from '../words';
import type { Tour } from './tour';

export async function settings({ server, t, terms, farmers, open }: Tour) {
  const sale = await saleAt(server, 'grading', { terms, farmers: await farmers(1, 2, 3) });
  const me = sale.farmers[0]!;
  await me.do('block', { poolId: sale.poolId, sackId: (await sale.view()).mySacks[0]!.sackId });
  const { page, pin, see, tap } = await open(me, { path: '/settings', notifications: 'denied' });
  await page.getByRole('main').getByRole('switch').click();
  await see('settings', t('reminders.denied'));
  await tap(t('outbox.title'));
  await see('outbox-empty', t('outbox.emptyTitle'));
  await tap(t('common.done'));

  await tap(t('settings.showWords'));
  await see('words-pin', t('settings.showWordsHint'));
  await tap(t('common.back'));
  await tap(t('settings.changePin'));
  await enterPin(page, pin);
  await choosePin(page, pin);
  await see('pin-changed', t('settings.pinChanged'));
  await tap(t('common.done'));

  await tap(t('settings.blocked.title'));
  await see('blocked', t('settings.blocked.intro'));
  await tap(t('settings.blocked.undo'));
  await see('nobody-blocked', t('settings.blocked.emptyTitle'));
  await tap(t('common.back'));

  await tap(t('settings.delete.title'));
  await see('delete', t('settings.delete.runningText'));
  await tapOneTwoThree(page);
  await tap(t('settings.delete.confirm'));
  await see('delete-pin', t('settings.delete.pinHint'));
  await me.do('erase', {});
  await page.evaluate(() => devPhone.farmer.sync());
  await see('deleted-elsewhere', t('lock.erased.title'));
}

export async function lockedOut({ t, farmers, open }: Tour) {
  const { page, phrase, see, tap } = await open((await farmers(1))[0], { path: '/no/such/page' });
  await see('not-found', t('common.notFound.heading'));
  await tap(t('common.notFound.home'));
  // A name that is no text cannot be drawn.
  await page.evaluate(
    'devPhone.farmer.store.setState({ profile: { farmerId: devPhone.farmer.farmerId, alias: {} } })',
  );
  await see('crashed', t('common.crashed'));
  await page.reload();
  await see('lock', t('lock.enter'));
  await page.getByLabel(t('lock.pin'), { exact: true }).pressSequentially('0000\n'.repeat(5));
  await page.getByRole('button', { name: '1', exact: true, disabled: true }).waitFor();
  await see('locked-out', t('lock.forgot'));

  await tap(t('lock.forgot'));
  await field(page, t('onboarding.words.title')).fill('legal winer sa');
  await see('restore', 'saddle');
  await tap(t('lock.lostWords'));
  await see('start-over', t('lock.remove.wayBack'));
  await tap(t('common.cancel'));
  await typePhrase(page, phrase);
  await see('restored', t('lock.choose'));

  await page.evaluate(() => localStorage.setItem('phone-1/store/format', '999'));
  await page.reload();
  await see('unreadable', t('lock.unreadable.title'));
  await page.evaluate(() => localStorage.removeItem('phone-1/key'));
  await tap(t('common.tryAgain'));
  await see('key-lost', t('lock.keyLost.title'));
}

export async function sharedPhone({ server, t, terms, farmers, aliasOf, open }: Tour) {
  const [first, ...others] = (await saleAt(server, 'seal', { terms, farmers: await farmers(1, 2, 3) }))
    .farmers;
  const { page, pin, see, tap } = await open(first);
  await addFarmers(page, others);
  await see('shared-pools', t('lock.handOver'));
  const phrase = await page.evaluate(() => devPhone.device.newPhrase());
  await page.evaluate((newcomer) => devPhone.device.saveNewcomer(newcomer), { alias: aliasOf(4), phrase });
  await page.evaluate((typed) => devPhone.farmer.erase(typed), pin);
  await see('deleted-one', t('lock.deletedOne.title'));
  await tap(t('common.done'));
  await see('who', t('lock.notFinished'));
  await tap(aliasOf(2));
  await see('shared-pin', t('lock.enter'));
  await tap(t('common.back'));

  await tap(aliasOf(4));
  await see('resume', t('onboarding.resume.intro'));
  await tap(t('onboarding.resume.newWords'));
  await see('drop-words', t('onboarding.drop.text'));
  await tap(t('onboarding.drop.confirm'));
  await field(page, t('onboarding.name.label')).waitFor();
  await tap(t('common.back'));

  await tap(t('lock.addFarmer'));
  await tap(t('onboarding.welcome.restore'));
  await typePhrase(page, phrase);
  await see('unknown-words', t('onboarding.unknown.title'));
}
