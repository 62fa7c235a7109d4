import { formatDecimal, GRAMS_PER_KG, parseScaleGrams } from '@crop-pool/core';
import { useTexts } from '../../hooks';
import { useNumberField, type NumberField } from '../../ui';

/** Writes grams as a scale shows them: "87.5 kg". */
export function useScaleText(): (grams: number) => string {
  const { t, language } = useTexts();
  return (grams) => t('common.kg', { amount: formatDecimal(grams / GRAMS_PER_KG, 2, language) });
}

/** A field for what the scale shows. Its value is in grams. */
export function useScaleField(name: string, echo?: (grams: number) => string): NumberField<number> {
  const { t } = useTexts();
  const scale = useNumberField(name, { read: parseScaleGrams, echo, unit: t('common.kgUnit') });
  return { ...scale, field: { ...scale.field, inputMode: 'decimal' } };
}
