// The screens that stand in for the lock when a farmer's data is gone or cannot be opened.
import { useState, type ReactElement, type ReactNode } from 'react';
import { useDevice, useDeviceState, useFarmer, useTexts } from '../../hooks';
import { ShareLogButton } from '../../parts/error-log';
import { Restore } from '../../parts/words/restore';
import { ActionButton, Button, DeliberateButton, Empty, Screen, type IconName } from '../../ui';
import { StartOver } from './start-over';

interface MessageProps {
  kind: 'keyLost' | 'unreadable' | 'erased' | 'deleted' | 'deletedOne';
  icon: IconName;
  /** Buttons for what the farmer can do about it. */
  children: ReactNode;
}

function Message({ kind, icon, children }: MessageProps): ReactElement {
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
    <Message kind="keyLost" icon="key">
      <Button icon="key" label={t('onboarding.welcome.restore')} onPress={() => setRestoring(true)} />
      <StartOver label={t('lock.lostWords')} />
    </Message>
  );
}

export function UnreadableScreen(): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  return (
    <Message kind="unreadable" icon="phone">
      <ActionButton icon="refresh" label={t('common.tryAgain')} onPress={device.start} />
      <StartOver label={t('lock.unreadable.giveUp')} />
    </Message>
  );
}

export function ErasedScreen(): ReactElement {
  const { t } = useTexts();
  const { farmerId } = useFarmer();
  const device = useDevice();
  return (
    <Message kind="erased" icon="trash">
      <DeliberateButton label={t('settings.leavePhone')} onPress={() => device.removeFarmer(farmerId)} />
    </Message>
  );
}

/** On a shared phone another farmer may be the one to see this, so it does not say "your". */
export function DeletedScreen(): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  const kind = useDeviceState(({ phase }) => (phase === 'new' ? 'deleted' : 'deletedOne'));
  return (
    <Message kind={kind} icon="check">
      <Button label={t('common.done')} onPress={device.dismissDeletion} />
    </Message>
  );
}
