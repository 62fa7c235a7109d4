import { isDeadlineNear, refusedActions, waitingActions } from '@crop-pool/client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmerState, useServerNow, useT } from '../../hooks';
import { Row, space, useColors } from '../../ui';

/** Leads to what is unsent or refused. It draws nothing when there is neither. */
export function OutboxBar(): ReactElement | null {
  const t = useT();
  const colors = useColors();
  const nowMs = useServerNow();
  const { waiting, refused, urgent } = useFarmerState(({ outbox }) => ({
    waiting: waitingActions(outbox).length,
    refused: refusedActions(outbox).length,
    urgent: outbox.some((action) => isDeadlineNear(action, nowMs)),
  }));
  if (!waiting && !refused) return null;
  const ground = refused ? 'dangerGround' : urgent ? 'cautionGround' : 'slip';
  return (
    <View style={{ paddingHorizontal: space.lg, backgroundColor: colors[ground] }}>
      <Row
        icon={refused || urgent ? 'warning' : 'pencil'}
        tone={refused ? 'danger' : undefined}
        label={t(refused ? 'outbox.refused' : 'outbox.title')}
        note={urgent ? t('outbox.urgent') : undefined}
        figure={String(refused || waiting)}
        onPress={() => router.navigate('/outbox')}
      />
    </View>
  );
}
