import { useState, type ReactElement, type ReactNode } from 'react';
import { useDevice, useFarmer, useTexts } from '../../hooks';
import { ShareLogButton } from '../../parts/error-log';
import { Restore } from '../../parts/words/restore';
import { ActionButton, Button, DeliberateButton, Empty, Screen, type IconName } from '../../ui';
import { StartOver } from './start-over';

interface CannotOpenProps {
  kind: 'keyLost' | 'unreadable' | 'erased';
  icon: IconName;
  /** Buttons for what the farmer can do about it. */
  children: ReactNode;
}

function CannotOpen({ kind, icon, children }: CannotOpenProps): ReactElement {
  const { t } = useTexts();
  return (
    <Screen title={t('common.appName')} onBack={null} action={children}>
      <Empty icon={icon} title={t(`lock.${kind}.title`)} text={t(`lock.${kind}.text`)}>
        {kind === 'unreadable' && <ShareLogButton />}
      </Empty>
    </Screen>
  );
}

export function KeyLostScreen(): ReactElement {
  const { t } = useTexts();
  const [restoring, setRestoring] = useState(false);
  if (restoring) return <Restore intro={t('onboarding.restore.intro')} onBack={() => setRestoring(false)} />;
  return (
    <CannotOpen kind="keyLost" icon="key">
      <Button icon="key" label={t('onboarding.welcome.restore')} onPress={() => setRestoring(true)} />
      <StartOver label={t('lock.lostWords')} />
    </CannotOpen>
  );
}

export function UnreadableScreen(): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  return (
    <CannotOpen kind="unreadable" icon="phone">
      <ActionButton icon="refresh" label={t('common.tryAgain')} onPress={device.start} />
      <StartOver label={t('lock.unreadable.giveUp')} />
    </CannotOpen>
  );
}

export function ErasedScreen(): ReactElement {
  const { t } = useTexts();
  const { farmerId } = useFarmer();
  const device = useDevice();
  return (
    <CannotOpen kind="erased" icon="trash">
      <DeliberateButton label={t('settings.leavePhone')} onPress={() => device.removeFarmer(farmerId)} />
    </CannotOpen>
  );
}
