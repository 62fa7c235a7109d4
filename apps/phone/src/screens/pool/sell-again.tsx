import type { PoolView } from '@crop-pool/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useT } from '../../hooks';
import { Row } from '../../ui';

export function SellAgain({ view: { id, stage } }: { view: PoolView }): ReactElement | null {
  const t = useT();
  if (stage !== 'settled' && stage !== 'cancelled') return null;
  return (
    <Row
      icon="plus"
      label={t('create.sellAgain')}
      note={t('create.sellAgainNote')}
      onPress={() => router.navigate(`/create?like=${id}`)}
    />
  );
}
