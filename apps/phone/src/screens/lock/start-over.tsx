import type { Farmer } from '@crop-pool/client';
import { useState, type ReactElement } from 'react';
import { useAction, useDevice, useT } from '../../hooks';
import { Button, Dialog, Notice } from '../../ui';

/** The last resort when the app cannot be opened: erases the data, after a warning. It removes `farmer`, or without one wipes the phone. */
export function StartOver({ label, farmer }: { label: string; farmer?: Farmer }): ReactElement {
  const t = useT();
  const device = useDevice();
  const [asking, setAsking] = useState(false);
  const wipe = useAction(() => (farmer ? device.removeFarmer(farmer.farmerId) : device.startOver()));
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
