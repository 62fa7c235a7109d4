import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useT } from '../hooks';
import { Failed, Frame, Screen } from '../ui';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useT();
  return (
    <Frame>
      <Screen title={t('common.appName')} onBack={null}>
        <Failed text={t('common.crashed')} onRetry={() => void retry()} />
      </Screen>
    </Frame>
  );
}
