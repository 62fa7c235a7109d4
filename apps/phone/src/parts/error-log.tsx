import type { ReactElement } from 'react';
import { useDeviceState, usePorts, useTexts } from '../hooks';
import { ActionButton, ActionRow, type Work } from '../ui';

function useShareLog(): Work & { label: string } {
  const { t } = useTexts();
  const { device, sharing } = usePorts();
  return { label: t('settings.log.share'), onPress: () => sharing.shareText(device.logText()) };
}

export function ShareLogRow(): ReactElement {
  const { t } = useTexts();
  const failed = useDeviceState(({ hasAppError }) => hasAppError);
  const note = t(failed ? 'settings.log.noteAfterError' : 'settings.log.note');
  return <ActionRow {...useShareLog()} icon={failed ? 'warning' : 'file'} note={note} />;
}

/** For screens from which Settings cannot be reached. */
export function ShareLogButton(): ReactElement {
  return <ActionButton {...useShareLog()} variant="text" icon="share" />;
}
