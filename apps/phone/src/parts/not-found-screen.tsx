import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTexts } from '../hooks';
import { Button, Empty, Screen } from '../ui';

export function NotFoundScreen(): ReactElement {
  const { t } = useTexts();
  return (
    <Screen
      title={t('common.notFound.title')}
      action={<Button label={t('common.notFound.home')} onPress={() => router.dismissTo('/')} />}
    >
      <Empty icon="search" title={t('common.notFound.heading')} text={t('common.notFound.text')} />
    </Screen>
  );
}
