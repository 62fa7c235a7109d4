import type { ReactElement } from 'react';
import { useDevice, useDeviceState, useTexts } from '../../hooks';
import { Button, Empty, Screen } from '../../ui';

/** On a shared phone another farmer may be the one to see this, so it does not say "your". */
export function DeletedScreen(): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  const kind = useDeviceState(({ phase }) => (phase === 'new' ? 'deleted' : 'deletedOne'));
  return (
    <Screen
      title={t('common.appName')}
      onBack={null}
      action={<Button label={t('common.done')} onPress={device.dismissDeletion} />}
    >
      <Empty icon="check" title={t(`lock.${kind}.title`)} text={t(`lock.${kind}.text`)} />
    </Screen>
  );
}
