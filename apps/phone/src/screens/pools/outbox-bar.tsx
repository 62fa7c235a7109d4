import { refusedActions } from '@crop-pool/client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmerState, useTexts } from '../../hooks';
import { WaitingRow } from '../../parts/outbox/waiting-row';
import { Row, space, useColors } from '../../ui';

/** Counts what is unsent and, apart from that, what never will be sent. It draws nothing when there is neither. */
export function OutboxBar(): ReactElement {
  const { t, format } = useTexts();
  const { dangerGround } = useColors();
  const outbox = useFarmerState((state) => state.outbox);
  const unreadable = useFarmerState(({ unreadableActions }) => unreadableActions.length);
  const failed = refusedActions(outbox).length + unreadable;
  return (
    <View style={{ paddingHorizontal: space.lg, backgroundColor: dangerGround }}>
      <WaitingRow outbox={outbox} />
      {failed > 0 && (
        <Row
          icon="warning"
          tone="danger"
          label={t(unreadable ? 'outbox.unreadable.title' : 'outbox.refused')}
          figure={format.count(failed)}
          onPress={() => router.navigate('/outbox')}
        />
      )}
    </View>
  );
}
