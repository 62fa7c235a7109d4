import { useState, type ReactElement, type ReactNode } from 'react';
import { useAction, useDevice, useFarmer, useTexts } from '../../hooks';
import { ShareLogButton } from '../../parts/error-log';
import { Restore } from '../../parts/words/restore';
import { Button, DeliberateButton, Empty, Notice, Screen, type IconName } from '../../ui';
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
  const retry = useAction(() => device.start());
  return (
    <CannotOpen kind="unreadable" icon="phone">
      <Notice tone="danger" text={retry.error} />
      <Button icon="refresh" label={t('common.tryAgain')} busy={retry.busy} onPress={retry.run} />
      <StartOver label={t('lock.unreadable.giveUp')} />
    </CannotOpen>
  );
}

export function ErasedScreen(): ReactElement {
  const { t } = useTexts();
  const farmer = useFarmer();
  const device = useDevice();
  const wipe = useAction(() => device.removeFarmer(farmer.farmerId));
  return (
    <CannotOpen kind="erased" icon="trash">
      <Notice tone="danger" text={wipe.error} />
      <DeliberateButton label={t('settings.leavePhone')} busy={wipe.busy} onPress={wipe.run} />
    </CannotOpen>
  );
}
