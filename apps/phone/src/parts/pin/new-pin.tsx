import { useState, type ReactElement } from 'react';
import { useAction, useTexts } from '../../hooks';
import { PinEntry } from './pin-entry';

/** Asks for a PIN twice. */
export function NewPin({ save }: { save(pin: string): Promise<unknown> }): ReactElement {
  const { t } = useTexts();
  const saving = useAction(save);
  const [first, setFirst] = useState<string | null>(null);
  const [differed, setDiffered] = useState(false);

  const submit = (pin: string): void => {
    saving.reset();
    setDiffered(first !== null && pin !== first);
    if (pin === first) saving.run(pin);
    else setFirst(first === null ? pin : null);
  };

  return (
    <PinEntry
      icon="lock"
      prompt={t(first === null ? 'lock.choose' : 'lock.repeat')}
      hint={saving.busy ? t('common.loading') : first === null ? t('lock.chooseHint') : undefined}
      error={differed ? t('lock.differed') : saving.error}
      submitLabel={t('common.continue')}
      busy={saving.busy}
      onSubmit={submit}
    />
  );
}
