import { pricePerBagMinor, pricePerKgMinor, type PoolTerms } from '@crop-pool/core';
import { useTexts } from '../../hooks';

/** Words a bid as "3,500.00 a bag · 38.89 per kg", by the weight that it was made for. */
export function useUnitPrices(terms: PoolTerms): (amountMinor: bigint, lotKg: number) => string {
  const { t, format } = useTexts();
  return (amountMinor, lotKg) => {
    const perKg = t('bids.perKg', { amount: format.money(pricePerKgMinor(amountMinor, lotKg), terms) });
    if (!terms.bagKg) return perKg;
    return `${t('bids.perBag', { amount: format.money(pricePerBagMinor(amountMinor, lotKg, terms.bagKg), terms) })} · ${perKg}`;
  };
}
