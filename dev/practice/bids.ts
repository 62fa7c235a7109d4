import { LIMITS, type PoolView } from '@crop-pool/core';
import { Buyer } from '../kit/buyer';

const LABEL = 'Practice buyer';
const FIRST_PRICE_PER_KG = 92;
const PRICE_STEP_PER_KG = 4;

export function practiceBidCount({ bids }: PoolView): number {
  return bids.filter(({ label, status }) => label.startsWith(LABEL) && status !== 'lapsed').length;
}

/** Bids through the buyer's API. Each practice buyer offers a little more than the one before. */
export async function placePracticeBid(
  serverUrl: string,
  view: PoolView,
  buyerNumber = practiceBidCount(view) + 1,
): Promise<void> {
  const { lot, buyerUrl, minorDigits, transportMinor } = view;
  if (!lot || !buyerUrl) throw new Error('Only a farmer who is still in the sale has the buyer link.');
  const pricePerKg = FIRST_PRICE_PER_KG + PRICE_STEP_PER_KG * (buyerNumber - 1);
  const cropMinor = BigInt(lot.totalKg * pricePerKg) * 10n ** BigInt(minorDigits);
  // Twice the transport cost covers it at any premium rate.
  const amountMinor = cropMinor > 2n * transportMinor ? cropMinor : cropMinor + 2n * transportMinor;
  await new Buyer(serverUrl)
    .useLink(buyerUrl)
    .bid(amountMinor < LIMITS.amountMinor ? amountMinor : LIMITS.amountMinor, {
      label: `${LABEL} ${buyerNumber}`,
      // No country has this code.
      phone: `+00 000 000 ${buyerNumber}`,
    });
}
