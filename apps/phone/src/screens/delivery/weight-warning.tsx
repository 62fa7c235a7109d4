import type { PoolState } from '@crop-pool/client';
import { isUnusuallyHeavy, isUnusuallyLight } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { entryOf } from '../../parts/pool/entry-rows';
import { Button, Notice } from '../../ui';

/** What to say of a weight that looks mistyped, or null if it does not. */
export type WarningFor = (kg: number) => string | null;

export function useWarningForMyWeight(pool: PoolState): WarningFor {
  const { t, format } = useTexts();
  const revealedKg = entryOf(pool)?.qtyKg;
  return (kg) => {
    if (revealedKg === undefined) return null;
    const promised = { kg: format.kg(revealedKg) };
    if (isUnusuallyHeavy(kg, revealedKg)) return t('delivery.mine.heavy', promised);
    return isUnusuallyLight(kg, revealedKg) ? t('delivery.mine.light', promised) : null;
  };
}

interface WeightWarningProps {
  text: string | null;
  kg: number;
  busy: boolean;
  onSave(): void;
}

export function WeightWarning({ text, kg, busy, onSave }: WeightWarningProps): ReactElement {
  const { t, format } = useTexts();
  return (
    <>
      <Notice tone="danger" text={text} />
      <Button
        tone="danger"
        label={t('delivery.saveAnyway', { kg: format.kg(kg) })}
        busy={busy}
        onPress={onSave}
      />
    </>
  );
}
