import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useT } from '../hooks';
import { Button, Empty, Screen } from '../ui';

export function NotFoundScreen(): ReactElement {
  const t = useT();
  return (
    <Screen
      title={t('common.notFound.title')}
      action={<Button label={t('common.notFound.home')} onPress={() => router.dismissTo('/')} />}
    >
      <Empty icon="search" title={t('common.notFound.heading')} text={t('common.notFound.text')} />
    </Screen>
  );
}
