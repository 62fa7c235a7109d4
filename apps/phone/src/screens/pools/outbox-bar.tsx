import { isDeadlineNear, refusedActions, waitingActions } from '@crop-pool/client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmerState, useServerNow, useT } from '../../hooks';
import { Row, space, useColors } from '../../ui';

/** Leads to what is unsent, refused or unreadable. It draws nothing when there is none. */
export function OutboxBar(): ReactElement | null {
  const t = useT();
  const colors = useColors();
  const nowMs = useServerNow();
  const { waiting, refused, unreadable, urgent } = useFarmerState(({ outbox, unreadableActions }) => ({
    waiting: waitingActions(outbox).length,
    refused: refusedActions(outbox).length,
    unreadable: unreadableActions.length,
    urgent: outbox.some((action) => isDeadlineNear(action, nowMs)),
  }));
  const failed = refused || unreadable;
  if (!waiting && !failed) return null;
  const ground = failed ? 'dangerGround' : urgent ? 'cautionGround' : 'slip';
  return (
    <View style={{ paddingHorizontal: space.lg, backgroundColor: colors[ground] }}>
      <Row
        icon={failed || urgent ? 'warning' : 'pencil'}
        tone={failed ? 'danger' : undefined}
        label={t(refused ? 'outbox.refused' : unreadable ? 'outbox.unreadable.title' : 'outbox.title')}
        note={urgent ? t('outbox.urgent') : undefined}
        figure={String(failed || waiting)}
        onPress={() => router.navigate('/outbox')}
      />
    </View>
  );
}
