import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useDevice, useTexts } from '../hooks';
import { ShareLogButton } from '../parts/error-log';
import { Failed, Frame, Screen } from '../ui';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  useEffect(() => device.reportError(error), [device, error]);
  return (
    <Frame>
      <Screen title={t('common.appName')} onBack={null} action={<ShareLogButton />}>
        <Failed text={t('common.crashed')} onRetry={() => void retry()} />
      </Screen>
    </Frame>
  );
}
