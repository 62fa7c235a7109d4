import { directionOf } from '@crop-pool/core';
import { expect, test } from '../support/browser';
import { accessFaults } from '../support/screens/access';
import { poolRow } from '../support/screens/pools';
import { readShare } from '../support/screens/sale';
import { lockedOut, settings, sharedPhone } from '../support/screens/tours/lock-and-settings';
import { aPoorSignal, mistakesInAForm, sealingTooLate } from '../support/screens/tours/mishaps';
import { PLACES } from '../support/screens/tours/places';
import { tourOf, type Visit } from '../support/screens/tours/tour';
import { aTroubledSale } from '../support/screens/tours/troubled-sale';
import { wholeSale } from '../support/screens/tours/whole-sale';

const check: Visit = async (page, name) => expect.soft(await accessFaults(page), name).toEqual([]);

for (const [name, place] of Object.entries(PLACES)) {
  test(`a whole sale in ${name}`, async ({ server, openPhone, browser }) => {
    const tour = tourOf({ server, openPhone, browser }, place, check);
    const { language, terms, t, format } = tour;
    const { poolId, me, neighbours, buyer } = await wholeSale(tour);
    const { keptMinor, totalMinor } = (await neighbours[0]!.read('payout', { poolId })).rows.find(
      ({ seat }) => seat === 1,
    )!;

    await me.tap(t('payday.papers'));
    await me.tap(t('payday.statement.pdf'));
    await me.tap(t('common.close'));
    await expect
      .poll(async () => (await me.shared()).html)
      .toContain(`<html lang="${language}" dir="${directionOf(language)}">`);
    expect(await readShare(me.page, terms)).toMatchObject({ keptMinor, totalMinor, provisional: false });
    await expect(poolRow(me.page, terms.crop)).toBeVisible({ visible: place.viewport.width > 320 });

    await buyer.openReceipt();
    await expect(buyer.page.locator('html')).toHaveAttribute('lang', language);
    await expect(buyer.confirmedKg).toContainText(format.count(1455));
    await buyer.page.context().close();
  });
}

// Whatever a good sale never shows, where the words are longest and the room is least.
const TIGHTEST = 'French at 320 px, dark and with 200% text';
for (const [name, walk] of Object.entries({
  'settings and deletion': settings,
  'a locked phone': lockedOut,
  'a shared phone': sharedPhone,
  'mistakes in a form': mistakesInAForm,
  'a poor signal': aPoorSignal,
  'sealing too late': sealingTooLate,
  'a troubled sale': aTroubledSale,
})) {
  test(`every screen fits and passes axe in ${TIGHTEST}: ${name}`, ({ server, openPhone, browser }) =>
    walk(tourOf({ server, openPhone, browser }, PLACES[TIGHTEST], check)));
}
