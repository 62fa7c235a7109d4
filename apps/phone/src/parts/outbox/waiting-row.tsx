import { isDeadlineNear, waitingActions, type Outbox } from '@crop-pool/client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServerNow, useTexts } from '../../hooks';
import { Row, space, useColors } from '../../ui';

/** Counts what is unsent, and leads to it. It reaches past the page's margins to the screen's edges. */
export function WaitingRow({ outbox }: { outbox: Outbox }): ReactElement | null {
  const { t, format } = useTexts();
  const colors = useColors();
  const nowMs = useServerNow();
  const waiting = waitingActions(outbox);
  if (waiting.length === 0) return null;
  const urgent = waiting.some((action) => isDeadlineNear(action, nowMs));
  const backgroundColor = urgent ? colors.cautionGround : colors.slip;
  return (
    <View style={{ marginHorizontal: -space.lg, paddingHorizontal: space.lg, backgroundColor }}>
      <Row
        icon={urgent ? 'warning' : 'pencil'}
        label={t('outbox.title')}
        note={urgent ? t('outbox.urgent') : undefined}
        figure={format.count(waiting.length)}
        onPress={() => router.navigate('/outbox')}
      />
    </View>
  );
}
