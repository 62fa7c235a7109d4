import type { Farmer } from '@crop-pool/client';
import { useState, type ReactElement } from 'react';
import { useIsShared, useNameOnPhone, useTexts } from '../../hooks';
import { PinCheck } from '../../parts/pin/pin-check';
import { Restore } from '../../parts/words/restore';
import { Button, Screen, space } from '../../ui';
import { LostWords } from './start-over';

interface PinScreenProps {
  farmer: Farmer;
  onBack(): void;
  onAdd(): void;
}

export function PinScreen({ farmer, onBack, onAdd }: PinScreenProps): ReactElement {
  const { t } = useTexts();
  const shared = useIsShared();
  const name = useNameOnPhone(farmer.farmerId);
  const [forgot, setForgot] = useState(false);
  if (forgot) {
    return (
      <Restore farmer={farmer} intro={t('lock.forgotIntro')} onBack={() => setForgot(false)}>
        <LostWords farmerId={farmer.farmerId} />
      </Restore>
    );
  }
  const addFarmer = { icon: 'addPerson', label: t('lock.addFarmer'), onPress: onAdd } as const;
  const cover = shared
    ? { title: name, onBack }
    : { title: t('common.appName'), onBack: null, tool: addFarmer };
  return (
    <Screen {...cover}>
      <PinCheck
        farmer={farmer}
        icon="lock"
        initialOf={shared ? name : undefined}
        submitLabel={t('lock.unlock')}
        check={farmer.unlock}
      />
      <Button
        variant="text"
        label={t('lock.forgot')}
        onPress={() => setForgot(true)}
        style={{ marginVertical: -space.sm }}
      />
    </Screen>
  );
}
