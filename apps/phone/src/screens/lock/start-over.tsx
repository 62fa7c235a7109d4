import type { ReactElement } from 'react';
import { useDevice, useTexts } from '../../hooks';
import { RemoveFarmer } from '../../parts/remove-farmer';
import { AskFirst, Notice } from '../../ui';

/** The last resort when nobody's data can be opened: wipes the phone, after a warning. */
export function StartOver({ label }: { label: string }): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  return (
    <AskFirst
      opener={{ variant: 'text', label }}
      title={t('lock.startOver.title')}
      text={t('lock.startOver.text')}
      deliberate
      confirm={{ label: t('lock.startOver.confirm'), icon: 'trash', onPress: device.startOver }}
    >
      <Notice tone="caution" text={t('lock.startOver.warning')} />
    </AskFirst>
  );
}

/** The last resort for one farmer, who has neither PIN nor words. */
export function LostWords({ farmerId }: { farmerId: string }): ReactElement {
  const { t } = useTexts();
  return <RemoveFarmer farmerId={farmerId} opener={{ variant: 'text', label: t('lock.lostWords') }} />;
}
