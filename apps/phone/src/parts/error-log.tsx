import type { ReactElement } from 'react';
import { useAction, useDeviceState, usePorts, useTexts, type Action } from '../hooks';
import { Button, FieldError, Row } from '../ui';

function useShareLog(): Action<[]> {
  const { device, sharing } = usePorts();
  return useAction(() => sharing.shareText(device.logText()));
}

export function ShareLogRow(): ReactElement {
  const { t } = useTexts();
  const share = useShareLog();
  const failed = useDeviceState(({ hasAppError }) => hasAppError);
  return (
    <>
      <Row
        icon={failed ? 'warning' : 'file'}
        label={t('settings.log.share')}
        note={t(failed ? 'settings.log.noteAfterError' : 'settings.log.note')}
        onPress={share.run}
      />
      <FieldError error={share.error} />
    </>
  );
}

/** For screens from which Settings cannot be reached. */
export function ShareLogButton(): ReactElement {
  const { t } = useTexts();
  const share = useShareLog();
  return (
    <>
      <Button variant="text" icon="share" label={t('settings.log.share')} onPress={share.run} />
      <FieldError error={share.error} />
    </>
  );
}
