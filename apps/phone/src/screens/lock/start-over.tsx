import { useState, type ReactElement } from 'react';
import { useAction, useFarmer, useT } from '../../hooks';
import { Button, Dialog, Notice } from '../../ui';

/** The last way on, for a phone that cannot be opened. */
export function StartOver({ label }: { label: string }): ReactElement {
  const t = useT();
  const farmer = useFarmer();
  const [asking, setAsking] = useState(false);
  const wipe = useAction(() => farmer.startOver());
  return (
    <>
      <Button variant="text" label={label} onPress={() => setAsking(true)} />
      <Dialog
        open={asking}
        title={t('lock.startOver.title')}
        text={t('lock.startOver.text')}
        deliberate
        confirm={{
          label: t('lock.startOver.confirm'),
          icon: 'trash',
          busy: wipe.busy,
          onPress: wipe.run,
        }}
        onClose={() => setAsking(false)}
      >
        <Notice tone="caution" text={t('lock.startOver.warning')} />
        <Notice tone="danger" text={wipe.error} />
      </Dialog>
    </>
  );
}
