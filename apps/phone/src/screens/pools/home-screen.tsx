import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Column, HarvestPicture, Screen, Text } from '../../ui';
import { PoolsLinkBanner, PoolsScreen, useListIsAside } from './pools-screen';

export function HomeScreen(): ReactElement {
  const { t } = useTexts();
  if (!useListIsAside()) return <PoolsScreen />;
  return (
    <Screen title={t('common.appName')} onBack={null} banner={<PoolsLinkBanner />}>
      <Column gap="xl" style={{ flexGrow: 1, justifyContent: 'center' }}>
        <HarvestPicture />
        <Text variant="heading" center>
          {t('pools.choose')}
        </Text>
      </Column>
    </Screen>
  );
}
