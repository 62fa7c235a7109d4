import { formatAmount, parseMoney, type MoneyTerms } from '@crop-pool/core';
import { useTexts } from '../../hooks';
import { useNumberField, type NumberField } from '../../ui';

/** A field for an amount in the pool's currency, which starts filled in. */
export function useMoneyField(
  name: string,
  { currency, minorDigits }: MoneyTerms,
  initialMinor: bigint,
): NumberField<bigint> {
  const { language } = useTexts();
  const money = useNumberField(name, {
    read: (text, language) => parseMoney(text, minorDigits, language, currency),
    unit: currency,
    initial: formatAmount(initialMinor, minorDigits, language),
  });
  return { ...money, field: { ...money.field, inputMode: 'decimal', selectTextOnFocus: true } };
}
