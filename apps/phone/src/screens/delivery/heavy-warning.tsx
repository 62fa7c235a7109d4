import type { ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import { Button, Notice } from '../../ui';

interface HeavyWarningProps {
  whose: 'mine' | 'neighbours';
  kg: number;
  revealedKg: number;
  busy: boolean;
  onSave(): void;
}

export function HeavyWarning({ whose, kg, revealedKg, busy, onSave }: HeavyWarningProps): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Notice tone="danger" text={t(`delivery.${whose}.heavy`, { kg: format.kg(revealedKg) })} />
      <Button
        variant="outline"
        tone="danger"
        label={t('delivery.saveHeavy', { kg: format.kg(kg) })}
        busy={busy}
        onPress={onSave}
      />
    </>
  );
}
