import { useState, type ReactElement } from 'react';
import { useFarmer, useT } from '../../hooks';
import { PinCheck } from '../../parts/pin/pin-check';
import { Restore } from '../../parts/words/restore';
import { Button, Screen } from '../../ui';
import { StartOver } from './start-over';

export function LockScreen(): ReactElement {
  const t = useT();
  const farmer = useFarmer();
  const [forgot, setForgot] = useState(false);
  if (forgot) {
    return (
      <Restore farmer={farmer} intro={t('lock.forgotIntro')} onBack={() => setForgot(false)}>
        <StartOver farmer={farmer} label={t('lock.lostWords')} />
      </Restore>
    );
  }
  return (
    <Screen title={t('common.appName')} onBack={null}>
      <PinCheck icon="lock" submitLabel={t('lock.unlock')} check={(pin) => farmer.unlock(pin)} />
      <Button variant="text" label={t('lock.forgot')} onPress={() => setForgot(true)} />
    </Screen>
  );
}
