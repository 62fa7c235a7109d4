import type { MemberView } from '@crop-pool/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../hooks';
import { nameOf } from '../../parts/pool/names';
import { Initial, Row } from '../../ui';

interface SeenRowProps {
  by: Pick<MemberView, 'alias' | 'seat'>;
  kg: number;
  children: ReactNode;
}

/** What a neighbour saw of the farmer's own crop. */
export function SeenRow({ by, kg, children }: SeenRowProps): ReactElement {
  const { t, format } = useTexts();
  const initial = (
    <View style={{ alignSelf: 'flex-start' }}>
      <Initial name={by.alias} size={24} />
    </View>
  );
  return (
    <Row start={initial} label={t('delivery.mine.seen', { alias: nameOf(t, by) })} figure={format.kg(kg)}>
      {children}
    </Row>
  );
}
