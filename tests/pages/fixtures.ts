import { saleAt, type Sale } from '../../dev/kit';
import { BuyerPage } from '../support/buyer-page';
import { test as base } from '../support/server';

export { expect } from '../support/server';

interface Fixtures {
  /** At bidding: 1,000 kg in three sacks, with KES 500 of transport. */
  sale: Sale;
  /** On that sale's page. */
  buyer: BuyerPage;
}

export const test = base.extend<Fixtures>({
  javaScriptEnabled: false,
  async sale({ server }, use) {
    await use(await saleAt(server, 'bidding', { kgs: [437, 349, 214], terms: { transportMinor: 50_000n } }));
  },
  async buyer({ sale, page }, use) {
    const buyer = new BuyerPage(page, sale.buyerUrl);
    await buyer.openLot();
    await use(buyer);
  },
});

/** The bids as the farmers have them, oldest first. */
export async function board(sale: Sale) {
  return (await sale.view()).bids.map(({ amountMinor, status }) => `${amountMinor} ${status}`);
}
