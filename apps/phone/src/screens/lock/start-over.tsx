import { useState, type ReactElement } from 'react';
import { useAction, useDevice, useTexts } from '../../hooks';
import { RemoveFarmerDialog } from '../../parts/remove-farmer-dialog';
import { Button, Dialog, Notice } from '../../ui';

/** The last resort when nobody's data can be opened: wipes the phone, after a warning. */
export function StartOver({ label }: { label: string }): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  const [asking, setAsking] = useState(false);
  const wipe = useAction(() => device.startOver());
  return (
    <>
      <Button variant="text" label={label} onPress={() => setAsking(true)} />
      <Dialog
        open={asking}
        title={t('lock.startOver.title')}
        text={t('lock.startOver.text')}
        deliberate
        confirm={{ label: t('lock.startOver.confirm'), icon: 'trash', busy: wipe.busy, onPress: wipe.run }}
        onClose={() => setAsking(false)}
      >
        <Notice tone="caution" text={t('lock.startOver.warning')} />
        <Notice tone="danger" text={wipe.error} />
      </Dialog>
    </>
  );
}

/** The last resort for one farmer, who has neither PIN nor words. */
export function LostWords({ farmerId }: { farmerId: string }): ReactElement {
  const { t } = useTexts();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="text" label={t('lock.lostWords')} onPress={() => setAsking(true)} />
      {asking && <RemoveFarmerDialog farmerId={farmerId} onClose={() => setAsking(false)} />}
    </>
  );
}
