import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useFarmer, useTexts } from '../../hooks';
import { NewPin } from '../../parts/pin/new-pin';
import { PinCheck } from '../../parts/pin/pin-check';
import { Button, Empty, goBack, Screen } from '../../ui';

export function ChangePinScreen(): ReactElement {
  const { t } = useTexts();
  const farmer = useFarmer();
  const [oldPin, setOldPin] = useState<string | null>(null);
  const [changed, setChanged] = useState(false);
  useFocusEffect(useCallback(() => () => setOldPin(null), []));
  if (changed) {
    return (
      <Screen title={t('settings.changePin')} action={<Button label={t('common.done')} onPress={goBack} />}>
        <Empty icon="check" title={t('settings.pinChanged')} text={t('settings.pinChangedText')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('settings.changePin')}>
      {oldPin ? (
        <NewPin save={(pin) => farmer.changePin(oldPin, pin).then(() => setChanged(true))} />
      ) : (
        <PinCheck
          icon="unlock"
          hint={t('settings.oldPinHint')}
          submitLabel={t('common.continue')}
          check={(pin) => farmer.checkPin(pin).then(() => setOldPin(pin))}
        />
      )}
    </Screen>
  );
}
